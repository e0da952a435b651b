import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateBalances } from '@/domain/balances';
import type { Person } from '@/domain/schemas/person';
import { useData } from '@/hooks/useAppStore';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { spacing } from '@/theme/tokens';

import { BalanceCard } from './BalanceCard';

/** One card for each currency in which `person` has open money IOUs. */
export function PersonBalances({ person }: { person: Person }) {
  const ious = useData('ious');
  const repayments = useData('repayments');
  const defaultCurrency = useDefaultCurrency();
  const balances = useMemo(
    () => calculateBalances({ ious, repayments }, person.id, defaultCurrency),
    [ious, repayments, person.id, defaultCurrency],
  );

  if (balances.length === 0) return null;
  return (
    <View style={styles.container}>
      {balances.map((balance) => (
        <BalanceCard key={balance.currency} name={person.name} balance={balance} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.xl },
});
