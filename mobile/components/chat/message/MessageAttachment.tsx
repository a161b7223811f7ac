import type { ReactNode } from 'react';

import { ImageContent } from '#mobile/components/media/ImageContent.tsx';
import { VoiceContent } from '#mobile/components/media/VoiceContent.tsx';

import type { MessageContentProps } from './MessageText.tsx';

/** The recording or photo of a message, if it has one. */
export function MessageAttachment({ message, isOwn, onLongPress }: MessageContentProps): ReactNode {
  const { kind, mediaPath, durationS, waveform, widthPx, heightPx } = message;
  if (mediaPath === null) {
    return null;
  }
  return kind === 'voice' ? (
    <VoiceContent
      mediaPath={mediaPath}
      durationS={durationS ?? 0}
      waveform={waveform ?? []}
      isOwn={isOwn}
      onLongPress={onLongPress}
    />
  ) : (
    <ImageContent
      mediaPath={mediaPath}
      widthPx={widthPx}
      heightPx={heightPx}
      onLongPress={onLongPress}
    />
  );
}
