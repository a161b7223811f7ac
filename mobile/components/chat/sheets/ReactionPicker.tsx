import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { GUTTER, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const EMOJIS = '👍 ❤️ 😂 💪 🔥 👏 😮 😢 🙏 🎉 🚴 ☕ 🍰 🏆 ⛰️ 🌧️ 🥵 🥶 👀 🤔 ✅ 👎'.split(' ');

interface ReactionPickerProps {
  selectedEmoji: string | undefined;
  /** Picking the selected emoji again gives null. */
  onPick: (emoji: string | null) => void;
}

export function ReactionPicker({ selectedEmoji, onPick }: ReactionPickerProps): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.content}
    >
      {EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={t('actions.react', { emoji })}
          aria-selected={emoji === selectedEmoji}
          feedback="fade"
          haptic="selection"
          onPress={() => onPick(emoji === selectedEmoji ? null : emoji)}
          style={[styles.button, emoji === selectedEmoji && styles.selected]}
        >
          <Text variant="title" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.listRow,
    height: SIZES.listRow,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceContainerHigh,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
