import { useSelector } from '@tanstack/react-form';

import { getLaterDate } from '@/domain/dates';
import { parseMoneyInput, subtractAmount } from '@/domain/money';
import {
  calculateMaximumRepayment,
  createRepaymentInputSchema,
  type RepaymentContext,
} from '@/domain/repaymentInput';
import type { RepaymentInput } from '@/domain/repayments';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import type { SaveFeedback } from '@/hooks/useSaveAction';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/ServicesContext';

export function useRepaymentForm(context: RepaymentContext) {
  const { iou, editedRepayment } = context;
  const { t } = useTranslation();
  const { languageTag } = useServices().locale;
  const { addRepayment, updateRepayment } = useActions();
  const { formatAmountInput, formatMoney } = useFormatters();
  const name = usePersonName(iou.personId);
  const today = useToday();
  const maximum = calculateMaximumRepayment(context);

  const getFeedback = ({ amount }: RepaymentInput): SaveFeedback => {
    if (amount === maximum.amount) {
      return { undoMessage: t('ious.settledWith', { name }), hasHaptic: true };
    }
    if (editedRepayment) return { undoMessage: t('ious.repayment.updated') };
    const money = formatMoney({ amount, currency: iou.currency });
    return { undoMessage: t('ious.repayment.saved', { money }), hasHaptic: true };
  };

  const { form, submitForm } = useSaveForm({
    schema: createRepaymentInputSchema(context, today, languageTag),
    defaultValues: editedRepayment
      ? { ...editedRepayment, amount: formatAmountInput(editedRepayment.amount) }
      : { amount: '', date: getLaterDate(today, iou.date), note: '' },
    onSave: (input) =>
      editedRepayment ? updateRepayment(editedRepayment.id, input) : addRepayment(iou.id, input),
    getFeedback,
  });
  const amountText = useSelector(form.store, (state) => state.values.amount);
  const enteredAmount = parseMoneyInput(amountText, languageTag);
  const isAmountValid = enteredAmount !== null && enteredAmount <= maximum.amount;

  return {
    form,
    submitForm,
    maximum,
    /** The remainder after the entered amount, or null while that amount is invalid. */
    nextRemainder: isAmountValid
      ? { amount: subtractAmount(maximum.amount, enteredAmount), currency: iou.currency }
      : null,
  };
}
