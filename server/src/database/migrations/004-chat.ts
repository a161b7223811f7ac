import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table chats (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      kind text not null check (kind in ('team', 'group')),
      name text not null,
      member_ids uuid[] not null
    );
    create index on chats (team_id);
  `.execute(database);
}
