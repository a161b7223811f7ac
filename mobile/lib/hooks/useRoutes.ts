import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Route, RouteSummary } from '@bunchline/core/contract/routes.ts';
import { fetchRoute, fetchRoutes } from '#mobile/lib/api/routes.ts';
import { getErrorCode } from '#mobile/lib/errors.ts';
import type { OutboxEntry } from '#mobile/lib/services/outbox/operation.ts';
import { applyRouteChanges } from '#mobile/lib/services/routes/pendingChanges.ts';
import { routeKeys } from '#mobile/lib/services/routes/routeCache.ts';
import type { RouteUpload } from '#mobile/lib/services/routes/routeService.ts';

import { useAccount } from './useAccount.ts';
import { useOutboxEntries } from './useOutboxEntries.ts';

interface RouteState {
  route: Route | undefined;
  query: UseQueryResult<Route>;
  /** Present while the route's file has not been accepted. */
  upload: OutboxEntry<RouteUpload> | undefined;
}

/** The team's library, newest first. */
export function useRouteList(): { routes: RouteSummary[]; query: UseQueryResult<RouteSummary[]> } {
  const account = useAccount();
  const changes = useOutboxEntries(account.routes.changeQueue);
  const query = useQuery({ queryKey: routeKeys.list, queryFn: () => fetchRoutes(account.api) });
  const routes = (query.data ?? [])
    .map((route) => applyRouteChanges(route, changes))
    .filter(({ ownerId }) => ownerId !== null)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return { routes, query };
}

/** Also loads the course of an event. A route that has loaded once is available offline. */
export function useRoute(routeId: string | null): RouteState {
  const { api, routes } = useAccount();
  const changes = useOutboxEntries(routes.changeQueue);
  const upload = useOutboxEntries(routes.uploadQueue).find(({ id }) => id === routeId);
  const query = useQuery({
    queryKey: routeKeys.getDetail(routeId),
    queryFn: routeId === null ? skipToken : () => fetchRoute(api, routeId),
    enabled: !upload,
  });

  const serverRoute = getErrorCode(query.error) === 'not_found' ? undefined : query.data;
  return { route: serverRoute && applyRouteChanges(serverRoute, changes), query, upload };
}

/** Calls `onLoad` once the route is on the phone, which for a new import follows its upload. */
export function useRouteLoad(routeId: string | null, onLoad: (route: Route) => void): RouteState {
  const state = useRoute(routeId);
  const loadedRouteId = state.route?.id;
  const reportLoad = useEffectEvent(() => {
    if (state.route) {
      onLoad(state.route);
    }
  });
  useEffect(() => reportLoad(), [loadedRouteId]);
  return state;
}
