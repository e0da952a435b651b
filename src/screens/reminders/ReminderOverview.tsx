import { StyleSheet } from 'react-native';

import { PageHeading, SectionHeading } from '@/components/Heading';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { getUsualGap } from '@/domain/completionGaps';
import type { Completion, Reminder } from '@/domain/schemas/reminder';
import { useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';
import { spacing } from '@/theme/tokens';

import { HistoryTally } from './HistoryTally';
import { formatAdvanceNotice, formatFrequency } from './intervalText';
import { ProgressRing } from './ProgressRing';
import { getCategoryAppearance } from '../categories/categoryAppearance';

function HistoryHeading({ history }: { history: readonly Completion[] }) {
  const { t } = useTranslation();
  const count = history.length;
  const usualGap = getUsualGap(history);
  const summary = usualGap
    ? t('reminders.detail.doneCountWithGap', { count, frequency: formatFrequency(t, usualGap) })
    : t('reminders.detail.doneCount', { count });

  return (
    <SectionHeading
      title={t('common.history')}
      subtitle={count === 0 ? t('reminders.detail.emptyHistory') : summary}
      trailing={<HistoryTally count={count} />}
    />
  );
}

interface Props {
  reminder: Reminder;
  history: readonly Completion[];
}

/** Everything on the detail screen above the history entries. */
export function ReminderOverview({ reminder, history }: Props) {
  const { title, nextDue, notify, notifyTime, advanceNoticeDays, notes } = reminder;
  const { t } = useTranslation();
  const { formatDate, formatDueText, formatTime } = useFormatters();
  const today = useToday();
  const category = useRecord('categories', reminder.categoryId);
  const isOverdue = nextDue < today;
  const dueText = formatDueText(nextDue);

  const subtitle = joinDetails([
    category?.name ?? t('categories.uncategorised'),
    formatFrequency(t, reminder),
    notify
      ? t('reminders.detail.notifiesAt', { time: formatTime(notifyTime) })
      : t('reminders.detail.notificationOff'),
    notify &&
      advanceNoticeDays !== null &&
      t('reminders.detail.advanceNotice', { notice: formatAdvanceNotice(t, advanceNoticeDays) }),
  ]);

  return (
    <>
      <PageHeading title={title} subtitle={subtitle} />
      <HeroCard
        tone={isOverdue ? 'error' : getCategoryAppearance(category).palette}
        leading={<ProgressRing reminder={reminder} size={56} />}
        title={isOverdue ? dueText : t('reminders.detail.dueIn', { dueText })}
        subtitle={
          isOverdue
            ? t('reminders.detail.wasDue', { date: formatDate(nextDue, 'longWeekday', today) })
            : formatDate(nextDue, 'longWeekday', today)
        }
      />
      {notes !== '' && (
        <Text selectable color="textSecondary" style={styles.notes}>
          {notes}
        </Text>
      )}
      <HistoryHeading history={history} />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: spacing.xl },
});
