import { useMemo } from 'react';

import type { CardSection } from '@/components/list/SectionCardList';
import { groupReminders } from '@/domain/reminderList';
import type { Category } from '@/domain/schemas/category';
import type { Reminder } from '@/domain/schemas/reminder';
import type { SortOrders } from '@/domain/schemas/settings';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { getCategoryAppearance } from '../categories/categoryAppearance';

export function useReminderSections(
  filterCategory: Category | undefined,
  sortOrder: SortOrders['reminders'],
): CardSection<Reminder>[] {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const reminders = useData('reminders');
  const categories = useData('categories');

  return useMemo(
    () =>
      groupReminders({ reminders, categories }, sortOrder, compareText)
        .filter((group) => !filterCategory || group.category === filterCategory)
        .map((group) => ({
          id: group.category?.id ?? '',
          strip: {
            title: group.category?.name ?? t('categories.uncategorised'),
            palette: getCategoryAppearance(group.category).palette,
          },
          rows: group.reminders,
        })),
    [reminders, categories, sortOrder, compareText, filterCategory, t],
  );
}
