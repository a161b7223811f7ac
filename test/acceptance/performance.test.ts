import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRideRequest, saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { pickDateTime } from '#test/support/app/dateTime.ts';
import { createPhone } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const NOW_MS = Date.parse('2027-03-20T18:00:00Z');
/** 54 km at 300 W. With an FTP of 250 W it is 144 TSS and 68 points. */
const HARD_RIDE = {
  title: 'Time trial',
  startedAt: '2027-03-10T09:00:00Z',
  samples: buildSamples({ durationS: 3600, speedMs: 15, powerW: 300 }),
};

const server = setUpServerProcess();

let team, rider, phone;
beforeEach(async () => {
  await server.callFake('clock', 'setTimeMs', NOW_MS);
  team = await createTeam(server);
  rider = await team.addMember({ ftpW: 250, weightKg: 75 });
});

async function launchApp(user) {
  phone = await createPhone(server);
  phone.clock.setTimeMs(NOW_MS);
  await phone.storeSession(user);
  phone.launchApp();
  await screen.findByText('Form today');
}

const fetchFtpW = async () => (await rider.get('/me')).body.ftpW;

describe('Performance', () => {
  beforeEach(async () => {
    await saveRide(rider, HARD_RIDE);
    await launchApp(rider);
    fireEvent.press(screen.getByText('Form today'));
  });

  test('gives advice on form once it is no longer provisional', async () => {
    await screen.findByText('Provisional');

    await rider.patch('/me', { weeklyHours: 7 });

    expect(await screen.findByText(/Training and recovery are in balance/)).toBeOnTheScreen();
  });

  test('opens the ride of a best that is shown in W/kg', async () => {
    await pressControl('radio', 'W/kg');
    await pressButton('All time, best 20 min: 4.00 W/kg on 10 Mar 2027');

    expect(await screen.findByRole('button', { name: 'Rename ride' })).toBeOnTheScreen();
    expect(screen.getByText('Time trial')).toBeOnTheScreen();
  });

  test('shows the load of an earlier week', async () => {
    const bars = await screen.findByLabelText('Weekly load');

    fireEvent(bars, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(bars).toHaveAccessibilityValue({ text: 'Week of 8 Mar · 1 ride, 144 TSS' });
  });

  test('applies a higher FTP only when the rider accepts it', async () => {
    await screen.findByText('Your FTP looks like 300 W');
    expect(await fetchFtpW()).toBe(250);

    await pressButton('Set FTP to 300 W');

    await waitFor(async () => expect(await fetchFtpW()).toBe(300));
  });

  test('asks for the missing heart rates', async () => {
    await pressButton('Add heart rates');

    expect(await screen.findByLabelText('Max heart rate')).toBeOnTheScreen();
  });

  test('calculates zones from typed values without changing the profile', async () => {
    await pressButton(/Zone calculator/);
    await fillField('FTP', '200');
    await fillField('Max heart rate', '190');
    await fillField('Resting heart rate', '50');

    expect(await screen.findByText('176–190 bpm')).toBeOnTheScreen();
    expect(screen.getByText('181–210 W')).toBeOnTheScreen();
    expect(await fetchFtpW()).toBe(250);
  });

  test("saves the zone calculator's values on request", async () => {
    await pressButton(/Zone calculator/);
    await fillField('FTP', '200');
    await pressButton('Save to my profile');

    await waitFor(async () => expect(await fetchFtpW()).toBe(200));
  });

  test('recalculates a date range with the current FTP', async () => {
    await saveRide(rider, { ...HARD_RIDE, startedAt: '2027-03-09T09:00:00Z' });
    await rider.patch('/me', { ftpW: 300 });

    await pressButton(/Recalculate rides/);
    await pickDateTime('From', '2027-03-10');
    await pressButton('Recalculate');
    await pressDialogButton(phone, 'Recalculate');

    await screen.findByText('1 ride recalculated');
    expect((await rider.get('/rides')).body.items).toMatchObject([{ tss: 100 }, { tss: 144 }]);
  });
});

describe('Leaderboards', () => {
  beforeEach(async () => {
    await saveRide(rider, HARD_RIDE);
    await launchApp(team.admin);
    await pressButton(/Leaderboards/);
    await screen.findByLabelText(/^Rank 1, Rae Rider, 68 pts, 54 km · 1 h/);
  });

  test('ranks and marks the own row as soon as a ride is saved', async () => {
    await saveRide(team.admin, { startedAt: '2027-03-20T09:00:00Z' });

    expect(await screen.findByLabelText(/^Rank 2, You, 6 pts/)).toBeOnTheScreen();
    expect(screen.getByText('You’re 62 points behind Rae Rider.')).toBeOnTheScreen();
  });

  test('shows a past month', async () => {
    await saveRide(rider, { startedAt: '2027-01-20T09:00:00Z' });

    await pressButton('March 2027');
    await pressControl('radio', 'January 2027');

    expect(await screen.findByLabelText(/^Rank 1, Rae Rider, 7 pts/)).toBeOnTheScreen();
  });

  test("leads a coach to a rider's ride statistics", async () => {
    await pressButton(/^Rank 1/);
    await pressButton(/Form, power curve and recent rides/);
    await pressButton(/54.0 km/);

    expect(await screen.findByLabelText('NP: 300 W')).toBeOnTheScreen();
  });
});

test('Badges shows the level, the earned badges and the progress of the others', async () => {
  await saveRide(rider, HARD_RIDE);
  await launchApp(rider);

  await openTab('Profile');
  await pressButton(/Level 2/);

  expect(await screen.findByLabelText('50 km ride, earned on 10 Mar 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('100 km ride, not earned: 54 of 100 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('132 points to level 3')).toHaveAccessibilityValue({ now: 12 });
});

describe('a ride saved offline', () => {
  async function saveRideOnPhone(overrides) {
    const { rides } = await phone.getAccount();
    await act(() => rides.saveRide({ id: randomUUID(), ...buildRideRequest(overrides) }));
  }

  beforeEach(async () => {
    await launchApp(rider);
    act(() => phone.setOnline(false));
  });

  test('is celebrated after it syncs, also behind a ride that achieved nothing', async () => {
    await saveRideOnPhone({ samples: buildSamples({ durationS: 60 }) });
    await saveRideOnPhone(HARD_RIDE);

    act(() => phone.setOnline(true));

    expect(await screen.findByText('Level 2')).toBeOnTheScreen();
    expect(screen.getByText('First ride')).toBeOnTheScreen();
    expect(screen.getByText('8 all-time power bests')).toBeOnTheScreen();
  });

  test('keeps its celebration across restarts until the rider closes it', async () => {
    await saveRideOnPhone(HARD_RIDE);
    act(() => phone.setOnline(true));
    await screen.findByText('Chapeau!');

    phone.restartApp();
    await pressButton('Done');
    await waitFor(() => expect(screen.queryByText('Chapeau!')).not.toBeOnTheScreen());
    phone.restartApp();
    await screen.findByText('Form today');

    expect((await phone.getAccount()).rides.celebrations.store.getState().rideIds).toEqual([]);
  });
});
