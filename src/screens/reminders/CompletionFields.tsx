import { StyleSheet } from 'react-native';

import { PastDateField } from '@/components/form/DateChipsField';
import { TextField } from '@/components/form/TextField';
import type { CompletionInput } from '@/domain/completions';
import { MAX_COMPLETION_NOTE_LENGTH } from '@/domain/schemas/reminder';
import type { SaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';

export function CompletionFields({ form }: { form: SaveForm<CompletionInput> }) {
  const { t } = useTranslation();

  return (
    <>
      <form.Field name="doneOn">
        {(field) => <PastDateField field={field} label={t('reminders.completion.doneOn')} />}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <TextField
            field={field}
            label={t('form.note')}
            placeholder={t('reminders.completion.notePlaceholder')}
            characterLimit={MAX_COMPLETION_NOTE_LENGTH}
            multiline
            style={styles.note}
          />
        )}
      </form.Field>
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 88 },
});
