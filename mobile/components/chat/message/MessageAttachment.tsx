import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageContent } from '#mobile/components/media/ImageContent.tsx';
import { VoiceContent } from '#mobile/components/media/VoiceContent.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

import type { MessageContentProps } from './MessageText.tsx';

function renderContent({ message, isOwn, onLongPress }: MessageContentProps): ReactNode {
  const { mediaPath, durationS, waveform, widthPx, heightPx } = message;
  switch (message.kind) {
    case 'text':
      return null;
    case 'voice':
      return (
        mediaPath !== null && (
          <VoiceContent
            mediaPath={mediaPath}
            durationS={durationS}
            waveform={waveform}
            isOwn={isOwn}
            onLongPress={onLongPress}
          />
        )
      );
    case 'image':
      return (
        mediaPath !== null && (
          <ImageContent
            mediaPath={mediaPath}
            widthPx={widthPx}
            heightPx={heightPx}
            onLongPress={onLongPress}
          />
        )
      );
  }
}

/** What a message of each kind shows above its text. */
export function MessageAttachment(props: MessageContentProps): ReactNode {
  const content = renderContent(props);
  return content ? <View style={styles.attachment}>{content}</View> : null;
}

const styles = StyleSheet.create({
  attachment: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
