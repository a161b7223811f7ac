import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns';

import { buildRideRequest, listRides, saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { fillField, pressButton, pressDialogButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { waitForEmptyOutbox } from '#test/support/app/sync.ts';

const server = setUpServerProcess();

let rider, phone;
beforeEach(async () => {
  rider = (await createTeam(server, { admin: { ftpW: 200, restHr: 50, maxHr: 190 } })).admin;
  phone = await launchSignedIn(server, rider);
  await screen.findByText('No rides yet');
});

const fetchTitles = async () => (await listRides(rider)).map(({ title }) => title);
const waitForServerTitles = (titles) =>
  waitFor(async () => expect(await fetchTitles()).toEqual(titles));

async function openServerRide(overrides = {}) {
  await saveRide(rider, { title: 'Club run', ...overrides });
  await pressButton('Club run');
}

async function saveRideOnPhone(overrides = {}) {
  const { rides } = await phone.getAccount();
  const ride = { id: randomUUID(), ...buildRideRequest({ title: 'Club run', ...overrides }) };
  await act(() => rides.saveRide(ride));
  return ride;
}

async function renameOpenRide(title) {
  await pressButton('Rename ride');
  await fillField('Ride name', title);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Ride name')).not.toBeOnTheScreen());
}

async function deleteOpenRide() {
  await pressButton('More options');
  await pressButton('Delete ride');
  await pressDialogButton(phone, 'Delete');
}

describe('a saved ride', () => {
  test('shows its map, figures, zones and points', async () => {
    await openServerRide();

    expect(await screen.findByLabelText('Zone 4, Threshold: 10 min, 100%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Map of the ride')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 6.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('TSS: 17')).toBeOnTheScreen();
    expect(screen.getByText('+8')).toBeOnTheScreen();
  });

  test('labels a TSS from heart rate as an estimate', async () => {
    await openServerRide({ samples: buildSamples({ durationS: 3600, hr: 150 }) });

    expect(await screen.findByLabelText('TSS: 70 estimated')).toBeOnTheScreen();
  });

  test('asks for a missing FTP and is scored with it', async () => {
    await rider.patch('/me', { ftpW: null });
    await openServerRide();

    await pressButton('Add FTP');
    await fillField(/^FTP/, '200');
    await pressButton('Save');

    expect(await screen.findByLabelText('TSS: 17')).toBeOnTheScreen();
  });

  test('is exported as GPX through the share sheet', async () => {
    await openServerRide();

    await pressButton('More options');
    await pressButton('Export GPX');

    await waitFor(() => expect(phone.native.files.sharedFiles).toHaveLength(1));
    expect(phone.native.files.sharedFiles[0].content.toString()).toContain('<name>Club run</name>');
  });

  test('is deleted after a confirmation', async () => {
    await openServerRide();

    await deleteOpenRide();

    expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
    await waitForServerTitles([]);
  });

  test('is listed under the month and hour of its own time zone', async () => {
    await saveRide(rider, { startedAt: '2026-02-28T19:00:00Z', timeZone: 'Pacific/Auckland' });

    await pressButton(/See all/);

    expect(await screen.findByText('March 2026')).toBeOnTheScreen();
    expect(screen.getByText('Morning ride')).toBeOnTheScreen();
  });
});

describe('a ride saved offline', () => {
  let ride;
  beforeEach(async () => {
    phone.setOnline(false);
    ride = await saveRideOnPhone();
  });

  test('opens with its charts after a restart', async () => {
    phone.restartApp();
    await pressButton('Club run');

    expect(await screen.findByText('Power curve')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('syncs with its new name on reconnection', async () => {
    await pressButton('Club run');
    await renameOpenRide('Café run');

    phone.setOnline(true);

    await waitForServerTitles(['Café run']);
  });

  test('is erased from the phone once the server has it', async () => {
    phone.setOnline(true);
    await waitForEmptyOutbox(phone);

    const { database } = await phone.getAccount();
    expect(await database.selectRows('select ride_id from ride_uploads')).toEqual([]);
    expect(await fetchTitles()).toEqual(['Club run']);
  });

  test('never reaches the server if it is deleted first', async () => {
    await pressButton('Club run');
    await deleteOpenRide();
    await screen.findByText('No rides yet');

    phone.setOnline(true);
    await waitForEmptyOutbox(phone);

    expect(await fetchTitles()).toEqual([]);
  });

  test('disappears if it had arrived and was deleted on another phone', async () => {
    await saveRide(rider, ride);
    await rider.delete(`/rides/${ride.id}`);

    phone.setOnline(true);

    expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
  });
});

test('a refused ride is kept, and a retry sends it with its later rename', async () => {
  const startMs = Date.now() + milliseconds({ days: 2 });
  await saveRideOnPhone({ startedAt: new Date(startMs).toISOString() });
  await screen.findByText('Sync failed');
  await pressButton('Club run');
  await renameOpenRide('Café run');

  await server.callFake('clock', 'setTimeMs', startMs);
  await pressButton('Retry sync');

  await waitForServerTitles(['Café run']);
});
