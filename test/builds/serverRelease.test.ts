import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { connectChatUser } from '#test/builders/chat.ts';
import { buildImage, buildWav } from '#test/builders/media.ts';
import { saveRide } from '#test/builders/rides.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { runDocumentedCommands } from '#test/support/documentedCommands.ts';
import { createHttpClient } from '#test/support/httpClient.ts';
import { createClusterFromBuild } from '#test/support/serverProcess.ts';

vi.setConfig({ hookTimeout: 400_000, testTimeout: 60_000 });

const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'bunchline-release-'));
const cluster = await createClusterFromBuild(releaseDirectory);
let instance;

beforeAll(async () => {
  const variables = {
    RELEASE_FILE: path.join(releaseDirectory, 'release.tar.gz'),
    npm_config_audit: 'false',
    npm_config_prefer_offline: 'true',
  };
  await runDocumentedCommands('Build a release', process.cwd(), variables);
  await runDocumentedCommands('Install a release', releaseDirectory, variables);
  instance = await cluster.startInstance();
});

afterAll(async () => {
  await cluster.stop();
  await rm(releaseDirectory, { recursive: true });
});

const readPackages = async (lockPath) => JSON.parse(await readFile(lockPath, 'utf8')).packages;
const readInstalledPackages = () =>
  readPackages(path.join(releaseDirectory, 'node_modules/.package-lock.json'));

async function connectRider() {
  const { chatId, members } = await insertSignedInTeam(cluster.database, 1);
  const client = createHttpClient(instance.url, members[0].token);
  return { chatId, rider: await connectChatUser(instance, { ...members[0], ...client }) };
}

test('every installed package has its locked version', async () => {
  const lockedPackages = await readPackages('package-lock.json');
  const installedPackages = await readInstalledPackages();

  expect(installedPackages).toHaveProperty(['node_modules/fastify']);
  for (const [packagePath, { version }] of Object.entries(installedPackages)) {
    expect(version, packagePath).toBe(lockedPackages[packagePath].version);
  }
});

test.each(['esbuild', 'tsx', 'vitest', 'smtp-server', 'react-native'])(
  '%s is not installed',
  async (packageName) => {
    expect(await readInstalledPackages()).not.toHaveProperty([`node_modules/${packageName}`]);
  },
);

test('a worker thread analyzes a ride', async () => {
  const { rider } = await connectRider();

  expect(await saveRide(rider)).toMatchObject({ durationS: 600, avgPowerW: 200 });
});

test('the native image library converts a photo', async () => {
  const { rider, chatId } = await connectRider();

  const message = await rider.sendMedia(chatId, 'image', await buildImage(40, 30).png().toBuffer());

  expect(message).toMatchObject({ widthPx: 40, heightPx: 30 });
});

test('the duration of a recording is read', async () => {
  const { rider, chatId } = await connectRider();

  expect(await rider.sendMedia(chatId, 'voice', buildWav(3))).toMatchObject({ durationS: 3 });
});

test('the S3 client loads', async () => {
  const { url } = await cluster.startInstance({
    MEDIA_DIRECTORY: '',
    S3_ENDPOINT: 'https://s3.invalid',
    S3_BUCKET: 'bunchline',
    S3_ACCESS_KEY_ID: 'test-access-key',
    S3_SECRET_ACCESS_KEY: 'test-secret-key',
  });

  expect((await createHttpClient(url).get('/health')).status).toBe(200);
});
