import type { AccountTables } from './accounts.ts';
import type { ChatTables } from './chat.ts';
import type { NotificationTables } from './notifications.ts';
import type { RideTables } from './rides.ts';
import type { TeamTables } from './teams.ts';

export interface Tables
  extends AccountTables, TeamTables, ChatTables, NotificationTables, RideTables {}
