import { useSelector } from '@tanstack/react-form';

import { AmountField } from '@/components/form/AmountField';
import { PastDateField } from '@/components/form/DateChipsField';
import { OptionalNoteField } from '@/components/form/OptionalNoteField';
import type { ShoutFormValues } from '@/domain/shouts';
import type { SaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';

import { PayerField } from './PayerField';

interface Props {
  form: SaveForm<ShoutFormValues>;
  payerIds: readonly string[];
}

export function ShoutFields({ form, payerIds }: Props) {
  const { t } = useTranslation();
  const currency = useSelector(form.store, (state) => state.values.currency);

  return (
    <>
      <form.Field name="payerId">
        {(field) => <PayerField field={field} payerIds={payerIds} />}
      </form.Field>
      <form.Field name="date">
        {(field) => <PastDateField field={field} label={t('common.when')} />}
      </form.Field>
      <form.Field name="amount">
        {(field) => (
          <AmountField
            variant="box"
            field={field}
            label={t('shouts.sheet.amount')}
            currency={currency}
            onCurrencyChange={(code) => form.setFieldValue('currency', code)}
          />
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <OptionalNoteField field={field} placeholder={t('shouts.sheet.notePlaceholder')} />
        )}
      </form.Field>
    </>
  );
}
