import { randomUUID } from 'node:crypto';

import JSZip from 'jszip';

import { requireSuccess, type HttpClient } from '#test/support/httpClient.ts';
import { waitForJobs } from '#test/support/jobs.ts';
import type { TestServer } from '#test/support/testServer.ts';

import { connectChatUser, getTeamChatId } from './chat.ts';
import { createEvent, setRsvp } from './events.ts';
import { createShare } from './livePositions.ts';
import { buildImage } from './media.ts';
import { publishPlan } from './plans.ts';
import { runImport } from './rideImports.ts';
import { saveRide } from './rides.ts';
import { importRoute } from './routes.ts';
import { createTeam } from './teams.ts';

export async function fetchExport(user: HttpClient) {
  const bytes: Buffer = await requireSuccess(user.get('/me/export'));
  const archive = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const files: Record<string, Buffer> = {};
  for (const file of Object.values(archive.files)) {
    files[file.name] = await file.async('nodebuffer');
  }
  return { bytes, files, readJson: (path: string) => JSON.parse(files[path].toString()) };
}

/** The connection has no tokens, so nothing calls Strava. */
async function insertStravaRows({ database }: TestServer, userId: string) {
  const now = new Date();
  const totals = { rideCount: 1, distanceM: 1, movingS: 1, elevM: 1 };
  const rowsByTable = {
    stravaAuthorizations: { state: 'state', expiresAt: now },
    stravaConnections: { athleteId: userId, athleteName: 'Sam', canUpload: true, canRead: true },
    stravaRefreshes: { cacheKey: 'activities', requestedAt: now, isPending: false },
    stravaMonthlyTotals: { month: '2026-03', fetchedAt: now, ...totals },
    stravaActivityCaches: { rides: '[]', fetchedAt: now },
  };
  for (const [table, row] of Object.entries(rowsByTable)) {
    await database
      .insertInto(table)
      .values({ userId, ...row })
      .execute();
  }
}

/** Creates a coach who has used every feature, and the admin of their team. */
export async function createPopulatedAccount(server: TestServer) {
  const team = await createTeam(server);
  const admin = await connectChatUser(server, team.admin);
  const member = await team.addMember({ displayName: 'Sam Sender', role: 'coach', ftpW: 250 });
  const user = await connectChatUser(server, member);
  const deviceToken = randomUUID();
  await requireSuccess(user.post('/devices', { token: deviceToken, platform: 'ios' }));

  const ride = await saveRide(user, { title: 'Morning loop' });
  await runImport(user, await requireSuccess(user.get(`/rides/${ride.id}/gpx`)));
  await requireSuccess(user.get(`/users/${user.id}/badges`));
  await importRoute(user);
  await setRsvp(user, (await createEvent(admin)).id);
  await publishPlan(user, [user, admin], '2026-03-02');
  await requireSuccess(user.post('/suggestions'));
  await createShare(user).endShare();
  await createShare(user).sendPosition();
  await insertStravaRows(server, user.id);

  const chatId = await getTeamChatId(user);
  const question = await admin.sendMessage(chatId, { body: 'Coffee stop?', mentions: [user.id] });
  await user.sendMessage(chatId, { body: 'Always', replyToId: question.id });
  await user.sendMedia(chatId, 'image', await buildImage().toBuffer());
  await user.viewMessage(question);
  await user.setReaction(question, '👍');
  await requireSuccess(user.put(`/messages/${question.id}/report`, { reason: 'spam' }));
  await requireSuccess(user.put(`/direct-chats/${admin.id}`));
  await waitForJobs(server);
  await requireSuccess(user.put(`/chats/${chatId}/mute`, { muted: true }));
  await requireSuccess(user.put(`/blocks/${admin.id}`));
  await requireSuccess(admin.put(`/blocks/${user.id}`));

  return { user, admin, deviceToken };
}
