import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Emphasis } from '@/components/Emphasis';
import { Text } from '@/components/Text';
import { intervalInputSchema, type ReminderFormValues } from '@/domain/reminders';
import { useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { formatDuration } from './intervalText';

/** Summarises the editor's schedule fields in prose. */
export function ScheduleSummary({ values }: { values: ReminderFormValues }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  const interval = intervalInputSchema.safeParse(values).data;

  return (
    <Text variant="sentence" color="textSecondary" style={styles.summary}>
      <Trans
        i18nKey={values.notify ? 'reminders.edit.summaryWithTime' : 'reminders.edit.summary'}
        components={{ value: <Emphasis isUnderlined /> }}
        values={{
          interval: interval ? formatDuration(t, interval) : t('reminders.edit.unknownInterval'),
          date: formatDate(values.nextDue, 'long', today),
          time: formatTime(values.notifyTime),
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.xs },
});
