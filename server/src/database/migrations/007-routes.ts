import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Outlives the route, so that a repeated upload cannot bring a deleted route back.
    create table route_ids (
      id uuid primary key,
      team_id uuid not null references teams on delete cascade
    );
    create index on route_ids (team_id);

    -- Deleting a route or its owner's account clears owner_id, which takes the route out of the
    -- library. The row remains as the course of its events, and a job erases it after the last.
    create table routes (
      id uuid primary key references route_ids on delete cascade,
      team_id uuid not null references teams on delete cascade,
      owner_id uuid references users on delete set null,
      name text not null,
      created_at timestamptz not null,
      point_count integer not null,
      distance_m double precision not null,
      ascent_m double precision,
      max_grade_pct double precision,
      outline json not null,
      geometry json not null,
      stream bytea not null
    );
    create index on routes (team_id, created_at);
    create index on routes (owner_id);
  `.execute(database);
}
