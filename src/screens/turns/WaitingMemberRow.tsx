import { memo } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/list/ListRow';
import { Text } from '@/components/Text';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  personId: string;
  /** The number of turns until this member is current. */
  turnCount: number;
}

export const WaitingMemberRow = memo(function WaitingMemberRow({ personId, turnCount }: Props) {
  const { t } = useTranslation();
  const name = usePersonName(personId);

  return (
    <ListRow
      title={name}
      leading={<Avatar personId={personId} />}
      trailing={
        <Text variant="metadata" color="textSecondary">
          {t('turns.detail.turnsUntil', { count: turnCount })}
        </Text>
      }
    />
  );
});
