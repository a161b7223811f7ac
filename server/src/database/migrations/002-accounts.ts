import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text,
      ftp_w integer,
      max_hr integer,
      rest_hr integer,
      weight_kg double precision,
      weekly_hours double precision,
      units text not null default 'metric' check (units in ('metric', 'imperial')),
      time_zone text not null default 'UTC',
      auto_upload boolean not null default false,
      mention_emails boolean not null default true,
      created_at timestamptz not null
    );

    create table sign_in_codes (
      email text primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash bytea not null unique,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
  `.execute(database);
}
