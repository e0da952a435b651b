import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { SectionHeading } from '@/components/Heading';
import { PageScreen, PageScrollView } from '@/components/layout/PageScreen';
import { TallyMarks } from '@/components/TallyMarks';
import { Text } from '@/components/Text';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { NotificationSettings } from './NotificationSettings';
import { DataSettings } from '../data/DataSettings';

const LOGO_STROKE_COUNT = 5;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const categories = useData('categories');
  const people = useData('people');

  return (
    <PageScreen>
      <PageScrollView>
        <Text role="heading" variant="title">
          {t('common.settings')}
        </Text>

        <SectionHeading title={t('settings.lists')} />
        <FieldRow
          icon="tag-outline"
          label={t('categories.title')}
          value={formatNumber(categories.length)}
          hasChevron
          onPress={() => navigation.navigate('Categories')}
        />
        <FieldRow
          icon="account-multiple-outline"
          label={t('people.title')}
          value={formatNumber(people.length)}
          hasChevron
          onPress={() => navigation.navigate('People')}
        />

        <NotificationSettings />
        <DataSettings />

        <View style={styles.footer}>
          <TallyMarks count={LOGO_STROKE_COUNT} />
          <Text variant="metadata" color="textSecondary">
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
      </PageScrollView>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.lg },
});
