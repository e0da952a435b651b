import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getLaterDate, toIsoDate, toLocalInstant } from '@/domain/dates';
import type { DateTimePickerProps } from '@/services/services';
import { useColors } from '@/theme/ThemeContext';

/** A time of day is exchanged in UTC, where no offset change or daylight saving can shift it. */
function convertToInstant({ mode, value }: DateTimePickerProps): Date {
  if (value === null) return new Date();
  return mode === 'date' ? toLocalInstant(value, '12:00') : new Date(`2000-01-01T${value}:00Z`);
}

function reportChange({ mode, onChange }: DateTimePickerProps, instant: Date): void {
  onChange(mode === 'date' ? toIsoDate(instant) : instant.toISOString().slice(11, 16));
}

function getNativeProps(props: DateTimePickerProps) {
  const { mode, minimumDate, maximumDate } = props;
  return {
    mode,
    value: convertToInstant(props),
    timeZoneName: mode === 'time' ? 'UTC' : undefined,
    minimumDate: minimumDate === undefined ? undefined : toLocalInstant(minimumDate),
    // The picker throws if minimumDate exceeds maximumDate.
    maximumDate:
      maximumDate === undefined
        ? undefined
        : endOfDay(toLocalInstant(getLaterDate(maximumDate, minimumDate ?? ''))),
  };
}

function AndroidDialogPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      onValueChange: (_event, instant) => {
        reportChange(props, instant);
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps) {
  const colors = useColors();

  // Without a value the calendar shows today as selected, and tapping it fires no event.
  const reportInitialValue = useEffectEvent(() => {
    if (props.value === null) reportChange(props, new Date());
  });

  useEffect(() => reportInitialValue(), []);

  return (
    <NativeDateTimePicker
      {...getNativeProps(props)}
      accessibilityLabel={props.accessibilityLabel}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.brandText}
      onValueChange={(_event, instant) => reportChange(props, instant)}
      style={styles.picker}
    />
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidDialogPicker : IosInlinePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
