export type { OutboxEntry } from '#mobile/lib/database/outboxEntries.ts';

/** One kind of queued write. */
export interface OutboxOperation<Payload = unknown> {
  /** Stored with each entry, so it must not change between releases. */
  name: string;
  /**
   * Must be idempotent, and should update the cached data before it resolves, because the entry
   * disappears then. A transient AppError is retried; any other error fails the entry.
   */
  send(payload: Payload): Promise<void>;
  /** Releases what the payload refers to, such as a file, when the entry is discarded unsent. */
  discard?(payload: Payload): Promise<void>;
  /** Discards the entries when the user leaves the team. */
  isTeamScoped?: boolean;
  maxAttemptCount?: number;
  /** Fails an entry with the code `expired` once it has been queued this long. */
  expiresAfterMs?: number;
}
