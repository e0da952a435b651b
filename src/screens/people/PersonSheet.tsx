import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/layout/FormSheet';
import { MAX_NAME_LENGTH } from '@/domain/schemas/fields';
import { useActions } from '@/hooks/useAppStore';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { usePersonNameSchema } from './usePersonNameSchema';

export function PersonSheet({ route }: ScreenProps<'PersonSheet'>) {
  const { t } = useTranslation();
  const { addPerson, renamePerson } = useActions();
  const person = useSheetRecord('people', route.params.personId);
  const nameSchema = usePersonNameSchema(person?.id);

  const { form, submitForm } = useSaveForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name: person?.name ?? route.params.presetName ?? '' },
    onSave: ({ name }) => (person ? renamePerson(person.id, name) : addPerson(name)),
  });

  return (
    <FormSheet
      title={t(person ? 'people.rename' : 'people.add')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <form.Field name="name">
        {(field) => (
          <TextField
            field={field}
            label={t('form.name')}
            placeholder={t('people.namePlaceholder')}
            characterLimit={MAX_NAME_LENGTH}
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            submitBehavior="submit"
            onSubmitEditing={() => void submitForm()}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
