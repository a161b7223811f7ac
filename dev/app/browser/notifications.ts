import type { NotificationAdapter } from '@bunchline/mobile/lib/native/notifications.ts';

/** Shows notifications through the browser's Notification API. A browser has no push token. */
export function createBrowserNotifications(): NotificationAdapter {
  const notificationsByPath = new Map<string, Notification>();
  const tapListeners = new Set<(path: string) => void>();

  return {
    hasPermission: () => Promise.resolve(Notification.permission === 'granted'),
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',

    showNotification({ title, body, path }) {
      const notification = new Notification(title, { body, tag: path });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        tapListeners.forEach((listener) => listener(path));
      });
      notificationsByPath.set(path, notification);
      return Promise.resolve();
    },

    cancelNotifications(isMatch) {
      for (const [path, notification] of notificationsByPath) {
        if (isMatch(path)) {
          notification.close();
          notificationsByPath.delete(path);
        }
      }
      return Promise.resolve();
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    registerForPush: () => Promise.reject(new Error('A browser has no APNs or FCM token')),
    setRemoteFilter: () => () => {},
    startForegroundService: () => Promise.resolve(),
    stopForegroundService: () => Promise.resolve(),
    isBatteryOptimizationEnabled: () => Promise.resolve(false),
    openBatteryOptimizationSettings: () => Promise.resolve(),
  };
}
