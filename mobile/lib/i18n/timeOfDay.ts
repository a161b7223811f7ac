import { parseISO } from 'date-fns/parseISO';

/** No time zone changes its clocks on this date, so every time of day exists. */
const REFERENCE_DATE = '2027-01-15';

/** Returns a Date whose time in the phone's time zone is `time`, given as HH:mm. */
export function parseTimeOfDay(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}
