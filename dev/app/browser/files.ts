import { fileAdapter, type FileAdapter } from '@bunchline/mobile/lib/native/files.ts';

const CACHE_NAME = 'files';

function getCacheKey(path: string): string {
  return `${location.origin}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function storeBlob(blob: Blob, path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob));
}

async function copyFile(sourceUri: string, path: string): Promise<void> {
  await storeBlob(await readBlob(sourceUri), path);
}

async function findFileUri(path: string): Promise<string | null> {
  const response = await caches.match(getCacheKey(path));
  return response ? URL.createObjectURL(await response.blob()) : null;
}

/** Files live in Cache Storage, which survives a reload. Sharing a file downloads it. */
export const browserFiles: FileAdapter = {
  pickFiles: fileAdapter.pickFiles,
  async describeFile(url) {
    return { uri: url, name: getFileName(url), sizeBytes: (await readBlob(url)).size };
  },
  findFileUri,
  copyFile,
  moveFile: copyFile,
  writeFile: (content, path) =>
    storeBlob(new Blob([typeof content === 'string' ? content : new Uint8Array(content)]), path),
  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(path));
  },
  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const keys = (await cache.keys()).filter(({ url }) => url.startsWith(`${getCacheKey(path)}/`));
    await Promise.all(keys.map((key) => cache.delete(key)));
  },
  async uploadFile(uri, { url, headers, method, onProgress }) {
    const body = new FormData();
    body.append('file', await readBlob(uri));
    const response = await fetch(url, { method, headers, body });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  },
  async downloadFile({ url, headers }, path) {
    const response = await fetch(url, { headers });
    if (response.ok) {
      await storeBlob(await response.blob(), path);
    }
    return response.status;
  },
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = (await findFileUri(path)) ?? '';
    link.download = getFileName(path);
    link.click();
  },
};
