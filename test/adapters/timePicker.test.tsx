import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '../../src/components/settings/NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getPickerProps = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('time-spinner').props;

function chooseDate(date) {
  if (Platform.OS === 'android') return getPickerProps().onValueChange({}, date);
  fireEvent(screen.getByTestId('time-spinner'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Set time' }));
}

test('opens at the given time, in UTC', () => {
  render(<NativeTimePicker initialTime="20:15" onConfirm={() => {}} onCancel={() => {}} />);

  expect(getPickerProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:15Z'),
  });
});

test('confirms the chosen time of day', () => {
  const onConfirm = jest.fn();
  render(<NativeTimePicker initialTime="20:15" onConfirm={onConfirm} onCancel={() => {}} />);

  chooseDate(new Date('2000-01-01T01:05Z'));

  expect(onConfirm.mock.calls).toEqual([['01:05']]);
});
