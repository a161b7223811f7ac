import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table strava_authorizations (
      user_id uuid primary key references users on delete cascade,
      state text not null,
      expires_at timestamptz not null
    );

    -- Strava's ids are text, because they can exceed 2^53.
    create table strava_connections (
      user_id uuid primary key references users on delete cascade,
      athlete_id text not null unique,
      athlete_name text not null,
      encrypted_tokens text,
      can_upload boolean not null,
      can_read boolean not null,
      shares_totals boolean not null default false
    );

    create table strava_uploads (
      ride_id uuid primary key references rides on delete cascade,
      state text not null check (state in ('pending', 'done', 'failed')),
      activity_id text,
      error_code text
    );

    create table strava_refreshes (
      user_id uuid references strava_connections on delete cascade,
      cache_key text,
      requested_at timestamptz not null,
      is_pending boolean not null,
      error_code text,
      primary key (user_id, cache_key)
    );

    create table strava_monthly_totals (
      user_id uuid references strava_connections on delete cascade,
      month text,
      ride_count integer not null,
      distance_m double precision not null,
      moving_s bigint not null,
      elev_m double precision not null,
      fetched_at timestamptz not null,
      changed_at timestamptz,
      primary key (user_id, month)
    );

    create table strava_activity_caches (
      user_id uuid primary key references strava_connections on delete cascade,
      rides json not null,
      fetched_at timestamptz not null
    );

    create table strava_suspensions (
      purpose text primary key check (purpose in ('upload', 'refresh')),
      ends_at timestamptz not null
    );
  `.execute(database);
}
