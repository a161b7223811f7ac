import { MAX_IMAGE_SIDE_PX } from '@bunchline/core/contract/media.ts';
import { AppError } from '#mobile/lib/errors.ts';
import type { AudioAdapter } from '#mobile/lib/native/audio.ts';
import type { FileAdapter } from '#mobile/lib/native/files.ts';
import type { PhotoAdapter } from '#mobile/lib/native/photos.ts';
import type { AccountLifecycle } from '#mobile/lib/services/account/lifecycle.ts';

import {
  createMediaFiles,
  type MediaDraft,
  type MediaFiles,
  type MediaFilesContext,
} from './mediaFiles.ts';
import { createVoicePlayer, type VoicePlayer } from './voicePlayer.ts';

/** The voice messages and photos of the chats. */
export interface MediaService extends MediaFiles {
  player: VoicePlayer;
  /** `uri` is a photo from the library. */
  createImageDraft: (uri: string) => Promise<MediaDraft>;
}

interface MediaContext extends MediaFilesContext {
  native: { audio: AudioAdapter; files: FileAdapter; photos: PhotoAdapter };
  lifecycle: AccountLifecycle;
}

export function createMediaService(context: MediaContext): MediaService {
  const { native, lifecycle } = context;
  const mediaFiles = createMediaFiles(context);
  const player = createVoicePlayer(native.audio, mediaFiles);

  lifecycle.onClose(player.stopPlayback);
  lifecycle.onTeamLeft(player.stopPlayback);
  lifecycle.onTeamLeft(mediaFiles.eraseAllMedia);

  return {
    ...mediaFiles,
    player,
    async createImageDraft(uri) {
      const { uri: jpegUri, ...size } = await native.photos
        .convertToJpeg(uri, MAX_IMAGE_SIDE_PX)
        .catch((error: unknown) => {
          throw new AppError('photo_unreadable', String(error));
        });
      return { kind: 'image', mediaId: await mediaFiles.storeDraftFile('image', jpegUri), ...size };
    },
    async eraseMedia(message) {
      if (message.mediaPath === player.store.getState().mediaPath) {
        player.stopPlayback();
      }
      await mediaFiles.eraseMedia(message);
    },
  };
}
