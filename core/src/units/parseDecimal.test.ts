import { expect, it } from 'vitest';

import { parseDecimal } from './parseDecimal.ts';

it.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 250\u00a0', 250],
  ['72,', 72],
  [',5', 0.5],
  ['-3', -3],
  ['２５０', 250],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', '.', '72 kg', '1,000.5', '1e3', '0x10', 'Infinity'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
