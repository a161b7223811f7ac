import type {
  NotificationContent,
  NotificationData,
} from '@bunchline/core/contract/notifications.ts';
import type { PushSender } from '@bunchline/server/integrations/pushSender.ts';

export class FakePushSender implements PushSender {
  private readonly calls: (NotificationContent & { userId: string })[] = [];
  private delegate?: PushSender;

  async send(userId: string, title: string, body: string, data: NotificationData) {
    this.calls.push({ userId, title, body, data });
    await this.delegate?.send(userId, title, body, data);
  }

  /** Passes each call on, so that an app under test receives the notification. */
  forwardTo(delegate: PushSender) {
    this.delegate = delegate;
    return this;
  }

  listCalls(userId: string) {
    return this.calls.filter((call) => call.userId === userId);
  }
}
