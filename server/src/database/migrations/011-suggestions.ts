import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table suggestions (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      request_date date not null,
      date date not null,
      title text not null,
      text text not null,
      basis jsonb not null
    );
    create index on suggestions (user_id, sequence_number);
    create index on suggestions (user_id, request_date);
  `.execute(database);
}
