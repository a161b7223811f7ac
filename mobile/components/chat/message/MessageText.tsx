import type { ReactNode } from 'react';
import { Text as InlineText, type StyleProp, type TextStyle } from 'react-native';

import { splitMentions } from '@bunchline/core/chat/mentions.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';
import { LinkedText } from '#mobile/components/ui/LinkedText.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

export interface MessageContentProps {
  message: Message;
  /** The user's own bubbles have the `primary` fill. */
  isOwn: boolean;
  /** Content that takes touches passes a long press on to its bubble. */
  onLongPress?: () => void;
}

interface MessageTextProps extends MessageContentProps {
  /** Inline content after the last word. */
  children?: ReactNode;
  style?: StyleProp<TextStyle>;
}

/** The text or caption of a message, with highlighted mentions and tappable links. */
export function MessageText({
  message,
  isOwn,
  onLongPress,
  children,
  style,
}: MessageTextProps): ReactNode {
  const styles = useStyles();
  const { userId } = useAccount();
  const mentionedUsers = useNamedUsers(message.mentions);

  return (
    <Text color={isOwn ? 'onPrimary' : 'onSurface'} style={style}>
      {splitMentions(message.body, mentionedUsers).map((segment, index) =>
        segment.userId === undefined ? (
          <LinkedText
            key={index}
            text={segment.text}
            linkColor={isOwn ? 'onPrimary' : 'primary'}
            onLongPress={onLongPress}
          />
        ) : (
          <InlineText
            key={index}
            style={[
              styles.mention,
              !isOwn && styles.tinted,
              !isOwn && segment.userId === userId && styles.mentionOfUser,
            ]}
          >
            {segment.text}
          </InlineText>
        ),
      )}
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mention: { fontWeight: '700' },
  mentionOfUser: { backgroundColor: colors.primaryContainer },
  tinted: { color: colors.primary },
}));
