import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildWorkout, fetchOwnWeek, publishPlan, saveDraft } from '#test/builders/plans.ts';
import { createTeam } from '#test/builders/teams.ts';
import type { TestUser } from '#test/builders/users.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const WEEK_START = '2026-03-02';

const server = await startServerForFile();
const team = await createTeam(server);
const otherTeam = await createTeam(server);
const coach = await team.addMember({ role: 'coach' });

function requestFirstPlan(author: TestUser, rider: TestUser) {
  return author.put(`/plan-changes/${randomUUID()}`, {
    weekStart: WEEK_START,
    action: { kind: 'set', status: 'published', workouts: [buildWorkout()] },
    plans: [{ riderId: rider.id, revisionId: null }],
  });
}

test('a rider reads their published plan', async () => {
  const rider = await team.addMember();
  const workout = buildWorkout({ day: 2 });
  await publishPlan(coach, [rider], WEEK_START, [workout]);

  expect(await fetchOwnWeek(rider, WEEK_START)).toEqual({
    weekStart: WEEK_START,
    isPublished: true,
    workouts: [{ ...workout, date: '2026-03-04', ride: null }],
    unmatchedRides: [],
  });
});

test('to its rider, a draft looks like no plan', async () => {
  const rider = await team.addMember();
  const emptyWeek = await fetchOwnWeek(rider, WEEK_START);

  await saveDraft(coach, [rider], WEEK_START);
  expect(await fetchOwnWeek(rider, WEEK_START)).toEqual(emptyWeek);
});

test('a rider keeps the published version while a coach edits it', async () => {
  const rider = await team.addMember();
  await publishPlan(coach, [rider], WEEK_START);
  const publishedWeek = await fetchOwnWeek(rider, WEEK_START);

  await saveDraft(coach, [rider], WEEK_START, [buildWorkout({ title: 'Unfinished' })]);
  expect(await fetchOwnWeek(rider, WEEK_START)).toEqual(publishedWeek);
});

test('a rider cannot request their draft', async () => {
  const rider = await team.addMember();
  await saveDraft(coach, [rider], WEEK_START);

  expect((await rider.get(`/users/${rider.id}/plans/${WEEK_START}/draft`)).status).toBe(403);
});

test("a rider cannot read a teammate's plan", async () => {
  const [rider, teammate] = [await team.addMember(), await team.addMember()];
  await publishPlan(coach, [teammate], WEEK_START);

  expect((await rider.get(`/users/${teammate.id}/plans/${WEEK_START}`)).status).toBe(404);
});

test('a rider cannot read the grid', async () => {
  const rider = await team.addMember();

  expect((await rider.get(`/plans/${WEEK_START}`)).status).toBe(403);
});

test('a rider cannot write their own plan', async () => {
  const rider = await team.addMember();

  expect((await requestFirstPlan(rider, rider)).status).toBe(403);
  expect((await fetchOwnWeek(rider, WEEK_START)).isPublished).toBe(false);
});

test.each([
  ['plan', ''],
  ['draft', '/draft'],
])("another team's coach cannot read a rider's %s", async (_name, suffix) => {
  const rider = await team.addMember();
  await publishPlan(coach, [rider], WEEK_START);

  const response = await otherTeam.admin.get(`/users/${rider.id}/plans/${WEEK_START}${suffix}`);
  expect(response.status).toBe(404);
});

test("another team's coach cannot write a rider's plan", async () => {
  expect((await requestFirstPlan(otherTeam.admin, await team.addMember())).status).toBe(404);
});

test('a plan stays with the team when its rider joins another', async () => {
  const rider = await team.addMember();
  await publishPlan(coach, [rider], WEEK_START);

  await rider.delete(`/teams/${team.id}/members/${rider.id}`);
  await rider.post('/memberships', { inviteCode: await otherTeam.getInviteCode() });
  expect((await fetchOwnWeek(rider, WEEK_START)).isPublished).toBe(false);
});

test('a plan stays with the team when its coach leaves', async () => {
  const [rider, formerCoach] = [await team.addMember(), await team.addMember({ role: 'coach' })];
  await publishPlan(formerCoach, [rider], WEEK_START);

  await formerCoach.delete(`/teams/${team.id}/members/${formerCoach.id}`);
  expect((await fetchOwnWeek(rider, WEEK_START)).isPublished).toBe(true);
});
