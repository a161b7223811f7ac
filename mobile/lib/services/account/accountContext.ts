import { onlineManager } from '@tanstack/react-query';

import { createApiClient, type ApiClient, type Credentials } from '#mobile/lib/api/client.ts';
import { createSocket, type AppSocket } from '#mobile/lib/api/socket.ts';
import { createKeyValueStore, type KeyValueStore } from '#mobile/lib/database/keyValueStore.ts';
import { createLocalDatabase, type LocalDatabase } from '#mobile/lib/database/localDatabase.ts';
import { accountMigrations } from '#mobile/lib/database/migrations/index.ts';
import type { DeviceContext } from '#mobile/lib/services/deviceContext.ts';
import { createFileService, type FileService } from '#mobile/lib/services/files/fileService.ts';
import { loadOutbox, type Outbox } from '#mobile/lib/services/outbox/outbox.ts';

import { AccountLifecycle } from './lifecycle.ts';
import { createQueryCache, type QueryCache } from './queryCache.ts';

/** What an account's services are built on. A service takes a `Pick` of the members that it uses. */
export interface AccountContext extends DeviceContext, Pick<QueryCache, 'queryClient'> {
  userId: string;
  api: ApiClient;
  socket: AppSocket;
  database: LocalDatabase;
  accountStorage: KeyValueStore;
  files: FileService;
  outbox: Outbox;
  lifecycle: AccountLifecycle;
}

export async function loadAccountContext(
  device: DeviceContext,
  userId: string,
  credentials: Credentials,
): Promise<AccountContext> {
  const api = createApiClient(device.apiUrl, credentials);
  const database = createLocalDatabase(device.native.sqlite, `${userId}.db`, accountMigrations);
  const outbox = await loadOutbox(database, {
    ...device,
    isOnline: () => onlineManager.isOnline(),
  });
  const queryCache = createQueryCache(createKeyValueStore(database, 'queries'), device);
  await queryCache.restoreQueries();

  const lifecycle = new AccountLifecycle();
  lifecycle.onTeamLeft(outbox.discardTeamEntries);
  lifecycle.onTeamLeft(queryCache.clearQueries);

  return {
    ...device,
    userId,
    api,
    socket: createSocket(device.apiUrl),
    database,
    accountStorage: createKeyValueStore(database, 'account'),
    queryClient: queryCache.queryClient,
    files: createFileService(device.native.files, api, userId),
    outbox,
    lifecycle,
  };
}
