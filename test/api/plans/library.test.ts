import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { MAX_LIBRARY_WORKOUT_COUNT, type Workout } from '@bunchline/core/contract/plans.ts';
import { buildWorkout } from '#test/builders/plans.ts';
import { createTeam } from '#test/builders/teams.ts';
import type { TestUser } from '#test/builders/users.ts';
import { requireSuccess } from '#test/support/httpClient.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const STANDARD_WORKOUT_COUNT = 11;

const server = await startServerForFile();
const team = await createTeam(server);
const rider = await team.addMember();

async function listTitles(user: TestUser): Promise<string[]> {
  return (await user.get('/workouts')).body.items.map(({ title }: Workout) => title);
}

function putWorkout(user: TestUser, title: string, id = randomUUID()) {
  return user.put(`/workouts/${id}`, buildWorkout({ title }));
}

test('a new team starts with the standard workouts', async () => {
  const { admin } = await createTeam(server);

  expect(await listTitles(admin)).toHaveLength(STANDARD_WORKOUT_COUNT);
});

test('saving an id again replaces the workout', async () => {
  const id = randomUUID();
  await putWorkout(team.admin, 'Hill reps', id);

  await putWorkout(team.admin, 'Hill repeats', id);
  const titles = (await listTitles(rider)).filter((title) => title.startsWith('Hill'));
  expect(titles).toEqual(['Hill repeats']);
});

test('a deleted workout leaves the library', async () => {
  const id = randomUUID();
  await putWorkout(team.admin, 'Obsolete', id);

  await team.admin.delete(`/workouts/${id}`);
  expect(await listTitles(rider)).not.toContain('Obsolete');
});

test.each(['put', 'delete'] as const)('a rider cannot %s a workout', async (method) => {
  expect((await rider[method](`/workouts/${randomUUID()}`, buildWorkout())).status).toBe(403);
});

test.each(['put', 'delete'] as const)("another team's %s leaves a workout", async (method) => {
  const [id, title] = [randomUUID(), `Survives ${method}`];
  await putWorkout(team.admin, title, id);

  const { admin: otherAdmin } = await createTeam(server);
  await requireSuccess(otherAdmin[method](`/workouts/${id}`, buildWorkout()));
  expect(await listTitles(rider)).toContain(title);
});

test('a full library refuses another workout', async () => {
  const { admin } = await createTeam(server);
  for (let count = STANDARD_WORKOUT_COUNT; count < MAX_LIBRARY_WORKOUT_COUNT; count += 1) {
    await requireSuccess(putWorkout(admin, `Workout ${count}`));
  }

  const response = await putWorkout(admin, 'One more');
  expect(response).toMatchObject({ status: 409, body: { code: 'library_full' } });
});
