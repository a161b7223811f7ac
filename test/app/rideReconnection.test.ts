import { createTeam } from '#test/builders/teams.ts';
import { startChatAccount } from '#test/support/app/chatAccount.ts';
import { waitUntil } from '#test/support/app/groupRiding.ts';
import { freezeTimers, startGpsSimulation } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

// The phone is locked during a ride, and no JavaScript timer fires.

const server = setUpServerProcess();

let teammate, phone, account, stopAccount, rideFor;

beforeEach(async () => {
  const team = await createTeam(server);
  teammate = team.admin;
  ({ phone, account, stopAccount } = await startChatAccount(server, await team.addMember()));
  // Socket.IO keeps its own reference to the real timers.
  account.socket.io.reconnection(false);
  freezeTimers();
  rideFor = startGpsSimulation(phone);
  await account.recording.startRide();
  phone.native.appState.setForeground(false);
});

afterEach(() => stopAccount());

async function fetchTeamChannel() {
  return (await requireSuccess(teammate.get('/chats'))).items[0];
}

test('a message that is queued without a signal is sent when the signal returns', async () => {
  const { id: chatId } = await fetchTeamChannel();
  phone.setOnline(false);
  await waitUntil(() => expect(account.socket.connected).toBe(false));
  await account.chat.sendMessage({ chatId, body: 'Puncture', mentions: [] });

  phone.setOnline(true);
  await rideFor(21);

  await waitUntil(async () =>
    expect((await fetchTeamChannel()).lastMessage?.body).toBe('Puncture'),
  );
});

test('a connection without a heartbeat is replaced', async () => {
  const handleConnection = jest.fn();
  account.socket.on('connect', handleConnection);
  phone.dropReplies();

  await rideFor(45);

  await waitUntil(() => expect(handleConnection).toHaveBeenCalledTimes(1));
});
