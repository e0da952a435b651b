import { dateSchema, timeSchema } from '@/domain/schemas/fields';
import type { DateTimePickerProps } from '@/services/services';
import { useColors } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

export function PreviewDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const colors = useColors();
  const schema = mode === 'date' ? dateSchema : timeSchema;

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value ?? ''}
      min={minimumDate}
      max={maximumDate}
      // Unlike a native picker, the input also reports incomplete values.
      onChange={({ target }) => {
        if (schema.safeParse(target.value).success) onChange(target.value);
      }}
      style={{
        marginTop: spacing.md,
        padding: spacing.lg,
        border: 'none',
        borderRadius: radius.input,
        background: colors.surface,
        color: colors.text,
        font: `${typography.row.fontSize}px ${typography.row.fontFamily}`,
      }}
    />
  );
}
