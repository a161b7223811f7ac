import type { SqlExecutor } from '#mobile/lib/database/localDatabase.ts';

import { loadEntryStore, type EntryStore, type OutboxState } from './entryStore.ts';
import type { OutboxEntry, OutboxOperation } from './operation.ts';
import { OutboxSender, type SenderDependencies } from './sender.ts';

/** The entries of one operation. */
export interface OperationQueue<Payload> {
  /** Resolves once the entry is stored. An id that is already queued changes nothing. */
  enqueue: (entry: Pick<OutboxEntry<Payload>, 'id' | 'queueKey' | 'payload'>) => Promise<void>;
  /** Returns the pending and failed entries in queue order. */
  listEntries: (state?: OutboxState) => OutboxEntry<Payload>[];
}

/** The account's writes that have not reached the server yet. They survive restarts. */
export interface Outbox {
  store: Pick<EntryStore, 'getState' | 'getInitialState' | 'subscribe'>;
  sender: OutboxSender;
  registerOperation: <Payload>(operation: OutboxOperation<Payload>) => OperationQueue<Payload>;
  /** Returns the pending and failed entries of every operation, in queue order. */
  listEntries: (queueKey: string) => OutboxEntry[];
  retryEntry: (id: string) => Promise<void>;
  /** Removes an entry whose write is known to have reached the server. */
  completeEntry: (id: string) => Promise<void>;
  discardEntry: (id: string) => Promise<void>;
  discardEntries: (entries: OutboxEntry[]) => Promise<void>;
  discardTeamEntries: () => Promise<void>;
}

export async function loadOutbox(
  database: SqlExecutor,
  dependencies: SenderDependencies,
): Promise<Outbox> {
  const { clock } = dependencies;
  const store = await loadEntryStore(database);
  const operations = new Map<string, OutboxOperation>();
  const sender = new OutboxSender(dependencies, store, getOperation);

  function getOperation({ operationName }: OutboxEntry): OutboxOperation {
    const operation = operations.get(operationName);
    if (!operation) {
      throw new Error(`Outbox operation ${operationName} is not registered`);
    }
    return operation;
  }

  function registerOperation<Payload>(
    operation: OutboxOperation<Payload>,
  ): OperationQueue<Payload> {
    const operationName = operation.name;
    operations.set(operationName, operation);
    return {
      enqueue: (entry) =>
        store.addEntry({ ...entry, operationName, queuedAtMs: clock.getTimeMs(), errorCode: null }),
      listEntries: (state = store.getState()) =>
        state.entries.filter(
          (entry): entry is OutboxEntry<Payload> => entry.operationName === operationName,
        ),
    };
  }

  async function retryEntry(id: string): Promise<void> {
    const entry = store.findEntry(id);
    if (entry) {
      await store.replaceEntry({ ...entry, queuedAtMs: clock.getTimeMs(), errorCode: null });
      sender.skipDelays();
    }
  }

  async function discardEntry(id: string): Promise<void> {
    const entry = store.findEntry(id);
    if (entry) {
      await store.removeEntry(id);
      await getOperation(entry).discard?.(entry.payload);
    }
  }

  async function discardEntries(entries: OutboxEntry[]): Promise<void> {
    for (const { id } of entries) {
      await discardEntry(id);
    }
  }

  return {
    store,
    sender,
    registerOperation,
    listEntries: (queueKey) =>
      store.getState().entries.filter((entry) => entry.queueKey === queueKey),
    retryEntry,
    completeEntry: store.removeEntry,
    discardEntry,
    discardEntries,
    discardTeamEntries: () =>
      discardEntries(store.getState().entries.filter((entry) => getOperation(entry).isTeamScoped)),
  };
}
