import type { OutboxEntry } from './operation.ts';

export function isPending(entry: OutboxEntry): boolean {
  return entry.errorCode === null;
}

export function hasFailed(entry: OutboxEntry): boolean {
  return entry.errorCode !== null;
}

export function listPendingPayloads<Payload>(entries: OutboxEntry<Payload>[]): Payload[] {
  return entries.filter(isPending).map((entry) => entry.payload);
}
