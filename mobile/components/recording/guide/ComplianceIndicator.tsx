import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Compliance, getCompliance } from '@bunchline/core/workouts/compliance.ts';
import { getTargetPowerW } from '@bunchline/core/workouts/targets.ts';
import { Icon } from '#mobile/components/ui/Icon.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useRecording } from '#mobile/lib/hooks/useRecording.ts';
import type { RecordingState } from '#mobile/lib/services/recording/recordingState.ts';

const ICONS = {
  below: { name: 'arrow-down-circle', color: 'info' },
  within: { name: 'checkmark-circle', color: 'success' },
  above: { name: 'arrow-up-circle', color: 'error' },
} as const;

/** Stays clear of a four-digit power on the narrowest window. */
const WIDTH = 56;

function selectCompliance(state: RecordingState, ftpW: number | null): Compliance | null {
  const { status, workout, workoutProgress, recentPowerW } = state;
  const segment = workoutProgress && workout?.segments[workoutProgress.segmentIndex];
  if (!segment || ftpW === null || recentPowerW === null || status === 'paused') {
    return null;
  }
  return getCompliance(recentPowerW, getTargetPowerW(segment.targetPctFtp, ftpW));
}

/** Compares the rider's power with the workout's target, at the right edge of the power tile. */
export function ComplianceIndicator(): ReactNode {
  const { t } = useTranslation('guide');
  const { ftpW } = useCurrentUser();
  const compliance = useRecording((state) => selectCompliance(state, ftpW));
  return (
    compliance && (
      <View accessible style={styles.indicator}>
        <Icon {...ICONS[compliance]} size="xl" />
        <Text
          variant="label"
          color={ICONS[compliance].color}
          align="center"
          maxFontSizeMultiplier={1}
        >
          {t(`compliance.${compliance}`)}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: SPACING.xl,
    right: SPACING.sm,
    bottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: WIDTH,
  },
});
