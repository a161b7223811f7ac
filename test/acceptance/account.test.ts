import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { createPhone, launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess({
  environment: {
    PRIVACY_POLICY_URL: 'https://club.example.test/privacy',
    CONTACT_EMAIL: 'help@example.test',
  },
});

async function openAccountWithoutTeam() {
  const user = await signInUser(server);
  const phone = await launchSignedIn(server, user);
  await pressButton('Manage account');
  return { user, phone };
}

async function exportData(phone) {
  await pressButton(/Export my data/);
  await waitFor(() => expect(phone.native.files.sharedFiles).toHaveLength(1));
  return phone.native.files.sharedFiles[0];
}

async function confirmDeletion(phone) {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressDialogButton(phone, 'Delete');
}

test('Sign-in has the links that the operator has set', async () => {
  const phone = await createPhone(server);
  phone.launchApp();

  await pressControl('link', 'Privacy policy');
  await pressControl('link', 'Contact');

  expect(phone.native.system.openedUrls).toEqual([
    'https://club.example.test/privacy',
    'mailto:help@example.test',
  ]);
  expect(screen.queryByText('Terms of use')).not.toBeOnTheScreen();
});

test('a user without a team gets their data through the share sheet', async () => {
  const { user, phone } = await openAccountWithoutTeam();

  const { name, content } = await exportData(phone);

  const archive = await JSZip.loadAsync(content.toString('base64'), { base64: true });
  expect(name).toMatch(/^Bunchline data \d{4}-\d\d-\d\d\.zip$/);
  expect(await archive.file('profile.json').async('string')).toContain(user.email);
});

test('deletion from Settings erases the account, and its database and files on the phone', async () => {
  const rider = await (await createTeam(server)).addMember();
  const phone = await launchSignedIn(server, rider);
  await openTab('Profile');
  await pressButton('Settings');
  await exportData(phone);

  await confirmDeletion(phone);

  await screen.findByText('Your account has been deleted');
  expect(screen.getByText('Email me a code')).toBeOnTheScreen();
  expect((await rider.get('/me')).status).toBe(401);
  expect(phone.native.sqlite.listFileNames()).toEqual(['device.db']);
  expect([...phone.native.files.contentsByPath.keys()]).toEqual([]);
});

test('deletion without a connection erases nothing', async () => {
  const { user, phone } = await openAccountWithoutTeam();
  phone.setOnline(false);

  await confirmDeletion(phone);

  await screen.findByText(/Can’t reach Bunchline/);
  expect(phone.native.sqlite.listFileNames()).toContain(`${user.id}.db`);
});

test('the only admin is told to hand over, and reaches the team from there', async () => {
  const team = await createTeam(server);
  await team.addMember();
  await launchSignedIn(server, team.admin);
  await openTab('Profile');
  await pressButton('Settings');

  await pressButton('Delete account');
  fireEvent.press(await screen.findByText('Open team'));

  await screen.findByText('Rae Rider');
});
