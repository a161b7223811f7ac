import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { createScrubGesture } from '#mobile/components/charts/createScrubGesture.ts';
import { RADII, SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { resampleWaveform } from '#mobile/lib/services/media/waveform.ts';

const BAR_COUNT = 28;
const BAR_WIDTH = 3;
/** How far one swipe of a screen reader seeks. */
const PROGRESS_STEP = 0.1;

interface WaveformProps {
  waveform: readonly number[];
  /** Between 0 and 1. */
  progress: number;
  color: string;
}

export function Waveform({ waveform, progress, color }: WaveformProps): ReactNode {
  return (
    <View style={styles.bars}>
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

/** A waveform on which a tap or a drag seeks. */
export function SeekableWaveform({
  onSeek,
  ...waveformProps
}: WaveformProps & { onSeek: (progress: number) => void }): ReactNode {
  const { t } = useTranslation('media');
  const [width, setWidth] = useState(1);
  const { progress } = waveformProps;
  const seekToProgress = (targetProgress: number): void => onSeek(clamp(targetProgress, 0, 1));
  const seekToX = (x: number): void => seekToProgress(x / width);
  return (
    <GestureDetector gesture={createScrubGesture({ onDrag: seekToX, onTap: seekToX })}>
      <View
        accessible
        role="slider"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekToProgress(progress + (actionName === 'increment' ? PROGRESS_STEP : -PROGRESS_STEP))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Waveform {...waveformProps} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, flexDirection: 'row' },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  bar: { flexShrink: 1, width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADII.full },
  unplayed: { opacity: 0.45 },
});
