import type { QueryClient } from '@tanstack/react-query';

import {
  routeSummarySchema,
  type Route,
  type RouteSummary,
} from '@bunchline/core/contract/routes.ts';

export const routeKeys = {
  list: ['routes', 'list'] as const,
  getDetail: (routeId: string | null) => ['routes', 'detail', routeId] as const,
};

/** Puts `replacements` at the start of the cached list. Readers sort. */
function replaceListedRoute(
  queryClient: QueryClient,
  routeId: string,
  replacements: RouteSummary[],
): void {
  queryClient.setQueryData<RouteSummary[]>(
    routeKeys.list,
    (routes) => routes && [...replacements, ...routes.filter(({ id }) => id !== routeId)],
  );
  // This also cancels a fetch in progress, whose reply would predate the change.
  void queryClient.invalidateQueries({ queryKey: ['routes'] });
}

export function cacheRoute(queryClient: QueryClient, route: Route): void {
  queryClient.setQueryData(routeKeys.getDetail(route.id), route);
  replaceListedRoute(queryClient, route.id, [routeSummarySchema.parse(route)]);
}

/** Keeps the route's detail, which may be the course of an event. */
export function unlistRoute(queryClient: QueryClient, routeId: string): void {
  replaceListedRoute(queryClient, routeId, []);
}
