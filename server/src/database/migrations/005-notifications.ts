import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table devices (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      token text not null unique,
      platform text not null check (platform in ('ios', 'android'))
    );
    create index on devices (session_id);

    -- One row serves every recipient. A row with only the defaults marks an erased notification.
    create table notifications (
      source_id uuid not null,
      kind text not null,
      sequence_number bigint generated always as identity,
      team_id uuid references teams on delete cascade,
      user_ids uuid[] not null default '{}',
      title text not null default '',
      body text not null default '',
      path text not null default '',
      pushed_device_ids uuid[] not null default '{}',
      created_at timestamptz not null default now(),
      primary key (source_id, kind)
    );
    create index on notifications (team_id, sequence_number);
  `.execute(database);
}
