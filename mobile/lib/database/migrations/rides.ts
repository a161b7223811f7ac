export const ridesMigration = `
  create table ride_uploads (
    ride_id text primary key,
    series text not null,
    body blob not null
  );
`;
