import { chatMigration } from './chat.ts';
import { keyValuesMigration } from './keyValues.ts';
import { outboxMigration } from './outbox.ts';
import { recordingMigration } from './recording.ts';
import { ridesMigration } from './rides.ts';

// A migration's index is its version: append to these lists, and never edit a released entry.

export const deviceMigrations = [keyValuesMigration];

export const accountMigrations = [
  keyValuesMigration,
  outboxMigration,
  recordingMigration,
  ridesMigration,
  chatMigration,
];
