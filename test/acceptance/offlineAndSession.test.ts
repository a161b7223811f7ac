import { screen, waitFor } from '@testing-library/react-native';

import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { pressButton } from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let team, rider, phone;
beforeEach(async () => {
  team = await createTeam(server);
  rider = await team.addMember();
  phone = await launchSignedIn(server, rider);
  await findHomeTab();
});

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });
const getSessionStatus = () => phone.getServices().session.store.getState().status;
const fetchProfile = async (user) => (await user.get('/me')).body;

async function queueFtpUpdateOffline(ftpW) {
  phone.setOnline(false);
  await (await phone.getAccount()).profile.updateProfile({ ftpW });
}

test('the app opens offline after a restart', async () => {
  phone.setOnline(false);
  phone.restartApp();

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a write made offline survives a restart and is sent on reconnection', async () => {
  await queueFtpUpdateOffline(265);
  phone.restartApp();
  phone.setOnline(true);

  await waitFor(async () => expect((await fetchProfile(rider)).ftpW).toBe(265));
});

test('a revoked session returns to Sign-in', async () => {
  await rider.delete('/auth/sessions/current');

  await waitFor(() => expect(getSessionStatus()).toBe('signedOut'));
});

test('a write queued before a 401 is sent after the next sign-in', async () => {
  await queueFtpUpdateOffline(265);
  await rider.delete('/auth/sessions/current');
  phone.setOnline(true);
  await waitFor(() => expect(getSessionStatus()).toBe('signedOut'));

  const newSession = await signInUser(server, { email: rider.email });
  await phone.storeSession(newSession);

  await waitFor(async () => expect((await fetchProfile(newSession)).ftpW).toBe(265));
});

test("another account on the phone has none of the first account's queued writes", async () => {
  await queueFtpUpdateOffline(265);

  await phone.storeSession(team.admin);

  expect((await phone.getAccount()).outbox.store.getState().entries).toEqual([]);
});

test('signing out offline revokes the session on reconnection', async () => {
  phone.setOnline(false);
  await phone.getServices().session.signOut();
  phone.setOnline(true);

  await waitFor(async () => expect((await rider.get('/me')).status).toBe(401));
});

test('a sign-in revokes the session whose sign-out did not reach the server', async () => {
  phone.setOnline(false);
  await phone.getServices().session.signOut();
  phone.killApp();
  phone.setOnline(true);

  await phone.storeSession(team.admin);

  await waitFor(async () => expect((await rider.get('/me')).status).toBe(401));
});

test('an unreadable keychain does not sign the user out', async () => {
  phone.native.secureStorage.setReadable(false);
  phone.restartApp();
  await screen.findByText('Can’t open your data');
  phone.native.crashReporter.errors.length = 0;

  phone.native.secureStorage.setReadable(true);
  await pressButton('Try again');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("removal from the team erases the phone's stored team data", async () => {
  const { queryClient, database } = await phone.getAccount();
  const listStoredRows = () =>
    database.selectRows("select key from key_values where value like '%Team secret%'");
  queryClient.setQueryData(['team', 'note'], 'Team secret');
  await waitFor(async () => expect(await listStoredRows()).toHaveLength(1));

  await team.removeMember(rider);

  await waitFor(async () => expect(await listStoredRows()).toEqual([]));
});

test("the profile follows the phone's time zone", async () => {
  phone.native.appState.setForeground(false);
  phone.native.system.timeZone = 'Pacific/Auckland';
  phone.native.appState.setForeground(true);

  await waitFor(async () => expect((await fetchProfile(rider)).timeZone).toBe('Pacific/Auckland'));
});
