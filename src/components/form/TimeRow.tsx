import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';

import { FieldRow } from './FieldRow';
import { usePickerToggle } from './usePickerToggle';

interface Props {
  label: string;
  time: string;
  onChange: (time: string) => void;
}

export function TimeRow({ label, time, onChange }: Props) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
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
          accessibilityLabel={t('form.picker', { label })}
          value={time}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
