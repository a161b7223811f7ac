import { expect, test } from 'vitest';

import { decryptTokens, encryptTokens } from './tokenCipher.ts';

const SECRET_KEY = 'a'.repeat(32);
const tokens = { accessToken: 'access', refreshToken: 'refresh', expiresAtMs: 1 };

test('tokens decrypt with the key that encrypted them', () => {
  expect(decryptTokens(SECRET_KEY, encryptTokens(SECRET_KEY, tokens))).toEqual(tokens);
});

test('another key gives no tokens', () => {
  expect(decryptTokens('b'.repeat(32), encryptTokens(SECRET_KEY, tokens))).toBeNull();
});
