import Bugsnag from '@bugsnag/expo';

import { startCrashReporter } from './crashReporter.ts';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
afterEach(() => jest.resetAllMocks());

const error = new Error('Render failed');

test('Bugsnag is not started without a key', () => {
  startCrashReporter(undefined);

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('Bugsnag is started with the configured key', () => {
  startCrashReporter('key');

  expect(Bugsnag.start).toHaveBeenCalledWith(expect.objectContaining({ apiKey: 'key' }));
});

test('a report is passed to Bugsnag', () => {
  startCrashReporter('key').reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test('reports are dropped when Bugsnag fails to start', () => {
  Bugsnag.start.mockImplementation(() => {
    throw new Error('The keychain is locked');
  });

  startCrashReporter('key').reportError(error);

  expect(Bugsnag.notify).not.toHaveBeenCalled();
});
