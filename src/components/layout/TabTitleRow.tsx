import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SectionName } from '@/domain/schemas/settings';
import { useTranslation } from '@/hooks/useTranslation';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SortMenu } from './SortMenu';

/** Below this width, the longest title and three icons need the smaller title size. */
const MIN_LARGE_TITLE_WIDTH = 350;

export const TabTitleRow = memo(function TabTitleRow({ section }: { section: SectionName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.row}>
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
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center' },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
