import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged, so that positions stay out of the write-ahead log, its archives and replicas.
    -- The foreign keys delete a position when its rider leaves the team or signs out.
    create unlogged table live_positions (
      user_id uuid primary key references memberships on delete cascade,
      session_id uuid not null references sessions on delete cascade,
      team_id uuid not null,
      share_id uuid not null,
      position jsonb,
      recorded_at timestamptz not null
    );
    create index on live_positions (team_id);
    create index on live_positions (session_id);

    -- Keeps a delayed request from restoring the position of a share that has ended.
    create unlogged table ended_shares (
      user_id uuid references users on delete cascade,
      share_id uuid,
      ended_at timestamptz not null,
      primary key (user_id, share_id)
    );
  `.execute(database);
}
