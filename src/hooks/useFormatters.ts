import { createContext, useMemo } from 'react';

import { countDaysBetween } from '@/domain/dates';
import type { Formatters } from '@/i18n/formatters';

import { useToday } from './useAppStore';
import { useRequiredContext } from './useRequiredContext';
import { useTranslation } from './useTranslation';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the locale's formatters, and those whose result depends on today's date. */
export function useFormatters() {
  const formatters = useRequiredContext(FormattersContext, 'FormattersContext');
  const { t } = useTranslation();
  const today = useToday();

  return useMemo(
    () => ({
      ...formatters,

      /** Returns "Today", "Yesterday", "Tomorrow", or the date without the current year. */
      formatRelativeDate: (date: string, style: 'short' | 'shortWeekday' = 'short'): string => {
        const dayCount = countDaysBetween(today, date);
        if (dayCount === 0) return t('common.today');
        if (dayCount === -1) return t('common.yesterday');
        if (dayCount === 1) return t('common.tomorrow');
        return formatters.formatDate(date, style, today);
      },

      /** Returns "today", "yesterday" or "on 12 Dec", to end a sentence about a past date. */
      formatDatePhrase: (date: string): string => {
        const dayCount = countDaysBetween(today, date);
        if (dayCount === 0) return t('common.datePhrase.today');
        if (dayCount === -1) return t('common.datePhrase.yesterday');
        return t('common.datePhrase.other', { date: formatters.formatDate(date, 'short', today) });
      },

      /** Returns "today", "in 12 days" or "3 days overdue". */
      formatDueText: (dueDate: string): string => {
        const dayCount = countDaysBetween(today, dueDate);
        if (dayCount === 0) return t('common.due.today');
        if (dayCount > 0) return t('common.due.future', { count: dayCount });
        return t('common.due.overdue', { count: -dayCount });
      },
    }),
    [formatters, t, today],
  );
}
