import { setTimeout } from 'node:timers/promises';

const RETRY_DELAY_MS = 20;
const TIMEOUT_MS = 15_000;

/** Repeats `check` until it passes. Unlike `waitFor`, it fires none of the app's frozen timers. */
export async function waitUntil(check: () => unknown) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
    }
    await setTimeout(RETRY_DELAY_MS);
  }
}

/** Waits until the phone has the server's reply to the request of its current time. */
export async function waitForExchange(phone) {
  const { queryClient } = await phone.getAccount();
  await waitUntil(() =>
    expect(queryClient.getQueryData(['livePositions'])?.receivedAtMs).toBe(phone.clock.getTimeMs()),
  );
}
