import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Outlives the ride, so that a repeated upload cannot bring a deleted ride back.
    create table ride_ids (
      id uuid primary key,
      user_id uuid not null references users on delete cascade
    );
    create index on ride_ids (user_id);

    create table rides (
      id uuid primary key references ride_ids on delete cascade,
      user_id uuid not null references users on delete cascade,
      source text not null check (source in ('recorded', 'imported')),
      duplicate_of_id uuid references rides on delete cascade,
      is_scored boolean not null,
      title text,
      workout_id uuid,
      started_at timestamptz not null,
      time_zone text not null,
      local_date date not null,
      ftp_w integer,
      max_hr integer,
      rest_hr integer,
      duration_s integer not null,
      moving_s integer not null,
      elapsed_s integer not null,
      distance_m double precision not null,
      ascent_m double precision not null,
      max_speed_ms double precision,
      avg_power_w double precision,
      max_power_w integer,
      np_w double precision,
      avg_hr double precision,
      peak_hr integer,
      avg_cad double precision,
      intensity_factor double precision,
      tss double precision,
      tss_method text check (tss_method in ('power', 'heart_rate', 'partial_power')),
      power_zone_times_s integer[],
      hr_zone_times_s integer[],
      power_bests jsonb not null,
      points integer not null,
      is_analysis_outdated boolean not null default false
    );
    create index on rides (user_id, started_at, id);
    -- The included columns let the total points be summed from the index alone.
    create index on rides (user_id, local_date) include (points, is_scored, duplicate_of_id);
    create index on rides (duplicate_of_id) where duplicate_of_id is not null;
    create index on rides (user_id, started_at) where is_analysis_outdated;
    -- Each saved ride and profile update looks for rides that lack a setting.
    create index on rides (user_id) where ftp_w is null;
    create index on rides (user_id) where max_hr is null;
    create index on rides (user_id) where rest_hr is null;

    create view counted_rides as select * from rides where duplicate_of_id is null;
    create view scored_rides as select * from counted_rides where is_scored;

    -- Repeats rides.power_bests, so that an all-time best is an index lookup.
    create table power_bests (
      ride_id uuid not null references rides on delete cascade,
      user_id uuid not null,
      duration_s integer not null,
      watts integer not null,
      started_at timestamptz not null,
      primary key (ride_id, duration_s)
    );
    create index on power_bests (user_id, duration_s, watts desc, started_at);

    -- Holds every position, which keeps the rows of rides small and safe to show to a coach.
    create table ride_streams (
      ride_id uuid primary key references rides on delete cascade,
      arrival_number bigint generated always as identity,
      timer_intervals jsonb not null,
      power_duration_s integer not null,
      outline jsonb not null,
      stream bytea not null
    );

    -- Caches the points, levels and badges of a user's rides before end_date.
    create table score_checkpoints (
      user_id uuid primary key references users on delete cascade,
      end_date date not null,
      badge_rules text not null,
      aggregate json not null
    );

    create function delete_outdated_score_checkpoint() returns trigger
    language plpgsql as $$
    begin
      delete from score_checkpoints
      where user_id = coalesce(new.user_id, old.user_id)
        and end_date > least(new.local_date, old.local_date);
      return null;
    end
    $$;
    create trigger delete_outdated_score_checkpoint after insert or update or delete on rides
    for each row execute function delete_outdated_score_checkpoint();
  `.execute(database);
}
