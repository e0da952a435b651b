import { View } from 'react-native';

import { addToDate } from '@/domain/dates';
import { useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

import { Chip, ChipGroup } from '../Chip';
import { DateTimePicker } from './DateTimePicker';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { type FormField, getFieldIssue } from './formField';
import { usePickerToggle } from './usePickerToggle';

interface Props {
  field: FormField<string>;
  label: string;
  presets: { label: string; date: string }[];
  minimumDate?: string;
  maximumDate?: string;
}

/** A date chosen from preset chips, or from the picker behind the last chip. */
export function DateChipsField({ field, label, presets, ...dateLimits }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isOpen, togglePicker, closePicker } = usePickerToggle();
  const selectedDate = field.state.value;
  const isPreset = presets.some((preset) => preset.date === selectedDate);

  const selectPreset = (date: string) => {
    closePicker();
    field.handleChange(date);
  };

  return (
    <View>
      <FieldLabel label={label} />
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.date === selectedDate}
            onPress={() => selectPreset(preset.date)}
          />
        ))}
        <Chip
          icon="calendar-blank-outline"
          label={isPreset ? t('form.pickDate') : formatDate(selectedDate)}
          isSelected={!isPreset}
          onPress={togglePicker}
        />
      </ChipGroup>
      <FieldError issue={getFieldIssue(field)} />
      {isOpen && (
        <DateTimePicker
          {...dateLimits}
          mode="date"
          label={label}
          value={selectedDate}
          onChange={field.handleChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

/** A date with Today and Yesterday as presets. `maximumDate` defaults to today. */
export function PastDateField(props: Omit<Props, 'presets'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { minimumDate = '', maximumDate = today } = props;
  const presets = [
    { label: t('common.today'), date: today },
    { label: t('common.yesterday'), date: addToDate(today, -1, 'day') },
  ].filter(({ date }) => date >= minimumDate && date <= maximumDate);

  return <DateChipsField {...props} presets={presets} maximumDate={maximumDate} />;
}
