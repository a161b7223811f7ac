import type { Generated } from 'kysely';

import type { Role } from '@bunchline/core/contract/teams.ts';

export interface TeamTables {
  teams: {
    id: Generated<string>;
    name: string;
    timeZone: string;
    inviteCode: string;
    createdAt: Date;
  };
  memberships: {
    userId: string;
    teamId: string;
    role: Role;
    joinedAt: Date;
  };
}
