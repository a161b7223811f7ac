import type { Device } from '@bunchline/core/contract/notifications.ts';
import type {
  ForegroundServiceNotification,
  LocalNotification,
  NotificationAdapter,
} from '@bunchline/mobile/lib/native/notifications.ts';

export class FakeNotifications implements NotificationAdapter {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user chooses in the system's prompt. */
  promptResult: 'granted' | 'denied' = 'granted';
  permissionRequestCount = 0;
  /** Null in a build without push credentials. */
  pushDevice: Device | null = null;
  pushRegistrationCount = 0;
  hasBatteryOptimization = false;

  /** Every notification that alerted the user, including replaced and cancelled ones. */
  readonly history: LocalNotification[] = [];
  visibleNotifications: LocalNotification[] = [];
  foregroundService: ForegroundServiceNotification | null = null;

  private tapListener?: (path: string) => void;
  private launchPath?: string;
  private remoteFilter?: (path: string) => boolean;

  hasPermission = async () => this.permission === 'granted';

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.hasPermission();
  };

  showNotification = async (notification: LocalNotification) => {
    if (this.permission !== 'denied') {
      this.removeVisible((path) => path === notification.path);
      this.visibleNotifications.push(notification);
      this.history.push(notification);
    }
  };

  cancelNotifications = async (isMatch: (path: string) => boolean) => this.removeVisible(isMatch);

  subscribeToTaps = (listener: (path: string) => void) => {
    this.tapListener = listener;
    if (this.launchPath !== undefined) {
      listener(this.launchPath);
      this.launchPath = undefined;
    }
    return () => {
      this.tapListener = undefined;
    };
  };

  registerForPush = async () => {
    this.pushRegistrationCount += 1;
    if (!this.pushDevice) {
      throw new Error('The build has no push credentials');
    }
    return this.pushDevice;
  };

  setRemoteFilter = (shouldShow: (path: string) => boolean) => {
    this.remoteFilter = shouldShow;
    return () => {
      this.remoteFilter = undefined;
    };
  };

  startForegroundService = async (notification: ForegroundServiceNotification) => {
    this.foregroundService = notification;
  };

  stopForegroundService = async () => {
    this.foregroundService = null;
  };

  isBatteryOptimizationEnabled = async () => this.hasBatteryOptimization;

  /** The user exempts the app there. */
  openBatteryOptimizationSettings = async () => {
    this.hasBatteryOptimization = false;
  };

  /** A tap while the app is closed is reported at its next launch. */
  tapNotification({ path }: Pick<LocalNotification, 'path'>) {
    this.removeVisible((candidate) => candidate === path);
    if (this.tapListener) {
      this.tapListener(path);
    } else {
      this.launchPath = path;
    }
  }

  /** APNs or FCM delivers a notification while the app is in the foreground. */
  async receiveRemoteNotification(notification: LocalNotification) {
    if (this.remoteFilter?.(notification.path)) {
      await this.showNotification(notification);
    }
  }

  endProcess() {
    this.tapListener = undefined;
    this.remoteFilter = undefined;
    this.foregroundService = null;
  }

  private removeVisible(isMatch: (path: string) => boolean) {
    this.visibleNotifications = this.visibleNotifications.filter(({ path }) => !isMatch(path));
  }
}
