import { Migrator } from 'kysely';

import type { Database } from './database.ts';
import { migrations } from './migrations/index.ts';

/** Applies pending migrations in one transaction. Several instances may call it at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  }
}
