import { act, screen, waitFor } from '@testing-library/react-native';

import { countDaysBetween, getLocalDate, getWeekStart } from '@bunchline/core/localDate.ts';
import { buildSegment, buildWorkout, fetchOwnWeek, publishPlan } from '#test/builders/plans.ts';
import { createTeam } from '#test/builders/teams.ts';
import { openTab, pressButton, pressControl } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import {
  freezeTimers,
  holdStop,
  pressStart,
  startOutdoorRide,
  startGpsSimulation,
} from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { pairTestSensors } from '#test/support/sensors.ts';

const server = setUpServerProcess();

const segments = [buildSegment(60, 50, 'Easy'), buildSegment(60, 90, 'Tempo')];

/** Plans the workout for today, and opens the pre-ride panel's workout picker. */
async function openWorkoutPicker({ ftpW = 250 } = {}) {
  const { admin: rider } = await createTeam(server, { admin: { ftpW } });
  const today = getLocalDate(Date.now(), 'UTC');
  const day = countDaysBetween(getWeekStart(today), today);
  await publishPlan(rider, [rider], getWeekStart(today), [
    buildWorkout({ title: 'Two steps', day, segments }),
  ]);
  const phone = await launchSignedIn(server, rider);
  const rideFor = startGpsSimulation(phone);
  await openTab('Ride');
  await pressButton('Workout: None');
  await screen.findByRole('button', { name: /^Two steps/ });
  return { rider, phone, rideFor, weekStart: getWeekStart(today) };
}

async function startWorkout(options?) {
  const context = await openWorkoutPicker(options);
  await pressButton(/^Two steps/);
  await startOutdoorRide(context.phone);
  return context;
}

test('at 61 s the strip shows segment 2 and a target of 225 W', async () => {
  const { rideFor } = await startWorkout();
  expect(screen.getByLabelText('Target: 125 W')).toBeOnTheScreen();
  expect(screen.getByText('Next: 1 min at 225 W · Tempo')).toBeOnTheScreen();

  await act(() => rideFor(61));

  expect(screen.getByText('2 of 2 · Tempo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target: 225 W')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left in segment: 0:59')).toBeOnTheScreen();
});

test('segment 2 is announced and shown with the screen locked and timers frozen', async () => {
  const { phone, rideFor } = await openWorkoutPicker();
  await pressButton(/^Two steps/);
  await pressControl('switch', /^Spoken cues/);
  freezeTimers();
  await startOutdoorRide(phone);

  await act(async () => phone.native.appState.setForeground(false));
  await act(() => rideFor(61));

  expect(phone.native.cues).toMatchObject({
    vibrationCount: 2,
    spokenTexts: ['Easy. 1 minute at 125 watts.', 'Tempo. 1 minute at 225 watts.'],
  });
  expect(screen.getByLabelText('Target: 225 W')).toBeOnTheScreen();
});

test('without an FTP the target is a percentage', async () => {
  await startWorkout({ ftpW: null });

  expect(screen.getByLabelText('Target: 50% FTP')).toBeOnTheScreen();
});

test('Skip and Back move between segments', async () => {
  await startWorkout();

  await pressButton('Skip segment');
  expect(await screen.findByText('2 of 2 · Tempo')).toBeOnTheScreen();
  await pressButton('Back in workout');
  expect(await screen.findByText('1 of 2 · Easy')).toBeOnTheScreen();
});

test("the same power is above one segment's target and below the next", async () => {
  const { phone } = await startWorkout();
  const { sensors } = await phone.getAccount();
  const sendReadings = await act(() => pairTestSensors(sensors, phone.native.bluetooth));

  await act(async () =>
    sendReadings({ timeMs: phone.clock.getTimeMs(), powerW: 180, hr: 140, cad: 90, speedMs: 10 }),
  );

  expect(screen.getByLabelText('Above target')).toBeOnTheScreen();
  await pressButton('Skip segment');
  expect(await screen.findByLabelText('Below target')).toBeOnTheScreen();
});

test('a workout is chosen and started after a restart without a connection', async () => {
  const { phone } = await openWorkoutPicker();
  await act(async () => phone.setOnline(false));
  phone.restartApp();

  await openTab('Ride');
  await pressButton('Workout: None');
  await pressButton(/^Two steps/);
  await pressStart();

  expect(screen.getByLabelText('Target: 125 W')).toBeOnTheScreen();
});

test('the ride continues after the workout, and is saved with its id', async () => {
  const { rider, rideFor, weekStart } = await startWorkout();
  await act(() => rideFor(150));
  expect(screen.getByText('Workout complete')).toBeOnTheScreen();

  await holdStop();
  await pressButton('Save ride');

  const [workout] = (await fetchOwnWeek(rider, weekStart)).workouts;
  await waitFor(async () => {
    const { items } = (await rider.get('/rides')).body;
    expect(items).toMatchObject([{ workoutId: workout.id, durationS: 150 }]);
  });
});
