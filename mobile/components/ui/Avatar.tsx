import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getIdentityTone, type Tone } from '#mobile/constants/theme.ts';
import { RADII } from '#mobile/constants/tokens.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';

import { Icon, type IconName } from './Icon.tsx';
import { Text } from './Text.tsx';

const AVATAR_SIZES = {
  xs: { diameter: 28, textVariant: 'tabLabel', iconSize: 'xs' },
  sm: { diameter: 36, textVariant: 'label', iconSize: 'sm' },
  md: { diameter: 48, textVariant: 'headline', iconSize: 'lg' },
  lg: { diameter: 64, textVariant: 'title', iconSize: 'xl' },
} as const;

interface CircleProps {
  size?: keyof typeof AVATAR_SIZES;
  style?: StyleProp<ViewStyle>;
}

interface AvatarProps extends CircleProps {
  name: string;
}

interface IconAvatarProps extends CircleProps {
  icon: IconName;
  tone?: Tone;
}

/** The first letters of the first and last words. A name without letters gives its first symbol. */
function getInitials(name: string): string {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [firstLetter = [...name.trim()][0] ?? '', ...otherLetters] = letters;
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

function getCircleStyle(diameter: number, backgroundColor: string): StyleProp<ViewStyle> {
  return [styles.circle, { width: diameter, height: diameter, backgroundColor }];
}

/** Initials on a colour derived from the name. Decorative: show the name beside it. */
export function Avatar({ name, size = 'sm', style }: AvatarProps): ReactNode {
  const { container, content } = getIdentityTone(useTheme(), name);
  const { diameter, textVariant } = AVATAR_SIZES[size];
  return (
    <View aria-hidden style={[getCircleStyle(diameter, container), style]}>
      <Text variant={textVariant} allowFontScaling={false} style={{ color: content }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** An icon on a tinted circle, in the sizes of `Avatar`. */
export function IconAvatar({
  icon,
  tone = 'primary',
  size = 'sm',
  style,
}: IconAvatarProps): ReactNode {
  const { container, content } = useTheme().tones[tone];
  const { diameter, iconSize } = AVATAR_SIZES[size];
  return (
    <View style={[getCircleStyle(diameter, container), style]}>
      <Icon name={icon} size={iconSize} style={{ color: content }} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
