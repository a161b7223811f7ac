import Sqlite from 'better-sqlite3';

import type { SqliteConnection } from '@bunchline/mobile/lib/native/sqlite.ts';

/** Real SQLite. A database keeps its committed content when it is opened again. */
export function createInMemorySqlite() {
  const databases = new Map<string, Sqlite.Database>();
  let processId = 0;
  let isDiskFull = false;

  async function openConnection(fileName: string): Promise<SqliteConnection> {
    const database = databases.get(fileName) ?? new Sqlite(':memory:');
    databases.set(fileName, database);
    const ownerProcessId = processId;

    async function runNatively(action: () => any) {
      if (ownerProcessId !== processId) {
        // The code of an ended process must not continue, so its calls never settle.
        return new Promise(() => {});
      }
      try {
        return action();
      } catch (cause) {
        // Errors of the native module fail `instanceof Error` inside Jest.
        throw new Error(String(cause), { cause });
      }
    }

    return {
      execAsync: (script) => runNatively(() => void database.exec(script)),
      runAsync: (statement, parameters) =>
        runNatively(() => {
          if (isDiskFull) {
            throw new Error('database or disk is full');
          }
          return database.prepare(statement).run(parameters);
        }),
      getAllAsync: (statement, parameters) =>
        runNatively(() => database.prepare(statement).all(parameters)),
      closeAsync: async () => {},
    };
  }

  return {
    openConnection,
    async deleteDatabase(fileName: string) {
      databases.delete(fileName);
    },
    listFileNames: () => [...databases.keys()],
    /** Makes every write fail. */
    setDiskFull(value: boolean) {
      isDiskFull = value;
    },
    /** Abandons the open connections and their uncommitted transactions, as a crash does. */
    endProcess() {
      processId += 1;
      for (const database of databases.values()) {
        if (database.inTransaction) {
          database.exec('rollback');
        }
      }
    },
  };
}
