import { expect, onTestFinished, test } from 'vitest';

import { getLocalDate } from '@bunchline/core/localDate.ts';
import { startSimulatedTeammates } from '@bunchline/dev/server/simulatedTeammates.ts';
import { createEvent, getDateFromToday } from '#test/builders/events.ts';
import { listLiveRiders } from '#test/builders/livePositions.ts';
import { importRoute } from '#test/builders/routes.ts';
import { createTeam } from '#test/builders/teams.ts';
import { startServerForFile } from '#test/support/vitestServer.ts';

const server = await startServerForFile();

test('simulated teammates ride an event that was seeded on an earlier day', async () => {
  const { admin, addMember } = await createTeam(server);
  const rider = await addMember({ email: 'rider2@example.test' });
  const routeId = (await importRoute(admin)).id;
  const event = await createEvent(admin, { name: 'Club run', date: getDateFromToday(-3), routeId });

  onTestFinished(await startSimulatedTeammates(server.url, server.config.DATABASE_URL));

  await expect
    .poll(() => listLiveRiders(admin))
    .toMatchObject([{ userId: rider.id, eventId: event.id }]);
  expect((await admin.get(`/events/${event.id}`)).body.date).toBe(
    getLocalDate(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone),
  );
});
