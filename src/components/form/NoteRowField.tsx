import { useTranslation } from '@/hooks/useTranslation';

import type { FormField } from './formField';
import { TextRowField } from './TextRowField';

interface Props {
  field: FormField<string>;
  placeholder: string;
  /** Defaults to "Note". */
  label?: string;
}

/** The note row of an editor. */
export function NoteRowField({ field, placeholder, label }: Props) {
  const { t } = useTranslation();

  return (
    <TextRowField
      field={field}
      icon="text"
      label={label ?? t('form.note')}
      placeholder={placeholder}
    />
  );
}
