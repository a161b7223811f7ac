import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { Text } from '@bunchline/mobile/components/ui/Text.tsx';
import { THEMES } from '@bunchline/mobile/constants/theme.ts';
import { buildWorkout } from '#test/builders/plans.ts';
import { buildFlatCourse, buildLine, buildRoute } from '#test/builders/routeRides.ts';
import { createTeam } from '#test/builders/teams.ts';
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { holdStop, startOutdoorRide, startGpsSimulation } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { pairTestSensors } from '#test/support/sensors.ts';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
// Records every render of a text, anywhere in the app.
jest.mock('@bunchline/mobile/components/ui/Text.tsx', () => ({
  Text: jest.fn(jest.requireActual('@bunchline/mobile/components/ui/Text.tsx').Text),
}));

const server = setUpServerProcess();

let rider, phone, rideFor;
beforeEach(async () => {
  rider = (await createTeam(server, { admin: { ftpW: 250, restHr: 50, maxHr: 190 } })).admin;
  phone = await launchSignedIn(server, rider);
  rideFor = startGpsSimulation(phone);
  await openTab('Ride');
  await startOutdoorRide(phone);
  await act(() => rideFor(121));
});

async function pairSensors() {
  const { sensors } = await phone.getAccount();
  const send = await act(() =>
    pairTestSensors(sensors, phone.native.bluetooth, ['trainer', 'heartRate']),
  );
  return (readings) => act(async () => send({ timeMs: phone.clock.getTimeMs(), ...readings }));
}

/** Replies to Home's requests also render texts. */
async function clearRendersWhenIdle() {
  const { socket, queryClient } = await phone.getAccount();
  await waitFor(() => expect([socket.connected, queryClient.isFetching()]).toEqual([true, 0]));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  Text.mockClear();
}

test('the six tiles show the live figures and zones', async () => {
  const sendReadings = await pairSensors();

  await sendReadings({ powerW: 210, hr: 165, cad: 88, speedMs: 10 });

  for (const label of [
    'Power: 210 W, zone 3',
    'Speed: 36.0 km/h',
    'Heart rate: 165 bpm, zone 4',
    'Cadence: 88 rpm',
    'Time: 2:01',
    'Distance: 1.2 km',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a new reading renders only its tile', async () => {
  const sendReadings = await pairSensors();
  const readings = { powerW: 210, hr: 165, cad: 88, speedMs: 10 };
  await sendReadings(readings);
  await clearRendersWhenIdle();

  await sendReadings({ ...readings, powerW: 320 });

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual([
    expect.stringMatching(/^Power/),
    '320',
  ]);
});

test('with a route and a workout, a new reading renders only the mean power', async () => {
  const { recording } = await phone.getAccount();
  const route = buildRoute(buildFlatCourse(buildLine('0,0 0,5000')));
  await act(() => recording.updateSelection({ route, workout: buildWorkout() }));
  const sendReadings = await pairSensors();
  const readings = { powerW: 210, hr: 165, cad: 88, speedMs: 10 };
  await sendReadings(readings);
  await clearRendersWhenIdle();

  await sendReadings({ ...readings, powerW: 320 });

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual([
    expect.stringMatching(/^3 s power/),
    '265',
  ]);
});

test('the timer stands still between Pause and Resume', async () => {
  await pressButton('Pause');
  await act(() => rideFor(60));
  await pressButton('Resume');
  await act(() => rideFor(9));

  expect(screen.getByLabelText('Time: 2:10')).toBeOnTheScreen();
});

test('the Ride tab shows the recording while another tab is open', async () => {
  await openTab('Home');

  expect(screen.getByRole('tab', { name: 'Ride, Recording' })).toBeOnTheScreen();
});

test('a lost signal is shown', async () => {
  phone.clock.advanceTime(20_000);

  expect(await screen.findByText(/^No GPS signal/)).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  phone.native.sqlite.setDiskFull(true);
  await act(() => rideFor(3));
  phone.native.sqlite.setDiskFull(false);
  phone.native.crashReporter.errors.length = 0;

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t store this ride/);
});

test('the screen stays awake only once the rider asks for it', async () => {
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressButton('Ride options');
  await pressControl('switch', /Keep the screen on/);

  expect(useKeepAwake).toHaveBeenCalled();
});

test('the tiles can be light in a dark app', async () => {
  await act(async () => phone.getServices().preferences.setState({ theme: 'dark' }));

  await pressButton('Ride options');
  await pressControl('switch', /Use the light theme/);

  expect(screen.getByText('2:01', { hidden: true })).toHaveStyle({
    color: THEMES.light.colors.onSurface,
  });
});

test('a rider whose membership ends can still stop and save the ride', async () => {
  const { teamId } = (await rider.get('/me')).body.membership;
  await rider.delete(`/teams/${teamId}/members/${rider.id}`);

  await pressButton('Stop and save');

  await waitFor(async () =>
    expect((await rider.get('/rides')).body.items).toMatchObject([{ durationS: 121 }]),
  );
});

test('the sign-out dialog warns that the ride will stop', async () => {
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Sign out');

  expect((await pressDialogButton(phone, 'Cancel')).message).toContain('Your ride will stop');
});

describe('Stop', () => {
  test('ignores a tap', async () => {
    await pressButton('Stop');
    await act(() => rideFor(9));

    expect(screen.getByLabelText('Time: 2:10')).toBeOnTheScreen();
  });

  test('asks a screen reader user to confirm instead of holding', async () => {
    fireEvent(screen.getByRole('button', { name: 'Stop' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await pressDialogButton(phone, 'Stop');

    expect(await screen.findByRole('button', { name: 'Save ride' })).toBeOnTheScreen();
  });

  test('keeps the ride if the rider leaves its summary', async () => {
    await holdStop();
    await pressButton('Back');

    expect(await screen.findByText('Your ride isn’t saved yet')).toBeOnTheScreen();
  });
});

describe('the next launch after a crash', () => {
  beforeEach(async () => {
    phone.restartApp();
    await screen.findByText('Your ride was interrupted');
  });

  test('resumes the ride', async () => {
    await pressButton('Resume');

    expect(await screen.findByText('Recording')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 1.2 km')).toBeOnTheScreen();
  });

  test('saves the ride', async () => {
    await pressButton('Save');
    await pressButton('Save ride');

    await waitFor(async () =>
      expect((await rider.get('/rides')).body.items).toMatchObject([{ durationS: 121 }]),
    );
  });

  test('discards the ride after a confirmation', async () => {
    await pressButton('Discard');
    await pressDialogButton(phone, 'Discard');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
