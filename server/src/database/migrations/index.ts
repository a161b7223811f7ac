import type { Migration } from 'kysely';

import * as infrastructure from './001-infrastructure.ts';
import * as accounts from './002-accounts.ts';
import * as teams from './003-teams.ts';
import * as chat from './004-chat.ts';
import * as notifications from './005-notifications.ts';
import * as rides from './006-rides.ts';
import * as routes from './007-routes.ts';
import * as events from './008-events.ts';
import * as rideImports from './009-rideImports.ts';
import * as plans from './010-plans.ts';
import * as suggestions from './011-suggestions.ts';
import * as strava from './012-strava.ts';
import * as livePositions from './013-livePositions.ts';

/** Applied in key order. A released migration is never edited or renamed. */
export const migrations: Record<string, Migration> = {
  '001-infrastructure': infrastructure,
  '002-accounts': accounts,
  '003-teams': teams,
  '004-chat': chat,
  '005-notifications': notifications,
  '006-rides': rides,
  '007-routes': routes,
  '008-events': events,
  '009-rideImports': rideImports,
  '010-plans': plans,
  '011-suggestions': suggestions,
  '012-strava': strava,
  '013-livePositions': livePositions,
};
