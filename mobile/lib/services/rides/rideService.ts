import { randomUUID } from 'expo-crypto';

import type { RideSeries } from '@bunchline/core/contract/rides.ts';
import { fetchRideSeries } from '#mobile/lib/api/rides.ts';
import {
  deleteOrphanedRideUploads,
  findRideUpload,
  insertRideUpload,
} from '#mobile/lib/database/rideUploads.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';
import type { ProfileService } from '#mobile/lib/services/profile.ts';

import { loadCelebrations, type Celebrations } from './celebrations.ts';
import { prepareRideUpload, type FinishedRide } from './prepareRideUpload.ts';
import { registerRideQueues, type RideQueues } from './rideQueues.ts';

/** The rider's finished rides. Each write resolves once it is stored on the phone, also offline. */
export interface RideService extends RideQueues {
  celebrations: Celebrations;
  /** Saving an id again changes nothing. */
  saveRide: (ride: FinishedRide) => Promise<void>;
  renameRide: (rideId: string, title: string | null) => Promise<void>;
  deleteRide: (rideId: string) => Promise<void>;
  /** Sends the ride's failed writes again. */
  retrySync: (rideId: string) => Promise<void>;
  /** Reads an unsent ride from the phone and any other from the server. */
  loadSeries: (rideId: string) => Promise<RideSeries>;
}

function getQueueKey(rideId: string): string {
  return `ride:${rideId}`;
}

export async function loadRideService(
  context: AccountContext,
  { profile }: { profile: ProfileService },
): Promise<RideService> {
  const { api, database, outbox } = context;
  const celebrations = await loadCelebrations(context);
  const queues = registerRideQueues(context, celebrations);
  await deleteOrphanedRideUploads(database);

  function listRideEntries(rideId: string): OutboxEntry[] {
    return outbox.listEntries(getQueueKey(rideId));
  }

  async function saveRide(finishedRide: FinishedRide): Promise<void> {
    const { id } = finishedRide;
    if (listRideEntries(id).length > 0) {
      return;
    }
    const { ride, ...upload } = prepareRideUpload(finishedRide, profile.user.getState());
    await insertRideUpload(database, id, upload);
    await queues.uploadQueue.enqueue({ id, queueKey: getQueueKey(id), payload: ride });
  }

  function renameRide(id: string, title: string | null): Promise<void> {
    return queues.renameQueue.enqueue({
      id: randomUUID(),
      queueKey: getQueueKey(id),
      payload: { id, title },
    });
  }

  async function deleteRide(id: string): Promise<void> {
    const obsoleteEntries = listRideEntries(id);
    // An unconfirmed upload may have arrived, so the deletion is always sent.
    await queues.deletionQueue.enqueue({
      id: randomUUID(),
      queueKey: getQueueKey(id),
      payload: { id },
    });
    await outbox.discardEntries(obsoleteEntries);
  }

  async function retrySync(rideId: string): Promise<void> {
    for (const entry of listRideEntries(rideId)) {
      await outbox.retryEntry(entry.id);
    }
  }

  async function loadSeries(rideId: string): Promise<RideSeries> {
    const upload = await findRideUpload(database, rideId);
    return upload?.series ?? fetchRideSeries(api, rideId);
  }

  return { ...queues, celebrations, saveRide, renameRide, deleteRide, retrySync, loadSeries };
}
