import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { Chat } from '@bunchline/core/contract/chats.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';
import {
  advanceCursor,
  deleteChat,
  listChats,
  upsertChat,
  type StoredChat,
} from '#mobile/lib/database/chats.ts';
import type { LocalDatabase, SqlExecutor } from '#mobile/lib/database/localDatabase.ts';
import {
  listMediaMessages,
  listMessagesById,
  upsertMessages,
} from '#mobile/lib/database/messages.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';

export type { StoredChat } from '#mobile/lib/database/chats.ts';

interface ReplicaListener {
  /** A copy in `messages` can be older than one that was reported before. */
  onMessagesStored?: (chatId: string, messages: Message[]) => void;
  /** Gets the last content of messages that were deleted, alone or with their chat. */
  onMessagesErased?: (messages: Message[]) => void;
  onChatRemoved?: (chatId: string) => void;
}

/** The phone's copy of the user's chats. Every write goes to SQLite first and is then published. */
export class ChatReplica {
  /** The stored chats by id. A chat keeps its identity until it changes. */
  readonly chats = createStore<Record<string, StoredChat>>(() => ({}));
  private readonly listeners = new Set<ReplicaListener>();

  constructor(
    private readonly database: LocalDatabase,
    private readonly userId: string,
    private readonly getBlockedIds: () => string[],
  ) {}

  addListener(listener: ReplicaListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  findChat(chatId: string): StoredChat | undefined {
    return this.chats.getState()[chatId];
  }

  /** Reads one chat, or all of them, into `chats`. */
  async publishChats(chatId?: string): Promise<void> {
    const filter = { userId: this.userId, blockedIds: this.getBlockedIds(), chatId };
    const chats = await listChats(this.database, filter);
    const chatsById = Object.fromEntries(chats.map((chat) => [chat.id, chat]));
    this.chats.setState((previous) => replaceEqualDeep(previous, { ...previous, ...chatsById }));
  }

  /** Stores `chat` together with the messages that bring it up to `cursor`. */
  storeChat(chat: Chat, cursor: number, messages: Message[]): Promise<void> {
    return this.storeMessages(chat.id, messages, (transaction) =>
      upsertChat(transaction, chat, cursor),
    );
  }

  /** Stores the message of an event or of a reply to a write. */
  storeChange(message: Message): Promise<void> {
    return this.storeMessages(message.chatId, [message], (transaction) =>
      advanceCursor(transaction, message),
    );
  }

  async storeMessages(
    chatId: string,
    messages: Message[],
    updateChat?: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    const deletedIds = messages.filter((message) => message.deleted).map((message) => message.id);
    const erasedMessages = await this.database.runTransaction(async (transaction) => {
      const previousCopies = await listMessagesById(transaction, deletedIds);
      await updateChat?.(transaction);
      await upsertMessages(transaction, messages);
      return previousCopies;
    });
    for (const listener of this.listeners) {
      listener.onMessagesStored?.(chatId, messages);
      listener.onMessagesErased?.(erasedMessages);
    }
    await this.publishChats(chatId);
  }

  /** Erases the stored copy of a chat. Its draft and unsent messages are kept. */
  async eraseChat(chatId: string): Promise<void> {
    const mediaMessages = await listMediaMessages(this.database, chatId);
    await deleteChat(this.database, chatId);
    this.chats.setState(({ [chatId]: removedChat, ...otherChats }) => otherChats, true);
    for (const listener of this.listeners) {
      listener.onMessagesErased?.(mediaMessages);
    }
  }

  /** Erases every chat that is not in `chatIds`. */
  async retainChats(chatIds: string[]): Promise<void> {
    const removedIds = Object.keys(this.chats.getState()).filter((id) => !chatIds.includes(id));
    for (const chatId of removedIds) {
      await this.eraseChat(chatId);
      for (const listener of this.listeners) {
        listener.onChatRemoved?.(chatId);
      }
    }
  }
}
