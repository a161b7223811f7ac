import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { getMediaPath, type MediaKind } from '@bunchline/core/contract/media.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';
import type { FileAdapter, StoragePath } from '#mobile/lib/native/files.ts';
import type { FileService } from '#mobile/lib/services/files/fileService.ts';

/** A recording or photo that has not been sent. It is JSON, and its file survives a restart. */
export type MediaDraft =
  | { kind: 'voice'; mediaId: string; durationS: number; waveform: number[] }
  | { kind: 'image'; mediaId: string; widthPx: number; heightPx: number };

export interface MediaFiles {
  /** The progress of each running upload, between 0 and 1, by media path. */
  uploadProgress: StoreApi<Partial<Record<string, number>>>;
  /** Moves a temporary file into lasting storage, and resolves with its new media id. */
  storeDraftFile: (kind: MediaKind, uri: string) => Promise<string>;
  /** Idempotent. */
  uploadDraft: (chatId: string, draft: MediaDraft) => Promise<void>;
  /** Turns the file of a sent draft into the cached copy, so that the sender never downloads it. */
  completeDraft: (draft: MediaDraft) => Promise<void>;
  discardDraft: (draft: MediaDraft) => Promise<void>;
  /** Resolves with the URI of the cached copy, which it creates from the draft or the server. */
  loadMediaUri: (kind: MediaKind, mediaPath: string) => Promise<string>;
  /** Opens the system's share sheet for a photo that has been loaded. */
  sharePhoto: (mediaPath: string) => Promise<void>;
  /** Deletes the cached copy. `message` is the message as it was before its deletion. */
  eraseMedia: (message: Pick<Message, 'kind' | 'mediaPath'>) => Promise<void>;
  eraseAllMedia: () => Promise<void>;
}

export interface MediaFilesContext {
  native: { files: FileAdapter };
  files: FileService;
  userId: string;
}

type MediaKey = Pick<MediaDraft, 'kind' | 'mediaId'>;

/** iOS selects an audio decoder by the extension. */
const EXTENSIONS = { voice: 'm4a', image: 'jpg' };

function parseMediaKey(kind: MediaKind, mediaPath: string): MediaKey {
  return { kind, mediaId: mediaPath.slice(mediaPath.lastIndexOf('/') + 1) };
}

export function createMediaFiles({ native, files, userId }: MediaFilesContext): MediaFiles {
  const uploadProgress = createStore<Partial<Record<string, number>>>(() => ({}));
  const mutexesByMediaId = new Map<string, Mutex>();

  function getPath(root: 'documents' | 'cache', { kind, mediaId }: MediaKey): StoragePath {
    return `${root}/${userId}/media/${mediaId}.${EXTENSIONS[kind]}`;
  }

  /**
   * Copies a draft to the cache, where its URI does not change when it is sent. Resolves with null
   * if the phone has no copy.
   */
  async function ensureCachedCopy(key: MediaKey): Promise<string | null> {
    const cachePath = getPath('cache', key);
    const cachedUri = await native.files.findFileUri(cachePath);
    const draftUri = await native.files.findFileUri(getPath('documents', key));
    if (cachedUri !== null || draftUri === null) {
      return cachedUri;
    }
    await native.files.copyFile(draftUri, cachePath);
    return native.files.findFileUri(cachePath);
  }

  /** Keeps a file from being downloaded twice, or restored by a download after its deletion. */
  function runExclusive<Result>(
    { mediaId }: MediaKey,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const mutex = mutexesByMediaId.get(mediaId) ?? new Mutex();
    mutexesByMediaId.set(mediaId, mutex);
    return mutex.runExclusive(task);
  }

  function deleteCopies(key: MediaKey): Promise<void> {
    return runExclusive(key, async () => {
      await files.deleteFile(getPath('documents', key));
      await files.deleteFile(getPath('cache', key));
    });
  }

  return {
    uploadProgress,
    async storeDraftFile(kind, uri) {
      const mediaId = randomUUID();
      await native.files.moveFile(uri, getPath('documents', { kind, mediaId }));
      return mediaId;
    },
    async uploadDraft(chatId, draft) {
      const mediaPath = getMediaPath(chatId, draft.mediaId);
      const query =
        draft.kind === 'voice' ? `kind=voice&durationS=${draft.durationS}` : 'kind=image';
      const onProgress = (progress?: number): void =>
        uploadProgress.setState({ [mediaPath]: progress });
      // The cached copy also serves a retry that follows `completeDraft` and a crash.
      await runExclusive(draft, () => ensureCachedCopy(draft));
      onProgress(0);
      await files
        .uploadFile(getPath('cache', draft), `${mediaPath}?${query}`, {
          method: 'PUT',
          onProgress,
        })
        .finally(() => onProgress(undefined));
    },
    completeDraft: (draft) =>
      runExclusive(draft, async () => {
        await ensureCachedCopy(draft);
        await files.deleteFile(getPath('documents', draft));
      }),
    discardDraft: deleteCopies,
    loadMediaUri(kind, mediaPath) {
      const key = parseMediaKey(kind, mediaPath);
      return runExclusive(
        key,
        async () =>
          (await ensureCachedCopy(key)) ?? files.downloadFile(mediaPath, getPath('cache', key)),
      );
    },
    sharePhoto: (mediaPath) =>
      native.files.shareFile(getPath('cache', parseMediaKey('image', mediaPath)), 'image/jpeg'),
    async eraseMedia({ kind, mediaPath }) {
      if ((kind === 'voice' || kind === 'image') && mediaPath !== null) {
        await deleteCopies(parseMediaKey(kind, mediaPath));
      }
    },
    async eraseAllMedia() {
      await Promise.all([...mutexesByMediaId.values()].map((mutex) => mutex.waitForUnlock()));
      await native.files.deleteDirectory(`documents/${userId}/media`);
      await native.files.deleteDirectory(`cache/${userId}/media`);
    },
  };
}
