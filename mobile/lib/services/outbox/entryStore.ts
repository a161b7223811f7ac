import { createStore, type StoreApi } from 'zustand';

import type { SqlExecutor } from '#mobile/lib/database/localDatabase.ts';
import {
  deleteOutboxEntry,
  insertOutboxEntry,
  listOutboxEntries,
  updateOutboxEntry,
  type OutboxEntry,
} from '#mobile/lib/database/outboxEntries.ts';

export interface OutboxState {
  entries: OutboxEntry[];
}

/** The outbox table with an observable copy in memory. Each change is written to SQLite first. */
export interface EntryStore extends StoreApi<OutboxState> {
  findEntry: (id: string) => OutboxEntry | undefined;
  addEntry: (entry: OutboxEntry) => Promise<void>;
  replaceEntry: (entry: OutboxEntry) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
}

export async function loadEntryStore(database: SqlExecutor): Promise<EntryStore> {
  const storedEntries = await listOutboxEntries(database);
  const store = createStore<OutboxState>(() => ({ entries: storedEntries }));

  function findEntry(id: string): OutboxEntry | undefined {
    return store.getState().entries.find((entry) => entry.id === id);
  }

  return {
    ...store,
    findEntry,
    async addEntry(entry) {
      await insertOutboxEntry(database, entry);
      if (!findEntry(entry.id)) {
        store.setState(({ entries }) => ({ entries: [...entries, entry] }));
      }
    },
    async replaceEntry(replacement) {
      await updateOutboxEntry(database, replacement);
      store.setState(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === replacement.id ? replacement : entry)),
      }));
    },
    async removeEntry(id) {
      await deleteOutboxEntry(database, id);
      store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
    },
  };
}
