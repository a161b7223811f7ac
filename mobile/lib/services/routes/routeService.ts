import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { MAX_ROUTE_FILE_BYTES, routeSchema } from '@bunchline/core/contract/routes.ts';
import { parseReply } from '#mobile/lib/api/client.ts';
import { deleteRoute, updateRouteName } from '#mobile/lib/api/routes.ts';
import { AppError, ignoreErrorCodes } from '#mobile/lib/errors.ts';
import type { LocalFile, StoragePath } from '#mobile/lib/native/files.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import { cacheRoute, unlistRoute } from './routeCache.ts';

export interface RouteUpload {
  routeId: string;
  fileName: string;
  path: StoragePath;
}

export interface RouteChange {
  type: 'rename' | 'delete';
  routeId: string;
  /** The new name or, for a deletion, the current one. */
  name: string;
}

/** The team's routes. Each write resolves once it is stored on the phone, also offline. */
export interface RouteService {
  /** The entry's id is the route's. */
  uploadQueue: OperationQueue<RouteUpload>;
  changeQueue: OperationQueue<RouteChange>;
  /** From 0 to 1 by route id, while a request is in progress. */
  uploadProgress: StoreApi<Partial<Record<string, number>>>;
  /** Resolves with the id that the route will have. */
  importRoute: (file: LocalFile) => Promise<string>;
  changeRoute: (change: RouteChange) => Promise<void>;
}

export function isOversizedRouteFile({ sizeBytes }: LocalFile): boolean {
  return sizeBytes > MAX_ROUTE_FILE_BYTES;
}

/** A write is obsolete once someone has deleted its route. */
const ignoreDeletedRoute = ignoreErrorCodes('route_deleted');

export function createRouteService({
  api,
  files,
  outbox,
  queryClient,
}: AccountContext): RouteService {
  const uploadProgress: RouteService['uploadProgress'] = createStore(() => ({}));

  async function uploadRoute({ routeId, fileName, path }: RouteUpload): Promise<void> {
    const setProgress = (progress?: number): void =>
      uploadProgress.setState({ [routeId]: progress });
    setProgress(0);
    try {
      // The stored copy has lost its name, which names a route that has none of its own.
      const apiPath = `/routes/${routeId}?fileName=${encodeURIComponent(fileName)}`;
      const body = await files.uploadFile(path, apiPath, {
        method: 'PUT',
        onProgress: setProgress,
      });
      cacheRoute(queryClient, parseReply(apiPath, routeSchema, body));
    } finally {
      setProgress(undefined);
    }
  }

  async function sendChange({ type, routeId, name }: RouteChange): Promise<void> {
    if (type === 'rename') {
      cacheRoute(queryClient, await updateRouteName(api, routeId, name));
    } else {
      await deleteRoute(api, routeId);
      unlistRoute(queryClient, routeId);
    }
  }

  const uploadQueue = outbox.registerOperation<RouteUpload>({
    name: 'uploadRoute',
    isTeamScoped: true,
    async send(upload) {
      await uploadRoute(upload).catch(ignoreDeletedRoute);
      await files.deleteFile(upload.path);
    },
    discard: ({ path }) => files.deleteFile(path),
  });

  const changeQueue = outbox.registerOperation<RouteChange>({
    name: 'changeRoute',
    isTeamScoped: true,
    async send(change) {
      await sendChange(change).catch(ignoreDeletedRoute);
    },
  });

  async function importRoute(file: LocalFile): Promise<string> {
    if (isOversizedRouteFile(file)) {
      throw new AppError('route_too_large', `sizeBytes exceeds ${MAX_ROUTE_FILE_BYTES}`);
    }
    const routeId = randomUUID();
    const payload = { routeId, fileName: file.name, path: await files.keepFile(file) };
    await uploadQueue.enqueue({ id: routeId, queueKey: `route:${routeId}`, payload });
    return routeId;
  }

  function changeRoute(payload: RouteChange): Promise<void> {
    return changeQueue.enqueue({ id: randomUUID(), queueKey: `route:${payload.routeId}`, payload });
  }

  return { uploadQueue, changeQueue, uploadProgress, importRoute, changeRoute };
}
