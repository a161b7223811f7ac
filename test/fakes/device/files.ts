import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import type { FileAdapter, LocalFile } from '@bunchline/mobile/lib/native/files.ts';

const BOUNDARY = 'fake-multipart-boundary';

function encodeMultipart(name: string, content: Buffer) {
  const disposition = `Content-Disposition: form-data; name="file"; filename="${name}"`;
  return Buffer.concat([
    Buffer.from(`--${BOUNDARY}\r\n${disposition}\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** An in-memory file system whose transfers use the real network. */
export class FakeFiles implements FileAdapter {
  readonly contentsByPath = new Map<string, Buffer>();
  readonly sharedFiles: { name: string; mimeType: string; content: Buffer }[] = [];
  private selection: LocalFile[] = [];
  private containerUri = `file:///${randomUUID()}/`;

  /** Creates a file outside the app's own directories, as a picker or another app does. */
  addTemporaryFile(name: string, content: string | Uint8Array): LocalFile {
    const path = `temporary/${randomUUID()}/${name}`;
    const bytes = Buffer.from(content);
    this.contentsByPath.set(path, bytes);
    return { uri: this.containerUri + path, name, sizeBytes: bytes.length };
  }

  /** Adds a file to what the user picks next. Without one, the user cancels. */
  selectFile(name: string, content: string | Uint8Array) {
    this.selection.push(this.addTemporaryFile(name, content));
  }

  readFile(uri: string) {
    const content = this.contentsByPath.get(uri.replace(this.containerUri, ''));
    if (!content) {
      throw new Error(`No file exists at ${uri}`);
    }
    return content;
  }

  /** Invalidates every URI, as an app update does on iOS. */
  endProcess() {
    this.containerUri = `file:///${randomUUID()}/`;
  }

  async pickFiles() {
    return this.selection.splice(0);
  }

  async describeFile(uri) {
    return { uri, name: basename(uri), sizeBytes: this.readFile(uri).length };
  }

  async findFileUri(path) {
    return this.contentsByPath.has(path) ? this.containerUri + path : null;
  }

  async copyFile(sourceUri, path) {
    this.contentsByPath.set(path, this.readFile(sourceUri));
  }

  async moveFile(sourceUri, path) {
    await this.copyFile(sourceUri, path);
    await this.deleteFile(sourceUri.replace(this.containerUri, ''));
  }

  async writeFile(content, path) {
    this.contentsByPath.set(path, Buffer.from(content));
  }

  async deleteFile(path) {
    this.contentsByPath.delete(path);
  }

  async deleteDirectory(directory) {
    [...this.contentsByPath.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .forEach((path) => this.contentsByPath.delete(path));
  }

  async uploadFile(uri, { url, headers, method, onProgress }) {
    onProgress?.(0.5);
    const response = await fetch(url, {
      method,
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
      body: encodeMultipart(basename(uri), this.readFile(uri)),
    });
    onProgress?.(1);
    return { status: response.status, body: await response.text() };
  }

  async downloadFile({ url, headers }, path) {
    const response = await fetch(url, { headers });
    const content = new Uint8Array(await response.arrayBuffer());
    if (response.ok) {
      await this.writeFile(content, path);
    }
    return response.status;
  }

  async shareFile(path, mimeType) {
    const content = this.readFile(this.containerUri + path);
    this.sharedFiles.push({ name: basename(path), mimeType, content });
  }
}
