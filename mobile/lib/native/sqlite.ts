import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteAdapter {
  openConnection: (fileName: string) => Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase: (fileName: string) => Promise<void>;
}

export const sqliteAdapter: SqliteAdapter = {
  openConnection: (fileName) => openDatabaseAsync(fileName),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
