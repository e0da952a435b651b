import { AmountField } from '@/components/form/AmountField';
import { PastDateField } from '@/components/form/DateChipsField';
import { OptionalNoteField } from '@/components/form/OptionalNoteField';
import { FormSheet } from '@/components/layout/FormSheet';
import { Notice } from '@/components/Notice';
import { getMaximumEntryDate } from '@/domain/iouDates';
import type { RepaymentContext } from '@/domain/repaymentInput';
import type { Repayment } from '@/domain/schemas/iou';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { useRepaymentForm } from './useRepaymentForm';

export function RepaymentForm(context: RepaymentContext) {
  const { iou, repayments, editedRepayment } = context;
  const { t } = useTranslation();
  const { deleteRepayment } = useActions();
  const { formatDate, formatMoney } = useFormatters();
  const confirmDeletion = useDeleteConfirmation();
  const today = useToday();
  const { form, submitForm, maximum, nextRemainder } = useRepaymentForm(context);
  const isSettling = nextRemainder?.amount === 0;
  const saveLabel = t(editedRepayment ? 'common.save' : 'ious.repayment.save');

  const confirmRepaymentDeletion = ({ id, amount, date }: Repayment) =>
    confirmDeletion({
      title: t('ious.repayment.deleteTitle', { date: formatDate(date) }),
      message: t(`ious.repayment.deleteMessage.${iou.status}`, {
        money: formatMoney({ amount, currency: iou.currency }),
      }),
      undoMessage: t('ious.repayment.deleted'),
      onDelete: () => deleteRepayment(id),
    });

  return (
    <FormSheet
      title={t(editedRepayment ? 'ious.repayment.editTitle' : 'ious.repayment.title')}
      subtitle={t(
        editedRepayment ? 'ious.repayment.remainderWithoutEdited' : 'ious.repayment.remainder',
        { money: formatMoney(maximum) },
      )}
      submitLabel={isSettling ? t('ious.settle') : saveLabel}
      submitIcon={isSettling ? 'check' : undefined}
      onSubmit={submitForm}
      onDelete={editedRepayment && (() => confirmRepaymentDeletion(editedRepayment))}
    >
      <form.Field name="amount">
        {(field) => (
          <AmountField
            variant="box"
            field={field}
            label={t('ious.edit.amount')}
            currency={iou.currency}
            autoFocus={!editedRepayment}
          />
        )}
      </form.Field>
      {nextRemainder ? (
        <Notice
          tone="mint"
          icon={isSettling ? 'check-circle-outline' : 'cash'}
          message={
            isSettling
              ? t('ious.repayment.settles')
              : t('ious.repayment.leaves', { money: formatMoney(nextRemainder) })
          }
        />
      ) : (
        <Notice
          tone="sky"
          icon="information-outline"
          message={t('ious.repayment.maximum', { money: formatMoney(maximum) })}
        />
      )}
      <form.Field name="date">
        {(field) => (
          <PastDateField
            field={field}
            label={t('ious.repayment.paidOn')}
            minimumDate={iou.date}
            maximumDate={iou.settledAt ?? getMaximumEntryDate(iou, repayments, today)}
          />
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <OptionalNoteField field={field} placeholder={t('ious.repayment.notePlaceholder')} />
        )}
      </form.Field>
    </FormSheet>
  );
}
