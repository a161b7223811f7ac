import { createCalendarRows } from './calendarRows.ts';

const TODAY = '2027-03-10';
const events = ['2026-03-20', '2027-03-01', '2027-03-09', TODAY, '2027-03-28', '2027-04-04'].map(
  (date) => ({ id: date, date }),
);

const listKeys = (period) => createCalendarRows(events, period, TODAY).map(({ key }) => key);

test('upcoming events start today and run forward by month', () => {
  expect(listKeys('upcoming')).toEqual(['2027-03', TODAY, '2027-03-28', '2027-04', '2027-04-04']);
});

test('past events start yesterday and run backward by month', () => {
  expect(listKeys('past')).toEqual([
    '2027-03',
    '2027-03-09',
    '2027-03-01',
    '2026-03',
    '2026-03-20',
  ]);
});
