import { PastDateField } from '@/components/form/DateChipsField';
import { FormSheet } from '@/components/layout/FormSheet';
import {
  createSettledDateInputSchema,
  getMaximumEntryDate,
  getMinimumSettledDate,
} from '@/domain/iouDates';
import { getRepayments } from '@/domain/repayments';
import type { Iou, Repayment } from '@/domain/schemas/iou';
import { useActions, useDataSnapshot, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { useIouDescription } from './useIouDescription';

function SettledDateForm({ iou, repayments }: { iou: Iou; repayments: readonly Repayment[] }) {
  const { t } = useTranslation();
  const { updateSettledDate } = useActions();
  const { formatDate } = useFormatters();
  const description = useIouDescription(iou);
  const today = useToday();

  const { form, submitForm } = useSaveForm({
    schema: createSettledDateInputSchema(iou, repayments, today),
    defaultValues: { settledAt: iou.settledAt ?? today },
    onSave: ({ settledAt }) => updateSettledDate(iou.id, settledAt),
    getFeedback: ({ settledAt }) => ({
      undoMessage: t('ious.settledDate.saved', { date: formatDate(settledAt) }),
    }),
  });

  return (
    <FormSheet
      title={t('ious.settledDate.title')}
      subtitle={description}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <form.Field name="settledAt">
        {(field) => (
          <PastDateField
            field={field}
            label={t('ious.detail.settledOn')}
            minimumDate={getMinimumSettledDate(iou, repayments)}
            maximumDate={getMaximumEntryDate(iou, repayments, today)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}

export function SettledDateSheet({ route }: ScreenProps<'SettledDateSheet'>) {
  const { repayments } = useDataSnapshot();
  const iou = useSheetRecord('ious', route.params.iouId);

  if (!iou) return null;
  return <SettledDateForm iou={iou} repayments={getRepayments(repayments, iou.id)} />;
}
