export const recordingMigration = `
  create table active_ride (
    singleton integer primary key check (singleton = 1),
    ride text not null
  );
  create table active_ride_selection (
    singleton integer primary key check (singleton = 1),
    selection text not null
  );
  create table active_ride_observations (
    t integer primary key,
    observation text not null
  );
`;
