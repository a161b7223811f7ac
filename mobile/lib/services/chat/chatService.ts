import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { MediaService } from '#mobile/lib/services/media/mediaService.ts';
import type { NotificationService } from '#mobile/lib/services/notifications/notificationService.ts';

import { createBlocks, type Blocks } from './blocks.ts';
import { createChatSync, type ChatSync } from './chatSync.ts';
import { createChatWrites, type ChatWrites } from './chatWrites.ts';
import { loadDrafts, type Drafts } from './drafts.ts';
import { ChatReplica } from './replica.ts';
import { createTyping, type Typing } from './typing.ts';
import { createViewRecorder, type RecordView } from './views.ts';

export interface ChatService extends Blocks, ChatSync, ChatWrites, Drafts, Typing {
  replica: ChatReplica;
  /** Call it once a message has been on screen for long enough. */
  recordView: RecordView;
}

interface ChatDependencies {
  notifications: NotificationService;
  media: MediaService;
}

/** A notification goes when its chat is read or left, or its message is deleted. */
function registerNotificationCleanup(
  replica: ChatReplica,
  notifications: NotificationService,
): void {
  replica.chats.subscribe((chats, previousChats) => {
    for (const { id, unreadCount } of Object.values(previousChats)) {
      if (unreadCount > 0 && chats[id]?.unreadCount === 0) {
        notifications.cancelChatNotifications(id);
      }
    }
  });
  replica.addListener({
    onMessagesStored(chatId, messages) {
      const deletedIds = messages.filter((message) => message.deleted).map((message) => message.id);
      notifications.cancelMessageNotifications(chatId, deletedIds);
    },
    onChatRemoved: notifications.cancelChatNotifications,
  });
}

export async function loadChatService(
  context: AccountContext,
  { notifications, media }: ChatDependencies,
): Promise<ChatService> {
  const { database, userId, reportError } = context;
  const blocks = createBlocks(context);
  const replica = new ChatReplica(database, userId, blocks.blockedIds.getState);
  const sync = createChatSync(context, replica);

  registerNotificationCleanup(replica, notifications);
  blocks.blockedIds.subscribe(() => void replica.publishChats().catch(reportError));
  replica.addListener({
    onMessagesErased: (messages) =>
      void Promise.all(messages.map(media.eraseMedia)).catch(reportError),
  });
  await replica.publishChats();

  return {
    ...blocks,
    ...sync,
    ...createChatWrites(context, replica, sync, media),
    ...(await loadDrafts(context, replica, media)),
    ...createTyping(context),
    replica,
    recordView: createViewRecorder(context, replica),
  };
}
