import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '@bunchline/core/contract/messages.ts';
import { QuoteBlock } from '#mobile/components/chat/message/QuoteBlock.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

interface ComposerBannerProps {
  quote: Quote;
  title?: string;
  cancelLabel: string;
  onCancel: () => void;
}

/** The message that is being answered or edited. */
export function ComposerBanner({
  quote,
  title,
  cancelLabel,
  onCancel,
}: ComposerBannerProps): ReactNode {
  return (
    <View style={styles.banner}>
      <View style={styles.quote}>
        <QuoteBlock quote={quote} title={title} lineCount={1} />
      </View>
      <IconButton icon="close" label={cancelLabel} variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  quote: { flex: 1, paddingLeft: SPACING.sm },
});
