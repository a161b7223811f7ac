import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { IS_ANDROID, MAX_FONT_SCALE, TYPOGRAPHY } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input with the theme's text, cursor and keyboard, and no frame or label. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      cursorColor={colors.primary}
      // Android draws this colour opaque behind the selected text.
      selectionColor={IS_ANDROID ? colors.barIndicator : colors.primary}
      selectionHandleColor={colors.primary}
      placeholderTextColor={colors.onSurfaceTertiary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      {...inputProps}
      style={[{ minWidth: 0, fontSize: TYPOGRAPHY.body.fontSize, color: colors.onSurface }, style]}
    />
  );
}
