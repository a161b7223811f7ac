import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import type { PlanChange } from '@bunchline/core/contract/plans.ts';
import {
  buildSegment,
  buildWorkout,
  changePlans,
  fetchEditablePlan,
  fetchOwnWeek,
  publishPlan,
  saveDraft,
} from '#test/builders/plans.ts';
import { createTeam } from '#test/builders/teams.ts';
import type { TestUser } from '#test/builders/users.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import { listPushes } from '#test/support/pushes.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const PREVIOUS_WEEK_START = '2026-02-23';
const WEEK_START = '2026-03-02';

const server = await startServerForFile();
const team = await createTeam(server);
const coach = await team.addMember({ role: 'coach' });

/** A publication that is based on no earlier plan. */
function buildFirstChange(riders: TestUser[], workouts = [buildWorkout()]): PlanChange {
  return {
    weekStart: WEEK_START,
    action: { kind: 'set', status: 'published', workouts },
    plans: riders.map(({ id }) => ({ riderId: id, revisionId: null })),
  };
}

function putChange(change: PlanChange, changeId = randomUUID()) {
  return coach.put(`/plan-changes/${changeId}`, change);
}

async function listTitles(rider: TestUser) {
  return (await fetchOwnWeek(rider, WEEK_START)).workouts.map(({ title }) => title);
}

test('publishing a draft shows it to the rider', async () => {
  const rider = await team.addMember();
  await saveDraft(coach, [rider], WEEK_START, [buildWorkout({ title: 'Tempo' })]);

  await changePlans(coach, [rider], WEEK_START, { kind: 'publish_draft' });
  expect(await listTitles(rider)).toEqual(['Tempo']);
});

test('discarding a draft leaves the published version', async () => {
  const rider = await team.addMember();
  const publishedWorkouts = [buildWorkout()];
  await publishPlan(coach, [rider], WEEK_START, publishedWorkouts);
  await saveDraft(coach, [rider], WEEK_START);

  await changePlans(coach, [rider], WEEK_START, { kind: 'discard_draft' });
  const plan = await fetchEditablePlan(coach, rider, WEEK_START);
  expect(plan).toMatchObject({ draftWorkouts: null, publishedWorkouts });
});

test('copying the previous week gives each rider their own workouts', async () => {
  const [sprinter, climber] = [await team.addMember(), await team.addMember()];
  await publishPlan(coach, [sprinter], PREVIOUS_WEEK_START, [buildWorkout({ title: 'Sprints' })]);
  await publishPlan(coach, [climber], PREVIOUS_WEEK_START, [buildWorkout({ title: 'Hills' })]);

  const action = { kind: 'copy_previous_week', status: 'published' } as const;
  await changePlans(coach, [sprinter, climber], WEEK_START, action);
  expect([await listTitles(sprinter), await listTitles(climber)]).toEqual([['Sprints'], ['Hills']]);
});

test('a change based on an outdated revision changes no plan', async () => {
  const [rider, plannedRider] = [await team.addMember(), await team.addMember()];
  await publishPlan(team.admin, [plannedRider], WEEK_START, [buildWorkout({ title: 'First' })]);

  const response = await putChange(buildFirstChange([rider, plannedRider]));
  expect(response).toMatchObject({ status: 409, body: { code: 'plan_outdated' } });
  expect([await listTitles(rider), await listTitles(plannedRider)]).toEqual([[], ['First']]);
});

test('one of two concurrent changes of the same revision is rejected', async () => {
  const change = buildFirstChange([await team.addMember()]);

  const responses = await Promise.all([putChange(change), putChange(change)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('a repeated request succeeds without a second notification', async () => {
  const rider = await team.addMember();
  const [change, changeId] = [buildFirstChange([rider]), randomUUID()];
  await putChange(change, changeId);

  expect((await putChange(change, changeId)).status).toBe(204);
  expect(await listPushes(server, rider)).toHaveLength(1);
});

test('publishing notifies the rider with a link to the week', async () => {
  const rider = await team.addMember();

  await publishPlan(coach, [rider], WEEK_START);
  expect(await listPushes(server, rider)).toMatchObject([
    {
      title: 'New training plan',
      body: 'Your plan for the week of 2 March is ready.',
      data: { kind: 'plan', path: `plan?weekStart=${WEEK_START}` },
    },
  ]);
});

test('republishing tells the rider that the plan has changed', async () => {
  const rider = await team.addMember();
  await publishPlan(coach, [rider], WEEK_START);
  await waitForJobs(server);

  await publishPlan(coach, [rider], WEEK_START, [buildWorkout({ title: 'Harder' })]);
  expect((await listPushes(server, rider)).at(-1)?.title).toBe('Training plan updated');
});

test('republishing the same workouts sends no second notification', async () => {
  const rider = await team.addMember();
  const workouts = [buildWorkout()];
  await publishPlan(coach, [rider], WEEK_START, workouts);

  await publishPlan(coach, [rider], WEEK_START, workouts);
  expect(await listPushes(server, rider)).toHaveLength(1);
});

test('saving a draft sends no notification', async () => {
  const rider = await team.addMember();

  await saveDraft(coach, [rider], WEEK_START);
  expect(await listPushes(server, rider)).toEqual([]);
});

test('a workout of 200 segments and 12 hours is accepted', async () => {
  const workout = buildWorkout({ segments: Array(200).fill(buildSegment(216, 60)) });

  expect((await putChange(buildFirstChange([await team.addMember()], [workout]))).status).toBe(204);
});

test('half of a surrogate pair in a title becomes a replacement character', async () => {
  const rider = await team.addMember();

  await putChange(buildFirstChange([rider], [buildWorkout({ title: 'Hills \ud83d' })]));
  expect(await listTitles(rider)).toEqual(['Hills \ufffd']);
});

test.each([
  ['200 segments', [buildWorkout({ segments: Array(201).fill(buildSegment(10, 60)) })]],
  ['12 hours', [buildWorkout({ segments: [buildSegment(43_200, 60), buildSegment(1, 60)] })]],
  ['21 workouts', Array.from({ length: 22 }, () => buildWorkout())],
])('a plan above the limit of %s is rejected with that limit', async (limit, workouts) => {
  const { status, body } = await putChange(buildFirstChange([coach], workouts));

  expect(status).toBe(400);
  expect(body.message).toContain(limit);
});

test.each(['2026-03-03', '2026-02-30', '0001-01-01', '2026-03-02T00:00:00Z'])(
  'weekStart %s is rejected',
  async (weekStart) => {
    expect((await putChange({ ...buildFirstChange([coach]), weekStart })).status).toBe(400);
  },
);
