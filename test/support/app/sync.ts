import { waitFor } from '@testing-library/react-native';

import type { Phone } from './phone.tsx';

export async function waitForSocket(phone: Phone) {
  const { socket } = await phone.getAccount();
  await waitFor(() => expect(socket.connected).toBe(true));
}

export async function waitForEmptyOutbox(phone: Phone) {
  const { outbox } = await phone.getAccount();
  await waitFor(() => expect(outbox.store.getState().entries).toEqual([]));
}
