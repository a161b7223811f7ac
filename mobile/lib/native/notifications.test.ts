import notifee, {
  AndroidForegroundServiceType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationAdapter } from './notifications.ts';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const path = 'chats/1?messageId=2';
const content = { title: 'Hill Club', body: 'Ana: hi', path };
const localTap = { type: EventType.PRESS, detail: { notification: { data: { path } } } };
const remoteNotification = { request: { content: { data: { path } } } };

const getLastArgument = (mock) => mock.mock.lastCall[0];

function subscribeToTaps(adapter = createNotificationAdapter()) {
  const listener = jest.fn();
  adapter.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('with the status %s, hasPermission is %s', async (statusName, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await createNotificationAdapter().hasPermission()).toBe(expected);
});

test('a notification uses a named channel and opens the app with its path', async () => {
  await createNotificationAdapter().showNotification({ ...content, channelId: 'mention' });

  expect(getLastArgument(notifee.createChannels)).toContainEqual(
    expect.objectContaining({ id: 'mention', name: 'Mentions' }),
  );
  expect(getLastArgument(notifee.displayNotification)).toMatchObject({
    data: { path },
    android: { channelId: 'mention', tag: path, pressAction: { id: 'default' } },
  });
});

test('markup in a message stays text', async () => {
  const body = '<b>A&B</b>\nC';

  await createNotificationAdapter().showNotification({ ...content, channelId: 'message', body });

  expect(getLastArgument(notifee.displayNotification).body).toBe(
    isAndroid ? '&lt;b>A&amp;B&lt;/b><br>C' : body,
  );
});

test('cancelling removes the local and remote notifications whose path matches', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: 'local', notification: { data: { path }, android: { tag: path } } },
    {
      id: 'remote',
      notification: isAndroid ? { android: { tag: path } } : { data: { body: { path } } },
    },
    { id: 'other', notification: { data: { path: 'ride' }, android: { tag: 'ride' } } },
  ]);

  await createNotificationAdapter().cancelNotifications((candidate) => candidate === path);

  expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([
    ['local', path],
    ['remote', isAndroid ? path : undefined],
  ]);
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])('%s reports a tap', (methodName) => {
    const listener = subscribeToTaps();

    getLastArgument(notifee[methodName])(localTap);

    expect(listener.mock.calls).toEqual([[path]]);
  });

  test('a dismissal is not a tap', () => {
    const listener = subscribeToTaps();

    getLastArgument(notifee.onForegroundEvent)({ ...localTap, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });

  test('a tap before the first subscription is reported once', () => {
    const adapter = createNotificationAdapter();
    getLastArgument(notifee.onBackgroundEvent)(localTap);

    expect(subscribeToTaps(adapter).mock.calls).toEqual([[path]]);
    expect(subscribeToTaps(adapter)).not.toHaveBeenCalled();
  });

  test('a tap on a remote notification is reported', () => {
    const listener = subscribeToTaps();

    getLastArgument(expoNotifications.addNotificationResponseReceivedListener)({
      notification: remoteNotification,
    });

    expect(listener.mock.calls).toEqual([[path]]);
  });

  test('the remote notification that launched the app is reported', () => {
    expoNotifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: remoteNotification,
    });

    expect(subscribeToTaps().mock.calls).toEqual([[path]]);
  });
});

test('registering for push returns the native token', async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await createNotificationAdapter().registerForPush()).toEqual({
    token: 'abc',
    platform: Platform.OS,
  });
});

test.each([true, false])(
  'a remote filter that returns %s sets banner and sound',
  async (isShown) => {
    createNotificationAdapter().setRemoteFilter(() => isShown);

    const handler = getLastArgument(expoNotifications.setNotificationHandler);

    expect(await handler.handleNotification(remoteNotification)).toMatchObject({
      shouldShowBanner: isShown,
      shouldPlaySound: isShown,
    });
  },
);

if (isAndroid) {
  test('the local notification that launched the app is reported', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce(localTap.detail);

    expect(await new Promise(createNotificationAdapter().subscribeToTaps)).toBe(path);
  });

  test('creating the adapter registers the foreground service', () => {
    createNotificationAdapter();

    expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
  });

  test('the foreground service has the type connectedDevice', async () => {
    await createNotificationAdapter().startForegroundService(content);

    expect(getLastArgument(notifee.displayNotification).android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    });
  });
} else {
  test('starting the foreground service shows nothing', async () => {
    await createNotificationAdapter().startForegroundService(content);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
}
