import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createEmptyDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '@bunchline/dev/server/databaseAdmin.ts';

/** Creates a temporary database and media directory, and the server settings that name them. */
export async function createTestEnvironment() {
  const databaseName = `bunchline_test_${randomBytes(6).toString('hex')}`;
  await createEmptyDatabase(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'bunchline-media-'));
  return {
    variables: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'bunchline@example.test',
      PUBLIC_URL: 'https://bunchline.invalid',
      SECRET_KEY: 'test-secret-key-of-at-least-32-characters',
      PORT: '0',
    },
    async remove() {
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
