import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { HistoryRow } from '@/components/list/HistoryRow';
import { calculateGap } from '@/domain/completionGaps';
import type { Completion } from '@/domain/schemas/reminder';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { formatDuration } from './intervalText';

interface Props {
  completion: Completion;
  /** Undefined for the oldest completion. */
  precedingDate: string | undefined;
}

export const CompletionRow = memo(function CompletionRow({ completion, precedingDate }: Props) {
  const { id: completionId, reminderId, doneOn, note } = completion;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  const formatGap = (startDate: string) => {
    if (startDate === doneOn) return t('reminders.detail.sameDay');
    return t('reminders.detail.gap', {
      duration: formatDuration(t, calculateGap(startDate, doneOn)),
    });
  };

  return (
    <HistoryRow
      title={formatDate(doneOn)}
      trailingText={precedingDate && formatGap(precedingDate)}
      note={note}
      isLast={precedingDate === undefined}
      accessibilityHint={t('common.editEntryHint')}
      onPress={() => navigation.navigate('CompletionSheet', { reminderId, completionId })}
    />
  );
});
