import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createEvent, getDateFromToday } from '#test/builders/events.ts';
import { buildLivePosition, createShare, listLiveRiders } from '#test/builders/livePositions.ts';
import { buildFix } from '#test/builders/recording.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { openTab, pressButton, pressControl } from '#test/support/app/actions.ts';
import { waitForExchange } from '#test/support/app/groupRiding.ts';
import { launchSignedIn } from '#test/support/app/phone.tsx';
import { holdStop, startGpsSimulation } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

const server = setUpServerProcess();

let team, rider, teammate, event, phone, rideFor;

beforeEach(async () => {
  await server.callFake('clock', 'setTimeMs', Date.now());
  team = await createTeam(server, { admin: { displayName: 'Sam Okafor' } });
  teammate = team.admin;
  rider = await team.addMember();
  const route = await importRoute(teammate);
  event = await createEvent(teammate, {
    kind: 'group_ride',
    name: 'Club run',
    date: getDateFromToday(0),
    routeId: route.id,
  });
});

async function launchApp() {
  phone = await launchSignedIn(server, rider);
  rideFor = startGpsSimulation(phone);
}

function sendPosition(member, offsetM: number, overrides = {}) {
  const ids = { eventId: event.id, routeId: event.routeId };
  return createShare(member).sendPosition(buildLivePosition(offsetM, { ...ids, ...overrides }));
}

function rideAndExchange(durationS: number) {
  return act(async () => {
    await rideFor(durationS, { batchSize: durationS });
    await waitForExchange(phone);
  });
}

async function startAndShare() {
  await pressButton('Start and share');
  await waitFor(() => expect(phone.native.location.isUpdating).toBe(true));
  await act(() => waitForExchange(phone));
}

async function joinAndShare() {
  await pressButton('Join ride');
  await pressControl('switch', /Share my position/);
  await pressButton('Share without a zone');
  await pressControl('switch', /Dropped rider alerts/);
  await startAndShare();
}

async function openTeamChannel() {
  await openTab(/^Chat/);
  fireEvent.press(await screen.findByText('Hill Club'));
}

test('a rider who answers Going joins from Home and hears of a puncture with the screen locked', async () => {
  await launchApp();
  await openTeamChannel();
  await pressControl('radio', /^Going/);
  await pressButton('Back');
  await openTab('Home');
  await joinAndShare();

  for (const offsetM of [350, 700]) {
    await sendPosition(teammate, offsetM);
    await rideAndExchange(35);
  }
  expect(await screen.findByText('1 teammate')).toBeOnTheScreen();
  expect(screen.getByText('Sharing')).toBeOnTheScreen();
  expect(await listLiveRiders(teammate)).toMatchObject([
    { eventId: event.id, routeDistanceM: 700 },
  ]);

  await act(async () => phone.native.appState.setForeground(false));
  await sendPosition(teammate, 700, { speedMs: 0 });
  await rideAndExchange(30);
  await rideAndExchange(30);
  await rideAndExchange(30);
  const alerts = phone.native.notifications.history.filter(({ channelId }) => channelId === 'ride');
  expect(alerts).toMatchObject([{ title: 'Sam Okafor has stopped' }]);
  expect(phone.native.cues.spokenTexts).toEqual(['Sam Okafor has stopped.']);

  await act(async () => {
    phone.native.appState.setForeground(true);
    phone.native.notifications.tapNotification(alerts[0]);
  });
  expect(await screen.findByText('Stopped')).toBeOnTheScreen();
  expect(screen.getByText(/^9[01]0 m$/)).toBeOnTheScreen();

  await pressButton('Back');
  await holdStop();
  await waitFor(async () => expect(await listLiveRiders(teammate)).toEqual([]));
});

test.each([
  ['on the open road', null, 'Puncture. I’m at 1.2 km of the route.'],
  ['in the privacy zone', buildLivePosition(1500), 'Puncture'],
])('a rider tells the team channel of a puncture %s', async (_name, zoneCenter, expectedBody) => {
  await launchApp();
  await openTeamChannel();
  await joinAndShare();
  const { groupRide } = await phone.getAccount();
  await act(async () => groupRide.settings.setState({ zoneCenter }));
  await rideAndExchange(120);

  await pressButton('Tell team');
  await pressButton('Puncture');

  await waitFor(async () => {
    const [channel] = (await requireSuccess(teammate.get('/chats'))).items;
    expect(channel.lastMessage.body).toBe(expectedBody);
  });
});

test('a spectator sees the gaps, and lost signal is not shown as stopped', async () => {
  await sendPosition(teammate, 1500);
  await sendPosition(await team.addMember({ displayName: 'Elin Hughes' }), 1200);
  const riderInTunnel = await team.addMember({ displayName: 'Luca Bianchi' });
  await sendPosition(riderInTunnel, 900, { speedMs: 0, ageMs: 120_000 });
  await launchApp();

  fireEvent.press(await screen.findByText('3 riders · 1.5 of 2.0 km'));

  await screen.findByText('Leading');
  const [leaderRow, secondRow, lastRow] = screen.getAllByRole('listitem');
  expect(leaderRow).toHaveTextContent(/Sam Okafor.*Leading$/);
  expect(secondRow).toHaveTextContent(/Elin Hughes.*300 mbehind$/);
  expect(lastRow).toHaveTextContent(/Luca Bianchi.*2 min ago.*Lost signal$/);
});

test('the privacy zone that is offered before the first share hides a solo rider', async () => {
  await launchApp();
  await openTab('Ride');
  await pressControl('switch', /Share my position/);
  await screen.findByText('Share without a zone');
  await act(() => phone.native.location.deliverFixes([buildFix(phone.clock.getTimeMs(), 1500)]));
  await pressButton('Save zone and share');
  await startAndShare();

  await rideAndExchange(120);

  expect(screen.getByText('Hidden')).toBeOnTheScreen();
  expect(await listLiveRiders(teammate)).toEqual([]);
});
