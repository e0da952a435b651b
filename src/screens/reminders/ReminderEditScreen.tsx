import { useSelector } from '@tanstack/react-form';

import { ChipsField } from '@/components/form/ChipsField';
import { DateRowField } from '@/components/form/DateRowField';
import { NoteRowField } from '@/components/form/NoteRowField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TimeRow } from '@/components/form/TimeRow';
import { TitleField } from '@/components/form/TitleField';
import { SectionHeading } from '@/components/Heading';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { INTERVAL_UNITS } from '@/domain/schemas/reminder';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { AdvanceNoticeField } from './AdvanceNoticeField';
import { IntervalCountField } from './IntervalCountField';
import { ScheduleSummary } from './ScheduleSummary';
import { useReminderForm } from './useReminderForm';
import { CategoryField } from '../categories/CategoryField';

export function ReminderEditScreen({ route }: ScreenProps<'ReminderEdit'>) {
  const { t } = useTranslation();
  const { form, submitForm, intervalListeners, nextDueListeners } = useReminderForm(route.params);
  const isNotifying = useSelector(form.store, (state) => state.values.notify);
  const unitOptions = INTERVAL_UNITS.map((unit) => ({
    value: unit,
    label: t(`reminders.edit.units.${unit}`),
  }));

  return (
    <EditorScreen onSubmit={submitForm}>
      <form.Field name="title">
        {(field) => (
          <TitleField
            field={field}
            label={t('form.title')}
            placeholder={t('reminders.edit.titlePlaceholder')}
            autoFocus={field.state.value === ''}
          />
        )}
      </form.Field>
      <form.Subscribe selector={(state) => state.values}>
        {(values) => <ScheduleSummary values={values} />}
      </form.Subscribe>

      <SectionHeading title={t('reminders.edit.howOften')} />
      <form.Field name="intervalCount" listeners={intervalListeners}>
        {(field) => <IntervalCountField field={field} />}
      </form.Field>
      <form.Field name="intervalUnit" listeners={intervalListeners}>
        {(field) => <ChipsField field={field} options={unitOptions} />}
      </form.Field>

      <SectionHeading title={t('common.when')} />
      <form.Field name="nextDue" listeners={nextDueListeners}>
        {(field) => <DateRowField field={field} label={t('reminders.edit.nextDue')} />}
      </form.Field>
      <form.Field name="notify">
        {(field) => (
          <SwitchRow
            icon="bell-outline"
            label={t('reminders.edit.notify')}
            isOn={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      {isNotifying && (
        <>
          <form.Field name="notifyTime">
            {(field) => (
              <TimeRow
                label={t('reminders.edit.time')}
                time={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="advanceNoticeDays">
            {(field) => <AdvanceNoticeField field={field} />}
          </form.Field>
        </>
      )}

      <SectionHeading title={t('common.details')} />
      <form.Field name="categoryId">{(field) => <CategoryField field={field} />}</form.Field>
      <form.Field name="notes">
        {(field) => (
          <NoteRowField
            field={field}
            label={t('reminders.edit.notes')}
            placeholder={t('reminders.edit.notesPlaceholder')}
          />
        )}
      </form.Field>
    </EditorScreen>
  );
}
