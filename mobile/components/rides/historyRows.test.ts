import { createHistoryRows } from './historyRows.ts';

const rides = [
  { id: 'c', localDate: '2027-02-01' },
  { id: 'b', localDate: '2027-01-31' },
  { id: 'a', localDate: '2027-01-02' },
];

test('each month has one heading above its rides', () => {
  expect(createHistoryRows(rides, false).map(({ key }) => key)).toEqual([
    '2027-02',
    'c',
    '2027-01',
    'b',
    'a',
  ]);
});

test('the oldest loaded month is incomplete while there are older rides', () => {
  const monthRows = createHistoryRows(rides, true).filter(({ type }) => type === 'month');

  expect(monthRows.map(({ isComplete }) => isComplete)).toEqual([true, false]);
});
