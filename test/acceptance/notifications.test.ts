import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '#test/builders/notifications.ts';
import { createTeam } from '#test/builders/teams.ts';
import { signInUser } from '#test/builders/users.ts';
import { startFakePushGateway } from '#test/fakes/pushGateway.ts';
import { pressButton, pressControl } from '#test/support/app/actions.ts';
import { createPhone, launchSignedIn } from '#test/support/app/phone.tsx';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

const SETTINGS_PATH = 'settings/notifications';

let server, team, rider, phone, notifications;

function setUpPhone(options?) {
  const serverProcess = setUpServerProcess(options);
  beforeEach(async () => {
    server = serverProcess;
    team = await createTeam(server);
    rider = await team.addMember();
    phone = await createPhone(server);
    notifications = phone.native.notifications;
    notifications.pushDevice = { token: randomUUID(), platform: 'ios' };
    await phone.storeSession(rider);
  });
}

async function notifyRider(overrides?) {
  const { title, body, data } = buildNotification({ teamId: team.id, ...overrides });
  await server.callFake('pushSender', 'send', rider.id, title, body, data);
  return data;
}

/** Waits until the socket is connected and the missed notifications have been fetched. */
async function launchApp() {
  const account = await phone.getAccount();
  const setItem = jest.spyOn(account.accountStorage, 'setItem');
  phone.launchApp();
  await waitFor(() => expect(setItem).toHaveBeenCalledWith('notifications', expect.anything()));
  return account;
}

const listBodies = (list) => list.map(({ body }) => body);
const waitForHistory = (bodies) =>
  waitFor(() => expect(listBodies(notifications.history)).toEqual(bodies));
const waitForVisible = (bodies) =>
  waitFor(() => expect(listBodies(notifications.visibleNotifications)).toEqual(bodies));

describe('without a gateway', () => {
  setUpPhone();

  test('a notification is shown on the channel of its kind', async () => {
    await launchApp();

    const { path } = await notifyRider({ kind: 'mention', title: 'Hill Club', body: 'Hi' });

    await waitFor(() =>
      expect(notifications.history).toEqual([
        { channelId: 'mention', title: 'Hill Club', body: 'Hi', path },
      ]),
    );
    expect(notifications.pushRegistrationCount).toBe(0);
  });

  test('a restart shows the missed notification and does not repeat the earlier one', async () => {
    await launchApp();
    await notifyRider({ body: 'Live' });
    await waitForHistory(['Live']);

    phone.killApp();
    await notifyRider({ body: 'Missed' });
    await launchApp();

    await waitForHistory(['Live', 'Missed']);
  });

  test('after time offline, a busy chat has one notification', async () => {
    const chatId = randomUUID();
    for (let index = 1; index <= 20; index += 1) {
      await notifyRider({ chatId, body: `Message ${index}` });
    }

    await launchApp();

    await waitForHistory(['Message 20']);
  });

  test('the chat on screen has no notification', async () => {
    const chatId = randomUUID();
    (await launchApp()).notifications.suppressChatNotifications(chatId);

    await notifyRider({ chatId, body: 'Open chat' });
    await notifyRider({ body: 'Other chat' });

    await waitForHistory(['Other chat']);
  });

  test('the open chat has a notification only while the app is in the background', async () => {
    const chatId = randomUUID();
    (await launchApp()).notifications.suppressChatNotifications(chatId);

    act(() => phone.native.appState.setForeground(false));
    await notifyRider({ chatId, body: 'Hi' });
    await waitForVisible(['Hi']);

    act(() => phone.native.appState.setForeground(true));
    await waitForVisible([]);
  });

  describe('removing visible notifications', () => {
    const chatId = randomUUID();
    let account, firstMessageId;
    beforeEach(async () => {
      account = await launchApp();
      firstMessageId = (await notifyRider({ chatId, body: 'First' })).sourceId;
      await notifyRider({ chatId, body: 'Second' });
      await notifyRider({ body: 'Other chat' });
      await waitForVisible(['First', 'Second', 'Other chat']);
    });

    test('a read chat loses its own', async () => {
      account.notifications.cancelChatNotifications(chatId);

      await waitForVisible(['Other chat']);
    });

    test('a deleted message loses its own', async () => {
      account.notifications.cancelMessageNotifications(chatId, [firstMessageId]);

      await waitForVisible(['Second', 'Other chat']);
    });

    test('signing out removes all', async () => {
      await act(() => phone.getServices().session.signOut());

      await waitForVisible([]);
    });

    test('removal from the team removes all', async () => {
      await team.removeMember(rider);

      await waitForVisible([]);
    });
  });

  test('a tap that launches the app opens its screen', async () => {
    notifications.tapNotification({ path: SETTINGS_PATH });

    phone.launchApp();

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('permission is requested only after joining a team', async () => {
    const user = await signInUser(server, { displayName: 'Nia' });
    const { native, getAccount } = await launchSignedIn(server, user);
    await waitFor(async () => expect((await getAccount()).socket.connected).toBe(true));
    expect(native.notifications.permissionRequestCount).toBe(0);

    await user.post('/memberships', { inviteCode: await team.getInviteCode() });

    await waitFor(() => expect(native.notifications.permissionRequestCount).toBe(1));
  });

  test('a refused permission is not requested again', async () => {
    notifications.promptResult = 'denied';
    await launchApp();

    phone.killApp();
    await launchApp();

    expect(notifications.permissionRequestCount).toBe(1);
  });

  describe('the settings screen', () => {
    beforeEach(() => phone.getServices().links.openPath(SETTINGS_PATH));

    test("a refused permission is explained until it is granted in the system's settings", async () => {
      notifications.permission = 'denied';
      phone.launchApp();

      await pressButton('Open Settings');
      expect(phone.native.system.settingsOpenCount).toBe(1);

      notifications.permission = 'granted';
      act(() => phone.native.appState.setForeground(true));
      await waitFor(() =>
        expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen(),
      );
    });

    test('mention emails can be turned off', async () => {
      phone.launchApp();

      await pressControl('switch', /Email unread mentions/);

      await waitFor(async () => expect((await rider.get('/me')).body.mentionEmails).toBe(false));
    });
  });
});

describe('with a gateway', () => {
  const environment = {};
  let gateway;
  beforeAll(async () => {
    gateway = await startFakePushGateway();
    environment.PUSH_GATEWAY_URL = gateway.url;
  });
  afterAll(() => gateway.stop());
  setUpPhone({ environment });

  test('a notification that the gateway delivers is not shown a second time', async () => {
    await launchApp();
    await waitFor(async () =>
      expect((await rider.get('/notifications')).body.isDeviceRegistered).toBe(true),
    );
    phone.killApp();
    await notifyRider({ body: 'Missed' });
    const { socket } = await launchApp();
    const socketDelivery = new Promise((resolve) => socket.once('notification:new', resolve));

    const { path } = await notifyRider({ body: 'Live' });
    await socketDelivery;
    await waitFor(() =>
      expect(gateway.listDeliveries(notifications.pushDevice.token)).toHaveLength(2),
    );
    await notifications.receiveRemoteNotification({ body: 'Remote', path });

    expect(listBodies(notifications.history)).toEqual(['Remote']);
  });

  test('a remote notification for the chat on screen is not shown', async () => {
    const chatId = randomUUID();
    (await launchApp()).notifications.suppressChatNotifications(chatId);

    await notifications.receiveRemoteNotification(buildNotification({ chatId }).data);

    expect(notifications.history).toEqual([]);
  });

  test('a phone without a push token shows notifications from the socket', async () => {
    notifications.pushDevice = null;
    await launchApp();

    await notifyRider({ body: 'Hi' });

    await waitForHistory(['Hi']);
  });
});
