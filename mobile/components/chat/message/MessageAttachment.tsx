import type { ReactNode } from 'react';

import { CardContent } from '#mobile/components/chat/cards/CardContent.tsx';
import { ImageContent } from '#mobile/components/media/ImageContent.tsx';
import { VoiceContent } from '#mobile/components/media/VoiceContent.tsx';

import type { MessageContentProps } from './MessageText.tsx';

/** The recording, photo or card of a message, if it has one. */
export function MessageAttachment({ message, isOwn, onLongPress }: MessageContentProps): ReactNode {
  const { kind, card, mediaPath, durationS, waveform, widthPx, heightPx } = message;
  if (card) {
    return <CardContent card={card} onLongPress={onLongPress} />;
  }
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
