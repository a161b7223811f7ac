import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { MESSAGE_PAGE_SIZE, type Message } from '@bunchline/core/contract/messages.ts';
import { fetchMessagePage } from '#mobile/lib/api/messages.ts';
import {
  listMessagesById,
  listMessagesInRange,
  type SequenceRange,
} from '#mobile/lib/database/messages.ts';
import type { Unsubscribe } from '#mobile/lib/native/subscription.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';

import type { ChatReplica } from './replica.ts';

/** A window that opens at a message starts this many messages before it. */
export const CONTEXT_MESSAGE_COUNT = 25;
const PAGE_SIZE = MESSAGE_PAGE_SIZE.default;

export interface WindowState {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Zero until the window has opened. It increases each time that the window moves elsewhere. */
  generation: number;
  /** The message to scroll to and highlight. Each request is a new object. */
  focus: { sequenceNumber: number } | null;
}

function isInRange(sequenceNumber: number, { first, last }: SequenceRange): boolean {
  return sequenceNumber >= first && sequenceNumber <= last;
}

/**
 * The consecutive messages of one chat that a screen has in memory. Sequence numbers have no gaps,
 * so a number without a stored row is a message that must be fetched from the server.
 */
export class ThreadWindow {
  readonly store = createStore<WindowState>(() => ({
    messages: [],
    hasOlder: false,
    hasNewer: false,
    generation: 0,
    focus: null,
  }));
  private readonly messagesBySequenceNumber = new Map<number, Message>();
  private readonly mutex = new Mutex();
  /** `last` is Infinity while the window follows new messages. */
  private range: SequenceRange = { first: 1, last: 0 };

  constructor(
    private readonly context: Pick<AccountContext, 'api' | 'database'>,
    private readonly replica: ChatReplica,
    private readonly chatId: string,
  ) {}

  subscribeToChanges(): Unsubscribe {
    return this.replica.addListener({
      onMessagesStored: (chatId, messages) => {
        if (chatId === this.chatId && messages.length > 0) {
          this.mergeMessages(messages);
          this.store.setState({ messages: this.listMessages() });
        }
      },
    });
  }

  /** Opens at an unread message, or at the latest. Both are always stored, so it works offline. */
  openRecent(sequenceNumber = this.getLastSequenceNumber()): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const range = this.getRangeAround(sequenceNumber);
      await this.readRange(range);
      this.moveRange(range, null);
    });
  }

  /** Moves the window if the message is outside it. */
  focusMessage(sequenceNumber: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const focus = { sequenceNumber };
      if (isInRange(sequenceNumber, this.range)) {
        this.store.setState({ focus });
      } else {
        const range = await this.loadRange(this.getRangeAround(sequenceNumber), sequenceNumber);
        this.moveRange(range, focus);
      }
    });
  }

  /** Returns false if this chat has no such message on the phone. */
  async focusStoredMessage(messageId: string): Promise<boolean> {
    const [message] = await listMessagesById(this.context.database, [messageId]);
    if (message?.chatId !== this.chatId) {
      return false;
    }
    await this.focusMessage(message.sequenceNumber);
    return true;
  }

  loadOlder(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const last = this.range.first - 1;
      if (last > 0) {
        const range = { first: Math.max(1, last - PAGE_SIZE + 1), last };
        const { first } = await this.loadRange(range, last);
        this.setRange({ ...this.range, first });
      }
    });
  }

  loadNewer(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const first = this.range.last + 1;
      if (first !== Infinity) {
        const range = { first, last: Math.min(first + PAGE_SIZE, this.getLastSequenceNumber()) };
        const { last } = await this.loadRange(range, first);
        this.setRange({ ...this.range, last });
      }
    });
  }

  private getLastSequenceNumber(): number {
    return this.replica.findChat(this.chatId)?.lastSequenceNumber ?? 0;
  }

  private getRangeAround(sequenceNumber: number): SequenceRange {
    const last = Math.min(sequenceNumber + PAGE_SIZE, this.getLastSequenceNumber());
    const first = Math.min(sequenceNumber - CONTEXT_MESSAGE_COUNT, last - PAGE_SIZE + 1);
    return { first: Math.max(1, first), last };
  }

  private async readRange(range: SequenceRange): Promise<void> {
    this.mergeMessages(await listMessagesInRange(this.context.database, this.chatId, range));
  }

  /**
   * Returns the gapless part of `range` around `sequenceNumber`. It makes a request only when that
   * message is not stored.
   */
  private async loadRange(range: SequenceRange, sequenceNumber: number): Promise<SequenceRange> {
    await this.readRange(range);
    if (!this.messagesBySequenceNumber.has(sequenceNumber)) {
      const query = { before: range.last + 1, limit: range.last - range.first + 1 };
      const { items } = await fetchMessagePage(this.context.api, this.chatId, query);
      await this.replica.storeMessages(this.chatId, items);
      await this.readRange(range);
    }

    let [first, last] = [sequenceNumber, sequenceNumber];
    while (first > range.first && this.messagesBySequenceNumber.has(first - 1)) {
      first -= 1;
    }
    while (last < range.last && this.messagesBySequenceNumber.has(last + 1)) {
      last += 1;
    }
    return { first, last };
  }

  private mergeMessages(messages: Message[]): void {
    for (const message of messages) {
      const knownCopy = this.messagesBySequenceNumber.get(message.sequenceNumber);
      if (!knownCopy || knownCopy.changeSequenceNumber < message.changeSequenceNumber) {
        this.messagesBySequenceNumber.set(message.sequenceNumber, message);
      }
    }
  }

  private moveRange(range: SequenceRange, focus: WindowState['focus']): void {
    this.setRange(range, { focus, generation: this.store.getState().generation + 1 });
  }

  private setRange({ first, last }: SequenceRange, state?: Partial<WindowState>): void {
    const hasNewer = last < this.getLastSequenceNumber();
    this.range = { first, last: hasNewer ? last : Infinity };
    this.store.setState({ ...state, messages: this.listMessages(), hasOlder: first > 1, hasNewer });
  }

  private listMessages(): Message[] {
    return [...this.messagesBySequenceNumber.values()]
      .filter((message) => isInRange(message.sequenceNumber, this.range))
      .sort((earlier, later) => earlier.sequenceNumber - later.sequenceNumber);
  }
}
