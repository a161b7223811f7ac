import { beforeEach, expect, onTestFinished, test } from 'vitest';

import type { GridRow } from '@bunchline/core/contract/plans.ts';
import {
  buildSegment,
  buildWorkout,
  fetchEditablePlan,
  fetchOwnWeek,
  publishPlan,
  saveDraft,
} from '#test/builders/plans.ts';
import { saveRide } from '#test/builders/rides.ts';
import { buildSamples } from '#test/builders/samples.ts';
import { createTeam } from '#test/builders/teams.ts';
import type { TestUser, UserOverrides } from '#test/builders/users.ts';
import { connectSocket } from '#test/support/socketClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const PREVIOUS_WEEK_START = '2026-02-23';
const WEEK_START = '2026-03-02';
const NEXT_WEEK_START = '2026-03-09';
const THURSDAY_NOON = '2026-03-05T12:00:00Z';

const server = await startServerForFile();

beforeEach(() => server.clock.setTimeMs(Date.parse(THURSDAY_NOON)));

async function createCoachedRider(overrides?: UserOverrides) {
  const team = await createTeam(server);
  return { team, coach: team.admin, rider: await team.addMember(overrides) };
}

async function fetchGrid(coach: TestUser): Promise<GridRow[]> {
  return (await coach.get(`/plans/${WEEK_START}`)).body.items;
}

async function fetchGridRow(coach: TestUser, rider: TestUser) {
  return (await fetchGrid(coach)).find(({ riderId }) => riderId === rider.id);
}

/** 400 TSS on Wednesday, at an FTP of 100 W. */
function saveExhaustingRide(rider: TestUser) {
  const samples = buildSamples({ durationS: 3600, powerW: 200 });
  return saveRide(rider, { startedAt: '2026-03-04T09:00:00Z', samples });
}

test('a grid row compares the planned days with the ridden ones', async () => {
  const { coach, rider } = await createCoachedRider();
  const workouts = [0, 1, 3].map((day) => buildWorkout({ day }));
  await publishPlan(coach, [rider], WEEK_START, workouts);
  await saveRide(rider, { startedAt: '2026-03-02T09:00:00Z' });
  await saveRide(rider, { startedAt: '2026-03-04T09:00:00Z' });

  const statuses = (await fetchGridRow(coach, rider))?.days.map(({ status }) => status);
  expect(statuses).toEqual(['completed', 'missed', 'unplanned', 'planned', 'rest', 'rest', 'rest']);
});

test('the grid lists high fatigue first, then missed workouts, then names', async () => {
  server.clock.setTimeMs(Date.parse(WEEK_START));
  const { team, coach, rider } = await createCoachedRider({ displayName: 'Yan' });
  await publishPlan(coach, [rider], WEEK_START);
  await team.addMember({ displayName: 'Émile' });
  await team.addMember({ displayName: 'Finn' });
  const tiredRider = await team.addMember({ displayName: 'Zoe', ftpW: 100, weeklyHours: 5 });
  server.clock.setTimeMs(Date.parse(THURSDAY_NOON));
  await saveExhaustingRide(tiredRider);

  const names = (await fetchGrid(coach)).map(({ displayName }) => displayName);
  expect(names).toEqual(['Zoe', 'Yan', 'Ada Admin', 'Émile', 'Finn']);
});

test('provisional form is not flagged as high fatigue', async () => {
  const { coach, rider } = await createCoachedRider({ ftpW: 100 });
  await saveExhaustingRide(rider);

  const row = await fetchGridRow(coach, rider);
  expect(row?.form.tsb).toBeLessThan(-30);
  expect(row?.hasHighFatigue).toBe(false);
});

test('a workout of an unpublished draft is never missed', async () => {
  const { coach, rider } = await createCoachedRider();
  await saveDraft(coach, [rider], WEEK_START);

  const row = await fetchGridRow(coach, rider);
  expect(row).toMatchObject({ status: 'draft', missedCount: 0 });
  expect(row?.days[0]?.status).toBe('planned');
});

test("a workout is missed once its day has ended in the rider's time zone", async () => {
  const { coach, rider } = await createCoachedRider({ timeZone: 'Pacific/Auckland' });
  await publishPlan(coach, [rider], WEEK_START, [buildWorkout({ day: 3 })]);

  expect((await fetchGridRow(coach, rider))?.missedCount).toBe(1);
});

test("a Monday ride that followed Sunday's workout completes only that one", async () => {
  const { coach, rider } = await createCoachedRider();
  const sundayWorkout = buildWorkout({ day: 6 });
  await publishPlan(coach, [rider], PREVIOUS_WEEK_START, [sundayWorkout]);
  await publishPlan(coach, [rider], WEEK_START, [buildWorkout({ day: 0 })]);

  const startedAt = '2026-03-02T09:00:00Z';
  const ride = await saveRide(rider, { startedAt, workoutId: sundayWorkout.id });
  expect((await fetchOwnWeek(rider, PREVIOUS_WEEK_START)).workouts[0]?.ride?.id).toBe(ride.id);
  expect((await fetchOwnWeek(rider, WEEK_START)).workouts[0]?.ride).toBeNull();
});

test('deleting a ride withdraws its match', async () => {
  const { coach, rider } = await createCoachedRider();
  await publishPlan(coach, [rider], WEEK_START);
  const ride = await saveRide(rider, { startedAt: '2026-03-02T09:00:00Z' });

  await rider.delete(`/rides/${ride.id}`);
  expect((await fetchOwnWeek(rider, WEEK_START)).workouts[0]?.ride).toBeNull();
});

test.each(['rider', 'coach'] as const)(
  'a saved ride refreshes the plans of the %s',
  async (role) => {
    const users = await createCoachedRider();
    const socket = await connectSocket(server.url, users[role].token);
    onTestFinished(() => void socket.close());
    const topics: string[] = [];
    socket.on('data:changed', (event) => topics.push(...event.topics));

    await saveRide(users.rider);
    await expect.poll(() => topics).toContain('plans');
  },
);

test("next week's editable plan has the load that remains of this week", async () => {
  const { coach, rider } = await createCoachedRider();
  const segments = [buildSegment(3600, 100)];
  const workouts = [buildWorkout({ day: 1, segments }), buildWorkout({ day: 5, segments })];
  await publishPlan(coach, [rider], WEEK_START, workouts);

  const plan = await fetchEditablePlan(coach, rider, NEXT_WEEK_START);
  expect(plan.interveningLoads).toEqual([{ date: '2026-03-07', tss: expect.closeTo(100) }]);
});
