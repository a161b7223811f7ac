import type { AccountTables } from './accounts.ts';
import type { ChatTables } from './chat.ts';
import type { EventTables } from './events.ts';
import type { LivePositionTables } from './livePositions.ts';
import type { NotificationTables } from './notifications.ts';
import type { PlanTables } from './plans.ts';
import type { RideImportTables } from './rideImports.ts';
import type { RideTables } from './rides.ts';
import type { RouteTables } from './routes.ts';
import type { StravaTables } from './strava.ts';
import type { SuggestionTables } from './suggestions.ts';
import type { TeamTables } from './teams.ts';

export interface Tables
  extends
    AccountTables,
    TeamTables,
    ChatTables,
    NotificationTables,
    RideTables,
    RouteTables,
    EventTables,
    RideImportTables,
    PlanTables,
    SuggestionTables,
    StravaTables,
    LivePositionTables {}
