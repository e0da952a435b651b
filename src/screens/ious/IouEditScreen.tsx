import { ChipsField } from '@/components/form/ChipsField';
import { NoteRowField } from '@/components/form/NoteRowField';
import { PersonField } from '@/components/form/PersonField';
import { SectionHeading } from '@/components/Heading';
import { EditorScreen } from '@/components/layout/EditorScreen';
import { IOU_DIRECTIONS } from '@/domain/schemas/iou';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { IouDateFields } from './IouDateFields';
import { IouKindFields } from './IouKindFields';
import { useIouForm } from './useIouForm';

export function IouEditScreen({ route }: ScreenProps<'IouEdit'>) {
  const { t } = useTranslation();
  const { form, submitForm, hasRepayments } = useIouForm(route.params);
  const directionOptions = IOU_DIRECTIONS.map((value) => ({
    value,
    label: t(`ious.directions.${value}`),
  }));

  return (
    <EditorScreen onSubmit={submitForm}>
      <form.Field name="direction">
        {(field) => <ChipsField field={field} options={directionOptions} />}
      </form.Field>
      <IouKindFields form={form} isLocked={hasRepayments} />

      <SectionHeading title={t('ious.edit.who')} />
      <form.Field name="personId">
        {(field) => <PersonField field={field} label={t('ious.edit.person')} mode="required" />}
      </form.Field>

      <SectionHeading title={t('common.when')} />
      <IouDateFields form={form} />

      <SectionHeading title={t('common.details')} />
      <form.Field name="note">
        {(field) => <NoteRowField field={field} placeholder={t('ious.edit.notePlaceholder')} />}
      </form.Field>
    </EditorScreen>
  );
}
