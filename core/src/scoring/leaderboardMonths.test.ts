import { expect, test } from 'vitest';

import { listLeaderboardMonths } from './leaderboardMonths.ts';

const nowMs = Date.parse('2027-03-10T12:00:00Z');

test('a new team has a year of months', () => {
  const months = listLeaderboardMonths({ timeZone: 'UTC', createdAt: '2027-03-01T09:00Z' }, nowMs);

  expect([months[0], months.at(-1)]).toEqual(['2027-03', '2026-04']);
});

test("an older team's months reach back to its creation", () => {
  const months = listLeaderboardMonths({ timeZone: 'UTC', createdAt: '2024-11-30T09:00Z' }, nowMs);

  expect(months.at(-1)).toBe('2024-11');
});
