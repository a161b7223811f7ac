import { expect, test } from 'vitest';

import { saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { signInUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();
const samples = buildSamples({ durationS: 3600, powerW: 250, hr: 150 });

async function fetchRide(user, { id }) {
  return (await user.get(`/rides/${id}`)).body;
}

test('a new FTP scores later rides and leaves earlier ones unchanged', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  const earlier = await saveRide(user, { startedAt: '2026-03-01T09:00:00Z', samples });

  await user.patch('/me', { ftpW: 275 });
  const later = await saveRide(user, { startedAt: '2026-03-20T09:00:00Z', samples });
  expect(await fetchRide(user, earlier)).toMatchObject({ ftpW: 250, tss: 100 });
  expect(later.tss).toBeCloseTo(82.6, 1);
});

test('a ride saved without FTP is scored when the profile gets one', async () => {
  const user = await signInUser(server);
  const ride = await saveRide(user, { samples });

  await user.patch('/me', { ftpW: 250 });
  expect(ride).toMatchObject({ tss: null, points: 0 });
  expect(await fetchRide(user, ride)).toMatchObject({ ftpW: 250, tss: 100, points: 10 });
});

test('filling in heart rates keeps the FTP that the ride was saved with', async () => {
  const user = await signInUser(server, { ftpW: 250 });
  const ride = await saveRide(user, { samples });

  await user.patch('/me', { ftpW: 300, restHr: 50, maxHr: 190 });
  expect(await fetchRide(user, ride)).toMatchObject({ tss: 100, hrZoneTimesS: [0, 0, 3600, 0, 0] });
});

test('settings that arrive while a ride is being saved are filled in', async () => {
  const user = await signInUser(server);

  const [ride] = await Promise.all([
    saveRide(user, { samples }),
    user.patch('/me', { ftpW: 250 }),
    user.patch('/me', { restHr: 50, maxHr: 190 }),
  ]);
  expect(await fetchRide(user, ride)).toMatchObject({ ftpW: 250, restHr: 50, maxHr: 190 });
});
