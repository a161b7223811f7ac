import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity } from '#mobile/constants/theme.ts';
import { IS_ANDROID, RADII } from '#mobile/constants/tokens.ts';
import { createThemedStyles, useTheme } from '#mobile/lib/hooks/useTheme.ts';

const BLUR_INTENSITY = 80;
/** Keeps labels legible over any content that scrolls beneath the blur. */
const BLUR_TINT_OPACITY = 0.7;

interface GlassSurfaceProps extends ViewProps {
  radius?: number;
}

function Material({ radius }: { radius: number }): ReactNode {
  const { scheme } = useTheme();
  const styles = useStyles();
  const shape = [styles.material, { borderRadius: radius }];

  if (IS_ANDROID) {
    return <View style={[shape, styles.opaque]} />;
  }
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={scheme} style={shape} />;
  }
  return (
    <BlurView tint={scheme} intensity={BLUR_INTENSITY} style={[shape, styles.blur]}>
      <View style={styles.blurTint} />
    </BlurView>
  );
}

/**
 * The container of floating controls: Liquid Glass on iOS 26, a blur on older iOS and an opaque
 * tone on Android. Animate it with transforms only, since opacity disables the glass effect.
 */
export function GlassSurface({
  radius = RADII.full,
  style,
  children,
  ...viewProps
}: GlassSurfaceProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.surface, { borderRadius: radius }, style]}>
      <Material radius={radius} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: { isolation: 'isolate', boxShadow: shadows.floating },
  material: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
  opaque: { backgroundColor: colors.barSurface },
  blur: { overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  blurTint: { flex: 1, backgroundColor: applyOpacity(colors.barSurface, BLUR_TINT_OPACITY) },
}));
