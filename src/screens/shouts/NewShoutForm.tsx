import { FormSheet } from '@/components/layout/FormSheet';
import type { Shout, ShoutGroup } from '@/domain/schemas/shout';
import {
  createShoutInputSchema,
  getNextPayerId,
  getShoutQueue,
  type ShoutInput,
} from '@/domain/shouts';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';
import { useServices } from '@/services/ServicesContext';

import { ShoutFields } from './ShoutFields';

interface Props {
  group: ShoutGroup;
  history: readonly Shout[];
}

export function NewShoutForm({ group, history }: Props) {
  const { t } = useTranslation();
  const { addShout } = useActions();
  const { locale } = useServices();
  const getPersonName = usePersonNameLookup();
  const currency = useDefaultCurrency();
  const today = useToday();
  const queue = getShoutQueue(group.memberIds, history);

  const getUndoMessage = (input: ShoutInput) => {
    const nextPayerId = getNextPayerId(getShoutQueue(group.memberIds, [...history, input]));
    return t('shouts.sheet.saved', {
      name: getPersonName(nextPayerId),
      context: getPersonContext(nextPayerId),
    });
  };

  const { form, submitForm } = useSaveForm({
    schema: createShoutInputSchema(today, locale.languageTag),
    defaultValues: { payerId: getNextPayerId(queue), date: today, amount: '', currency, note: '' },
    onSave: (input) => addShout(group.id, input),
    getFeedback: (input) => ({ undoMessage: getUndoMessage(input), hasHaptic: true }),
  });

  return (
    <FormSheet
      title={t('shouts.record')}
      subtitle={group.name}
      submitLabel={t('shouts.sheet.save')}
      onSubmit={submitForm}
    >
      <ShoutFields form={form} payerIds={queue} />
    </FormSheet>
  );
}
