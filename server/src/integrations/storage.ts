import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import type { Config } from '#server/config.ts';

export async function createStorage(config: Config): Promise<Disk> {
  if (config.MEDIA_DIRECTORY) {
    return new Disk(new FSDriver({ location: config.MEDIA_DIRECTORY, visibility: 'private' }));
  }
  if (!config.S3_BUCKET || !config.S3_ACCESS_KEY_ID || !config.S3_SECRET_ACCESS_KEY) {
    throw new Error('Neither MEDIA_DIRECTORY nor the S3_* variables are set');
  }

  // The AWS SDK takes tens of megabytes of memory, so it is loaded only when it is configured.
  const { S3Driver } = await import('flydrive/drivers/s3');
  return new Disk(
    new S3Driver({
      bucket: config.S3_BUCKET,
      region: config.S3_REGION,
      endpoint: config.S3_ENDPOINT,
      forcePathStyle: config.S3_ENDPOINT !== undefined,
      credentials: {
        accessKeyId: config.S3_ACCESS_KEY_ID,
        secretAccessKey: config.S3_SECRET_ACCESS_KEY,
      },
      visibility: 'private',
      supportsACL: false,
    }),
  );
}
