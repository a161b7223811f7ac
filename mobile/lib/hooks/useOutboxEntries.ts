import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import { useAccount } from './useAccount.ts';

/** Returns the unsent writes of one operation, for a screen to show over the server's data. */
export function useOutboxEntries<Payload>(queue: OperationQueue<Payload>): OutboxEntry<Payload>[] {
  return useStore(useAccount().outbox.store, useShallow(queue.listEntries));
}
