import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';
import { RecordList } from '@/components/list/RecordList';
import {
  countGroupsWithOwnerNext,
  listShoutGroups,
  type ShoutGroupSummary,
} from '@/domain/shoutList';
import { useData, useSortOrder } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { SHOUT_KIND_APPEARANCES } from './shoutAppearance';
import { ShoutGroupCard } from './ShoutGroupCard';

function renderCard({ item }: { item: ShoutGroupSummary }) {
  return <ShoutGroupCard {...item} />;
}

export function ShoutsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { compareText } = useFormatters();
  const shoutGroups = useData('shoutGroups');
  const shouts = useData('shouts');
  const sortOrder = useSortOrder('shouts');
  const summaries = useMemo(
    () => listShoutGroups({ shoutGroups, shouts }, sortOrder, compareText),
    [shoutGroups, shouts, sortOrder, compareText],
  );

  const addAction: ButtonProps = {
    label: t('shouts.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ShoutGroupEdit', {}),
  };

  return (
    <TabScreen
      section="shouts"
      isEmpty={summaries.length === 0}
      summary={t('shouts.summary', { count: countGroupsWithOwnerNext(summaries) })}
      addAction={addAction}
    >
      <RecordList
        layout="tab"
        data={summaries}
        renderItem={renderCard}
        scrollResetKey={sortOrder}
        ListEmptyComponent={
          <EmptyState
            icon={SHOUT_KIND_APPEARANCES.coffee.icon}
            sideIcons={[SHOUT_KIND_APPEARANCES.meal.icon, SHOUT_KIND_APPEARANCES.drinks.icon]}
            title={t('shouts.empty.title')}
            message={t('shouts.empty.message')}
            action={addAction}
          />
        }
      />
    </TabScreen>
  );
}
