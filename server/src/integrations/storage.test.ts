import { expect, test } from 'vitest';

import { createStorage } from './storage.ts';

test('a MEDIA_DIRECTORY that is a file is rejected by name', async () => {
  await expect(createStorage({ MEDIA_DIRECTORY: import.meta.filename })).rejects.toThrow(
    /^MEDIA_DIRECTORY .* is not a writable directory/,
  );
});
