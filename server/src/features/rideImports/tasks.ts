export const rideImportTasks = {};
