import { canEditRoute, type Route } from '@bunchline/core/contract/routes.ts';
import type { TeamCaller } from '#server/access/authorization.ts';
import type { ServerContext } from '#server/context.ts';
import type { Database } from '#server/database/database.ts';
import { ForbiddenError, RequestError } from '#server/errors.ts';
import { emitTeamDataChanged } from '#server/features/teams/broadcast.ts';
import { enqueueJob } from '#server/jobs/job.ts';

import { deleteUnusedRoutesJob } from './jobs.ts';
import {
  findRoute,
  getRoute,
  getRouteOwnerId,
  getRouteStream,
  insertRoute,
  updateRoute,
  type RouteKey,
} from './queries.ts';

type Dependencies = Pick<ServerContext, 'database' | 'broadcaster' | 'workerPool' | 'clock'>;

function createDeletedError(id: string): RequestError {
  return new RequestError(410, 'route_deleted', `Route ${id} was imported and then deleted`);
}

/** Returns false for a deleted route, and throws for one that the caller may not change. */
async function authorizeChange(
  database: Database,
  caller: TeamCaller,
  id: string,
): Promise<boolean> {
  const ownerId = await getRouteOwnerId(database, { id, teamId: caller.teamId });
  if (ownerId !== null && !canEditRoute(caller, ownerId)) {
    throw new ForbiddenError('Only the owner of a route or an admin may change it');
  }
  return ownerId !== null;
}

/** Returns the stored route, which a repeated request leaves unchanged. */
export async function importRoute(
  dependencies: Dependencies,
  { userId, teamId }: TeamCaller,
  id: string,
  { bytes, fileName }: { bytes: Uint8Array; fileName: string | undefined },
): Promise<Route> {
  const { database, workerPool, clock } = dependencies;
  const content = await workerPool.runTask('processRouteUpload', bytes, fileName);
  const row = { ...content, id, teamId, ownerId: userId, createdAt: new Date(clock.getTimeMs()) };
  const isNew = await database
    .transaction()
    .execute((transaction) => insertRoute(transaction, row));
  if (isNew) {
    await emitTeamDataChanged(dependencies, teamId, ['routes']);
  }

  const route = await findRoute(database, row);
  if (!route) {
    // An id of another team is a 404.
    await getRouteOwnerId(database, row);
    throw createDeletedError(id);
  }
  return route;
}

export async function renameRoute(
  dependencies: Dependencies,
  caller: TeamCaller,
  id: string,
  name: string,
): Promise<Route> {
  const { database } = dependencies;
  const { teamId } = caller;
  if (!(await authorizeChange(database, caller, id))) {
    throw createDeletedError(id);
  }
  await updateRoute(database, { id, teamId }, { name });
  await emitTeamDataChanged(dependencies, teamId, ['routes', 'events']);
  return getRoute(database, { id, teamId });
}

/** Takes the route out of the library. The events that use it keep it as their course. */
export async function deleteRoute(
  dependencies: Dependencies,
  caller: TeamCaller,
  id: string,
): Promise<void> {
  const { database } = dependencies;
  const { teamId } = caller;
  if (await authorizeChange(database, caller, id)) {
    await database.transaction().execute(async (transaction) => {
      await updateRoute(transaction, { id, teamId }, { ownerId: null });
      await enqueueJob(transaction, deleteUnusedRoutesJob, {});
    });
    await emitTeamDataChanged(dependencies, teamId, ['routes']);
  }
}

export async function exportRouteGpx(
  { database, workerPool }: Dependencies,
  key: RouteKey,
): Promise<Uint8Array> {
  const { name, stream } = await getRouteStream(database, key);
  return workerPool.runTask('createRouteGpx', stream, name);
}
