export const recordingMigration = ``;
