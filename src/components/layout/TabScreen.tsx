import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SectionName } from '@/domain/schemas/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { AddButton, type AddButtonProps } from './AddButton';
import { BottomOverlay } from './BottomOverlay';
import { SortMenu } from './SortMenu';

/** Below this width, the longest title and three icons need the smaller title size. */
const MIN_LARGE_TITLE_WIDTH = 350;

interface Props extends PropsWithChildren {
  section: SectionName;
  /** Hides the summary and the add button, because the empty state has its own button. */
  isEmpty: boolean;
  summary: ReactNode;
  addAction: AddButtonProps;
}

export function TabScreen({ section, isEmpty, summary, addAction, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant={width < MIN_LARGE_TITLE_WIDTH ? 'hero' : 'title'}>
            {t(`common.sections.${section}`)}
          </Text>
          <View style={styles.actions}>
            <IconButton
              icon="magnify"
              accessibilityLabel={t('common.search')}
              onPress={() => navigation.navigate('Search')}
            />
            <SortMenu section={section} />
            <IconButton
              icon="cog-outline"
              accessibilityLabel={t('common.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
        </View>
        {!isEmpty && (
          <Text variant="metadata" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
      {children}
      <BottomOverlay>{!isEmpty && <AddButton {...addAction} />}</BottomOverlay>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingLeft: inset.cardContent, paddingRight: inset.card, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center' },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
}));
