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
