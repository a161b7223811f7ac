import { Mutex } from 'async-mutex';

import type { SqliteAdapter, SqliteConnection, SqlValue } from '#mobile/lib/native/sqlite.ts';

/** The database or one of its transactions. */
export interface SqlExecutor {
  selectRows: <Row>(statement: string, parameters?: SqlValue[]) => Promise<Row[]>;
  executeStatement: (statement: string, parameters?: SqlValue[]) => Promise<void>;
}

export interface LocalDatabase extends SqlExecutor {
  /** `action` must use its argument: the database itself waits until the transaction ends. */
  runTransaction: <Result>(
    action: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
  close: () => Promise<void>;
  /** Call it after `close`. */
  deleteFile: () => Promise<void>;
}

function createExecutor(connection: SqliteConnection): SqlExecutor {
  return {
    selectRows: (statement, parameters = []) => connection.getAllAsync(statement, parameters),
    async executeStatement(statement, parameters = []) {
      await connection.runAsync(statement, parameters);
    },
  };
}

async function runInTransaction<Result>(
  connection: SqliteConnection,
  action: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('begin immediate');
  try {
    const result = await action(createExecutor(connection));
    await connection.execAsync('commit');
    return result;
  } catch (error) {
    // After an error such as a full disk SQLite has already rolled back, and this call fails.
    await connection.execAsync('rollback').catch(() => {});
    throw error;
  }
}

/** `user_version` counts the applied migrations and advances in the transaction of each. */
async function applyMigrations(connection: SqliteConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('pragma user_version', []);
  let version = row?.user_version ?? 0;
  for (const migration of migrations.slice(version)) {
    version += 1;
    const script = `${migration}; pragma user_version = ${version}`;
    await runInTransaction(connection, () => connection.execAsync(script));
  }
}

/**
 * Opens and migrates the file on first use. All calls take turns on one connection, because
 * expo-sqlite would otherwise run unrelated statements inside an open transaction.
 */
export function createLocalDatabase(
  sqlite: SqliteAdapter,
  fileName: string,
  migrations: string[],
): LocalDatabase {
  const mutex = new Mutex();
  let openConnection: SqliteConnection | undefined;
  let isMigrated = false;

  function runExclusively<Result>(
    action: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      openConnection ??= await sqlite.openConnection(fileName);
      if (!isMigrated) {
        await openConnection.execAsync(
          'pragma busy_timeout = 5000; pragma journal_mode = wal; pragma foreign_keys = on',
        );
        await applyMigrations(openConnection, migrations);
        isMigrated = true;
      }
      return action(openConnection);
    });
  }

  return {
    selectRows: (statement, parameters) =>
      runExclusively((connection) => createExecutor(connection).selectRows(statement, parameters)),
    executeStatement: (statement, parameters) =>
      runExclusively((connection) =>
        createExecutor(connection).executeStatement(statement, parameters),
      ),
    runTransaction: (action) =>
      runExclusively((connection) => runInTransaction(connection, action)),
    close: () => mutex.runExclusive(() => openConnection?.closeAsync()),
    deleteFile: () => sqlite.deleteDatabase(fileName),
  };
}
