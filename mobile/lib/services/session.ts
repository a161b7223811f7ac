import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Session } from '@bunchline/core/contract/auth.ts';
import type { Credentials } from '#mobile/lib/api/client.ts';
import { deleteCurrentUser } from '#mobile/lib/api/users.ts';

import { closeAccount, openAccount, type Account } from './account/account.ts';
import type { DeviceContext } from './deviceContext.ts';
import { enqueueTokenRevocation, revokeQueuedToken } from './tokenRevocation.ts';

const USER_ID_KEY = 'userId';

export type SessionState =
  | { status: 'restoring' }
  /** The phone's storage could not be read, which is not the same as being signed out. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; account: Account };

export interface SessionService {
  store: StoreApi<SessionState>;
  restoreSession: () => Promise<void>;
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  /** Deletes the account on the server, and only then its database and files on this phone. */
  deleteAccount: () => Promise<void>;
  /** Returns the last user's account for background work, even if its session has expired. */
  getAccount: () => Promise<Account | null>;
}

function getTokenKey(userId: string): string {
  return `session-token.${userId}`;
}

export function createSessionService(device: DeviceContext): SessionService {
  const { deviceStorage, native, reportError } = device;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const mutex = new Mutex();
  const tokensByUserId = new Map<string, string>();
  let account: Account | null = null;

  function createCredentials(userId: string): Credentials {
    return {
      getToken: () => tokensByUserId.get(userId) ?? null,
      // The account stays open, so a recording continues and the outbox is kept.
      handleRejectedToken(token) {
        if (token === tokensByUserId.get(userId)) {
          store.setState({ status: 'signedOut', isExpired: true }, true);
          deleteToken(userId).catch(reportError);
        }
      },
    };
  }

  function deleteToken(userId: string): Promise<void> {
    tokensByUserId.delete(userId);
    return native.secureStorage.removeItem(getTokenKey(userId));
  }

  async function getAccount(): Promise<Account | null> {
    if (!account) {
      const userId = await deviceStorage.getItem(USER_ID_KEY);
      account = userId ? await openAccount(device, createCredentials(userId), userId) : null;
    }
    return account;
  }

  async function readStoredSession(): Promise<SessionState> {
    await device.preferences.hydration;
    const storedAccount = await getAccount();
    const token =
      storedAccount && (await native.secureStorage.getItem(getTokenKey(storedAccount.userId)));
    if (!token) {
      return { status: 'signedOut', isExpired: storedAccount !== null };
    }
    tokensByUserId.set(storedAccount.userId, token);
    return { status: 'signedIn', account: storedAccount };
  }

  async function restoreSession(): Promise<void> {
    try {
      store.setState(await readStoredSession(), true);
    } catch (error) {
      reportError(error);
      store.setState({ status: 'unreadable' }, true);
    }
  }

  async function signIn({ token, user }: Session): Promise<void> {
    await getAccount();
    if (account?.userId !== user.id) {
      await signOut();
      account = await openAccount(device, createCredentials(user.id), user.id, user);
    }
    await account.profile.setServerUser(user);
    await native.secureStorage.setItem(getTokenKey(user.id), token);
    await deviceStorage.setItem(USER_ID_KEY, user.id);
    tokensByUserId.set(user.id, token);
    store.setState({ status: 'signedIn', account }, true);
    // The server is reachable now, and the next sign-out would overwrite the queued token.
    revokeQueuedToken(device).catch(reportError);
  }

  /** The account's database stays on the phone, because it can hold unsent rides and messages. */
  async function signOut(): Promise<void> {
    if (!account) {
      return;
    }
    const closingAccount = account;
    const token = tokensByUserId.get(account.userId);
    if (token) {
      await enqueueTokenRevocation(device, token);
    }
    await deleteToken(account.userId);
    await deviceStorage.removeItem(USER_ID_KEY);
    account = null;
    store.setState({ status: 'signedOut', isExpired: false }, true);
    revokeQueuedToken(device).catch(reportError);
    await closeAccount(closingAccount);
  }

  async function deleteAccount(): Promise<void> {
    if (!account) {
      return;
    }
    const { api, userId, database, files } = account;
    await deleteCurrentUser(api);
    // Without a token, signing out queues no revocation.
    await deleteToken(userId);
    await signOut();
    await Promise.all([database.deleteFile(), files.deleteAllFiles()]);
  }

  return {
    store,
    restoreSession: () => mutex.runExclusive(restoreSession),
    signIn: (session) => mutex.runExclusive(() => signIn(session)),
    signOut: () => mutex.runExclusive(signOut),
    deleteAccount: () => mutex.runExclusive(deleteAccount),
    getAccount: () => mutex.runExclusive(getAccount),
  };
}
