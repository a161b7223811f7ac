import { expect, onTestFinished, test } from 'vitest';

import { unlockAbandonedJobsJob } from '@bunchline/server/jobs/recovery.ts';
import { buildDailyRideArchive } from '#test/builders/activityFiles.ts';
import { uploadImport, waitForImport } from '#test/builders/rideImports.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { createServerCluster } from '#test/support/serverProcess.ts';

const RIDE_COUNT = 300;

test('an import stores every ride once when the server is killed twice', async () => {
  const cluster = await createServerCluster();
  onTestFinished(cluster.stop);
  let instance = await cluster.startInstance();
  const { database } = cluster;
  const [{ token }] = (await insertSignedInTeam(database, 1)).members;
  const listRideIds = async () =>
    (await database.selectFrom('rides').select('id').orderBy('startedAt').execute()).map(
      ({ id }) => id,
    );
  const countRides = async () => (await listRideIds()).length;

  const archive = buildDailyRideArchive(RIDE_COUNT);
  const { id } = await requireSuccess(uploadImport(createHttpClient(instance.url, token), archive));
  for (const minRideCount of [10, 100]) {
    await expect.poll(countRides, { timeout: 60_000 }).toBeGreaterThan(minRideCount);
    await instance.kill();
    expect(await countRides()).toBeLessThan(RIDE_COUNT);
    // The periodic recovery would take a minute to release the job.
    await unlockAbandonedJobsJob.run({ database }, { timeoutS: 0 });
    instance = await cluster.startInstance();
  }

  const { results } = await waitForImport(createHttpClient(instance.url, token), id);
  expect(results.map(({ outcome }) => outcome)).toEqual(Array(RIDE_COUNT).fill('imported'));
  expect(results.map(({ rideId }) => rideId)).toEqual(await listRideIds());
});
