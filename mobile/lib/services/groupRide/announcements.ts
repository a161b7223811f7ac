import type { Units } from '@bunchline/core/contract/users.ts';
import { type DropAlert, DROPPED_GAP_M } from '@bunchline/core/groupRide/droppedRiders.ts';
import { getGroupId } from '@bunchline/core/groupRide/liveRiders.ts';
import { i18n } from '#mobile/lib/i18n/index.ts';
import { createMeasurementFormatters } from '#mobile/lib/i18n/measurementFormatters.ts';
import type { LocalNotification } from '#mobile/lib/native/notifications.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import { RIDE_TAB_PATH } from '#mobile/lib/services/recording/rideNotifications.ts';

import { getRiderName } from './riderName.ts';

const t = i18n.getFixedT(null, 'groupRide');

type Context = Pick<DeviceContext, 'native' | 'reportError'>;

function createDropNotification({ rider, reason }: DropAlert, units: Units): LocalNotification {
  const { formatDistance, formatElevation } = createMeasurementFormatters(units);
  const { userId, routeDistanceM } = rider;
  const cause = t(`alerts.${reason}.body`, { gap: formatElevation(DROPPED_GAP_M).text });
  const distance = formatDistance(routeDistanceM).text;
  return {
    channelId: 'ride',
    title: t(`alerts.${reason}.title`, { name: getRiderName(rider) }),
    body: routeDistanceM === null ? cause : t('alerts.bodyOnRoute', { cause, distance }),
    // The query keeps one rider's notification from replacing another's.
    path: `live/${getGroupId(rider)}?userId=${userId}`,
  };
}

export function announceDroppedRiders(
  { native, reportError }: Context,
  alerts: DropAlert[],
  units: Units,
): void {
  const notifications = alerts.map((alert) => createDropNotification(alert, units));
  for (const notification of notifications) {
    native.notifications.showNotification(notification).catch(reportError);
  }
  native.cues.vibrate();
  const cue = notifications.map(({ title }) => t('alerts.cue', { title })).join(' ');
  native.cues.speakText(cue, i18n.language).catch(reportError);
}

export function announceFinish({ native, reportError }: Context): void {
  native.notifications
    .showNotification({
      channelId: 'ride',
      title: t('finish.title'),
      body: t('finish.body'),
      path: RIDE_TAB_PATH,
    })
    .catch(reportError);
}
