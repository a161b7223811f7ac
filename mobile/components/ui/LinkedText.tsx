import { tokenize } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Text as InlineText, StyleSheet } from 'react-native';

import type { ColorToken } from '#mobile/constants/theme.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useServices } from '#mobile/lib/hooks/useServices.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

/** Other schemes, such as file:, stay plain text. */
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

interface LinkedTextProps {
  text: string;
  linkColor?: ColorToken;
  onLongPress?: () => void;
}

/** A user's text with tappable links. Put it inside a `Text`, whose style it inherits. */
export function LinkedText({
  text,
  linkColor = 'primary',
  onLongPress,
}: LinkedTextProps): ReactNode {
  const { colors } = useTheme();
  const { system } = useServices().native;
  const showError = useErrorToast();

  return tokenize(text).map((token, index) => {
    const url = token.isLink ? token.toHref('https') : '';
    if (!OPENABLE_URL_PATTERN.test(url)) {
      return token.toString();
    }
    return (
      <InlineText
        key={index}
        role="link"
        onPress={() => void system.openUrl(url).catch(showError)}
        onLongPress={onLongPress}
        style={[styles.link, { color: colors[linkColor] }]}
      >
        {token.toString()}
      </InlineText>
    );
  });
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
