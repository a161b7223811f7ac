import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFix } from '#test/builders/recording.ts';

import { pressButton } from './actions.ts';
import type { Phone } from './phone.tsx';

const SPEED_MS = 10;

/** Stops the phone's clock, and returns a function that advances it by riding at 36 km/h. */
export function startGpsSimulation(phone: Phone) {
  let offsetM = 0;
  phone.clock.advanceTime(0);

  /** Fixes arrive in batches of `batchSize`, as they do in Android's background. */
  return async function rideFor(durationS: number, { batchSize = 3 } = {}) {
    const batch = [];
    for (let second = 1; second <= durationS; second += 1) {
      offsetM += SPEED_MS;
      batch.push(buildFix(phone.clock.getTimeMs() + 500, offsetM, { speedMs: SPEED_MS }));
      phone.clock.advanceTime(1000);
      if (batch.length === batchSize || second === durationS) {
        await phone.native.location.deliverFixes(batch.splice(0));
      }
    }
  };
}

export async function pressStart() {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
}

export async function startOutdoorRide(phone: Phone) {
  await pressStart();
  await waitFor(() => expect(phone.native.location.isUpdating).toBe(true));
}

export async function holdStop() {
  fireEvent(await screen.findByRole('button', { name: 'Stop' }), 'longPress');
}

/** From here to the end of the test, a timer fires only while a `findBy` query or `waitFor` runs. */
export function freezeTimers() {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
}

afterEach(() => jest.useRealTimers());
