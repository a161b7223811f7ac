import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFix } from '#test/builders/recording.ts';
import { createTeam } from '#test/builders/teams.ts';
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
} from '#test/support/app/actions.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { pressStart } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const server = setUpServerProcess();

let phone, location;
beforeEach(async () => {
  phone = await launchSignedIn(server, (await createTeam(server)).admin);
  location = phone.native.location;
});

test.each([
  [45, 'Weak GPS signal'],
  [8, 'GPS ready'],
])('a fix with %i m accuracy shows "%s"', async (accuracyM, expectedStatus) => {
  await openTab('Ride');

  await waitFor(async () => {
    await location.deliverFixes([buildFix(0, 0, { accuracyM })]);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

test.each([
  ['denied', 'Location isn’t allowed'],
  ['approximate', 'Precise location is off'],
  ['servicesOff', 'Your phone’s location is off'],
])('%s access has a notice until the rider returns from Settings', async (access, title) => {
  location.access = access;
  jest.spyOn(phone.native.system, 'openSettings').mockImplementation(async () => {
    phone.native.appState.setForeground(false);
    location.access = 'always';
  });
  await openTab('Ride');
  await screen.findByText(title);

  await pressButton('Open Settings');
  await act(async () => phone.native.appState.setForeground(true));

  expect(screen.queryByText(title)).not.toBeOnTheScreen();
});

test("battery optimisation has a remedy that opens the system's list", async () => {
  const { notifications } = phone.native;
  notifications.hasBatteryOptimization = true;
  const openList = jest.spyOn(notifications, 'openBatteryOptimizationSettings');
  await openTab('Ride');

  await pressButton('Open battery settings');

  expect(openList).toHaveBeenCalled();
});

describe('the first Start', () => {
  beforeEach(async () => {
    location.access = 'undetermined';
    await openTab('Ride');
    await screen.findByText('Allow location to map your ride');
  });

  test('discloses the use of background location before asking for it', async () => {
    await pressButton('Start');

    const disclosure = await waitFor(() => {
      expect(location.access).toBe('whileInUse');
      return phone.native.dialogs.pressButton('Continue');
    });

    expect(disclosure.message).toMatch(/even when .* closed or not in use/);
    await screen.findByText('Recording');
    expect(location.access).toBe('always');
  });

  test('records with a warning if "Always" is refused', async () => {
    location.promptResult = 'whileInUse';

    await pressButton('Start');
    await pressDialogButton(phone, 'Continue');

    await screen.findByText('Recording');
    expect(screen.getByText('Recording may stop in the background')).toBeOnTheScreen();
  });

  test('records without GPS if location is refused', async () => {
    location.promptResult = 'denied';

    await pressStart();

    await waitFor(() => expect(phone.native.notifications.foregroundService).not.toBeNull());
    expect(location.isUpdating).toBe(false);
  });

  test('does not ask for location indoors', async () => {
    await pressControl('radio', 'Indoors');

    await pressStart();

    expect(location.access).toBe('undetermined');
  });
});
