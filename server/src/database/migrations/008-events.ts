import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Outlives the event, so that a repeated request cannot bring a deleted event back.
    create table event_ids (
      id uuid primary key,
      team_id uuid not null references teams on delete cascade
    );
    create index on event_ids (team_id);

    create table events (
      id uuid primary key references event_ids on delete cascade,
      team_id uuid not null references teams on delete cascade,
      kind text not null check (kind in ('race', 'group_ride')),
      name text not null,
      date date not null,
      start_time text,
      location text not null,
      notes text not null,
      route_id uuid references routes
    );
    create index on events (team_id, date);
    create index on events (route_id);

    -- It references the membership, so that leaving the team withdraws every answer.
    create table event_rsvps (
      event_id uuid references events on delete cascade,
      user_id uuid references memberships on delete cascade,
      status text not null check (status in ('going', 'maybe', 'no')),
      answered_at timestamptz not null,
      primary key (event_id, user_id)
    );
    create index on event_rsvps (user_id);
  `.execute(database);
}
