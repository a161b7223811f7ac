import type { Ride } from '@bunchline/core/contract/rides.ts';
import { listPendingPayloads } from '#mobile/lib/services/outbox/entryStatus.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

/** A ride as the rider left it, whether or not the server knows yet. */
export interface LocalRide extends Ride {
  syncState: 'synced' | 'pending' | 'failed';
  syncErrorCode: string | null;
}

export interface UnsentRideWrites {
  uploads: OutboxEntry<Ride>[];
  renames: OutboxEntry<Pick<Ride, 'id' | 'title'>>[];
  deletions: OutboxEntry<Pick<Ride, 'id'>>[];
}

function createLocalRide(ride: Ride, { uploads, renames, deletions }: UnsentRideWrites): LocalRide {
  const isForRide = (entry: OutboxEntry<Pick<Ride, 'id'>>): boolean => entry.payload.id === ride.id;
  const entries = [...uploads, ...renames, ...deletions].filter(isForRide);
  const syncErrorCode = entries.find((entry) => entry.errorCode !== null)?.errorCode ?? null;
  const unsentState = syncErrorCode === null ? 'pending' : 'failed';
  return {
    ...ride,
    ...renames.filter(isForRide).at(-1)?.payload,
    syncState: entries.length > 0 ? unsentState : 'synced',
    syncErrorCode,
  };
}

/** Applies the unsent writes to the server's rides and sorts the result, newest first. */
export function applyUnsentRideWrites(serverRides: Ride[], writes: UnsentRideWrites): LocalRide[] {
  const unsentRides = writes.uploads.map((entry) => entry.payload);
  const ridesById = new Map([...unsentRides, ...serverRides].map((ride) => [ride.id, ride]));
  // A ride whose deletion failed stays visible, with the failure.
  for (const { id } of listPendingPayloads(writes.deletions)) {
    ridesById.delete(id);
  }
  return [...ridesById.values()]
    .map((ride) => createLocalRide(ride, writes))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}
