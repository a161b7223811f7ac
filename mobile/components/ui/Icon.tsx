// The package root would bundle the font of every icon family.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorToken } from '#mobile/constants/theme.ts';
import { ICON_SIZES } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorToken;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
  style?: StyleProp<TextStyle>;
}

export function Icon({
  name,
  size = 'md',
  color = 'onSurfaceVariant',
  label,
  style,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={ICON_SIZES[size]}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={style}
    />
  );
}
