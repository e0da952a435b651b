import { useEffect, useMemo } from 'react';

import { createIouInputSchema, type IouFormValues, type IouInput } from '@/domain/iouInput';
import { getRepayments } from '@/domain/repayments';
import { useAppStore, useData, useToday } from '@/hooks/useAppStore';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';
import type { RootStackParamList } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

export function useIouForm({ iouId, direction, personId }: RootStackParamList['IouEdit']) {
  const { locale } = useServices();
  const store = useAppStore();
  const { addIou, updateIou } = store.actions;
  const { formatAmountInput } = useFormatters();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const iou = useRecord('ious', iouId);
  const allRepayments = useData('repayments');
  const repayments = useMemo(
    () => (iouId ? getRepayments(allRepayments, iouId) : []),
    [allRepayments, iouId],
  );
  const hasRepayments = repayments.length > 0;

  const getPeople = () => store.getState().data.people;

  const { form, submitForm } = useEditorForm<IouFormValues, IouInput>({
    collectionName: 'ious',
    recordId: iouId,
    schema: createIouInputSchema({ getPeople, iou, repayments }, today, locale.languageTag),
    defaultValues: {
      direction: iou?.direction ?? direction ?? 'owedToMe',
      personId: iou?.personId ?? personId ?? null,
      kind: iou?.kind ?? 'money',
      item: iou?.item ?? '',
      amount: iou?.kind === 'money' ? formatAmountInput(iou.amount) : '',
      currency: iou?.currency ?? defaultCurrency,
      date: iou?.date ?? today,
      dueDate: iou?.dueDate ?? null,
      notificationEnabled: iou?.notificationEnabled ?? false,
      note: iou?.note ?? '',
    },
    onAdd: addIou,
    onUpdate: updateIou,
  });

  // A repayment can be added on a screen above the editor after the draft has changed these fields.
  const lockedCurrency = hasRepayments ? iou?.currency : null;
  useEffect(() => {
    if (!lockedCurrency) return;
    form.setFieldValue('kind', 'money');
    form.setFieldValue('currency', lockedCurrency);
  }, [form, lockedCurrency]);

  return { form, submitForm, hasRepayments };
}
