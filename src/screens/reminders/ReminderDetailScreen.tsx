import { useMemo } from 'react';

import { PageScreen } from '@/components/layout/PageScreen';
import { RecordList } from '@/components/list/RecordList';
import { getCompletionHistory } from '@/domain/completions';
import { useData } from '@/hooks/useAppStore';
import { useRouteRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { CompletionRow } from './CompletionRow';
import { ReminderOverview } from './ReminderOverview';
import { useReminderDeletion } from './useReminderDeletion';

export function ReminderDetailScreen({ route, navigation }: ScreenProps<'ReminderDetail'>) {
  const { reminderId } = route.params;
  const { t } = useTranslation();
  const confirmDeletion = useReminderDeletion();
  const reminder = useRouteRecord('reminders', reminderId);
  const completions = useData('completions');
  const history = useMemo(
    () => getCompletionHistory(completions, reminderId),
    [completions, reminderId],
  );

  if (!reminder) return null;
  return (
    <PageScreen
      record={{
        name: reminder.title,
        onEdit: () => navigation.navigate('ReminderEdit', { reminderId }),
        onDelete: () => confirmDeletion(reminder),
      }}
      secondaryAction={{
        label: t('reminders.detail.postpone'),
        onPress: () => navigation.navigate('PostponeSheet', { reminderId }),
      }}
      primaryAction={{
        label: t('common.markDone'),
        icon: 'check',
        onPress: () => navigation.navigate('CompletionSheet', { reminderId }),
      }}
    >
      <RecordList
        layout="page"
        data={history}
        ListHeaderComponent={<ReminderOverview reminder={reminder} history={history} />}
        renderItem={({ item, index }) => (
          <CompletionRow completion={item} precedingDate={history[index + 1]?.doneOn} />
        )}
      />
    </PageScreen>
  );
}
