import { MAX_GATEWAY_DEVICE_COUNT, postToGateway } from '#server/integrations/pushGateway.ts';
import type { Job } from '#server/jobs/job.ts';

import { addPushedDevices, deleteDevices, listPendingDevices } from './deviceQueries.ts';
import { findNotification, type NotificationKey } from './queries.ts';

/** Each attempt posts only to the devices that earlier attempts did not reach. */
export const pushToGatewayJob: Job<NotificationKey> = {
  name: 'push_to_gateway',
  // The backlog of a gateway that times out must not delay the other jobs.
  priority: 1,
  async run({ database, config, logger }, key) {
    const notification = await findNotification(database, key);
    if (!notification || !config.PUSH_GATEWAY_URL) {
      return;
    }

    const pendingDevices = await listPendingDevices(database, key);
    const retryableErrors = new Set<string>();
    while (pendingDevices.length > 0) {
      const devices = pendingDevices.splice(0, MAX_GATEWAY_DEVICE_COUNT);
      const { failures, ignoredCount } = await postToGateway(config, devices, notification);
      if (ignoredCount > 0) {
        logger.warn({ ignoredCount }, 'The push gateway ignored devices of a disabled platform');
      }

      const pushedIds = new Set(devices.map(({ id }) => id));
      const invalidIds: string[] = [];
      for (const { deviceId, error, isTokenInvalid } of failures) {
        pushedIds.delete(deviceId);
        if (isTokenInvalid) {
          invalidIds.push(deviceId);
        } else {
          retryableErrors.add(error);
        }
      }
      await addPushedDevices(database, key, [...pushedIds]);
      await deleteDevices(database, invalidIds);
    }

    if (retryableErrors.size > 0) {
      throw new Error(`The push gateway reported: ${[...retryableErrors].join('; ')}`);
    }
  },
};
