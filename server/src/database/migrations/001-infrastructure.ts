import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Payloads of the Socket.IO adapter that are too large for NOTIFY. None need survive a crash.
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );

    -- The column names and their order are fixed by rate-limiter-flexible.
    create table rate_limits (
      key text primary key,
      points integer not null default 0,
      expire bigint
    );

    -- When each job runner last confirmed that it is running a long job.
    create table job_heartbeats (
      worker_id text primary key,
      recorded_at timestamptz not null
    );
  `.execute(database);
}
