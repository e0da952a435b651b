import { useMemo } from 'react';

import { countDueReminders } from '@/domain/reminderList';
import { useData, useToday } from '@/hooks/useAppStore';

export function useDueCounts() {
  const reminders = useData('reminders');
  const today = useToday();
  return useMemo(() => countDueReminders(reminders, today), [reminders, today]);
}
