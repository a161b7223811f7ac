import { openAuthSessionAsync } from 'expo-web-browser';

import { authSessionAdapter } from './authSession.ts';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const request = {
  authorizationUrl: 'https://strava.invalid/oauth/authorize?scope=read%2Cactivity%3Awrite',
  clientId: '4711',
  state: 'abc',
  returnUrl: 'bunchline://strava',
};

test('the browser opens the URL unchanged and waits for the return URL', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

  await authSessionAdapter.requestAuthorization(request);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    request.authorizationUrl,
    request.returnUrl,
    {},
  );
});

test.each([
  {
    result: {
      type: 'success',
      url: 'bunchline://strava?code=1&state=abc&scope=read%2Cactivity%3Aread',
    },
    expected: { code: '1', state: 'abc', scope: 'read,activity:read' },
  },
  {
    result: { type: 'success', url: 'bunchline://strava?state=abc&error=access_denied' },
    expected: { state: 'abc', error: 'access_denied' },
  },
  { result: { type: 'dismiss' }, expected: null },
])('the browser result $result.type resolves with $expected', async ({ result, expected }) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

  expect(await authSessionAdapter.requestAuthorization(request)).toEqual(expected);
});
