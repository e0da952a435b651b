import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageButtons } from '@/components/list/PageButtons';
import { usePagination } from '@/components/list/usePagination';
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

  const pagination = usePagination(balances);

  if (balances.length === 0) return null;
  return (
    <PageButtons pagination={pagination}>
      <View style={styles.container}>
        {pagination.pageItems.map((balance) => (
          <BalanceCard key={balance.currency} name={person.name} balance={balance} />
        ))}
      </View>
    </PageButtons>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.xl },
});
