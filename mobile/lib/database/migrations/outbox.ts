export const outboxMigration = `
  create table outbox (
    position integer primary key,
    id text not null unique,
    operation_name text not null,
    queue_key text not null,
    payload text not null,
    queued_at_ms integer not null,
    error_code text
  );
`;
