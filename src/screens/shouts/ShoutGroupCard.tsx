import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Avatar } from '@/components/Avatar';
import { getHeroVariant } from '@/components/Heading';
import { QueueCard } from '@/components/list/QueueCard';
import { Text } from '@/components/Text';
import { OWNER_ID } from '@/domain/schemas/person';
import type { ShoutGroupSummary } from '@/domain/shoutList';
import { getNextPayerId } from '@/domain/shouts';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';

import { SHOUT_KIND_APPEARANCES } from './shoutAppearance';

/** Every saved shout creates new queue arrays, so the queues are compared by their elements. */
function areSummariesEqual(first: ShoutGroupSummary, second: ShoutGroupSummary): boolean {
  return (
    first.group === second.group &&
    first.latestShout === second.latestShout &&
    shallow(first.queue, second.queue)
  );
}

export const ShoutGroupCard = memo(function ShoutGroupCard({
  group,
  queue,
  latestShout,
}: ShoutGroupSummary) {
  const { id: groupId, name, kind } = group;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestPayerName = usePersonName(latestShout?.payerId);
  const { formatDatePhrase } = useFormatters();
  const nextPayerId = getNextPayerId(queue);
  const nextPayerName = usePersonName(nextPayerId);
  const nextPayerText = t('shouts.next', { name: nextPayerName });

  return (
    <QueueCard
      recordId={groupId}
      strip={{
        ...SHOUT_KIND_APPEARANCES[kind],
        title: name,
        trailingText: t('common.peopleCount', { count: queue.length }),
      }}
      waitingIds={queue.slice(1)}
      action={{
        label: t('shouts.record'),
        accessibilityLabel: t('shouts.recordFor', { name }),
        variant: nextPayerId === OWNER_ID ? 'primary' : 'secondary',
        onPress: () => navigation.navigate('ShoutSheet', { groupId }),
      }}
      onPress={() => navigation.navigate('ShoutGroupDetail', { groupId })}
    >
      <Avatar personId={nextPayerId} size={52} />
      <View style={styles.titles}>
        <Text variant={getHeroVariant(nextPayerText)}>{nextPayerText}</Text>
        <Text variant="metadata" color="textSecondary">
          {latestShout
            ? t('shouts.latestShout', {
                name: latestPayerName,
                when: formatDatePhrase(latestShout.date),
              })
            : t('shouts.noShouts')}
        </Text>
      </View>
    </QueueCard>
  );
}, areSummariesEqual);

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
