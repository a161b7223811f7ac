import { act, screen, waitFor } from '@testing-library/react-native';

import { saveRide } from '#test/builders/rides.ts';
import { authorizeStrava, connectStrava, submitConsent } from '#test/builders/strava.ts';
import { createTeam } from '#test/builders/teams.ts';
import { pressButton, pressControl, pressDialogButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

async function launchAt(path, user, targetServer = server) {
  const phone = await launchSignedIn(targetServer, user);
  await act(async () => phone.native.system.receiveUrl(`bunchline://${path}`));
  return phone;
}

/** Answers the consent page. As on Android, the app also receives the return URL as a link. */
function answerConsent({ native }, consent) {
  native.authSession.handlePage = async (authorizationUrl) => {
    const returnUrl = await submitConsent(server, authorizationUrl, consent);
    native.system.receiveUrl(returnUrl.href);
    return returnUrl;
  };
}

/** A team whose admin has a 6 km ride of today on Strava. */
async function createTeamWithActivity() {
  const team = await createTeam(server, { admin: { ftpW: 250 } });
  await connectStrava(server, team.admin);
  const { id } = await saveRide(team.admin, {
    title: 'Hill loop',
    startedAt: new Date().toISOString(),
  });
  await waitFor(async () =>
    expect((await team.admin.get(`/rides/${id}`)).body.uploadState).toBe('done'),
  );
  return team;
}

test('a new rider connects during Profile Setup, which turns auto-upload on', async () => {
  const { admin } = await createTeam(server, { admin: { displayName: undefined } });
  const phone = await launchSignedIn(server, admin);
  answerConsent(phone, { athleteName: 'Ada Athlete' });

  await pressButton('Connect with Strava');

  expect(await screen.findByText('Ada Athlete')).toBeOnTheScreen();
  await screen.findByRole('switch', { name: /Auto-upload rides/, checked: true });
  expect(phone.getServices().links.getState().pendingPath).toBeNull();
});

test('a refusal on the consent page leaves Strava unconnected', async () => {
  const phone = await launchAt('strava', (await createTeam(server)).admin);
  answerConsent(phone, { decision: 'cancel' });

  await pressButton('Connect with Strava');

  expect(await screen.findByText(/You didn’t allow access/)).toBeOnTheScreen();
});

test('an unticked scope is explained, with a button to connect again', async () => {
  const phone = await launchAt('strava', (await createTeam(server)).admin);
  answerConsent(phone, { scopes: ['activity:read'] });

  await pressButton('Connect with Strava');

  expect(await screen.findByText(/Your rides can’t be uploaded/)).toBeOnTheScreen();
  expect(screen.getByText('Connect with Strava')).toBeOnTheScreen();
});

test('a callback that launches the app finishes connecting', async () => {
  const { admin } = await createTeam(server);
  const callback = await authorizeStrava(server, admin, { athleteName: 'Cold Start' });

  await launchAt(`strava?${new URLSearchParams(callback)}`, admin);

  expect(await screen.findByText('Cold Start')).toBeOnTheScreen();
});

test('a rider disconnects after confirming', async () => {
  const { admin } = await createTeam(server);
  await connectStrava(server, admin);
  const phone = await launchAt('strava', admin);

  await pressButton(/Disconnect Strava/);
  await pressDialogButton(phone, 'Disconnect');

  expect(await screen.findByText('Connect with Strava')).toBeOnTheScreen();
});

test('a rider joins the monthly leaderboard by sharing', async () => {
  const team = await createTeamWithActivity();
  await team.addMember();
  await launchAt('leaderboards', team.admin);
  await pressControl('radio', 'Strava monthly');
  await screen.findByLabelText('You, Not sharing');

  await pressButton('Share monthly totals');

  expect(await screen.findByLabelText(/^Rank 1, You, 6 km, 1 ride/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rae Rider, Not connected')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated: Today/)).toBeOnTheScreen();
});

test("Performance shows the rider's Strava rides with power and heart rate", async () => {
  await launchAt('performance', (await createTeamWithActivity()).admin);

  await pressControl('radio', 'Strava');

  expect(await screen.findByLabelText('View on Strava: Hill loop')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Power.*200/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Heart rate.*140/)).toBeOnTheScreen();
});

describe('without a Strava application', () => {
  const plainServer = setUpServerProcess({
    environment: { STRAVA_CLIENT_ID: '', STRAVA_CLIENT_SECRET: '' },
  });

  test('the app offers no connection', async () => {
    await launchAt('strava', (await createTeam(plainServer)).admin, plainServer);

    expect(await screen.findByText('Strava isn’t available')).toBeOnTheScreen();
    expect(screen.queryByText('Connect with Strava')).not.toBeOnTheScreen();
  });
});
