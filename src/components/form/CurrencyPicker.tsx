import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { searchCurrencies } from '@/domain/currencies';
import { getUsedCurrencies } from '@/domain/money';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { ScrollIntoView } from './ScrollIntoView';
import { ChoiceRow } from '../list/ChoiceRow';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

const MAX_RESULT_COUNT = 5;
const CODE_WIDTH = 40;
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'AUD', 'NZD', 'CAD'];

interface Props {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** An inline currency search. It opens no screen, so the draft of an enclosing sheet is kept. */
export function CurrencyPicker({ selectedCode, onSelect }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { fontScale } = useWindowDimensions();
  const [usedCodes] = useState(() => getUsedCurrencies(store.getState().data));
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [selectedCode, ...usedCodes, ...COMMON_CURRENCIES]);
  const hiddenCount = currencies.length - MAX_RESULT_COUNT;

  return (
    <ScrollIntoView>
      <View style={styles.container}>
        <SearchField label={t('form.currency.search')} query={query} onChange={setQuery} />
        {currencies.slice(0, MAX_RESULT_COUNT).map(({ code, name }) => (
          <ChoiceRow
            key={code}
            role="radio"
            isSelected={code === selectedCode}
            title={name}
            leading={
              <Text weight="bold" style={{ minWidth: CODE_WIDTH * fontScale }}>
                {code}
              </Text>
            }
            onPress={() => onSelect(code)}
          />
        ))}
        <Text variant="metadata" color="textSecondary" style={styles.hint}>
          {currencies.length === 0 && t('form.currency.noMatch')}
          {hiddenCount > 0 && t('form.currency.more', { count: hiddenCount })}
        </Text>
      </View>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  // The minimum height stops an enclosing sheet from resizing on each keystroke.
  container: { minHeight: 344, paddingTop: spacing.md },
  hint: { paddingTop: spacing.md },
});
