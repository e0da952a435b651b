import { useSelector } from '@tanstack/react-form';

import { DateRowField } from '@/components/form/DateRowField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { getLaterDate } from '@/domain/dates';
import type { IouFormValues } from '@/domain/iouInput';
import { useData, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import type { SaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';

/** The date, the optional due date and, with a due date, the notification switch. */
export function IouDateFields({ form }: { form: SaveForm<IouFormValues> }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { defaultNotifyTime } = useData('settings');
  const today = useToday();
  const date = useSelector(form.store, (state) => state.values.date);
  const hasDueDate = useSelector(form.store, (state) => state.values.dueDate !== null);

  return (
    <>
      <form.Field name="date">
        {(field) => (
          <DateRowField
            field={field}
            label={t('ious.edit.date')}
            maximumDate={getLaterDate(today, date)}
          />
        )}
      </form.Field>
      <form.Field name="dueDate">
        {(field) => (
          <DateRowField
            field={field}
            icon="calendar-clock-outline"
            label={t('ious.edit.dueDate')}
            minimumDate={date}
            onClear={() => field.handleChange(null)}
          />
        )}
      </form.Field>
      {hasDueDate && (
        <form.Field name="notificationEnabled">
          {(field) => (
            <SwitchRow
              icon="bell-outline"
              label={t('ious.edit.notify')}
              subtitle={t('ious.edit.notifyTime', { time: formatTime(defaultNotifyTime) })}
              isOn={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      )}
    </>
  );
}
