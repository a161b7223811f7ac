import { expect, it } from 'vitest';

import { createProfileFormSchema, getDisplayRange } from './profileForm.ts';

function parseForm(overrides, units = 'metric') {
  return createProfileFormSchema(units).safeParse({
    displayName: 'Ada',
    ftpW: '',
    maxHr: '',
    restHr: '',
    weightKg: '',
    weeklyHours: '',
    ...overrides,
  });
}

it('stores a blank number as null', () => {
  expect(parseForm({ ftpW: ' ' }).data.ftpW).toBeNull();
});

it('accepts a decimal comma', () => {
  expect(parseForm({ weightKg: '72,5' }).data.weightKg).toBe(72.5);
});

it('stores pounds as kilograms', () => {
  expect(parseForm({ weightKg: '220' }, 'imperial').data.weightKg).toBeCloseTo(99.79);
});

it.each([
  ['displayName', ' '],
  ['ftpW', '49'],
  ['ftpW', '601'],
  ['ftpW', '250.5'],
  ['maxHr', 'high'],
  ['weightKg', '220'],
])('rejects %s %j', (name, text) => {
  expect(parseForm({ [name]: text }).error.issues).toMatchObject([{ path: [name] }]);
});

it.each(['min', 'max'])('accepts the %s of the weight range that it shows in pounds', (bound) => {
  const weightKg = String(getDisplayRange('weightKg', 'imperial')[bound]);
  expect(parseForm({ weightKg }, 'imperial').success).toBe(true);
});
