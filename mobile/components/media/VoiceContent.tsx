import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { Touchable } from '#mobile/components/ui/Touchable.tsx';
import type { ColorToken } from '#mobile/constants/theme.ts';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useErrorToast } from '#mobile/lib/hooks/useErrorToast.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { useTheme } from '#mobile/lib/hooks/useTheme.ts';
import { IDLE_PLAYER_STATE } from '#mobile/lib/services/media/voicePlayer.ts';

import { SeekableWaveform, Waveform } from './Waveform.tsx';

const MAX_WIDTH = 244;

function RateButton({ color }: { color: ColorToken }): ReactNode {
  const { t } = useTranslation('media');
  const { player } = useAccount().media;
  const rate = useStore(player.rate);
  return (
    <Touchable
      aria-label={t('voice.rateLabel', { rate })}
      feedback="fade"
      haptic="selection"
      onPress={player.selectNextRate}
      style={styles.circle}
    >
      <Text variant="label" color={color} isTabular allowFontScaling={false}>
        {t('voice.rate', { rate })}
      </Text>
    </Touchable>
  );
}

interface VoiceContentProps {
  mediaPath: string;
  durationS: number;
  waveform: readonly number[];
  /** Whether it lies on a `primary` bubble. */
  isOwn: boolean;
  onLongPress?: () => void;
}

/** The content of a voice message's bubble. Its waveform starts the playback, and then seeks in it. */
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
  const fillColor = isOwn ? 'onPrimary' : 'primary';
  const iconColor = isOwn ? 'primary' : 'onPrimary';
  const hasStarted = status === 'playing' || status === 'paused';
  const waveformProps = {
    waveform,
    progress: durationS > 0 ? positionS / durationS : 0,
    color: colors[fillColor],
  };

  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <Touchable
          aria-label={t(`voice.${action}`, { duration: formatDuration(durationS) })}
          aria-busy={status === 'loading'}
          feedback="fade"
          onPress={() => void player.togglePlayback(mediaPath).catch(showError)}
          onLongPress={onLongPress}
          style={[styles.row, !hasStarted && styles.fill]}
        >
          <View style={[styles.circle, styles.playIcon, { backgroundColor: colors[fillColor] }]}>
            {status === 'loading' ? (
              <ActivityIndicator aria-hidden color={colors[iconColor]} />
            ) : (
              <Icon name={action} color={iconColor} />
            )}
          </View>
          {!hasStarted && <Waveform {...waveformProps} />}
        </Touchable>
        {hasStarted && (
          <>
            <SeekableWaveform
              {...waveformProps}
              onSeek={(progress) => void player.seekTo(progress * durationS).catch(showError)}
            />
            <RateButton color={fillColor} />
          </>
        )}
      </View>
      <Text
        variant="caption"
        color={isOwn ? 'onPrimary' : 'onSurfaceTertiary'}
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.time}
      >
        {status === 'failed' ? t('voice.failed') : formatClock(hasStarted ? positionS : durationS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: MAX_WIDTH,
    maxWidth: '100%',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  playIcon: { marginRight: SPACING.sm },
  time: {
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xxs,
    marginLeft: SIZES.touchTarget + SPACING.sm,
  },
});
