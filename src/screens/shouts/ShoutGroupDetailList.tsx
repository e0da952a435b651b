import { useMemo } from 'react';

import { PageHeading, SectionHeading } from '@/components/Heading';
import { RecordList } from '@/components/list/RecordList';
import { sortByCurrency } from '@/domain/money';
import type { Shout, ShoutGroup } from '@/domain/schemas/shout';
import { getNextPayerId } from '@/domain/shouts';
import { getMemberTallies, getNextPayerReason, type MemberTally } from '@/domain/shoutTallies';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';

import { NextPayerCard } from './NextPayerCard';
import { ShoutRow } from './ShoutRow';
import { TallyRow } from './TallyRow';
import { useGroupShouts } from './useGroupShouts';

type ListItem =
  | { type: 'tally'; id: string; tally: MemberTally }
  | { type: 'historyHeading'; id: string }
  | { type: 'shout'; id: string; shout: Shout };

function createListItems(tallies: readonly MemberTally[], history: readonly Shout[]): ListItem[] {
  return [
    ...tallies.map((tally): ListItem => ({ type: 'tally', id: `tally:${tally.memberId}`, tally })),
    { type: 'historyHeading', id: 'historyHeading' },
    ...history.map((shout): ListItem => ({ type: 'shout', id: `shout:${shout.id}`, shout })),
  ];
}

/** A group's next payer, member tallies and history, as one virtualised list. */
export function ShoutGroupDetailList({ group }: { group: ShoutGroup }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const defaultCurrency = useDefaultCurrency();
  const { history, queue } = useGroupShouts(group);
  const tallies = useMemo(() => getMemberTallies(queue, history), [queue, history]);
  const items = useMemo(() => createListItems(tallies, history), [tallies, history]);

  const renderItem = ({ item }: { item: ListItem }) => {
    switch (item.type) {
      case 'tally':
        return (
          <TallyRow
            memberId={item.tally.memberId}
            shoutCount={item.tally.shoutDates.length}
            latestDate={item.tally.shoutDates[0]}
            totalsText={sortByCurrency(item.tally.totals, defaultCurrency)
              .map(formatMoney)
              .join(' + ')}
          />
        );
      case 'historyHeading':
        return (
          <SectionHeading
            title={t('common.history')}
            subtitle={history.length === 0 ? t('shouts.detail.emptyHistory') : undefined}
          />
        );
      case 'shout':
        return <ShoutRow shout={item.shout} isLast={item.shout === history.at(-1)} />;
    }
  };

  return (
    <RecordList
      layout="page"
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <PageHeading
            title={group.name}
            subtitle={joinDetails([
              t(`shouts.kinds.${group.kind}`),
              t('common.peopleCount', { count: queue.length }),
            ])}
          />
          <NextPayerCard
            kind={group.kind}
            payerId={getNextPayerId(queue)}
            reason={getNextPayerReason(tallies)}
          />
          <SectionHeading title={t('shouts.detail.tally')} />
        </>
      }
    />
  );
}
