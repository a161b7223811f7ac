import type { StoreApi } from 'zustand';

import type { NamedUser } from '@bunchline/core/chat/mentions.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { MediaService } from '#mobile/lib/services/media/mediaService.ts';
import type { NotificationService } from '#mobile/lib/services/notifications/notificationService.ts';
import { createPersistedStore } from '#mobile/lib/stores/persistedStore.ts';

import { createBlocks, type Blocks } from './blocks.ts';
import { createChatSync, type ChatSync } from './chatSync.ts';
import { createChatWrites, type ChatWrites } from './chatWrites.ts';
import { ChatReplica } from './replica.ts';
import { createTyping, type Typing } from './typing.ts';
import { createViewRecorder, type RecordView } from './views.ts';

/** What the user has typed and not sent. */
export interface TextDraft {
  text: string;
  /** The users picked from the @ list. */
  pickedUsers: NamedUser[];
}

export interface ChatService extends Blocks, ChatSync, ChatWrites, Typing {
  replica: ChatReplica;
  /** By chat id. */
  drafts: StoreApi<Partial<Record<string, TextDraft>>>;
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
  const { database, userId, accountStorage, reportError } = context;
  const blocks = createBlocks(context);
  const replica = new ChatReplica(database, userId, blocks.blockedIds.getState);
  const sync = createChatSync(context, replica);
  const drafts = createPersistedStore<Partial<Record<string, TextDraft>>>(
    accountStorage,
    'chatDrafts',
    {},
  );

  registerNotificationCleanup(replica, notifications);
  blocks.blockedIds.subscribe(() => void replica.publishChats().catch(reportError));
  replica.addListener({
    onChatRemoved: (chatId) => drafts.setState({ [chatId]: undefined }),
    onMessagesErased: (messages) =>
      void Promise.all(messages.map(media.eraseMedia)).catch(reportError),
  });
  await Promise.all([replica.publishChats(), drafts.hydration]);

  return {
    ...blocks,
    ...sync,
    ...createChatWrites(context, replica, sync, media),
    ...createTyping(context),
    replica,
    drafts,
    recordView: createViewRecorder(context, replica),
  };
}
