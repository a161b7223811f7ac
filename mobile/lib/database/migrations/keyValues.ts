export const keyValuesMigration = `
  create table key_values (
    namespace text not null,
    key text not null,
    value text not null,
    primary key (namespace, key)
  );
`;
