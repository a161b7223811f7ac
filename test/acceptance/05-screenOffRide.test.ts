import { act, waitFor } from '@testing-library/react-native';

import { createTeam } from '#test/builders/teams.ts';
import { openTab, pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import {
  freezeTimers,
  holdStop,
  startOutdoorRide,
  startGpsSimulation,
} from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

async function fetchTrackTimesS(user, rideId) {
  const gpx = (await user.get(`/rides/${rideId}/gpx`)).body.toString();
  const points = [...gpx.matchAll(/<trkpt.*?<time>(.*?)<\/time>/gs)];
  return points.map(([, time]) => Date.parse(time) / 1000);
}

test('a ride with the screen locked for 10 min has no gap over 5 s in its track', async () => {
  const { admin: rider } = await createTeam(server);
  const phone = await launchSignedIn(server, rider);
  const rideFor = startGpsSimulation(phone);
  await openTab('Ride');
  freezeTimers();
  await startOutdoorRide(phone);

  await act(async () => phone.native.appState.setForeground(false));
  await act(() => rideFor(600));
  await act(async () => phone.native.appState.setForeground(true));

  jest.useRealTimers();
  await holdStop();
  await pressButton('Save ride');
  const [ride] = await waitFor(async () => {
    const { items } = (await rider.get('/rides')).body;
    expect(items).toHaveLength(1);
    return items;
  });
  const timesS = await fetchTrackTimesS(rider, ride.id);
  const gapsS = timesS.slice(1).map((timeS, index) => timeS - timesS[index]);
  expect(timesS).toHaveLength(600);
  expect(Math.max(...gapsS)).toBeLessThanOrEqual(5);
});
