/** The wall-clock time of an instant in a time zone. */
interface LocalTime {
  /** YYYY-MM-DD. */
  date: string;
  hour: number;
  minute: number;
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  }).formatToParts(timeMs);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}

/** The calendar date of an instant in a time zone, as YYYY-MM-DD. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return getLocalTime(timeMs, timeZone).date;
}

/** The YYYY-MM of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}
