import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import { MAX_UNREAD_COUNT, type Chat } from '@bunchline/core/contract/chats.ts';
import { MESSAGE_PAGE_SIZE, type Message } from '@bunchline/core/contract/messages.ts';
import { fetchChats } from '#mobile/lib/api/chats.ts';
import { fetchChangePage, fetchMessagePage } from '#mobile/lib/api/messages.ts';
import { ignoreErrorCodes } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

import type { ChatReplica } from './replica.ts';
import { CONTEXT_MESSAGE_COUNT } from './threadWindow.ts';

/** A broadcast can be lost while the socket stays connected. */
const SYNC_INTERVAL_MS = 30_000;
/**
 * A chat that is further behind is downloaded again. Restoring a server's backup advances the
 * counters by more than this (docs/server.md), because the phones' copies are then invalid.
 */
const MAX_MISSED_CHANGE_COUNT = 100_000;

export interface ChatSync {
  /** Resolves once the replica has every change that the server had at the time of the call. */
  syncChats: () => Promise<void>;
}

export function createChatSync(
  { api, socket, lifecycle, native, reportError }: AccountContext,
  replica: ChatReplica,
): ChatSync {
  const mutex = new Mutex();
  let waitingSync: Promise<void> | undefined;

  /** Stores the latest page and the unread messages, so that the chat opens offline. */
  async function downloadChat(chat: Chat): Promise<void> {
    const { items: messages, cursor } = await fetchMessagePage(api, chat.id);
    const lastSequenceNumber = messages.at(-1)?.sequenceNumber ?? 0;
    const unreadCount = Math.min(lastSequenceNumber - chat.readSequenceNumber, MAX_UNREAD_COUNT);
    const requiredCount = Math.min(unreadCount + CONTEXT_MESSAGE_COUNT, lastSequenceNumber);
    for (let count = messages.length; count < requiredCount; count += MESSAGE_PAGE_SIZE.max) {
      const { items } = await fetchMessagePage(api, chat.id, {
        before: lastSequenceNumber - count + 1,
        limit: Math.min(requiredCount - count, MESSAGE_PAGE_SIZE.max),
      });
      messages.unshift(...items);
    }
    await replica.storeChat(chat, cursor, messages);
  }

  async function downloadChanges(chat: Chat, cursor: number): Promise<void> {
    const page = await fetchChangePage(api, chat.id, cursor);
    await replica.storeChat(chat, page.cursor, page.items);
    if (page.hasMore) {
      await downloadChanges(chat, page.cursor);
    }
  }

  async function syncChat(chat: Chat): Promise<void> {
    const cursor = replica.findChat(chat.id)?.cursor;
    if (cursor === undefined) {
      return downloadChat(chat);
    }
    if (chat.changeSequenceNumber - cursor > MAX_MISSED_CHANGE_COUNT) {
      await replica.eraseChat(chat.id);
      return downloadChat(chat);
    }
    return cursor < chat.changeSequenceNumber
      ? downloadChanges(chat, cursor)
      : replica.storeChat(chat, cursor, []);
  }

  async function runSync(): Promise<void> {
    const chats = await fetchChats(api);
    await replica.retainChats(chats.map((chat) => chat.id));
    for (const chat of chats) {
      // The user can lose a chat between two requests. The next sync removes it.
      await syncChat(chat).catch(ignoreErrorCodes('not_found'));
    }
  }

  /** A running sync may have read the server too early, so callers share the next one. */
  function syncChats(): Promise<void> {
    waitingSync ??= mutex.runExclusive(() => {
      waitingSync = undefined;
      return runSync();
    });
    return waitingSync;
  }

  function requestSync(): void {
    syncChats().catch(reportError);
  }

  function requestSyncIfActive(): void {
    if (native.appState.isForeground() && onlineManager.isOnline()) {
      requestSync();
    }
  }

  async function storeEvent(message: Message): Promise<void> {
    await replica.storeChange(message);
    const cursor = replica.findChat(message.chatId)?.cursor ?? 0;
    if (cursor < message.changeSequenceNumber) {
      await syncChats();
    }
  }

  for (const eventName of ['message:new', 'message:changed', 'reaction:set'] as const) {
    socket.on(eventName, (message: Message) => {
      storeEvent(message).catch(reportError);
    });
  }
  socket.on('connect', requestSync);
  socket.on('data:changed', ({ topics }) => {
    if (topics.includes('chats') || topics.includes('team')) {
      requestSync();
    }
  });

  lifecycle.onSyncStart(() => native.appState.subscribe(requestSyncIfActive));
  lifecycle.onSyncStart(() => onlineManager.subscribe(requestSyncIfActive));
  lifecycle.onSyncStart(() => {
    requestSyncIfActive();
    const timer = setInterval(requestSyncIfActive, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  });
  lifecycle.onTeamLeft(async () => {
    await mutex.runExclusive(() => replica.retainChats([]));
    // The user may already be in another team.
    requestSync();
  });

  return { syncChats };
}
