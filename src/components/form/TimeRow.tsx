import { useFormatters } from '@/hooks/useFormatters';

import { DateTimePicker } from './DateTimePicker';
import { FieldRow } from './FieldRow';
import { usePickerToggle } from './usePickerToggle';

interface Props {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

export function TimeRow({ label, time, onChange }: Props) {
  const { formatTime } = useFormatters();
  const { isOpen, togglePicker, closePicker } = usePickerToggle();

  return (
    <>
      <FieldRow
        icon="clock-outline"
        label={label}
        value={formatTime(time)}
        aria-expanded={isOpen}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          label={label}
          value={time}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
