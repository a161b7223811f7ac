import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table ride_imports (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      file_name text not null,
      byte_count integer not null,
      time_zone text not null,
      status text not null check (status in ('pending', 'done')),
      created_at timestamptz not null
    );
    create index on ride_imports (user_id, created_at);

    create table ride_import_files (
      import_id uuid not null references ride_imports on delete cascade,
      file_index integer not null,
      file_name text not null,
      outcome text check (outcome in ('imported', 'duplicate', 'skipped', 'failed')),
      reason text,
      ride_id uuid,
      primary key (import_id, file_index)
    );

    create table ride_file_hashes (
      ride_id uuid primary key references rides on delete cascade,
      user_id uuid not null,
      hash bytea not null,
      unique (user_id, hash)
    );
  `.execute(database);
}
