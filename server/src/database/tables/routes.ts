import type { JSONColumnType } from 'kysely';

import type { Route, RouteSummary } from '@bunchline/core/contract/routes.ts';

export interface RouteTables {
  /** Every id that was ever imported. */
  routeIds: {
    id: string;
    teamId: string;
  };
  routes: Omit<RouteSummary, 'createdAt' | 'outline'> & {
    createdAt: Date;
    outline: JSONColumnType<RouteSummary['outline']>;
    geometry: JSONColumnType<Omit<Route, keyof RouteSummary>>;
    /** Every point of the file, for export. */
    stream: Uint8Array;
  };
}
