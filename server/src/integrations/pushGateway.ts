import { z } from 'zod';

import {
  getScreenPath,
  type Device,
  type NotificationContent,
} from '@bunchline/core/contract/notifications.ts';
import type { Config } from '#server/config.ts';

/** gorush rejects a request with more entries. */
export const MAX_GATEWAY_DEVICE_COUNT = 100;

const REQUEST_TIMEOUT_MS = 15_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
/** gorush passes on the errors of APNs and FCM as free text. */
const INVALID_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })),
});

export interface GatewayDevice extends Device {
  id: string;
}

interface GatewayResult {
  failures: { deviceId: string; error: string; isTokenInvalid: boolean }[];
  /** Devices that gorush ignored because their platform is disabled there. */
  ignoredCount: number;
}

function createEntry(
  device: GatewayDevice,
  { title, body, data }: NotificationContent,
  applicationId: string,
): object {
  const entry = {
    notif_id: device.id,
    tokens: [device.token],
    platform: PLATFORM_CODES[device.platform],
    priority: 'high',
    sound: 'default',
    title,
    message: body,
  };
  // expo-notifications exposes only the data under `body`. The collapse id and the tags make a
  // repeated delivery replace the first. On Android, `topic` would broadcast to an FCM topic.
  return device.platform === 'ios'
    ? {
        ...entry,
        data: { body: data },
        topic: applicationId,
        collapse_id: data.sourceId,
        'thread-id': getScreenPath(data.path),
      }
    : {
        ...entry,
        data: { body: data, tag: data.path },
        android: { priority: 'high', notification: { channel_id: data.kind, tag: data.path } },
      };
}

/** Posts one notification to gorush. Throws when the gateway is unreachable or refuses the request. */
export async function postToGateway(
  config: Pick<Config, 'PUSH_GATEWAY_URL' | 'APPLICATION_ID'>,
  devices: GatewayDevice[],
  content: NotificationContent,
): Promise<GatewayResult> {
  const response = await fetch(`${config.PUSH_GATEWAY_URL}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      notifications: devices.map((device) => createEntry(device, content, config.APPLICATION_ID)),
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`PUSH_GATEWAY_URL answered with status ${response.status}`);
  }

  const { counts, logs } = responseSchema.parse(await response.json());
  return {
    ignoredCount: devices.length - counts,
    failures: logs.map(({ notif_id: deviceId, error }) => ({
      deviceId,
      error,
      isTokenInvalid: INVALID_TOKEN_PATTERN.test(error),
    })),
  };
}
