import { expect, test } from 'vitest';

import { parseConfig } from './config.ts';

const environment = {
  DATABASE_URL: 'postgres://database.invalid/bunchline',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Bunchline <bunchline@example.test>',
  PUBLIC_URL: 'http://localhost:3000',
  SECRET_KEY: 'x'.repeat(32),
  MEDIA_DIRECTORY: 'media',
};

test('the defaults bind to loopback', () => {
  expect(parseConfig(environment)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 'loopback',
  });
});

test.each(Object.keys(environment))('an empty %s is named in the error', (name) => {
  expect(() => parseConfig({ ...environment, [name]: '' })).toThrow(name);
});

test('a short SECRET_KEY is rejected', () => {
  expect(() => parseConfig({ ...environment, SECRET_KEY: 'x'.repeat(31) })).toThrow('SECRET_KEY');
});

test('Strava credentials require STRAVA_LEADERBOARD_ENABLED', () => {
  expect(() =>
    parseConfig({ ...environment, STRAVA_CLIENT_ID: '1', STRAVA_CLIENT_SECRET: 'secret' }),
  ).toThrow('STRAVA_LEADERBOARD_ENABLED');
});

test('TRUST_PROXY accepts a list of addresses and ranges', () => {
  const variables = { TRUST_PROXY: 'loopback, 192.0.2.0/24,2001:db8::1' };

  expect(parseConfig({ ...environment, ...variables })).toMatchObject(variables);
});

test.each(['true', '1'])('TRUST_PROXY=%s is rejected', (value) => {
  expect(() => parseConfig({ ...environment, TRUST_PROXY: value })).toThrow('TRUST_PROXY');
});
