import type { Generated } from 'kysely';

import type { Units } from '@bunchline/core/contract/users.ts';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string | null;
    ftpW: number | null;
    maxHr: number | null;
    restHr: number | null;
    weightKg: number | null;
    weeklyHours: number | null;
    units: Generated<Units>;
    timeZone: Generated<string>;
    autoUpload: Generated<boolean>;
    mentionEmails: Generated<boolean>;
    createdAt: Date;
  };
  signInCodes: {
    email: string;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    lastUsedAt: Date;
  };
  rateLimits: {
    key: string;
    points: number;
    /** Milliseconds since the Unix epoch. */
    expire: number | null;
  };
}
