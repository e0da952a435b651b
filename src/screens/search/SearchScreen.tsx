import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomOverlay } from '@/components/layout/BottomOverlay';
import { SearchField } from '@/components/SearchField';
import { TextButton } from '@/components/TextButton';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, spacing } from '@/theme/tokens';

import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const [query, setQuery] = useState('');

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.field}>
          <SearchField
            label={t('common.search')}
            query={query}
            onChange={setQuery}
            fill="card"
            autoFocus
          />
        </View>
        <TextButton label={t('common.cancel')} onPress={closeScreen} />
      </View>
      <SearchResults query={query.trim()} />
      <BottomOverlay bottomInset={insets.bottom} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: inset.card,
    paddingRight: spacing.md,
  },
  field: { flex: 1 },
}));
