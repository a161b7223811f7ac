import {
  routePageSchema,
  routeSchema,
  type Route,
  type RouteSummary,
} from '@bunchline/core/contract/routes.ts';

import type { ApiClient } from './client.ts';

/** Fetches every page, so that the library can be searched offline. */
export async function fetchRoutes(api: ApiClient, cursor?: string): Promise<RouteSummary[]> {
  const page = await api.requestJson('/routes', routePageSchema, { params: { cursor } });
  return page.cursor === null
    ? page.items
    : [...page.items, ...(await fetchRoutes(api, page.cursor))];
}

export function fetchRoute(api: ApiClient, routeId: string): Promise<Route> {
  return api.requestJson(`/routes/${routeId}`, routeSchema);
}

export function updateRouteName(api: ApiClient, routeId: string, name: string): Promise<Route> {
  return api.requestJson(`/routes/${routeId}`, routeSchema, { method: 'PATCH', data: { name } });
}

export function deleteRoute(api: ApiClient, routeId: string): Promise<void> {
  return api.sendRequest(`/routes/${routeId}`, { method: 'DELETE' });
}
