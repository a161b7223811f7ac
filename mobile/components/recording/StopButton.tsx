import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic } from '#mobile/components/ui/haptics.ts';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { DURATIONS_MS } from '#mobile/constants/motion.ts';
import { applyOpacity } from '#mobile/constants/theme.ts';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useConfirmation } from '#mobile/lib/hooks/useConfirmation.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

const HOLD_DURATION_MS = 1200;
const PROGRESS_OPACITY = 0.2;
/** The fill tells the rider how long to hold, so it also runs with reduced motion. */
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** A tap does nothing: the rider holds the button or, with a screen reader, confirms a dialog. */
export function StopButton({ onStop }: { onStop: () => void }): ReactNode {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function confirmStop(): void {
    requestConfirmation({
      title: t('stopConfirmation.title'),
      message: t('stopConfirmation.message'),
      confirmLabel: t('controls.stop'),
      cancelLabel: t('stopConfirmation.cancel'),
      onConfirm: onStop,
    });
  }

  return (
    <Touchable
      aria-label={t('controls.stop')}
      // A double tap arrives as this action on Android, and as onAccessibilityTap on iOS.
      accessibilityActions={[{ name: 'activate', label: t('controls.stop') }]}
      onAccessibilityAction={confirmStop}
      onAccessibilityTap={confirmStop}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, HOLD_TIMING))}
      onPressOut={() => progress.set(withTiming(0, { duration: DURATIONS_MS.exit }))}
      onLongPress={() => {
        playHaptic('heavy');
        onStop();
      }}
      style={styles.button}
    >
      <Animated.View style={[styles.progress, progressStyle]} />
      <Text
        variant="headline"
        color="error"
        align="center"
        selectable={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {t('controls.holdToStop')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.rideControl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    overflow: 'hidden',
    backgroundColor: tones.error.container,
  },
  progress: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: applyOpacity(colors.error, PROGRESS_OPACITY),
  },
}));
