import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';

import { PersonLabel } from '../PersonLabel';
import { FieldError } from './FieldError';
import { FieldRow } from './FieldRow';
import { type FormField, getFieldIssue } from './formField';
import { usePersonPicker } from './usePersonPicker';

interface Props {
  field: FormField<string | null>;
  label: string;
  mode: 'required' | 'optional';
}

/** An editor row that opens the person picker. */
export function PersonField({ field, label, mode }: Props) {
  const { t } = useTranslation();
  const name = usePersonName(field.state.value);
  const personId = field.state.value;
  const openPicker = usePersonPicker({
    mode,
    selectedIds: personId === null ? [] : [personId],
    onChange: ([pickedId]) => field.handleChange(pickedId ?? null),
  });

  return (
    <>
      <FieldRow
        icon="account-outline"
        label={label}
        placeholder={t(mode === 'required' ? 'form.choose' : 'people.picker.noPerson')}
        value={personId === null ? null : name}
        onPress={openPicker}
        trailing={personId === null ? undefined : <PersonLabel personId={personId} />}
      />
      <FieldError issue={getFieldIssue(field)} />
    </>
  );
}
