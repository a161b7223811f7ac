import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

import type { en } from '#mobile/locales/en/index.ts';

import { i18n } from './index.ts';

/**
 * Epoch milliseconds, or ISO 8601 text. An instant is shown in the phone's time zone. A calendar
 * date ("2027-03-10") or month ("2027-03") is shown as written, in every time zone.
 */
type DateInput = number | string;

type DateStyle = keyof typeof en.format.datePatterns;

export interface DateFormatters {
  /** "10 Mar 2027" by default. */
  formatDate: (date: DateInput, style?: DateStyle) => string;
  /** "March 2027". */
  formatMonth: (date: DateInput) => string;
  /** "18:30" or "6:30 PM", as the phone is set. */
  formatTime: (instant: DateInput) => string;
  /** "Yesterday", "Today", "Tomorrow", "Wed 10 Mar" or, in another year, "10 Mar 2026". */
  formatRelativeDay: (date: DateInput, nowMs: number) => string;
  /** "Today, 18:30". */
  formatDayAndTime: (instant: DateInput, nowMs: number) => string;
}

const RELATIVE_DAYS_BY_OFFSET = new Map<number, keyof typeof en.format.relativeDays>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

function formatDate(date: DateInput, style: DateStyle = 'dayMonthYear'): string {
  return format(parseDate(date), i18n.t(`format:datePatterns.${style}`));
}

function formatRelativeDay(date: DateInput, nowMs: number): string {
  const parsedDate = parseDate(date);
  const relativeDay = RELATIVE_DAYS_BY_OFFSET.get(differenceInCalendarDays(parsedDate, nowMs));
  if (relativeDay) {
    return i18n.t(`format:relativeDays.${relativeDay}`);
  }
  return formatDate(date, isSameYear(parsedDate, nowMs) ? 'weekdayDayMonth' : 'dayMonthYear');
}

export function createDateFormatters(): DateFormatters {
  const timeStyle = getCalendars()[0].uses24hourClock === false ? 'time12' : 'time24';
  return {
    formatDate,
    formatMonth: (date) => formatDate(date, 'monthYear'),
    formatTime: (instant) => formatDate(instant, timeStyle),
    formatRelativeDay,
    formatDayAndTime: (instant, nowMs) =>
      i18n.t('format:dayAndTime', {
        day: formatRelativeDay(instant, nowMs),
        time: formatDate(instant, timeStyle),
      }),
  };
}
