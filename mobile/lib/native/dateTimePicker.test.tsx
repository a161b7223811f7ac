import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePickerAdapter } from './dateTimePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isDialog = Platform.OS === 'android';
const initialValue = new Date(2027, 2, 10);
const selectedValue = new Date(2027, 2, 14);

function openPicker() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<dateTimePickerAdapter.Picker mode="date" value={initialValue} {...callbacks} />);
  const [options] = (isDialog ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  return { ...callbacks, options };
}

test('the picker opens at the value', () => {
  expect(openPicker().options).toMatchObject({ mode: 'date', value: initialValue });
});

test('a selection is reported', () => {
  const { options, onChange } = openPicker();

  options.onValueChange({}, selectedValue);

  expect(onChange).toHaveBeenLastCalledWith(selectedValue);
});

test('a selection closes a dialog and leaves an inline picker open', () => {
  const { options, onClose } = openPicker();

  options.onValueChange({}, selectedValue);

  expect(onClose).toHaveBeenCalledTimes(isDialog ? 1 : 0);
});

test('opening selects the initial value only in an inline picker', () => {
  expect(openPicker().onChange.mock.calls).toEqual(isDialog ? [] : [[initialValue]]);
});
