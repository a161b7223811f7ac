import { randomUUID } from 'node:crypto';

import type { Ride, SaveRideRequest } from '@bunchline/core/contract/rides.ts';
import { requireSuccess } from '#test/support/httpClient.ts';

import { buildSamples, moveNorth } from './samples.ts';
import type { TestUser } from './users.ts';

/** By default, ten minutes due north at 10 m/s, 200 W and 140 bpm. */
export function buildRideRequest(overrides: Partial<SaveRideRequest> = {}): SaveRideRequest {
  return {
    startedAt: '2026-03-01T09:00:00.000Z',
    timeZone: 'UTC',
    samples: buildSamples({ durationS: 600, powerW: 200, hr: 140, getReadings: moveNorth(10) }),
    ...overrides,
  };
}

/** Saves a ride through the API. */
export function saveRide(
  user: Pick<TestUser, 'put'>,
  { id = randomUUID(), ...overrides }: Partial<SaveRideRequest> & { id?: string } = {},
): Promise<Ride> {
  return requireSuccess(user.put(`/rides/${id}`, buildRideRequest(overrides)));
}

export async function listRides(user: Pick<TestUser, 'get'>): Promise<Ride[]> {
  return (await requireSuccess(user.get('/rides'))).items;
}

export function fetchRide(user: Pick<TestUser, 'get'>, { id }: Pick<Ride, 'id'>): Promise<Ride> {
  return requireSuccess(user.get(`/rides/${id}`));
}
