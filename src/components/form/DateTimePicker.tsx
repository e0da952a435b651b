import { useTranslation } from '@/hooks/useTranslation';
import type { DateTimePickerProps } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import { ScrollIntoView } from './ScrollIntoView';

interface Props extends Omit<DateTimePickerProps, 'accessibilityLabel'> {
  /** The label of the field that the picker edits. */
  label: string;
}

export function DateTimePicker({ label, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const services = useServices();

  return (
    <ScrollIntoView>
      <services.DateTimePicker {...pickerProps} accessibilityLabel={t('form.picker', { label })} />
    </ScrollIntoView>
  );
}
