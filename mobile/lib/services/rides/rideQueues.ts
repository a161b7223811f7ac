import type { Ride } from '@bunchline/core/contract/rides.ts';
import { deleteRide, updateRideTitle, uploadRide } from '#mobile/lib/api/rides.ts';
import { deleteRideUpload, findRideUpload } from '#mobile/lib/database/rideUploads.ts';
import { getErrorCode, ignoreErrorCodes } from '#mobile/lib/errors.ts';
import type { AccountContext } from '#mobile/lib/services/account/accountContext.ts';
import type { OperationQueue } from '#mobile/lib/services/outbox/outbox.ts';

import type { Celebrations } from './celebrations.ts';
import { cacheRide, evictRide, rideKeys } from './rideCache.ts';

export interface RideQueues {
  /** The entry's id is the ride's, and its payload is the phone's own analysis. */
  uploadQueue: OperationQueue<Ride>;
  renameQueue: OperationQueue<Pick<Ride, 'id' | 'title'>>;
  deletionQueue: OperationQueue<Pick<Ride, 'id'>>;
}

export function registerRideQueues(
  { api, database, outbox, queryClient }: AccountContext,
  celebrations: Celebrations,
): RideQueues {
  const uploadQueue: RideQueues['uploadQueue'] = outbox.registerOperation({
    name: 'uploadRide',
    async send({ id }) {
      const upload = await findRideUpload(database, id);
      if (!upload) {
        // The server confirmed the ride, and the process ended before the entry was removed.
        return;
      }
      // An earlier attempt may have stored a ride that was then deleted on another phone.
      const ride = await uploadRide(api, id, upload.body).catch(ignoreErrorCodes('ride_deleted'));
      if (ride) {
        queryClient.setQueryData(rideKeys.getSeries(id), upload.series);
        cacheRide(queryClient, ride);
        celebrations.addRide(id);
      }
      await deleteRideUpload(database, id);
    },
    discard: ({ id }) => deleteRideUpload(database, id),
  });

  const renameQueue: RideQueues['renameQueue'] = outbox.registerOperation({
    name: 'renameRide',
    async send({ id, title }) {
      try {
        cacheRide(queryClient, await updateRideTitle(api, id, title));
      } catch (error) {
        // After a failed upload the entry fails too, so that both are retried together.
        const isUploaded = !uploadQueue.listEntries().some((entry) => entry.id === id);
        const isDeleted = isUploaded && getErrorCode(error) === 'not_found';
        if (!isDeleted) {
          throw error;
        }
      }
    },
  });

  const deletionQueue: RideQueues['deletionQueue'] = outbox.registerOperation({
    name: 'deleteRide',
    async send({ id }) {
      // The server does not know a ride that was deleted before its upload.
      await deleteRide(api, id).catch(ignoreErrorCodes('not_found'));
      evictRide(queryClient, id);
    },
  });

  return { uploadQueue, renameQueue, deletionQueue };
}
