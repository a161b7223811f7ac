export const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

/** The wall-clock time of an instant in a time zone. */
interface LocalTime {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  time: string;
  hour: number;
}

// Constructing an Intl.DateTimeFormat is slow, and consecutive calls mostly share a time zone.
let lastFormat: { timeZone: string; format: Intl.DateTimeFormat } | undefined;

function getFormat(timeZone: string): Intl.DateTimeFormat {
  if (lastFormat?.timeZone !== timeZone) {
    const format = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    lastFormat = { timeZone, format };
  }
  return lastFormat.format;
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  const parts = getFormat(timeZone).formatToParts(timeMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}`, hour: Number(hour) };
}

/** The calendar date of an instant in a time zone, as YYYY-MM-DD. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return getLocalTime(timeMs, timeZone).date;
}

/** The YYYY-MM of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

// A YYYY-MM-DD date parses as midnight in UTC, where every day has 24 hours.

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  const daysSinceSunday = new Date(date).getUTCDay();
  return addDaysToDate(date, -((daysSinceSunday + 6) % DAYS_PER_WEEK));
}
