import { useMemo } from 'react';

import { createIouInputSchema, type IouFormValues, type IouInput } from '@/domain/iouInput';
import { getRepayments } from '@/domain/repayments';
import { useAppStore, useData, useToday } from '@/hooks/useAppStore';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecord';
import { sendPickerResult } from '@/navigation/pickerResults';
import type { RootStackParamList } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

export function useIouForm({
  iouId,
  direction,
  personId,
  pickerId,
}: RootStackParamList['IouEdit']) {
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

  const getPeople = () => store.getState().data.people;

  const saveNewIou = (input: IouInput) => {
    const addedId = addIou(input);
    if (pickerId) sendPickerResult(pickerId, [addedId]);
  };

  const { form, submitForm } = useEditorForm<IouFormValues, IouInput>({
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
    onSave: (input) => (iou ? updateIou(iou.id, input) : saveNewIou(input)),
  });

  return { form, submitForm, hasRepayments: repayments.length > 0 };
}
