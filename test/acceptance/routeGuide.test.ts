import { act, screen, waitFor } from '@testing-library/react-native';

import { buildLine } from '#test/builders/routeRides.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { openTab, pressButton, pressControl } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { startOutdoorRide, startGpsSimulation } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let phone, rideFor;

/** By default the team's route follows the test road for 2 km, climbing 100 m. */
async function openRideTab(routeOptions?) {
  const { admin: rider } = await createTeam(server);
  await importRoute(rider, routeOptions);
  phone = await launchSignedIn(server, rider);
  rideFor = startGpsSimulation(phone);
  await openTab('Ride');
}

async function chooseRoute() {
  await pressButton('Route: None');
  await pressControl('radio', /^Hill loop/);
  await waitFor(() =>
    expect(screen.queryByRole('radio', { name: /^Hill loop/ })).not.toBeOnTheScreen(),
  );
}

test('a route chosen before the ride shows what is left of it', async () => {
  await openRideTab();
  await chooseRoute();
  await startOutdoorRide(phone);

  await act(() => rideFor(80));

  expect(screen.getByLabelText('Distance to go: 1.2 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent to go: 60 m')).toBeOnTheScreen();
  expect(screen.getByTestId('profile-marker', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('missing a turn shows the off-route notice', async () => {
  const points = buildLine('0,0 0,500 1000,500').map((position) => ({ ...position, ele: NaN }));
  await openRideTab({ segments: [points] });
  await chooseRoute();
  await startOutdoorRide(phone);

  await act(() => rideFor(70));

  expect(screen.getByRole('alert', { name: 'Off route' })).toBeOnTheScreen();
});

test('a route that was opened once can be ridden after a restart without a connection', async () => {
  await openRideTab();
  await chooseRoute();
  await pressButton('Remove route');
  await act(async () => phone.setOnline(false));
  phone.restartApp();

  await openTab('Ride');
  await chooseRoute();
  await startOutdoorRide(phone);

  expect(screen.getByLabelText('Distance to go: 2.0 km')).toBeOnTheScreen();
});

test('a route chosen during the ride is joined where the rider is', async () => {
  await openRideTab();
  await startOutdoorRide(phone);
  await act(() => rideFor(100));

  await pressButton('Ride options');
  await chooseRoute();
  await act(() => rideFor(30));

  expect(screen.getByLabelText('Distance to go: 0.7 km')).toBeOnTheScreen();
});
