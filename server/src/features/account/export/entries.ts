import { fileTypeFromBuffer } from 'file-type';

import type { Caller } from '#server/access/sessions.ts';
import type { ServerContext } from '#server/context.ts';
import { getMediaStorageKey } from '#server/features/chat/media/queries.ts';
import { findRide, findRideStream } from '#server/features/rides/queries.ts';
import { loadUserBadges } from '#server/features/scoring/service.ts';
import { exportStravaData } from '#server/features/strava/export.ts';
import { getUser } from '#server/features/users/queries.ts';
import type { ZipEntry } from '#server/formats/zip.ts';

import { formatJson, generateJsonRows } from './json.ts';
import { getExportQueries } from './queries.ts';

const README = `Your Bunchline data

rides/        Your rides: GPX, or FIT for a ride without a full GPS track
routes/       The routes that you uploaded, as GPX
chat/         Your own messages and reactions
chat/media/   Your photos and voice messages, named by their message's mediaId
*.json        Your profile, ride statistics, plans, badges and everything else

To bring the rides into a Bunchline account, import this ZIP file as it is.
Times are in UTC. A name that ends in M is in metres, S in seconds, W in watts,
and Ms in metres per second. In a plan, day 0 is Monday.
`;

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'storage' | 'workerPool'>;

async function* generateRideEntries(
  { database, workerPool }: Dependencies,
  userId: string,
): AsyncGenerator<ZipEntry> {
  const keys = await database
    .selectFrom('rides')
    .select(['id', 'userId'])
    .where('userId', '=', userId)
    .orderBy('startedAt')
    .execute();
  for (const key of keys) {
    const ride = await findRide(database, key);
    const stream = await findRideStream(database, key);
    if (ride && stream) {
      const { format, content } = await workerPool.runTask('createRideFile', stream, ride);
      yield { path: `rides/${ride.localDate}_${ride.id}.${format}`, content: Buffer.from(content) };
    }
  }
}

async function* generateRouteEntries(
  { database, workerPool }: Dependencies,
  userId: string,
): AsyncGenerator<ZipEntry> {
  const routes = database.selectFrom('routes').where('ownerId', '=', userId);
  for (const { id } of await routes.select('id').execute()) {
    const route = await routes.select(['name', 'stream']).where('id', '=', id).executeTakeFirst();
    if (route) {
      const gpx = await workerPool.runTask('createRouteGpx', route.stream, route.name);
      yield { path: `routes/${id}.gpx`, content: Buffer.from(gpx) };
    }
  }
}

async function* generateMediaEntries(
  { database, storage }: Dependencies,
  userId: string,
): AsyncGenerator<ZipEntry> {
  const uploads = await database
    .selectFrom('chatMedia')
    .select('id')
    .where('uploaderId', '=', userId)
    .where('chatId', 'is not', null)
    .execute();
  for (const { id } of uploads) {
    if (await storage.exists(getMediaStorageKey(id))) {
      const bytes = await storage.getBytes(getMediaStorageKey(id));
      const extension = (await fileTypeFromBuffer(bytes))?.ext ?? 'bin';
      yield { path: `chat/media/${id}.${extension}`, content: Buffer.from(bytes) };
    }
  }
}

/** Reads one file at a time, without a transaction. Whatever is deleted meanwhile is left out. */
export async function* generateExportEntries(
  dependencies: Dependencies,
  caller: Caller,
): AsyncGenerator<ZipEntry> {
  const { database } = dependencies;
  const { userId } = caller;
  const badges = await loadUserBadges(dependencies, caller, userId);

  yield { path: 'README.txt', content: README };
  yield { path: 'profile.json', content: formatJson(await getUser(database, userId)) };
  yield { path: 'badges.json', content: formatJson(badges) };
  yield { path: 'strava.json', content: formatJson(await exportStravaData(database, userId)) };
  for (const [path, query] of Object.entries(getExportQueries(database, userId))) {
    yield { path, content: generateJsonRows(query) };
  }
  yield* generateRideEntries(dependencies, userId);
  yield* generateRouteEntries(dependencies, userId);
  yield* generateMediaEntries(dependencies, userId);
}
