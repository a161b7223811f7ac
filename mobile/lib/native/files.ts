import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A readable file. Its `uri` is valid only while this process runs. */
export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/**
 * A location in the app's storage. Unlike a URI it stays valid when an iOS update moves the app's
 * container. The system may empty `cache/`.
 */
export type StoragePath = `${'documents' | 'cache'}/${string}`;

interface HttpTarget {
  url: string;
  headers: Record<string, string>;
}

export interface UploadOptions {
  method: 'POST' | 'PUT';
  /** `progress` is between 0 and 1. */
  onProgress?: (progress: number) => void;
}

/** A method that writes creates missing directories and replaces an existing file. */
export interface FileAdapter {
  /** Resolves with no files if the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<LocalFile[]>;
  /** `url` is a `file:` or `content:` URL that another app passed to this one. */
  describeFile: (url: string) => Promise<LocalFile>;
  findFileUri: (path: StoragePath) => Promise<string | null>;
  copyFile: (sourceUri: string, path: StoragePath) => Promise<void>;
  moveFile: (sourceUri: string, path: StoragePath) => Promise<void>;
  writeFile: (content: string | Uint8Array, path: StoragePath) => Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile: (path: StoragePath) => Promise<void>;
  deleteDirectory: (path: StoragePath) => Promise<void>;
  /** Sends the multipart field `file`. Resolves for every status. */
  uploadFile: (
    uri: string,
    request: HttpTarget & UploadOptions,
  ) => Promise<{ status: number; body: string }>;
  /** Resolves with the status. A file appears at `path` only when it is complete. */
  downloadFile: (request: HttpTarget, path: StoragePath) => Promise<number>;
  shareFile: (path: StoragePath, mimeType: string) => Promise<void>;
}

/** expo-file-system reports an error status only in this part of its message. */
const ERROR_STATUS_PATTERN = /response has status:? (\d{3})/;

function resolvePath(path: StoragePath): string {
  const [rootName, ...names] = path.split('/');
  return Paths.join(rootName === 'cache' ? Paths.cache : Paths.document, ...names);
}

function prepareDestination(path: StoragePath): File {
  const file = new File(resolvePath(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
  }
  return Promise.resolve();
}

export const fileAdapter: FileAdapter = {
  async pickFiles({ allowsMultiple }) {
    // A MIME filter leaves GPX and FIT files unselectable, so the server checks the content.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, size }) => ({
      uri,
      name,
      sizeBytes: size ?? new File(uri).size,
    }));
  },
  describeFile(url) {
    const { uri, name, size } = new File(url);
    return Promise.resolve({ uri, name, sizeBytes: size });
  },
  findFileUri(path) {
    const file = new File(resolvePath(path));
    return Promise.resolve(file.exists ? file.uri : null);
  },
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },
  writeFile(content, path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    file.write(content);
    return Promise.resolve();
  },
  deleteFile: (path) => deleteIfExists(new File(resolvePath(path))),
  deleteDirectory: (path) => deleteIfExists(new Directory(resolvePath(path))),
  uploadFile: (uri, { url, headers, method, onProgress }) =>
    new File(uri).upload(url, {
      httpMethod: method,
      headers,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // An iOS background session waits for a connection instead of failing, and blocks the outbox.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),
  async downloadFile({ url, headers }, path) {
    // Android writes to the destination as the bytes arrive.
    const partialFile = prepareDestination(`${path}.part`);
    try {
      await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    } catch (error) {
      const status = ERROR_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) {
        throw error;
      }
      return Number(status);
    }
    await fileAdapter.moveFile(partialFile.uri, path);
    return 200;
  },
  shareFile: (path, mimeType) => shareAsync(resolvePath(path), { mimeType }),
};
