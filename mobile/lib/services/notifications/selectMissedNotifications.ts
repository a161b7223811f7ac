import { getScreenPath, type Notification } from '@bunchline/core/contract/notifications.ts';

const MAX_MISSED_COUNT = 3;

function getPriority({ data }: Notification): number {
  return data.kind === 'message' ? 0 : 1;
}

/**
 * Chooses what to show after time offline: one notification per chat or screen, and only a few.
 * Any other kind outranks a message, then newer outranks older. The highest rank comes last.
 */
export function selectMissedNotifications(notifications: Notification[]): Notification[] {
  const ranked = [...notifications].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) || right.sequenceNumber - left.sequenceNumber,
  );
  const bestByScreen = new Map<string, Notification>();
  for (const notification of ranked) {
    const screenPath = getScreenPath(notification.data.path);
    if (!bestByScreen.has(screenPath)) {
      bestByScreen.set(screenPath, notification);
    }
  }
  return [...bestByScreen.values()].slice(0, MAX_MISSED_COUNT).reverse();
}
