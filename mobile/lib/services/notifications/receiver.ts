import { Mutex } from 'async-mutex';

import type { Notification } from '@bunchline/core/contract/notifications.ts';
import { fetchNotifications, registerDevice } from '#mobile/lib/api/notifications.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

import { selectMissedNotifications } from './selectMissedNotifications.ts';

const STORAGE_KEY = 'notifications';

interface ReceiverState {
  cursor: number;
  /** Recent sequence numbers, since the socket and a fetch can both deliver a notification. */
  receivedNumbers: number[];
  /** When true, APNs or FCM delivers every notification, so the app shows none itself. */
  isDeviceRegistered: boolean;
}

const INITIAL_STATE: ReceiverState = { cursor: 0, receivedNumbers: [], isDeviceRegistered: false };

/** Calls `showNotification` at most once for each notification that the gateway does not deliver. */
export async function registerReceiver(
  { api, socket, accountStorage, lifecycle, native, reportError }: AccountContext,
  showNotification: (notification: Notification) => Promise<void>,
): Promise<void> {
  const json = await accountStorage.getItem(STORAGE_KEY);
  let state = json ? (JSON.parse(json) as ReceiverState) : INITIAL_STATE;
  let isActive = false;
  const syncMutex = new Mutex();

  async function updateState(update: Partial<ReceiverState>): Promise<void> {
    // A reply can arrive after sign-out has closed the database.
    if (isActive) {
      state = { ...state, ...update };
      await accountStorage.setItem(STORAGE_KEY, JSON.stringify(state));
    }
  }

  function isNew({ sequenceNumber }: Notification): boolean {
    return !state.receivedNumbers.includes(sequenceNumber);
  }

  async function showUnlessPushed(notification: Notification): Promise<void> {
    if (isActive && !state.isDeviceRegistered) {
      await showNotification(notification);
    }
  }

  async function receiveLive(notification: Notification): Promise<void> {
    if (isNew(notification)) {
      await updateState({
        receivedNumbers: [...state.receivedNumbers, notification.sequenceNumber],
      });
      await showUnlessPushed(notification);
    }
  }

  /** Runs on every sync, because the system can replace the token. */
  async function registerPushToken(): Promise<void> {
    // A phone without push credentials or Google Play services keeps using the socket.
    const device = await native.notifications.registerForPush().catch(() => null);
    if (device && isActive) {
      await registerDevice(api, device);
      await updateState({ isDeviceRegistered: true });
    }
  }

  async function syncNotifications(): Promise<void> {
    const list = await fetchNotifications(api, state.cursor);
    const missed = list.items.filter(isNew);
    await updateState({
      cursor: list.cursor,
      receivedNumbers: [
        ...state.receivedNumbers.filter((sequenceNumber) => sequenceNumber > state.cursor),
        ...missed.map(({ sequenceNumber }) => sequenceNumber),
      ],
      isDeviceRegistered: list.isDeviceRegistered,
    });
    for (const notification of selectMissedNotifications(missed)) {
      await showUnlessPushed(notification);
    }
    if (list.hasPushGateway) {
      // Not awaited: iOS never answers a token request while it cannot reach APNs.
      registerPushToken().catch(reportError);
    }
  }

  function handleConnection(): void {
    syncMutex.runExclusive(syncNotifications).catch(reportError);
  }

  function handleNotification(notification: Notification): void {
    receiveLive(notification).catch(reportError);
  }

  lifecycle.onSyncStart(() => {
    isActive = true;
    socket.on('connect', handleConnection).on('notification:new', handleNotification);
    return () => {
      isActive = false;
      socket.off('connect', handleConnection).off('notification:new', handleNotification);
    };
  });
  lifecycle.onClose(() => {
    isActive = false;
  });
}
