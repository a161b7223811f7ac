import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';

import { addDaysToDate, DAYS_PER_WEEK, getWeekStart } from '@bunchline/core/localDate.ts';

import { pressButton } from './actions.ts';

/** The Monday that is `weekOffset` weeks after the current one. */
export function getWeekStartAt(weekOffset: number) {
  const today = lightFormat(Date.now(), 'yyyy-MM-dd');
  return addDaysToDate(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
}

/** Opens a rider's current week from a coach's Home. */
export async function openPlanEditor(riderName: string) {
  await pressButton('Team plans');
  await pressButton(new RegExp(`^Plan of ${riderName}`));
  await screen.findByLabelText('Add workout on Monday');
}

export async function addLibraryWorkout(weekday: string, title: string) {
  await pressButton(`Add workout on ${weekday}`);
  await pressButton(title);
  await screen.findByText(title);
}
