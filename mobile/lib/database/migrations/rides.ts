export const ridesMigration = ``;
