import { createElement } from 'react';
import { View } from 'react-native';

import type {
  DateTimePickerAdapter,
  PickerProps,
} from '@bunchline/mobile/lib/native/dateTimePicker.tsx';

function FakePicker(props: PickerProps) {
  return createElement(View, { ...props, testID: 'date-time-picker' });
}

/** An open picker is a view with the test id `date-time-picker`, which holds the picker's props. */
export const fakeDateTimePicker: DateTimePickerAdapter = { Picker: FakePicker };
