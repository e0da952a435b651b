import { FieldRow } from '@/components/form/FieldRow';
import type { FormField } from '@/components/form/formField';
import { ADVANCE_NOTICE_DAY_OPTIONS } from '@/domain/reminders';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/ServicesContext';

import { formatAdvanceNotice } from './intervalText';

export function AdvanceNoticeField({ field }: { field: FormField<number | null> }) {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const label = t('reminders.edit.advanceNotice');
  const selectedDayCount = field.state.value;

  const formatOption = (dayCount: number | null) =>
    dayCount === null ? t('common.none') : formatAdvanceNotice(t, dayCount);

  return (
    <Menu
      title={label}
      accessibilityLabel={t('form.labelWithValue', {
        label,
        value: formatOption(selectedDayCount),
      })}
      options={[null, ...ADVANCE_NOTICE_DAY_OPTIONS].map((dayCount) => ({
        label: formatOption(dayCount),
        isSelected: dayCount === selectedDayCount,
        onSelect: () => field.handleChange(dayCount),
      }))}
    >
      <FieldRow
        icon="bell-ring-outline"
        label={label}
        value={selectedDayCount === null ? null : formatOption(selectedDayCount)}
      />
    </Menu>
  );
}
