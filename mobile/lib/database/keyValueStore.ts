import type { SqlExecutor } from './localDatabase.ts';

/** The method names are those that zustand's and TanStack Query's persisters expect. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  entries: () => Promise<[key: string, value: string][]>;
}

export function createKeyValueStore(database: SqlExecutor, namespace: string): KeyValueStore {
  return {
    async getItem(key) {
      const [row] = await database.selectRows<{ value: string }>(
        'select value from key_values where namespace = ? and key = ?',
        [namespace, key],
      );
      return row?.value ?? null;
    },
    setItem: (key, value) =>
      database.executeStatement('insert or replace into key_values values (?, ?, ?)', [
        namespace,
        key,
        value,
      ]),
    removeItem: (key) =>
      database.executeStatement('delete from key_values where namespace = ? and key = ?', [
        namespace,
        key,
      ]),
    async entries() {
      const rows = await database.selectRows<{ key: string; value: string }>(
        'select key, value from key_values where namespace = ?',
        [namespace],
      );
      return rows.map(({ key, value }) => [key, value]);
    },
  };
}
