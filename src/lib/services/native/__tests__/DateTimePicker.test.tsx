import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the platform's picker received. */
function openPicker(mode: 'date' | 'time', value: string, onChange = jest.fn()) {
  render(
    <DateTimePicker mode={mode} value={value} accessibilityLabel="Start" onChange={onChange} />,
  );
  if (Platform.OS === 'ios') {
    return jest.mocked(SystemPicker).mock.lastCall?.[0];
  }
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test("shows the value regardless of the phone's time zone", () => {
  expect(openPicker('date', '2027-03-28')).toMatchObject({
    mode: 'date',
    value: new Date('2027-03-28T00:00Z'),
    timeZoneName: 'UTC',
  });
});

test.each([
  { mode: 'date', value: '2027-01-09', expected: '2027-03-28' },
  { mode: 'time', value: '23:00', expected: '02:30' },
] as const)('reports a picked $mode as $expected', ({ mode, value, expected }) => {
  const onChange = jest.fn();
  const date = new Date('2027-03-28T02:30Z');
  const picker = openPicker(mode, value, onChange);

  picker?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith(expected);
});
