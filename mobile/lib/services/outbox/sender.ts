import type { Clock } from '@bunchline/core/clock.ts';
import { AppError, getErrorCode, NETWORK_ERROR_CODE } from '#mobile/lib/errors.ts';

import { isPending } from './entryStatus.ts';
import type { EntryStore } from './entryStore.ts';
import type { OutboxEntry, OutboxOperation } from './operation.ts';
import { getRetryDelayMs } from './retryPolicy.ts';

export interface SenderDependencies {
  clock: Clock;
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

/** Sends pending entries, with one loop for each queue key. */
export class OutboxSender {
  private isStarted = false;
  private readonly activeQueueKeys = new Set<string>();
  private readonly errorsByEntry = new WeakMap<OutboxEntry, unknown[]>();
  private readonly delayResolvers = new Set<() => void>();

  constructor(
    private readonly dependencies: SenderDependencies,
    private readonly entryStore: EntryStore,
    private readonly getOperation: (entry: OutboxEntry) => OutboxOperation,
  ) {
    entryStore.subscribe(() => this.drainQueues());
  }

  start(): void {
    this.isStarted = true;
    this.drainQueues();
  }

  stop(): void {
    this.isStarted = false;
    this.skipDelays();
  }

  /** Ends every wait between attempts. */
  skipDelays(): void {
    this.delayResolvers.forEach((resolveDelay) => resolveDelay());
    this.drainQueues();
  }

  private drainQueues(): void {
    for (const { queueKey } of this.entryStore.getState().entries) {
      if (!this.activeQueueKeys.has(queueKey)) {
        this.drainQueue(queueKey).catch(this.dependencies.reportError);
      }
    }
  }

  private async drainQueue(queueKey: string): Promise<void> {
    this.activeQueueKeys.add(queueKey);
    try {
      let entry = this.findPendingEntry(queueKey);
      while (entry && this.isStarted) {
        await this.attemptEntry(entry);
        entry = this.findPendingEntry(queueKey);
      }
    } finally {
      this.activeQueueKeys.delete(queueKey);
    }
  }

  private findPendingEntry(queueKey: string): OutboxEntry | undefined {
    return this.entryStore
      .getState()
      .entries.find((entry) => entry.queueKey === queueKey && isPending(entry));
  }

  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    try {
      await this.sendEntry(entry);
    } catch (error) {
      await this.handleSendError(entry, error);
      return;
    }
    await this.entryStore.removeEntry(entry.id);
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const operation = this.getOperation(entry);
    const ageMs = this.dependencies.clock.getTimeMs() - entry.queuedAtMs;
    if (ageMs >= (operation.expiresAfterMs ?? Infinity)) {
      throw new AppError('expired', `${operation.name} was queued ${ageMs} ms ago`);
    }
    if (!this.dependencies.isOnline()) {
      throw new AppError(NETWORK_ERROR_CODE, 'The phone has no network connection');
    }
    await operation.send(entry.payload);
  }

  private async handleSendError(entry: OutboxEntry, error: unknown): Promise<void> {
    this.dependencies.reportError(error);
    const errors = [...(this.errorsByEntry.get(entry) ?? []), error];
    this.errorsByEntry.set(entry, errors);

    const delayMs = getRetryDelayMs(errors, this.getOperation(entry).maxAttemptCount);
    if (delayMs === null) {
      await this.entryStore.replaceEntry({ ...entry, errorCode: getErrorCode(error) });
    } else if (this.isStarted) {
      await this.waitForDelay(delayMs);
    }
  }

  private waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const resolveDelay = (): void => {
        clearTimeout(timer);
        this.delayResolvers.delete(resolveDelay);
        resolve();
      };
      const timer = setTimeout(resolveDelay, delayMs);
      this.delayResolvers.add(resolveDelay);
    });
  }
}
