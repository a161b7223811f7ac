import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table chats (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      kind text not null check (kind in ('team', 'group')),
      name text not null,
      sequence_number integer not null default 0,
      change_sequence_number integer not null default 0,
      member_ids uuid[] not null,
      muted_ids uuid[] not null default '{}',
      direct_user_ids uuid[],
      created_at timestamptz not null
    );
    create index on chats (team_id);

    -- A row outlives its chat, so that a job can still find and delete the file.
    create table chat_media (
      id uuid primary key,
      chat_id uuid references chats on delete set null,
      uploader_id uuid not null,
      kind text not null,
      content_type text not null,
      duration_s integer,
      width_px integer,
      height_px integer,
      created_at timestamptz not null
    );
    create index on chat_media (chat_id);

    -- sender_id has no foreign key because a message outlives its sender's account.
    create table messages (
      id uuid primary key,
      client_id uuid not null,
      chat_id uuid not null references chats on delete cascade,
      sender_id uuid not null,
      sequence_number integer not null,
      change_sequence_number integer not null,
      kind text not null,
      body text not null,
      mentions uuid[] not null,
      reply_to_id uuid,
      quote jsonb,
      media_id uuid references chat_media,
      duration_s integer,
      waveform smallint[],
      width_px integer,
      height_px integer,
      card jsonb,
      reactions jsonb not null,
      created_at timestamptz not null,
      edited_at timestamptz,
      deleted boolean not null,
      unique (sender_id, client_id),
      unique (chat_id, sequence_number)
    );
    create index on messages (chat_id, change_sequence_number);
    create index on messages (reply_to_id) where reply_to_id is not null;
    create unique index on messages (media_id) where media_id is not null;
    create unique index on messages ((card ->> 'id')) where kind = 'event';

    create table message_views (
      message_id uuid references messages on delete cascade,
      user_id uuid references users on delete cascade,
      viewed_at timestamptz not null,
      primary key (message_id, user_id)
    );
    create index on message_views (user_id);

    create table read_positions (
      chat_id uuid references chats on delete cascade,
      user_id uuid references users on delete cascade,
      read_sequence_number integer not null,
      viewed_sequence_number integer not null default 0,
      primary key (chat_id, user_id)
    );

    create table blocks (
      blocker_id uuid references users on delete cascade,
      blocked_id uuid references users on delete cascade,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      team_id uuid not null references teams on delete cascade,
      message_id uuid not null references messages on delete cascade,
      reporter_id uuid not null,
      reason text not null,
      comment text not null,
      reported_body text not null,
      created_at timestamptz not null,
      unique (message_id, reporter_id)
    );
    create index on reports (team_id);

    -- Numbers and inserts a message and queues its notification job. The lock on the chat row makes
    -- commit order equal sequence order and fixes the recipients. Returns null if the sender is
    -- not in the chat or session_id has ended. It is a function because PostgreSQL caches the plans
    -- of a function's statements, and planning them costs more than running them.
    create function append_message(fields json, session_id uuid, job_name text) returns json
    language plpgsql as $$
    declare
      message messages := json_populate_record(null::messages, fields);
      chat chats;
    begin
      update chats
      set sequence_number = sequence_number + 1, change_sequence_number = change_sequence_number + 1
      where id = message.chat_id
        and message.sender_id = any (member_ids)
        and (session_id is null or exists (select from sessions where sessions.id = session_id))
      returning * into chat;
      if not found then
        return null;
      end if;

      message.sequence_number := chat.sequence_number;
      message.change_sequence_number := chat.change_sequence_number;
      if not message.mentions <@ chat.member_ids then
        message.mentions := array(
          select user_id from unnest(message.mentions) user_id where user_id = any (chat.member_ids)
        );
      end if;
      insert into messages values (message.*);

      -- An event has a notification of its own.
      if message.kind <> 'event'
        and (message.mentions <> '{}' or not chat.member_ids <@ (chat.muted_ids || message.sender_id))
      then
        perform graphile_worker.add_job(job_name, json_build_object('messageId', message.id));
      end if;

      return json_build_object(
        'sequenceNumber', message.sequence_number,
        'changeSequenceNumber', message.change_sequence_number,
        'mentions', message.mentions,
        'memberIds', chat.member_ids
      );
    end
    $$;
  `.execute(database);
}
