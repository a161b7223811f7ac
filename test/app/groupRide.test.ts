import { buildLivePosition, createShare, listLiveRiders } from '#test/builders/livePositions.ts';
import { buildFlatCourse, buildLine, buildRoute } from '#test/builders/routeRides.ts';
import { createTeam } from '#test/builders/teams.ts';
import { waitForExchange, waitUntil } from '#test/support/app/groupRiding.ts';
import { createPhone } from '#test/support/app/phone.tsx';
import { freezeTimers, startGpsSimulation } from '#test/support/app/riding.ts';
import { setUpServerProcess } from '#test/support/app/serverProcess.ts';

// The phone has no screens, and no JavaScript timer fires.

const server = setUpServerProcess();
const route = buildRoute(buildFlatCourse(buildLine('0,0 0,3000')));
const event = { id: route.id, name: 'Club run', kind: 'group_ride' };

let teammate, phone, rideFor, recording, groupRide;

beforeEach(async () => {
  const team = await createTeam(server);
  teammate = team.admin;
  phone = await createPhone(server);
  await phone.storeSession(await team.addMember());
  ({ recording, groupRide } = await phone.getAccount());
  freezeTimers();
  rideFor = startGpsSimulation(phone);
});

/** Rides at 10 m/s, in one delivery of fixes. */
async function rideAndExchange(durationS: number) {
  await rideFor(durationS, { batchSize: durationS });
  await waitForExchange(phone);
}

async function startRideAndLock() {
  await recording.startRide();
  await waitForExchange(phone);
  phone.native.appState.setForeground(false);
}

async function startSharedEventRide(course = route) {
  await groupRide.joinEvent(event, course);
  groupRide.startSharing();
  await startRideAndLock();
}

/** The next delivery of fixes finds a new process. */
function restartProcess() {
  phone.killApp();
  phone.getServices();
}

/** A read takes its turn after the queued writes. */
async function waitForWrites() {
  await (await phone.getAccount()).accountStorage.entries();
}

function waitUntilHidden() {
  return waitUntil(async () => expect(await listLiveRiders(teammate)).toEqual([]));
}

describe('sharing', () => {
  test('joining an event and turning on alerts shares nothing', async () => {
    await groupRide.joinEvent(event, route);
    groupRide.settings.setState({ hasDropAlerts: true });
    await startRideAndLock();

    await rideAndExchange(60);

    expect(await listLiveRiders(teammate)).toEqual([]);
  });

  test("a ride from the event's start is shared at once", async () => {
    await startSharedEventRide();

    await rideAndExchange(5);

    expect(await listLiveRiders(teammate)).toMatchObject([{ routeDistanceM: 50, speedMs: 10 }]);
  });

  test('a late joiner on a circuit is shared on the lap of the group', async () => {
    const circuit = buildRoute(buildFlatCourse(buildLine('0,0 0,2000 0,0 0,2000 0,0')));
    const ids = { eventId: event.id, routeId: circuit.id };
    await createShare(teammate).sendPosition(
      buildLivePosition(50, { ...ids, routeDistanceM: 4050 }),
    );
    await startSharedEventRide(circuit);

    await rideAndExchange(5);
    await rideAndExchange(5);

    expect(await listLiveRiders(teammate)).toMatchObject([{ routeDistanceM: 4100 }]);
  });

  test('a solo ride is shared from 500 m after its start', async () => {
    groupRide.startSharing();
    await startRideAndLock();

    await rideAndExchange(49);
    expect(await listLiveRiders(teammate)).toEqual([]);

    await rideAndExchange(5);
    expect(await listLiveRiders(teammate)).toHaveLength(1);
  });

  test('the rider disappears inside the privacy zone', async () => {
    groupRide.settings.setState({ zoneCenter: buildLivePosition(1000) });
    await startSharedEventRide();
    await rideAndExchange(45);

    await rideAndExchange(10);

    expect(await listLiveRiders(teammate)).toEqual([]);
  });

  test('positions are 5 s apart', async () => {
    await startSharedEventRide();
    const requestJson = jest.spyOn((await phone.getAccount()).api, 'requestJson');

    await rideFor(4, { batchSize: 1 });
    expect(requestJson).not.toHaveBeenCalled();

    await rideAndExchange(1);
    expect(requestJson).toHaveBeenCalledTimes(1);
  });

  test('Stop ends sharing, also if the ride is resumed', async () => {
    await startSharedEventRide();
    await rideAndExchange(5);

    await recording.stopRide();
    await recording.resumeRide();

    await waitUntilHidden();
    expect(groupRide.store.getState().shareId).toBeNull();
  });

  test("the course's finish ends sharing and says so", async () => {
    await startSharedEventRide();
    await rideAndExchange(290);

    await rideFor(10);

    await waitUntilHidden();
    expect(phone.native.notifications.history).toMatchObject([{ title: 'Sharing has ended' }]);
  });

  test('an end without a connection reaches the server later in the ride', async () => {
    await startSharedEventRide();
    await rideAndExchange(290);
    const sendRequest = jest.spyOn((await phone.getAccount()).api, 'sendRequest');
    phone.setOnline(false);
    await rideFor(10);
    await waitUntil(() => expect(sendRequest.mock.results[0].value).rejects.toThrow());

    phone.setOnline(true);

    await waitUntil(async () => {
      await rideFor(5);
      expect(await listLiveRiders(teammate)).toEqual([]);
    });
  });

  test('a request without a reply neither delays recording nor queues positions', async () => {
    await startSharedEventRide();
    const { api } = await phone.getAccount();
    const requestJson = jest.spyOn(api, 'requestJson').mockReturnValue(new Promise(() => {}));

    await rideFor(60);

    expect(recording.store.getState().durationS).toBe(60);
    expect(requestJson).toHaveBeenCalledTimes(1);
  });

  test('sharing continues in a process that the system restarts', async () => {
    await startSharedEventRide();
    await rideAndExchange(10);

    restartProcess();
    await rideAndExchange(5);

    expect(await listLiveRiders(teammate)).toMatchObject([{ routeDistanceM: 150 }]);
  });

  test('a restart keeps the private area at the start of the ride', async () => {
    groupRide.startSharing();
    await startRideAndLock();
    await rideAndExchange(30);

    restartProcess();

    await rideAndExchange(15);
    expect(await listLiveRiders(teammate)).toEqual([]);
    await rideAndExchange(10);
    expect(await listLiveRiders(teammate)).toHaveLength(1);
  });

  test('a choice to share that no ride followed is forgotten at a restart', async () => {
    groupRide.startSharing();
    await waitForWrites();

    restartProcess();

    expect((await phone.getAccount()).groupRide.store.getState().shareId).toBeNull();
  });
});

describe('a teammate who stops after 700 m', () => {
  async function rideWithTeammateAt(offsetM: number, speedMs: number) {
    const position = buildLivePosition(offsetM, { routeId: route.id, speedMs });
    await createShare(teammate).sendPosition(position);
    await rideAndExchange(35);
  }

  beforeEach(async () => {
    groupRide.settings.setState({ hasDropAlerts: true });
    await startSharedEventRide();
    await rideWithTeammateAt(350, 10);
    await rideWithTeammateAt(700, 10);
    await rideWithTeammateAt(700, 0);
  });

  test('raises one notification and one spoken cue', async () => {
    await rideAndExchange(35);
    await rideAndExchange(70);

    expect(phone.native.notifications.history).toMatchObject([
      { title: 'Ada Admin has stopped', body: 'At 0.7 km of the route. The group has ridden on.' },
    ]);
    expect(phone.native.cues.spokenTexts).toEqual(['Ada Admin has stopped.']);
  });

  test('raises one alert when the process restarts before and after it', async () => {
    restartProcess();
    await rideAndExchange(35);
    await waitForWrites();
    restartProcess();
    await rideAndExchange(70);

    expect(phone.native.cues.spokenTexts).toHaveLength(1);
  });

  test('raises nothing with alerts off', async () => {
    groupRide.settings.setState({ hasDropAlerts: false });

    await rideAndExchange(70);

    expect(phone.native.notifications.history).toEqual([]);
  });
});
