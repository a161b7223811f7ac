import type { Role } from '@bunchline/core/contract/teams.ts';
import type { User } from '@bunchline/core/contract/users.ts';
import type { Config } from '@bunchline/server/config.ts';
import type { Database } from '@bunchline/server/database/database.ts';
import type { FakeClock } from '@bunchline/test/fakes/clock.ts';
import type { HttpClient } from '@bunchline/test/support/httpClient.ts';

export interface SeedContext {
  apiUrl: string;
  config: Config;
  database: Database;
  /** The server's clock. A step sets it to create data in the past. */
  clock: FakeClock;
}

export interface SeedMember {
  user: User;
  token: string;
  client: HttpClient;
}

/** Holds the member of each test login under its role. */
export interface SeedTeam extends Record<Role, SeedMember> {
  id: string;
  timeZone: string;
  members: SeedMember[];
}
