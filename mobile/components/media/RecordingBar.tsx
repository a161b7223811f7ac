import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { VOICE_DURATION_S } from '@bunchline/core/contract/media.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { IconButton } from '#mobile/components/ui/IconButton.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import type { VoiceRecorder } from '#mobile/lib/services/media/voiceRecorder.ts';

interface RecordingBarProps {
  recorder: VoiceRecorder;
  isHeld: boolean;
  /** From 0 at the button to 1 where the slide cancels the recording. */
  slideProgress: SharedValue<number>;
  onDiscard: () => void;
}

/** Covers its parent, leaving room for the record button at the end. */
export function RecordingBar({
  recorder,
  isHeld,
  slideProgress,
  onDiscard,
}: RecordingBarProps): ReactNode {
  const { t } = useTranslation('media');
  const { formatClock } = useFormatters();
  const styles = useStyles();
  const isRecording = useStore(recorder.store, (state) => state.status === 'recording');
  const durationS = useStore(recorder.store, (state) => Math.floor(state.durationS));
  const stopReason = durationS >= VOICE_DURATION_S.max ? 'limitReached' : 'stopped';
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - slideProgress.get(),
    transform: [{ translateX: -SPACING.xxxl * slideProgress.get() }],
  }));

  return (
    <View style={styles.bar}>
      {!isHeld && (
        <IconButton
          icon="trash-outline"
          label={t('recorder.discard')}
          variant="plain"
          onPress={onDiscard}
        />
      )}
      <View style={[styles.timer, isHeld && styles.indented]}>
        {isRecording && <View style={styles.indicator} />}
        <Text role="timer" variant="bodyStrong" isTabular>
          {formatClock(durationS)}
        </Text>
      </View>
      {isHeld && isRecording ? (
        <Animated.View style={[styles.hint, slideStyle]}>
          <Icon name="chevron-back" size="sm" />
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
            {t('recorder.slideToCancel')}
          </Text>
        </Animated.View>
      ) : (
        <Text
          aria-live="polite"
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.status}
        >
          {t(`recorder.${isRecording ? 'recording' : stopReason}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SIZES.touchTarget + GUTTER,
    borderRadius: RADII.full,
    backgroundColor: colors.fieldContainer,
  },
  timer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  indented: { marginLeft: GUTTER },
  indicator: { width: 10, height: 10, borderRadius: RADII.full, backgroundColor: colors.error },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  status: { flex: 1 },
}));
