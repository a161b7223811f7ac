import { fireEvent, screen } from '@testing-library/react-native';

import { parseTimeOfDay } from '@bunchline/mobile/lib/i18n/timeOfDay.ts';

import { pressButton } from './actions.ts';

/** Opens the picker of a `DateTimeField`, selects `value` (YYYY-MM-DD or HH:mm) and closes it. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}:`));
  const picker = await screen.findByTestId('date-time-picker');
  const isDate = picker.props.mode === 'date';
  fireEvent(picker, 'change', isDate ? new Date(`${value}T00:00`) : parseTimeOfDay(value));
  fireEvent(picker, 'close');
}
