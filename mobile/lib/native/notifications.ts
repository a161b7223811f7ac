import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import {
  deviceSchema,
  getScreenPath,
  type Device,
  type NotificationKind,
} from '@bunchline/core/contract/notifications.ts';
import { LIGHT_COLORS } from '#mobile/constants/palette.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';

import type { Unsubscribe } from './subscription.ts';

export interface LocalNotification {
  channelId: NotificationKind | 'ride';
  title: string;
  body: string;
  /** The linking path that a tap opens. A notification replaces a visible one with the same path. */
  path: string;
}

export type ForegroundServiceNotification = Omit<LocalNotification, 'channelId'>;

/** The app shows a local notification; the system shows a remote one, which APNs or FCM delivered. */
export interface NotificationAdapter {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the visible local and remote notifications whose path matches. */
  cancelNotifications: (isMatch: (path: string) => boolean) => Promise<void>;
  /** Calls `listener` with the path of the tap that launched the app, if any, and of each later one. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;

  /** Rejects in a build without push credentials. */
  registerForPush: () => Promise<Device>;
  /** Decides which remote notifications appear in the foreground. Without a filter, none does. */
  setRemoteFilter: (shouldShow: (path: string) => boolean) => Unsubscribe;

  /**
   * Starts Android's `connectedDevice` service; does nothing on iOS. Call it in the foreground and
   * only with Bluetooth permission granted, or Android 14 and later crash.
   */
  startForegroundService: (notification: ForegroundServiceNotification) => Promise<void>;
  stopForegroundService: () => Promise<void>;
  /** Always false on iOS. */
  isBatteryOptimizationEnabled: () => Promise<boolean>;
  openBatteryOptimizationSettings: () => Promise<void>;
}

const CHANNELS = [
  { id: 'message', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'mention', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'plan', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'event', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'ride', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'recording', importance: AndroidImportance.LOW, vibration: false, badge: false },
] as const;

const ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'notification_icon',
  color: LIGHT_COLORS.primary,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

const pathDataSchema = z.object({ path: z.string() });

function readPath(data: unknown): string | undefined {
  return pathDataSchema.safeParse(data).data?.path;
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee parses titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

/** Idempotent: Android keeps the user's settings for a channel that exists. */
function createChannels(): Promise<void> {
  return notifee.createChannels(
    CHANNELS.map((channel) => ({
      ...channel,
      name: i18n.t(`channels.${channel.id}`, { ns: 'notifications' }),
    })),
  );
}

function registerTapHandlers(): NotificationAdapter['subscribeToTaps'] {
  let tapListener: ((path: string) => void) | undefined;
  let pendingPath: string | undefined;

  function handleTap(data: unknown): void {
    pendingPath = readPath(data) ?? pendingPath;
    flushPendingPath();
  }

  function flushPendingPath(): void {
    if (tapListener && pendingPath !== undefined) {
      tapListener(pendingPath);
      pendingPath = undefined;
    }
  }

  function handleLocalEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification?.data);
    }
  }

  function handleRemoteResponse(response: NotificationResponse | null): void {
    handleTap(response?.notification.request.content.data);
    clearLastNotificationResponse();
  }

  notifee.onForegroundEvent(handleLocalEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleLocalEvent(event)));
  addNotificationResponseReceivedListener(handleRemoteResponse);

  return (listener) => {
    handleRemoteResponse(getLastNotificationResponse());
    tapListener = listener;
    flushPendingPath();
    // iOS reports the tap that launched the app as a foreground event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((tap) => handleTap(tap?.notification.data));
    }
    return () => {
      tapListener = undefined;
    };
  };
}

/** Call it once, at module scope: Android runs Notifee's handlers without a React tree. */
export function createNotificationAdapter(): NotificationAdapter {
  // The service runs while this promise is pending, until stopForegroundService() ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    subscribeToTaps: registerTapHandlers(),

    async showNotification({ channelId, title, body, path }) {
      await createChannels();
      const text = escapeText(body);
      await notifee.displayNotification({
        id: path,
        title: escapeText(title),
        body: text,
        data: { path },
        android: {
          ...ANDROID_OPTIONS,
          channelId,
          tag: path,
          // Notifee rejects this style with an empty text.
          ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
        },
        ios: { sound: 'default', threadId: getScreenPath(path) },
      });
    },

    async cancelNotifications(isMatch) {
      for (const { id, notification } of await notifee.getDisplayedNotifications()) {
        // Of a remote notification, Android keeps only the tag and iOS nests the data under `body`.
        const tag = notification.android?.tag;
        const path =
          Platform.OS === 'android' ? tag : readPath(notification.data?.body ?? notification.data);
        if (id && path && isMatch(path)) {
          await notifee.cancelDisplayedNotification(id, tag);
        }
      }
    },

    async registerForPush() {
      await createChannels();
      const pushToken = await getDevicePushTokenAsync();
      return deviceSchema.parse({ token: String(pushToken.data), platform: pushToken.type });
    },

    setRemoteFilter(shouldShow) {
      setNotificationHandler({
        handleNotification({ request }) {
          const path = readPath(request.content.data);
          const isShown = path !== undefined && shouldShow(path);
          return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          });
        },
      });
      return () => setNotificationHandler(null);
    },

    async startForegroundService({ title, body, path }) {
      if (Platform.OS !== 'android') {
        return;
      }
      await createChannels();
      await notifee.displayNotification({
        id: 'foreground-service',
        title: escapeText(title),
        body: escapeText(body),
        data: { path },
        android: {
          ...ANDROID_OPTIONS,
          channelId: 'recording',
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
          ],
        },
      });
    },

    stopForegroundService: () => notifee.stopForegroundService(),
    isBatteryOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),
    openBatteryOptimizationSettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
