import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Tables } from './tables/index.ts';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** The database or one of its transactions. */
export type Database = Kysely<Tables>;

/** Identifiers are camelCase in queries and results, and snake_case in PostgreSQL and raw SQL. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION_SQLSTATE &&
    error.constraint === constraintName
  );
}
