import type { SqlExecutor } from './localDatabase.ts';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  operationName: string;
  /** Entries with the same key are sent in order; different keys do not wait for each other. */
  queueKey: string;
  payload: Payload;
  queuedAtMs: number;
  /** Null while the entry is pending. A failed entry stays until it is retried or discarded. */
  errorCode: string | null;
}

export async function listOutboxEntries(database: SqlExecutor): Promise<OutboxEntry[]> {
  const rows = await database.selectRows<OutboxEntry<string>>(
    `select id, operation_name as operationName, queue_key as queueKey, payload,
       queued_at_ms as queuedAtMs, error_code as errorCode
     from outbox order by position`,
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) as unknown }));
}

export function insertOutboxEntry(database: SqlExecutor, entry: OutboxEntry): Promise<void> {
  return database.executeStatement(
    `insert into outbox (id, operation_name, queue_key, payload, queued_at_ms)
     values (?, ?, ?, ?, ?) on conflict (id) do nothing`,
    [
      entry.id,
      entry.operationName,
      entry.queueKey,
      JSON.stringify(entry.payload),
      entry.queuedAtMs,
    ],
  );
}

export function updateOutboxEntry(database: SqlExecutor, entry: OutboxEntry): Promise<void> {
  return database.executeStatement(
    'update outbox set queued_at_ms = ?, error_code = ? where id = ?',
    [entry.queuedAtMs, entry.errorCode, entry.id],
  );
}

export function deleteOutboxEntry(database: SqlExecutor, id: string): Promise<void> {
  return database.executeStatement('delete from outbox where id = ?', [id]);
}
