import { randomBytes } from 'node:crypto';

import {
  createEmptyDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '@bunchline/dev/server/databaseAdmin.ts';

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `bunchline_test_${randomBytes(6).toString('hex')}`;
  await createEmptyDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
