import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table plans (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      rider_id uuid not null references users on delete cascade,
      coach_id uuid references users on delete set null,
      week_start date not null check (extract(isodow from week_start) = 1),
      revision_id uuid not null,
      draft_workouts jsonb,
      published_workouts jsonb,
      unique (rider_id, week_start, team_id)
    );
    create index on plans (team_id, week_start);
    create index on plans (coach_id);

    create table library_workouts (
      team_id uuid not null references teams on delete cascade,
      id uuid not null,
      title text not null,
      note text not null,
      segments jsonb not null,
      primary key (team_id, id)
    );
  `.execute(database);
}
