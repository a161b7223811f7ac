import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Text as InlineText } from 'react-native';

import { splitMentions } from '@bunchline/core/chat/mentions.ts';
import type { Message } from '@bunchline/core/contract/messages.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useNamedUsers } from '#mobile/lib/hooks/useMemberNames.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

/** Other schemes, such as file:, stay plain text. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

export interface MessageContentProps {
  message: Message;
  /** The user's own bubbles have the `primary` fill. */
  isOwn: boolean;
  /** Content that takes touches passes a long press on to its bubble. */
  onLongPress?: () => void;
}

/** The text or caption of a message, with highlighted mentions and tappable links. */
export function MessageText({ message, isOwn, onLongPress }: MessageContentProps): ReactNode {
  const styles = useStyles();
  const { native, userId } = useAccount();
  const showError = useErrorToast();
  const mentionedUsers = useNamedUsers(message.mentions);

  function renderLinks(text: string): ReactNode {
    return tokenize(text).map((token, index) => {
      const url = token.isLink ? token.toHref('https') : '';
      if (!OPENABLE_URL_PATTERN.test(url)) {
        return token.toString();
      }
      return (
        <InlineText
          key={index}
          role="link"
          onPress={() => void native.system.openUrl(url).catch(showError)}
          onLongPress={onLongPress}
          style={[styles.link, !isOwn && styles.tinted]}
        >
          {token.toString()}
        </InlineText>
      );
    });
  }

  return (
    <Text color={isOwn ? 'onPrimary' : 'onSurface'} style={styles.text}>
      {splitMentions(message.body, mentionedUsers).map((segment, index) =>
        segment.userId === undefined ? (
          renderLinks(segment.text)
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
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: { flexShrink: 1, maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  mention: { fontWeight: '700' },
  mentionOfUser: { backgroundColor: colors.primaryContainer },
  tinted: { color: colors.primary },
}));
