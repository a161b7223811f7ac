export const chatMigration = `
  create table chats (
    id text primary key,
    details text not null,
    cursor integer not null,
    read_sequence_number integer not null,
    viewed_sequence_number integer not null
  );

  create table messages (
    chat_id text not null references chats on delete cascade,
    sequence_number integer not null,
    id text not null unique,
    change_sequence_number integer not null,
    sender_id text not null,
    deleted integer not null,
    is_viewed integer not null default 0,
    content text not null,
    primary key (chat_id, sequence_number)
  );
`;
