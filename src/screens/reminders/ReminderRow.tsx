import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Emphasis } from '@/components/Emphasis';
import { SwipeRow } from '@/components/list/SwipeRow';
import type { Reminder } from '@/domain/schemas/reminder';
import { useActions, useAppState, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import { DETAIL_SEPARATOR } from '@/i18n/joinDetails';

import { formatFrequency } from './intervalText';
import { ProgressRing } from './ProgressRing';
import { useReminderDeletion } from './useReminderDeletion';

export const ReminderRow = memo(function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { id: reminderId, title, nextDue } = reminder;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { undoChange } = useActions();
  const runSaveAction = useSaveAction();
  const confirmDeletion = useReminderDeletion();
  const isJustCompleted = useAppState((state) => state.undoOffer?.completedId === reminderId);
  const dueText = useFormatters().formatDueText(nextDue);
  const color = nextDue < today ? 'danger' : 'text';

  const openCompletionSheet = () => navigation.navigate('CompletionSheet', { reminderId });

  return (
    <SwipeRow
      recordId={reminderId}
      title={title}
      titleColor={color}
      subtitle={
        <>
          {nextDue > today ? dueText : <Emphasis color={color}>{dueText}</Emphasis>}
          {DETAIL_SEPARATOR + formatFrequency(t, reminder)}
        </>
      }
      leading={<ProgressRing reminder={reminder} size={42} />}
      checkbox={{
        isChecked: isJustCompleted,
        accessibilityLabel: t('common.markRecordDone', { name: title }),
        onPress: () => runSaveAction(isJustCompleted ? undoChange : openCompletionSheet),
      }}
      swipeAction={{ label: t('common.done'), icon: 'check', onCommit: openCompletionSheet }}
      onDelete={() => confirmDeletion(reminder)}
      onPress={() => navigation.navigate('ReminderDetail', { reminderId })}
    />
  );
});
