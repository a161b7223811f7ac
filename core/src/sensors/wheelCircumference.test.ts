import { expect, test } from 'vitest';

import { wheelCircumferenceInputSchema } from './wheelCircumference.ts';

test.each(['2136', ' 2136 ', '2,136', '2.136', '2 136'])('parses "%s" as 2136 mm', (text) => {
  expect(wheelCircumferenceInputSchema.parse(text)).toBe(2136);
});

test.each(['', '700', '213.6', '2136.5', '21360', '700x28'])('rejects "%s"', (text) => {
  expect(wheelCircumferenceInputSchema.safeParse(text).success).toBe(false);
});
