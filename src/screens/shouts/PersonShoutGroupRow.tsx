import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import type { ShoutGroup } from '@/domain/schemas/shout';
import { getNextPayerId } from '@/domain/shouts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';

import { SHOUT_KIND_APPEARANCES } from './shoutAppearance';
import { useGroupShouts } from './useGroupShouts';

interface Props {
  group: ShoutGroup;
  personId: string;
}

const GroupRow = memo(function GroupRow({
  group,
  subtitle,
}: {
  group: ShoutGroup;
  subtitle: string;
}) {
  const navigation = useNavigation();

  return (
    <ListRow
      title={group.name}
      subtitle={subtitle}
      leading={<IconTile {...SHOUT_KIND_APPEARANCES[group.kind]} />}
      hasChevron
      onPress={() => navigation.navigate('ShoutGroupDetail', { groupId: group.id })}
    />
  );
});

/** A shout group on the detail screen of one of its members. */
export function PersonShoutGroupRow({ group, personId }: Props) {
  const { t } = useTranslation();
  const { formatDatePhrase } = useFormatters();
  const { history, queue } = useGroupShouts(group);
  const latestShout = history.find((shout) => shout.payerId === personId);
  const subtitle = joinDetails([
    getNextPayerId(queue) === personId && t('shouts.member.next'),
    latestShout
      ? t('shouts.member.latestShout', { when: formatDatePhrase(latestShout.date) })
      : t('shouts.noShouts'),
  ]);

  return <GroupRow group={group} subtitle={subtitle} />;
}
