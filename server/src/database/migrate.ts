import { Migrator } from 'kysely';
import type { Logger } from 'pino';

import type { Config } from '#server/config.ts';

import { createDatabase } from './database.ts';
import { migrations } from './migrations/index.ts';
import { createPool } from './pool.ts';

/**
 * Applies pending migrations in one transaction, on a connection without a query timeout. Several
 * instances may call it at once.
 */
export async function migrateDatabase(dependencies: {
  config: Config;
  logger: Logger;
}): Promise<void> {
  const database = createDatabase(createPool(dependencies, 1));
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  }
}
