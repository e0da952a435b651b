import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/Button';
import { Emphasis } from '@/components/Emphasis';
import { EmptyState } from '@/components/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';
import { SectionCardList } from '@/components/list/SectionCardList';
import { REMINDER_FILTER_RULES } from '@/domain/reminderFilter';
import type { Reminder } from '@/domain/schemas/reminder';
import { useData, useSortOrder } from '@/hooks/useAppStore';
import { useListFilter } from '@/hooks/useListFilter';
import { useRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import { DETAIL_SEPARATOR } from '@/i18n/joinDetails';

import { CategoryChips } from './CategoryChips';
import { ReminderRow } from './ReminderRow';
import { RemindersEmptyState } from './RemindersEmptyState';
import { useDueCounts } from './useDueCounts';
import { useReminderSections } from './useReminderSections';
import { getCategoryAppearance } from '../categories/categoryAppearance';
import { PermissionBanner } from '../settings/PermissionBanner';

function renderReminderRow(reminder: Reminder) {
  return <ReminderRow reminder={reminder} />;
}

function DueSummary() {
  const { t } = useTranslation();
  const { overdueCount, dueTodayCount } = useDueCounts();

  if (overdueCount + dueTodayCount === 0) return t('reminders.nothingDue');
  return (
    <>
      {overdueCount > 0 && (
        <Emphasis color="danger">{t('common.overdueCount', { count: overdueCount })}</Emphasis>
      )}
      {overdueCount > 0 && dueTodayCount > 0 && DETAIL_SEPARATOR}
      {dueTodayCount > 0 && t('reminders.dueTodayCount', { count: dueTodayCount })}
    </>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useData('reminders');
  const [filterCategoryId, setFilterCategoryId] = useListFilter(reminders, REMINDER_FILTER_RULES);
  const filterCategory = useRecord('categories', filterCategoryId);
  const sortOrder = useSortOrder('reminders');
  const sections = useReminderSections(filterCategory, sortOrder);
  const isEmpty = reminders.length === 0;

  const addAction: ButtonProps = {
    label: t('reminders.add'),
    icon: 'plus',
    onPress: () =>
      navigation.navigate('ReminderEdit', { preset: { categoryId: filterCategory?.id } }),
  };

  return (
    <TabScreen section="reminders" isEmpty={isEmpty} summary={<DueSummary />} addAction={addAction}>
      {!isEmpty && (
        <CategoryChips selectedId={filterCategory?.id ?? null} onSelect={setFilterCategoryId} />
      )}
      <SectionCardList
        sections={sections}
        renderRow={renderReminderRow}
        scrollResetKey={[filterCategory?.id, sortOrder].join()}
        ListHeaderComponent={PermissionBanner}
        ListEmptyComponent={
          filterCategory && !isEmpty ? (
            <EmptyState
              {...getCategoryAppearance(filterCategory)}
              title={t('reminders.noMatch.title', { name: filterCategory.name })}
              message={t('reminders.noMatch.message')}
            />
          ) : (
            <RemindersEmptyState addAction={addAction} />
          )
        }
      />
    </TabScreen>
  );
}
