import { createHttpClient, requireSuccess } from '#test/support/httpClient.ts';

import { listOperations } from './operation.ts';
import { ACCOUNT_OPERATIONS } from './tables/accounts.ts';
import { CHAT_OPERATIONS } from './tables/chat.ts';
import { COACHING_OPERATIONS } from './tables/coaching.ts';
import { RIDE_OPERATIONS } from './tables/rides.ts';
import { STRAVA_OPERATIONS, WEBHOOK_VERIFY_TOKEN } from './tables/strava.ts';

/** The server settings that the requests rely on. */
export const OPERATION_ENVIRONMENT = { STRAVA_WEBHOOK_VERIFY_TOKEN: WEBHOOK_VERIFY_TOKEN };

/** Every endpoint and socket event, with a valid request and the status that each caller gets. */
export const OPERATIONS = listOperations({
  ...CHAT_OPERATIONS,
  ...RIDE_OPERATIONS,
  ...COACHING_OPERATIONS,
  ...STRAVA_OPERATIONS,
  ...ACCOUNT_OPERATIONS,
});

/** Returns the endpoints of the server's OpenAPI document that `OPERATIONS` lacks. */
export async function listMissingEndpoints(serverUrl: string): Promise<string[]> {
  const { paths } = await requireSuccess(createHttpClient(serverUrl).get('/openapi.json'));
  const listedEndpoints = OPERATIONS.map(({ name }) => name);
  return Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replaceAll(/\{(\w+)\}/g, ':$1')}`,
      ),
    )
    .filter((endpoint) => !listedEndpoints.includes(endpoint));
}
