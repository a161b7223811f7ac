import { beforeEach, describe, expect, test } from 'vitest';

import { createEvent, setRsvp } from '#test/builders/events.ts';
import { buildWorkout, publishPlan, saveDraft } from '#test/builders/plans.ts';
import { saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const MONDAY = '2027-03-08';
const WEDNESDAY_NOON_MS = Date.parse('2027-03-10T12:00:00Z');

const server = await startServerForFile();
const provider = server.suggestionProvider;

let team, rider;
beforeEach(async () => {
  provider.reset();
  server.clock.setTimeMs(WEDNESDAY_NOON_MS);
  team = await createTeam(server);
  rider = await team.addMember({ ftpW: 200 });
});

const requestSuggestion = () => rider.post('/suggestions');
const fetchLatest = (user = rider) => requireSuccess(user.get('/suggestions/latest'));
const requestConcurrently = (length) => Promise.all(Array.from({ length }, requestSuggestion));

async function getProviderInput() {
  await requireSuccess(requestSuggestion());
  return provider.inputs.at(-1);
}

function saveSteadyRide(date, { durationS = 3600, powerW = 200 } = {}) {
  const samples = buildSamples({ durationS, powerW });
  return saveRide(rider, { startedAt: `${date}T08:00:00.000Z`, samples });
}

test("a request stores the provider's suggestion with the rider's form", async () => {
  await saveSteadyRide('2027-03-09');
  const { ctl, atl, tsb } = (await rider.get(`/users/${rider.id}/form`)).body.items.at(-1);

  await requestSuggestion();

  expect(await fetchLatest()).toMatchObject({
    suggestion: { title: 'Ride for an hour', date: '2027-03-10', basis: { ctl, atl, tsb } },
    remainingCount: 2,
  });
});

test('a suggestion is not shown after the rider has joined another team', async () => {
  await requestSuggestion();
  await team.removeMember(rider);
  server.clock.setTimeMs(WEDNESDAY_NOON_MS + 1000);

  const inviteCode = await (await createTeam(server)).getInviteCode();
  await requireSuccess(rider.post('/memberships', { inviteCode }));

  expect(await fetchLatest()).toMatchObject({ suggestion: null, remainingCount: 2 });
});

test("a rider's suggestions do not reach their coach", async () => {
  await requestSuggestion();

  expect(await fetchLatest(team.admin)).toMatchObject({ suggestion: null, remainingCount: 3 });
});

describe('the daily limit', () => {
  test('rejects a fourth request without calling the provider', async () => {
    await requestConcurrently(3);

    expect(await requestSuggestion()).toMatchObject({
      status: 429,
      body: { code: 'suggestion_limit_reached' },
    });
    expect(provider.inputs).toHaveLength(3);
  });

  test('holds under concurrent requests', async () => {
    const responses = await requestConcurrently(8);

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 429, 429, 429, 429, 429,
    ]);
  });

  test.each([
    ['2027-03-10T14:59:59Z', 429],
    ['2027-03-10T15:00:00Z', 200],
  ])('resets at midnight in Tokyo: %s gives %i', async (instant, status) => {
    await rider.patch('/me', { timeZone: 'Asia/Tokyo' });
    await requestConcurrently(3);

    server.clock.setTimeMs(Date.parse(instant));

    expect((await requestSuggestion()).status).toBe(status);
  });
});

test.each([
  ['rejects', 'reject'],
  ['hangs', 'hang'],
  ['returns empty text', { title: 'Ride', text: ' ' }],
] as const)(
  'a provider that %s keeps the last suggestion and the count',
  async (_name, outcome) => {
    const expected = await requireSuccess(requestSuggestion());
    provider.setOutcome(outcome);

    expect(await requestSuggestion()).toMatchObject({
      status: 503,
      body: { code: 'suggestion_unavailable' },
    });
    expect(await fetchLatest()).toEqual(expected);
  },
);

describe("the provider's input", () => {
  test('has the rides of the last 42 days', async () => {
    await saveSteadyRide('2027-01-27');
    await saveSteadyRide('2027-01-28');

    expect((await getProviderInput()).rides).toMatchObject([{ localDate: '2027-01-28' }]);
  });

  test('has the published workouts of the day, and not a draft', async () => {
    const workouts = [buildWorkout({ day: 2, title: 'Published' }), buildWorkout({ day: 3 })];
    await publishPlan(team.admin, [rider], MONDAY, workouts);
    await saveDraft(team.admin, [rider], MONDAY, [buildWorkout({ day: 2, title: 'Draft' })]);

    expect((await getProviderInput()).plannedWorkouts).toMatchObject([{ title: 'Published' }]);
  });

  test('tells a rest day from a week without a plan', async () => {
    expect((await getProviderInput()).plannedWorkouts).toBeNull();

    await publishPlan(team.admin, [rider], MONDAY);

    expect((await getProviderInput()).plannedWorkouts).toEqual([]);
  });

  test("is for Monday's plan and form after Sunday's ride", async () => {
    server.clock.setTimeMs(Date.parse('2027-03-14T18:00:00Z'));
    await publishPlan(team.admin, [rider], '2027-03-15', [buildWorkout({ title: 'Next week' })]);
    await saveSteadyRide('2027-03-14');

    expect(await getProviderInput()).toMatchObject({
      date: '2027-03-15',
      plannedWorkouts: [{ title: 'Next week' }],
      basis: { tsb: expect.closeTo(100 / 42 - 100 / 7) },
    });
  });

  test('has the next race that the rider has not declined', async () => {
    await createEvent(team.admin, { date: '2027-03-09' });
    await createEvent(team.admin, { date: '2027-03-11', kind: 'group_ride' });
    const declined = await createEvent(team.admin, { date: '2027-03-12' });
    await createEvent(team.admin, { date: '2027-03-14', name: 'Hill climb' });
    await setRsvp(rider, declined.id, 'no');

    expect((await getProviderInput()).nextRace).toEqual({ name: 'Hill climb', date: '2027-03-14' });
  });
});

describe('the basis', () => {
  test('summarizes the days before the suggestion', async () => {
    await saveSteadyRide('2027-03-08', { durationS: 10_800, powerW: 100 });
    await saveSteadyRide('2027-03-09');

    // The week's TSS is 0, 0, 0, 0, 0, 75, 100: mean 25, standard deviation 40.09.
    expect((await getProviderInput()).basis).toMatchObject({
      isProvisional: true,
      rampRate: expect.closeTo(4.12),
      monotony: expect.closeTo(0.62),
      daysSinceRest: 2,
      rideCount: 2,
      hardTimePct: 25,
    });
  });

  test('counts a day with under 30 minutes of riding as rest', async () => {
    await saveSteadyRide('2027-03-08', { durationS: 1799 });
    await saveSteadyRide('2027-03-09', { durationS: 1800 });

    expect((await getProviderInput()).basis.daysSinceRest).toBe(1);
  });

  test("does not take a new rider's starting fitness for a ramp", async () => {
    await rider.patch('/me', { weeklyHours: 7 });
    server.clock.setTimeMs(Date.parse('2027-03-11T12:00:00Z'));

    expect((await getProviderInput()).basis.rampRate).toBeCloseTo(-50 / 42);
  });
});
