import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorToken } from '#mobile/constants/theme.ts';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const isLarge = typography.fontSize >= TYPOGRAPHY.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.default}
      style={[
        typography,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
