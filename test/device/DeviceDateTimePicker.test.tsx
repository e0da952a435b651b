import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from '@/device/DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function renderPicker(overrides = {}) {
  const props = {
    mode: 'date',
    value: '2027-03-10',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DeviceDateTimePicker {...props} />);
  const [nativeProps] = (isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker).mock
    .lastCall;
  return { ...props, nativeProps };
}

it('reports the local calendar date', () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date('2027-05-01T23:30'));

  expect(onChange).toHaveBeenCalledWith('2027-05-01');
});

it('shows a time in UTC', () => {
  const { nativeProps } = renderPicker({ mode: 'time', value: '09:00' });

  expect(nativeProps).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T09:00Z') });
});

it('reports a time as HH:MM', () => {
  const { nativeProps, onChange } = renderPicker({ mode: 'time', value: '09:00' });

  nativeProps.onValueChange({}, new Date('2000-01-01T07:05Z'));

  expect(onChange).toHaveBeenCalledWith('07:05');
});

it('passes the end of the day as maximumDate', () => {
  const { nativeProps } = renderPicker({ maximumDate: '2027-03-10' });

  expect(nativeProps.maximumDate).toEqual(new Date('2027-03-10T23:59:59.999'));
});

it('keeps maximumDate after minimumDate', () => {
  const { nativeProps } = renderPicker({ minimumDate: '2027-03-11', maximumDate: '2027-03-10' });

  expect(nativeProps.maximumDate.getTime()).toBeGreaterThan(nativeProps.minimumDate.getTime());
});

it('closes after a change only on Android', () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date('2027-05-01T12:00'));

  expect(onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('reports an initial value for an empty field only on iOS', () => {
  const { onChange } = renderPicker({ value: null });

  expect(onChange).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
