import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table teams (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      time_zone text not null,
      invite_code text not null unique,
      created_at timestamptz not null
    );

    -- The primary key keeps a user in one team at a time.
    create table memberships (
      user_id uuid primary key references users on delete cascade,
      team_id uuid not null references teams on delete cascade,
      role text not null check (role in ('rider', 'coach', 'admin')),
      joined_at timestamptz not null
    );
    create index on memberships (team_id);
  `.execute(database);
}
