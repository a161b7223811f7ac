import { act, screen } from '@testing-library/react-native';

import { connectStrava } from '#test/builders/strava.ts';
import { createTeam } from '#test/builders/teams.ts';
import { fillField, openTab, pressButton, pressControl } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { holdStop, startOutdoorRide, startGpsSimulation } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

/** A connected rider records a ride named "Hill loop" and reaches Ride Summary. */
async function finishRide() {
  const { admin: rider } = await createTeam(server);
  await connectStrava(server, rider);
  const phone = await launchSignedIn(server, rider);
  const rideFor = startGpsSimulation(phone);
  await openTab('Ride');
  await startOutdoorRide(phone);
  await act(() => rideFor(30));
  await holdStop();
  await fillField(/^Ride name/, 'Hill loop');
  return { phone, rider };
}

test('a ride saved while Strava is unreachable shows "upload failed", and its link after a retry', async () => {
  const { phone, rider } = await finishRide();
  await server.callFake('strava', 'setBehaviour', { outage: 'unreachable' });

  await pressButton('Save ride');
  await screen.findByText('Strava upload failed');
  await pressButton(/Hill loop/);
  expect(await screen.findByText('Upload failed')).toBeOnTheScreen();

  await server.callFake('strava', 'reset');
  await pressButton('Retry');
  await screen.findByText('Uploading to Strava');
  await screen.findByText('View on Strava');
  await pressControl('link', 'View on Strava');

  const [{ stravaActivityId }] = (await rider.get('/rides')).body.items;
  expect(phone.native.system.openedUrls).toEqual([
    `https://www.strava.com/activities/${stravaActivityId}`,
  ]);
});

test('a ride saved with its Strava switch off uploads only from its detail', async () => {
  await finishRide();
  await server.callFake('strava', 'reset');

  await pressControl('switch', /Upload to Strava/);
  await pressButton('Save ride');
  await screen.findByText('Hill loop');
  await pressButton(/Hill loop/);
  await pressButton('Upload to Strava');

  expect(await screen.findByText('View on Strava')).toBeOnTheScreen();
});
