import { i18n } from '#mobile/lib/i18n/index.ts';
import type { ForegroundServiceNotification } from '#mobile/lib/native/notifications.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import type { en } from '#mobile/locales/en/index.ts';

export const RIDE_TAB_PATH = 'ride';

type NotificationName = keyof typeof en.recording.notifications;
type Context = Pick<DeviceContext, 'native' | 'reportError'>;

export function createRideNotification(name: NotificationName): ForegroundServiceNotification {
  return {
    title: i18n.t(`recording:notifications.${name}.title`),
    body: i18n.t(`recording:notifications.${name}.body`),
    path: RIDE_TAB_PATH,
  };
}

export function showRideNotification(
  { native, reportError }: Context,
  name: NotificationName,
): Promise<void> {
  return native.notifications
    .showNotification({ ...createRideNotification(name), channelId: 'ride' })
    .catch(reportError);
}

export function cancelRideNotification({ native, reportError }: Context): Promise<void> {
  return native.notifications
    .cancelNotifications((path) => path === RIDE_TAB_PATH)
    .catch(reportError);
}
