import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { createZipStream } from './zip.ts';

const ENTRY_BYTES = 1024 * 1024;

/** Reads `byteCount` bytes of an endless archive of incompressible entries, then closes it. */
async function readEndlessArchive(byteCount) {
  const source = { entryCount: 0, isClosed: false };
  async function* generateEntries() {
    try {
      for (;;) {
        source.entryCount += 1;
        yield { path: `${source.entryCount}.bin`, content: randomBytes(ENTRY_BYTES) };
      }
    } finally {
      source.isClosed = true;
    }
  }

  let readByteCount = 0;
  for await (const chunk of createZipStream(generateEntries())) {
    readByteCount += chunk.length;
    if (readByteCount >= byteCount) {
      break;
    }
  }
  return source;
}

test('requests entries no faster than the archive is read', async () => {
  const source = await readEndlessArchive(3 * ENTRY_BYTES);

  expect(source.entryCount).toBeLessThanOrEqual(5);
});

test('closes the source when the reader stops', async () => {
  const source = await readEndlessArchive(1);

  await expect.poll(() => source.isClosed).toBe(true);
});

test("fails when an entry's content fails", async () => {
  async function* generateContent() {
    yield 'first chunk';
    throw new Error('Connection lost');
  }
  async function* generateEntries() {
    yield { path: 'rows.json', content: generateContent() };
  }

  await expect(buffer(createZipStream(generateEntries()))).rejects.toThrow('Connection lost');
});
