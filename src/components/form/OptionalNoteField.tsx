import { useTranslation } from '@/hooks/useTranslation';

import type { FormField } from './formField';
import { TextField } from './TextField';

interface Props {
  field: FormField<string>;
  placeholder: string;
}

/** The note box of a sheet. */
export function OptionalNoteField({ field, placeholder }: Props) {
  const { t } = useTranslation();

  return (
    <TextField field={field} label={t('form.optionalNote')} multiline placeholder={placeholder} />
  );
}
