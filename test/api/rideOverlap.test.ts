import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { writeRideGpx } from '@bunchline/server/formats/rideGpx.ts';
import { buildFitFile } from '#test/builders/activityFiles.ts';
import { importRide, runImport } from '#test/builders/rideImports.ts';
import { buildRideRequest, listRides, saveRide } from '#test/builders/rides.ts';
import { buildSamples, moveNorth } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

const { startedAt } = buildRideRequest();
const phoneRide = {
  title: 'Club run',
  workoutId: randomUUID(),
  samples: buildSamples({ durationS: 630 }),
};
const headUnitFile = writeRideGpx(
  buildSamples({ durationS: 600, powerW: 200, getReadings: moveNorth(10) }),
  { name: 'Morning Ride', startedAt },
);

function listStoredRides(user) {
  return server.database.selectFrom('rides').selectAll().where('userId', '=', user.id).execute();
}

const recordRide = (user) => saveRide(user, phoneRide);
const importFile = (user) => importRide(user, headUnitFile);

describe.each([
  ['recorded and then imported with power', [recordRide, importFile]],
  ['imported with power and then recorded', [importFile, recordRide]],
])('a ride that is %s', (_, steps) => {
  async function createUserWithRide() {
    const user = await signInUser(server);
    for (const runStep of steps) {
      await runStep(user);
    }
    return user;
  }

  test('is stored twice and listed once, with the power of the file', async () => {
    const user = await createUserWithRide();

    expect(await listStoredRides(user)).toHaveLength(2);
    expect(await listRides(user)).toMatchObject([{ source: 'imported', npW: 200 }]);
  });

  test('has the title and workout of the recording', async () => {
    const { title, workoutId } = phoneRide;

    expect(await listRides(await createUserWithRide())).toMatchObject([{ title, workoutId }]);
  });

  test('earns points once', async () => {
    const user = await createUserWithRide();

    const rows = server.database
      .selectFrom('scoredRides')
      .select('points')
      .where('userId', '=', user.id);
    expect(await rows.execute()).toEqual([{ points: 6 }]);
  });

  test.each(['imported', 'recorded'])('is deleted entirely through the %s id', async (source) => {
    const user = await createUserWithRide();
    const { id } = (await listStoredRides(user)).find((ride) => ride.source === source);

    await user.delete(`/rides/${id}`);
    expect(await listStoredRides(user)).toEqual([]);
  });
});

test('a shorter import is reported as a duplicate of the listed ride', async () => {
  const user = await signInUser(server);
  const { id } = await saveRide(user, { samples: buildSamples({ durationS: 900 }) });

  expect(await runImport(user, buildFitFile())).toMatchObject([
    { outcome: 'duplicate', reason: 'overlapping_ride', rideId: id },
  ]);
});

test('a shorter recording names the listed ride', async () => {
  const user = await signInUser(server);
  const { id } = await importFile(user);

  const ride = await saveRide(user, { samples: buildSamples({ durationS: 300 }) });
  expect(ride.duplicateOfId).toBe(id);
});

test('a new title survives the arrival of a longer recording', async () => {
  const user = await signInUser(server);
  await recordRide(user);
  await user.patch(`/rides/${(await importFile(user)).id}`, { title: 'Café run' });

  await importRide(user, buildFitFile({ samples: buildSamples({ durationS: 900 }) }));
  expect(await listRides(user)).toMatchObject([{ title: 'Café run', durationS: 900 }]);
});

test('a duplicate is listed again when the ride that covered it is replaced', async () => {
  const user = await signInUser(server);
  await saveRide(user, { samples: buildSamples({ durationS: 100 }) });
  await saveRide(user, { samples: buildSamples({ durationS: 1000 }) });

  await saveRide(user, {
    startedAt: '2026-03-01T09:03:00Z',
    samples: buildSamples({ durationS: 2000 }),
  });
  expect(await listRides(user)).toMatchObject([{ durationS: 2000 }, { durationS: 100 }]);
});

test('of overlapping rides that arrive concurrently, only the longest is listed', async () => {
  const user = await signInUser(server);

  await Promise.all([
    importFile(user),
    ...[700, 1200, 800, 900, 1000].map((durationS) =>
      saveRide(user, { samples: buildSamples({ durationS }) }),
    ),
  ]);
  expect(await listRides(user)).toMatchObject([{ durationS: 1200 }]);
});

test('the rides of two users do not overlap', async () => {
  await recordRide(await signInUser(server));

  expect((await recordRide(await signInUser(server))).duplicateOfId).toBeNull();
});
