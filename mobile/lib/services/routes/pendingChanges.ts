import type { RouteSummary } from '@bunchline/core/contract/routes.ts';
import { listPendingPayloads } from '#mobile/lib/services/outbox/entryStatus.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';

import type { RouteChange } from './routeService.ts';

/** The route as it will be once the pending changes are sent: a deleted route has no owner. */
export function applyRouteChanges<Item extends RouteSummary>(
  route: Item,
  entries: OutboxEntry<RouteChange>[],
): Item {
  return listPendingPayloads(entries)
    .filter(({ routeId }) => routeId === route.id)
    .reduce(
      (result, { type, name }) =>
        type === 'rename' ? { ...result, name } : { ...result, ownerId: null },
      route,
    );
}
