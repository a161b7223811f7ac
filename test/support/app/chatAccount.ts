import { waitFor } from '@testing-library/react-native';

import { startAppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import type { TestUser } from '#test/builders/users.ts';

import { createPhone } from './phone.tsx';

const RECONNECTION_DELAY_MS = 20;

/** Runs the app's services for `user` without screens, connected and in sync. */
export async function startChatAccount(server: { url: string }, user: TestUser) {
  const phone = await createPhone(server);
  await phone.storeSession(user);
  const account = await phone.getAccount();
  account.socket.io.reconnectionDelayMax(RECONNECTION_DELAY_MS);
  const stopFunctions = [startAppServices(phone.getServices()), account.lifecycle.emitSyncStart()];
  await waitFor(() => expect(account.socket.connected).toBe(true));
  await account.chat.syncChats();
  return { phone, account, stopAccount: () => stopFunctions.forEach((stop) => stop()) };
}
