import { createStore, type StoreApi } from 'zustand';

import { TYPING_INTERVAL_MS } from '@bunchline/core/contract/chatSocket.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

const TYPING_EXPIRY_MS = TYPING_INTERVAL_MS + 2000;

interface Typist {
  chatId: string;
  userId: string;
  expiryTimer: ReturnType<typeof setTimeout>;
}

export interface Typing {
  typists: StoreApi<Typist[]>;
  /** Call it for each keystroke. */
  notifyTyping: (chatId: string) => void;
}

export function createTyping({ socket, clock }: AccountContext): Typing {
  const typists = createStore<Typist[]>(() => []);
  const notifiedAtMsByChatId = new Map<string, number>();

  function removeTypist(chatId: string, userId: string): void {
    const typist = typists
      .getState()
      .find((item) => item.chatId === chatId && item.userId === userId);
    if (typist) {
      clearTimeout(typist.expiryTimer);
      typists.setState((items) => items.filter((item) => item !== typist), true);
    }
  }

  socket.on('typing', ({ chatId, userId }) => {
    removeTypist(chatId, userId);
    const expiryTimer = setTimeout(() => removeTypist(chatId, userId), TYPING_EXPIRY_MS);
    typists.setState((items) => [...items, { chatId, userId, expiryTimer }], true);
  });
  socket.on('message:new', ({ chatId, senderId }) => removeTypist(chatId, senderId));

  return {
    typists,
    notifyTyping(chatId) {
      const nowMs = clock.getTimeMs();
      const elapsedMs = nowMs - (notifiedAtMsByChatId.get(chatId) ?? 0);
      if (socket.connected && elapsedMs >= TYPING_INTERVAL_MS) {
        notifiedAtMsByChatId.set(chatId, nowMs);
        socket.emit('typing', { chatId });
      }
    },
  };
}
