import { screen, waitFor } from '@testing-library/react-native';

import { formatInviteCode } from '@bunchline/core/contract/invites.ts';
import { THEMES } from '@bunchline/mobile/constants/theme.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let team, rider, phone;
beforeEach(async () => {
  team = await createTeam(server);
  rider = await team.addMember({ ftpW: 250, weightKg: 70, units: 'imperial' });
});

const fetchRider = async () => (await rider.get('/me')).body;

async function openFromProfile(user, buttonName) {
  phone = await launchSignedIn(server, user);
  await openTab('Profile');
  await pressButton(buttonName);
}

describe('an admin on the team screen', () => {
  beforeEach(() => openFromProfile(team.admin, /Hill Club/));

  test('makes a rider a coach', async () => {
    await pressButton(/Rae Rider/);
    await pressControl('radio', /Coach/);

    await screen.findByRole('button', { name: /Coach/ });
    expect((await fetchRider()).membership.role).toBe('coach');
  });

  test('removes a member after confirming', async () => {
    await pressButton(/Rae Rider/);
    await pressButton('Remove from team');
    await pressDialogButton(phone, 'Remove');

    await screen.findByRole('heading', { name: '1 member' });
    expect((await fetchRider()).membership).toBeNull();
  });

  test('shares a link to the invite page', async () => {
    await pressButton('Share invite');

    const url = `${phone.getServices().apiUrl}/join/${await team.getInviteCode()}`;
    expect(phone.native.system.sharedTexts).toEqual([expect.stringContaining(url)]);
  });

  test('replaces the invite code', async () => {
    const previousCode = await team.getInviteCode();

    await pressButton('New code');
    await pressDialogButton(phone, 'Replace');

    await waitFor(async () => expect(await team.getInviteCode()).not.toBe(previousCode));
    expect(await screen.findByText(formatInviteCode(await team.getInviteCode()))).toBeOnTheScreen();
  });

  test('is told to hand over before leaving', async () => {
    await pressButton('Leave team');
    await pressDialogButton(phone, 'Leave');

    expect(await screen.findByText(/Make another member an admin first/)).toBeOnTheScreen();
  });
});

describe('a rider on the team screen', () => {
  beforeEach(() => openFromProfile(rider, /Hill Club/));

  test('has no admin or coach controls', async () => {
    await pressButton(/Ada Admin/);
    await screen.findByText('Level and badges');

    expect(
      screen.queryByRole('button', { name: /Share invite|Remove|Performance/ }),
    ).not.toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test("opens a teammate's level and badges", async () => {
    await pressButton(/Ada Admin/);
    await pressButton('Level and badges');

    expect(await screen.findByLabelText('First ride, not earned: Locked')).toBeOnTheScreen();
  });

  test('leaves and can choose another team', async () => {
    await pressButton('Leave team');
    await pressDialogButton(phone, 'Leave');

    expect(await screen.findByText('Find your bunch')).toBeOnTheScreen();
  });

  test('is told why an invite link does not join', async () => {
    phone.native.system.receiveUrl('bunchline://join/ABCD2345');

    expect(await screen.findByText(/leave this team first/)).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  beforeEach(async () => {
    await openFromProfile(rider, 'Edit profile');
    await fillField('FTP', '265');
  });

  test('shows the change on the Profile tab while offline', async () => {
    phone.setOnline(false);
    await pressButton('Save');

    expect(await screen.findByLabelText('FTP: 265 W')).toBeOnTheScreen();
  });

  test('leaves an untouched weight exactly as it was', async () => {
    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchRider()).toMatchObject({ ftpW: 265, weightKg: 70 }),
    );
  });

  test("states a field's range in the rider's units", async () => {
    await fillField('Weight', '60');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from 67 to 440.');
  });

  test('asks before it discards a change', async () => {
    await pressButton('Back');
    await pressDialogButton(phone, 'Discard');

    expect(await screen.findByLabelText('FTP: 250 W')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  beforeEach(() => openFromProfile(rider, 'Settings'));

  test('keeps the dark theme after a restart', async () => {
    await pressControl('radio', 'Dark');
    const { deviceStorage } = phone.getServices();
    await waitFor(async () => expect(await deviceStorage.getItem('preferences')).toContain('dark'));

    phone.restartApp();
    await openTab('Profile');

    expect(await screen.findByRole('heading', { name: 'Profile' })).toHaveStyle({
      color: THEMES.dark.colors.onSurface,
    });
  });

  test('shows a profile update that the server rejected', async () => {
    await (await phone.getAccount()).profile.updateProfile({ ftpW: 1 });

    expect(await screen.findByText('A change to your profile wasn’t saved')).toBeOnTheScreen();
  });

  test('signs out other devices only', async () => {
    const otherDevice = await signInUser(server, { email: rider.email });

    await pressButton('Sign out other devices');
    await pressDialogButton(phone, 'Sign out');

    await waitFor(async () => expect((await otherDevice.get('/me')).status).toBe(401));
    expect((await rider.get('/me')).status).toBe(200);
  });

  test('signs out', async () => {
    await pressButton('Sign out');
    await pressDialogButton(phone, 'Sign out');

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
