import type { Generated } from 'kysely';

import type { Device, NotificationKind } from '@bunchline/core/contract/notifications.ts';

export interface NotificationTables {
  devices: {
    id: Generated<string>;
    sessionId: string;
    token: string;
    platform: Device['platform'];
  };
  notifications: {
    sourceId: string;
    kind: NotificationKind;
    sequenceNumber: Generated<number>;
    /** Null once the notification is erased. */
    teamId: string | null;
    userIds: Generated<string[]>;
    title: Generated<string>;
    body: Generated<string>;
    path: Generated<string>;
    /** The devices for which the gateway has accepted the notification. */
    pushedDeviceIds: Generated<string[]>;
    createdAt: Generated<Date>;
  };
}
