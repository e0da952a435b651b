import { FormSheet } from '@/components/layout/FormSheet';
import { getLaterDate } from '@/domain/dates';
import type { Shout, ShoutGroup } from '@/domain/schemas/shout';
import { createShoutInputSchema } from '@/domain/shouts';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/ServicesContext';

import { ShoutFields } from './ShoutFields';

export function EditShoutForm({ group, shout }: { group: ShoutGroup; shout: Shout }) {
  const { t } = useTranslation();
  const { updateShout, deleteShout } = useActions();
  const { locale } = useServices();
  const { formatAmountInput, formatDatePhrase } = useFormatters();
  const payerName = usePersonName(shout.payerId);
  const confirmDeletion = useDeleteConfirmation();
  const defaultCurrency = useDefaultCurrency();
  const today = useToday();
  // The saved payer stays selectable after leaving the group.
  const payerIds = [...new Set([shout.payerId, ...group.memberIds])];

  const { form, submitForm } = useSaveForm({
    // After a move to an earlier time zone, the saved date can be later than today.
    schema: createShoutInputSchema(getLaterDate(today, shout.date), locale.languageTag),
    defaultValues: {
      ...shout,
      amount: shout.amount === null ? '' : formatAmountInput(shout.amount),
      currency: shout.currency ?? defaultCurrency,
    },
    onSave: (input) => updateShout(shout.id, input),
    getFeedback: () => ({ undoMessage: t('shouts.sheet.updated') }),
  });

  const confirmShoutDeletion = () =>
    confirmDeletion({
      title: t('shouts.sheet.deleteTitle'),
      message: t('shouts.sheet.deleteMessage', {
        name: payerName,
        when: formatDatePhrase(shout.date),
      }),
      undoMessage: t('shouts.sheet.deleted'),
      onDelete: () => deleteShout(shout.id),
    });

  return (
    <FormSheet
      title={t('shouts.sheet.editTitle')}
      subtitle={group.name}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onDelete={confirmShoutDeletion}
    >
      <ShoutFields form={form} payerIds={payerIds} />
    </FormSheet>
  );
}
