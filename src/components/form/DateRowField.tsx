import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { iconSize } from '@/theme/tokens';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { DateTimePicker } from './DateTimePicker';
import { FieldError } from './FieldError';
import { FieldRow } from './FieldRow';
import { type FormField, getFieldIssue } from './formField';
import { usePickerToggle } from './usePickerToggle';

interface Props {
  field: FormField<string> | FormField<string | null>;
  label: string;
  icon?: IconName;
  minimumDate?: string;
  maximumDate?: string;
  /** Adds a button that clears an optional date. */
  onClear?: () => void;
}

export function DateRowField({
  field,
  label,
  icon = 'calendar-blank-outline',
  onClear,
  ...dateLimits
}: Props) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { isOpen, togglePicker, closePicker } = usePickerToggle();
  const date = field.state.value;

  const clearDate = () => {
    closePicker();
    onClear?.();
  };

  return (
    <>
      <FieldRow
        icon={icon}
        label={label}
        value={date === null ? null : formatRelativeDate(date, 'shortWeekday')}
        aria-expanded={isOpen}
        onPress={togglePicker}
        control={
          onClear &&
          date !== null && (
            <IconButton
              icon="close-circle"
              size={iconSize.chip}
              color="textTertiary"
              accessibilityLabel={t('form.clear', { label })}
              onPress={clearDate}
            />
          )
        }
      />
      <FieldError issue={getFieldIssue(field)} />
      {isOpen && (
        <DateTimePicker
          {...dateLimits}
          mode="date"
          label={label}
          value={date}
          onChange={field.handleChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
