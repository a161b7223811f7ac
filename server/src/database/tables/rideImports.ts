import type {
  ImportOutcome,
  ImportReason,
  RideImport,
} from '@bunchline/core/contract/rideImports.ts';

export interface RideImportTables {
  rideImports: Pick<RideImport, 'id' | 'fileName' | 'status'> & {
    userId: string;
    byteCount: number;
    timeZone: string;
    createdAt: Date;
  };
  rideImportFiles: {
    importId: string;
    fileIndex: number;
    fileName: string;
    /** Null until the file is processed. */
    outcome: ImportOutcome | null;
    reason: ImportReason | null;
    /** The ride that holds the file's data, which may be a duplicate or deleted by now. */
    rideId: string | null;
  };
  rideFileHashes: {
    rideId: string;
    userId: string;
    /** SHA-256 of the decompressed file. */
    hash: Buffer;
  };
}
