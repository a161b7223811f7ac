import { milliseconds } from 'date-fns/milliseconds';
import { expect, onTestFinished, test } from 'vitest';

import { unlockAbandonedJobsJob } from '@bunchline/server/jobs/recovery.ts';
import { listRides, saveRide } from '#test/builders/rides.ts';
import { insertSignedInTeam } from '#test/builders/storedTeams.ts';
import { connectStrava } from '#test/builders/strava.ts';
import { createFakeClock } from '#test/fakes/clock.ts';
import { startFakeStrava } from '#test/fakes/strava/index.ts';
import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { createClusterFromBuild } from '#test/support/serverProcess.ts';

async function startCluster() {
  const clock = createFakeClock();
  const strava = await startFakeStrava(clock);
  onTestFinished(strava.stop);
  const cluster = await createClusterFromBuild();
  onTestFinished(cluster.stop);
  const { database } = cluster;
  const instance = await cluster.startInstance(strava.environment);
  const { teamId, members } = await insertSignedInTeam(database, 1);
  const [{ token }] = members;
  const rider = createHttpClient(instance.url, token);

  return {
    clock,
    strava,
    database,
    instance,
    teamId,
    rider,
    connectRider: () => connectStrava({ url: instance.url, strava }, rider, { sharesTotals: true }),
    /** Returns the rider's client for the new instance. */
    async addInstance() {
      return createHttpClient((await cluster.startInstance(strava.environment)).url, token);
    },
  };
}

async function listUploadStates(rider) {
  return (await listRides(rider)).map(({ uploadState }) => uploadState);
}

test.each([
  {
    moment: 'before the reply to its POST',
    behaviour: { replyDelayMs: 10_000 },
    requestCount: 1,
    postCount: 2,
  },
  {
    moment: 'while it polls',
    behaviour: { isProcessingPaused: true },
    requestCount: 2,
    postCount: 1,
  },
])(
  'a server killed $moment ends with one activity and a ride marked done',
  async ({ behaviour, requestCount, postCount }) => {
    const { strava, database, instance, rider, connectRider, addInstance } = await startCluster();
    const athlete = await connectRider();
    strava.setBehaviour(behaviour);
    const { id } = await saveRide(rider);
    await expect.poll(() => athlete.uploads.length).toBe(1);
    await expect.poll(() => strava.listRequests('/uploads').length).toBe(requestCount);

    await instance.kill();
    strava.reset();
    // The periodic recovery would take a minute to release the job.
    await unlockAbandonedJobsJob.run({ database }, { timeoutS: 0 });
    const restartedRider = await addInstance();

    await expect.poll(() => listUploadStates(restartedRider)).toEqual(['done']);
    const { stravaActivityId } = await requireSuccess(restartedRider.get(`/rides/${id}`));
    expect(athlete.activities.map((activity) => String(activity.id))).toEqual([stravaActivityId]);
    expect(athlete.uploads).toHaveLength(postCount);
  },
);

test('two instances that need an expired token at once refresh it once', async () => {
  const { clock, strava, rider, connectRider, addInstance } = await startCluster();
  clock.setTimeMs(Date.now() - milliseconds({ hours: 7 }));
  await connectRider();
  clock.setTimeMs(null);
  await addInstance();
  strava.reset();
  strava.setBehaviour({ replyDelayMs: 2000 });

  // An instance runs 4 jobs at a time, so both take part.
  const days = [1, 2, 3, 4, 5, 6];
  await Promise.all(days.map((day) => saveRide(rider, { startedAt: `2026-03-0${day}T09:00:00Z` })));

  await expect
    .poll(() => listUploadStates(rider), { timeout: 60_000 })
    .toEqual(days.map(() => 'done'));
  expect(strava.listRequests('/token')).toHaveLength(1);
});

test('views of the leaderboard on two instances share one refresh', async () => {
  const { strava, database, teamId, rider, connectRider, addInstance } = await startCluster();
  await connectRider();
  const clients = [rider, await addInstance()];

  await Promise.all(
    [...clients, ...clients].map((client) =>
      requireSuccess(client.get(`/teams/${teamId}/leaderboards/strava`)),
    ),
  );
  await waitForJobs({ database });

  expect(strava.listRequests('/athlete/activities')).toHaveLength(1);
});
