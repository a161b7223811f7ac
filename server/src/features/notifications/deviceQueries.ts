import { sql } from 'kysely';

import type { Device } from '@bunchline/core/contract/notifications.ts';
import type { Database } from '#server/database/database.ts';
import type { GatewayDevice } from '#server/integrations/pushGateway.ts';

import type { NotificationKey } from './queries.ts';

/** Replaces the session's token. A token of another session, or another account, moves here. */
export async function upsertDevice(
  database: Database,
  sessionId: string,
  { token, platform }: Device,
): Promise<void> {
  await database
    .with('replaced', (query) =>
      query.deleteFrom('devices').where('sessionId', '=', sessionId).where('token', '!=', token),
    )
    .insertInto('devices')
    .values({ sessionId, token, platform })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform }))
    .execute();
}

export async function hasDevice(database: Database, sessionId: string): Promise<boolean> {
  const device = await database
    .selectFrom('devices')
    .select('id')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return device !== undefined;
}

export async function deleteDevices(database: Database, deviceIds: string[]): Promise<void> {
  if (deviceIds.length > 0) {
    await database.deleteFrom('devices').where('id', 'in', deviceIds).execute();
  }
}

/** The devices that lack the notification, of the recipients who are still in its team. */
export function listPendingDevices(
  database: Database,
  { sourceId, kind }: NotificationKey,
): Promise<GatewayDevice[]> {
  return database
    .selectFrom('notifications')
    .innerJoin('memberships', 'memberships.teamId', 'notifications.teamId')
    .innerJoin('sessions', 'sessions.userId', 'memberships.userId')
    .innerJoin('devices', 'devices.sessionId', 'sessions.id')
    .select(['devices.id', 'devices.token', 'devices.platform'])
    .where('sourceId', '=', sourceId)
    .where('kind', '=', kind)
    .where(sql<boolean>`memberships.user_id = any(user_ids)`)
    .where(sql<boolean>`devices.id != all(pushed_device_ids)`)
    .execute();
}

export async function addPushedDevices(
  database: Database,
  { sourceId, kind }: NotificationKey,
  deviceIds: string[],
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ pushedDeviceIds: sql`pushed_device_ids || ${deviceIds}::uuid[]` })
    .where('sourceId', '=', sourceId)
    .where('kind', '=', kind)
    .execute();
}
