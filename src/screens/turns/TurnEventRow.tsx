import { memo } from 'react';

import { HistoryRow } from '@/components/list/HistoryRow';
import { toLocalDate } from '@/domain/dates';
import type { TurnEvent } from '@/domain/schemas/rotation';
import { useActions } from '@/hooks/useAppStore';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';

interface Props {
  event: TurnEvent;
  isLast: boolean;
}

/** A turn event cannot be edited, so a press asks to delete it. */
export const TurnEventRow = memo(function TurnEventRow({ event, isLast }: Props) {
  const { t } = useTranslation();
  const { deleteTurnEvent } = useActions();
  const { formatDate, formatRelativeDate } = useFormatters();
  const confirmDeletion = useDeleteConfirmation();
  const name = usePersonName(event.personId);
  const title = t(`turns.event.${event.action}`, {
    name,
    context: getPersonContext(event.personId),
  });
  const date = toLocalDate(event.date);

  return (
    <HistoryRow
      title={title}
      trailingText={formatRelativeDate(date)}
      marker={event.action === 'done' ? 'filled' : 'hollow'}
      isLast={isLast}
      accessibilityHint={t('turns.history.deleteHint')}
      onPress={() =>
        confirmDeletion({
          title: t('common.deleteTitle', { name: title }),
          message: t('turns.history.deleteMessage', { date: formatDate(date) }),
          undoMessage: t('common.entryDeleted'),
          onDelete: () => deleteTurnEvent(event.id),
        })
      }
    />
  );
});
