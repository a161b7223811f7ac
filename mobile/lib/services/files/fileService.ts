import { randomUUID } from 'expo-crypto';

import type { ApiClient } from '#mobile/lib/api/client.ts';
import { AppError } from '#mobile/lib/errors.ts';
import type {
  FileAdapter,
  LocalFile,
  StoragePath,
  UploadOptions,
} from '#mobile/lib/native/files.ts';

import { createFileName } from './fileName.ts';

const MIME_TYPES = {
  fit: 'application/vnd.ant.fit',
  gpx: 'application/gpx+xml',
  txt: 'text/plain',
  zip: 'application/zip',
  zwo: 'application/octet-stream',
};

/** iOS copies a file from another app to this directory, and never deletes it. */
const IOS_INBOX_PATH = '/Documents/Inbox/';

interface SharedFileName {
  /** Any text. Characters that a file name cannot hold are removed. */
  title: string;
  extension: keyof typeof MIME_TYPES;
}

/** Transfers reject with an AppError, as the requests of an ApiClient do. */
export interface FileService {
  /** Resolves with null if the user cancels. */
  pickFile: () => Promise<LocalFile | null>;
  /** `url` is what another app passed to this one. */
  receiveFile: (url: string) => Promise<LocalFile>;
  /** Makes a copy that survives restarts and updates. Store the path in the outbox entry. */
  keepFile: (file: LocalFile) => Promise<StoragePath>;
  deleteFile: (path: StoragePath) => Promise<void>;
  /** Resolves with the JSON body of the reply. */
  uploadFile: (path: StoragePath, apiPath: string, options: UploadOptions) => Promise<unknown>;
  /** Resolves with the URI of the file. */
  downloadFile: (apiPath: string, path: StoragePath) => Promise<string>;
  shareDownload: (apiPath: string, name: SharedFileName) => Promise<void>;
  shareContent: (content: string | Uint8Array, name: SharedFileName) => Promise<void>;
  /** Erases every file of the account. */
  deleteAllFiles: () => Promise<void>;
}

/** A proxy may reply with HTML, which the ApiClient reports by its status. */
function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

export function createFileService(
  adapter: FileAdapter,
  api: ApiClient,
  userId: string,
): FileService {
  async function getFileUri(path: StoragePath): Promise<string> {
    const uri = await adapter.findFileUri(path);
    if (uri === null) {
      throw new AppError('file_missing', `No file exists at ${path}`);
    }
    return uri;
  }

  async function receiveFile(url: string): Promise<LocalFile> {
    try {
      const file = await adapter.describeFile(url);
      if (!url.startsWith('file:') || !url.includes(IOS_INBOX_PATH)) {
        return file;
      }
      const path: StoragePath = `cache/${userId}/received/${randomUUID()}`;
      await adapter.moveFile(file.uri, path);
      return { ...file, uri: await getFileUri(path) };
    } catch (error) {
      throw new AppError('file_unreadable', `Cannot receive ${url}: ${String(error)}`);
    }
  }

  async function downloadFile(apiPath: string, path: StoragePath): Promise<string> {
    await api.sendWithTransport(apiPath, async (url, headers) => {
      const status = await adapter.downloadFile({ url, headers }, path);
      if (status >= 400 && status < 500) {
        // A native download drops the error body. An ordinary request rejects with its code.
        await api.sendRequest(apiPath, { method: 'GET' });
      }
      return { status, data: null };
    });
    return getFileUri(path);
  }

  async function shareNewFile(
    { title, extension }: SharedFileName,
    createFile: (path: StoragePath) => Promise<unknown>,
  ): Promise<void> {
    // The receiving app may read a file after the share sheet closes, so the next share deletes it.
    const directory: StoragePath = `cache/${userId}/shared`;
    await adapter.deleteDirectory(directory);
    const path: StoragePath = `${directory}/${createFileName(title, extension)}`;
    await createFile(path);
    await adapter.shareFile(path, MIME_TYPES[extension]);
  }

  return {
    async pickFile() {
      const [file] = await adapter.pickFiles({ allowsMultiple: false });
      return file ?? null;
    },
    receiveFile,
    async keepFile({ uri }) {
      const path: StoragePath = `documents/${userId}/outbox/${randomUUID()}`;
      await adapter.copyFile(uri, path).catch((error: unknown) => {
        throw new AppError('file_unreadable', `Cannot copy ${uri}: ${String(error)}`);
      });
      return path;
    },
    deleteFile: (path) => adapter.deleteFile(path),
    async uploadFile(path, apiPath, options) {
      const uri = await getFileUri(path);
      return api.sendWithTransport(apiPath, async (url, headers) => {
        const { status, body } = await adapter.uploadFile(uri, { ...options, url, headers });
        return { status, data: parseResponseBody(body) };
      });
    },
    downloadFile,
    shareDownload: (apiPath, name) => shareNewFile(name, (path) => downloadFile(apiPath, path)),
    shareContent: (content, name) => shareNewFile(name, (path) => adapter.writeFile(content, path)),
    async deleteAllFiles() {
      await adapter.deleteDirectory(`documents/${userId}`);
      await adapter.deleteDirectory(`cache/${userId}`);
    },
  };
}
