import { QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ProfileUpdate, User } from '@bunchline/core/contract/users.ts';
import { fetchCurrentUser, updateCurrentUser } from '#mobile/lib/api/users.ts';
import type { KeyValueStore } from '#mobile/lib/database/keyValueStore.ts';
import { listPendingPayloads } from '#mobile/lib/services/outbox/entryStatus.ts';

import type { AccountContext } from './account/accountContext.ts';
import type { OperationQueue } from './outbox/outbox.ts';

const STORAGE_KEY = 'user';
const QUERY_KEY = ['me'] as const;

export interface ProfileService {
  /** The server's copy of the user with the pending updates applied. */
  user: StoreApi<User>;
  updateQueue: OperationQueue<ProfileUpdate>;
  /** Resolves once the update is queued, also offline. */
  updateProfile: (update: ProfileUpdate) => Promise<void>;
  /** Replaces the server's copy, as with the user of a sign-in reply. */
  setServerUser: (user: User) => Promise<void>;
  refreshUser: () => Promise<void>;
}

/** The user is stored apart from the query cache, which expires, so that it is always there. */
async function loadUser(storage: KeyValueStore, initialUser: User | undefined): Promise<User> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json) {
    return JSON.parse(json) as User;
  }
  if (!initialUser) {
    throw new Error('The account database has no user and initialUser is undefined');
  }
  await storage.setItem(STORAGE_KEY, JSON.stringify(initialUser));
  return initialUser;
}

export async function loadProfileService(
  { api, accountStorage, queryClient, outbox, lifecycle, native, reportError }: AccountContext,
  initialUser: User | undefined,
): Promise<ProfileService> {
  let serverUser = await loadUser(accountStorage, initialUser);

  const updateQueue = outbox.registerOperation<ProfileUpdate>({
    name: 'updateProfile',
    async send(update) {
      await updateCurrentUser(api, update);
      // The reply could be older than a concurrent fetch, so the user is fetched again.
      await observer.refetch({ throwOnError: true });
    },
  });
  const user = createStore(applyPendingUpdates);

  function applyPendingUpdates(): User {
    const updates = listPendingPayloads(updateQueue.listEntries());
    return updates.reduce<User>((result, update) => ({ ...result, ...update }), serverUser);
  }

  function publishUser(): void {
    const currentUser = applyPendingUpdates();
    if (!shallow(currentUser, user.getState())) {
      user.setState(currentUser);
    }
  }

  async function setServerUser(nextUser: User): Promise<void> {
    const previousTeamId = serverUser.membership?.teamId;
    serverUser = nextUser;
    publishUser();
    // The user is stored last, so that an interrupted erasure is repeated after a restart.
    if (previousTeamId && previousTeamId !== nextUser.membership?.teamId) {
      await lifecycle.emitTeamLeft();
    }
    await accountStorage.setItem(STORAGE_KEY, JSON.stringify(serverUser));
  }

  function updateProfile(update: ProfileUpdate): Promise<void> {
    return updateQueue.enqueue({ id: randomUUID(), queueKey: 'profile', payload: update });
  }

  function syncTimeZone(): void {
    const timeZone = native.system.getTimeZone();
    const isQueued = updateQueue.listEntries().some((entry) => entry.payload.timeZone === timeZone);
    if (timeZone !== user.getState().timeZone && !isQueued) {
      updateProfile({ timeZone }).catch(reportError);
    }
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: () => fetchCurrentUser(api),
    meta: { isPersisted: false },
    notifyOnChangeProps: ['data'],
  });

  outbox.store.subscribe(publishUser);
  lifecycle.onSyncStart(() =>
    observer.subscribe(({ data }) => {
      if (data) {
        setServerUser(data).catch(reportError);
      }
    }),
  );
  lifecycle.onSyncStart(() => {
    syncTimeZone();
    return native.appState.subscribe(syncTimeZone);
  });

  return {
    user,
    updateQueue,
    updateProfile,
    setServerUser,
    refreshUser: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  };
}
