import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { IDLE_PLAYER_STATE } from '#mobile/lib/services/media/voicePlayer.ts';
import { resampleWaveform } from '#mobile/lib/services/media/waveform.ts';

const BAR_COUNT = 28;
const BAR_WIDTH = 3;
const WAVEFORM_HEIGHT = 24;
const BUTTON_SIZE = 40;

interface VoiceContentProps {
  mediaPath: string;
  durationS: number | null;
  waveform: readonly number[] | null;
  /** Whether it lies on a `primary` bubble. */
  isOwn: boolean;
  onLongPress?: () => void;
}

interface WaveformProps {
  waveform: readonly number[];
  /** Between 0 and 1. */
  progress: number;
  color: string;
}

function Waveform({ waveform, progress, color }: WaveformProps): ReactNode {
  return (
    <View style={styles.waveform}>
      {resampleWaveform(waveform, BAR_COUNT).map((loudness, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: `${loudness}%`, backgroundColor: color },
            index >= progress * BAR_COUNT && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

/** The content of a voice message's bubble. A press anywhere on it plays or pauses. */
export function VoiceContent({
  mediaPath,
  durationS,
  waveform,
  isOwn,
  onLongPress,
}: VoiceContentProps): ReactNode {
  const { t } = useTranslation('media');
  const { formatClock, formatDuration } = useFormatters();
  const { colors } = useTheme();
  const { player } = useAccount().media;
  const showError = useErrorToast();
  const { status, positionS } = useStore(player.store, (state) =>
    state.mediaPath === mediaPath ? state : IDLE_PLAYER_STATE,
  );
  const action = status === 'playing' ? 'pause' : 'play';
  const fillColor = colors[isOwn ? 'onPrimary' : 'primary'];
  const iconColor = isOwn ? 'primary' : 'onPrimary';
  const lengthS = durationS ?? 0;
  const hasStarted = status === 'playing' || status === 'paused';

  return (
    <Touchable
      aria-label={t(`voice.${action}`, { duration: formatDuration(lengthS) })}
      aria-busy={status === 'loading'}
      feedback="fade"
      onPress={() => void player.togglePlayback(mediaPath).catch(showError)}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <View style={[styles.button, { backgroundColor: fillColor }]}>
        {status === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={action} color={iconColor} />
        )}
      </View>
      <View style={styles.details}>
        <Waveform
          waveform={waveform ?? []}
          progress={lengthS > 0 ? positionS / lengthS : 0}
          color={fillColor}
        />
        <Text variant="caption" color={isOwn ? 'onPrimary' : 'onSurfaceVariant'} isTabular>
          {status === 'failed' ? t('voice.failed') : formatClock(hasStarted ? positionS : lengthS)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  details: { flexShrink: 1, gap: SPACING.xxs },
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    height: WAVEFORM_HEIGHT,
  },
  bar: { flexShrink: 1, width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADII.full },
  unplayed: { opacity: 0.45 },
});
