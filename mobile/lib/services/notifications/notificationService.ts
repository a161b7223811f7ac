import { getChatPath, getScreenPath } from '@bunchline/core/contract/notifications.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';

import { registerPermissionPrompt } from './permissionPrompt.ts';
import { registerReceiver } from './receiver.ts';

export interface NotificationService {
  /** Call it while a chat's screen has focus: that chat has no notifications in the foreground. */
  suppressChatNotifications: (chatId: string) => Unsubscribe;
  cancelChatNotifications: (chatId: string) => void;
  cancelMessageNotifications: (chatId: string, messageIds: string[]) => void;
}

export async function loadNotificationService(
  context: AccountContext,
  { profile }: { profile: ProfileService },
): Promise<NotificationService> {
  const { lifecycle, links, native, reportError } = context;
  // A message's deletion can reach the phone before its notification does.
  const deletedMessagePaths = new Set<string>();
  let focusedChatPath: string | undefined;

  function cancelNotifications(isMatch: (path: string) => boolean): void {
    native.notifications.cancelNotifications(isMatch).catch(reportError);
  }

  function isSuppressed(path: string): boolean {
    const isOnScreen = getScreenPath(path) === focusedChatPath && native.appState.isForeground();
    return isOnScreen || deletedMessagePaths.has(path);
  }

  await registerPermissionPrompt(context, profile);
  await registerReceiver(context, async ({ title, body, data: { kind, teamId, path } }) => {
    if (teamId === profile.user.getState().membership?.teamId && !isSuppressed(path)) {
      await native.notifications.showNotification({ channelId: kind, title, body, path });
    }
  });

  lifecycle.onSyncStart(() => native.notifications.setRemoteFilter((path) => !isSuppressed(path)));
  lifecycle.onSyncStart(() => native.notifications.subscribeToTaps(links.openPath));
  lifecycle.onSyncStart(() => native.appState.subscribe(() => cancelNotifications(isSuppressed)));
  lifecycle.onTeamLeft(() => cancelNotifications(() => true));
  lifecycle.onClose(() => cancelNotifications(() => true));

  return {
    suppressChatNotifications(chatId) {
      const chatPath = getChatPath(chatId);
      focusedChatPath = chatPath;
      cancelNotifications(isSuppressed);
      return () => {
        // The next chat's screen can gain focus before this one loses it.
        if (focusedChatPath === chatPath) {
          focusedChatPath = undefined;
        }
      };
    },
    cancelChatNotifications(chatId) {
      cancelNotifications((path) => getScreenPath(path) === getChatPath(chatId));
    },
    cancelMessageNotifications(chatId, messageIds) {
      if (messageIds.length > 0) {
        messageIds.forEach((messageId) => deletedMessagePaths.add(getChatPath(chatId, messageId)));
        cancelNotifications(isSuppressed);
      }
    },
  };
}
