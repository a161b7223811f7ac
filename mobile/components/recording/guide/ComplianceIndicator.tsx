import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActiveSegment } from '@bunchline/core/recorder/rideGuide.ts';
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
const WIDTH = 68;

function selectCompliance(state: RecordingState, ftpW: number | null): Compliance | null {
  const { status, recentPowerW } = state;
  const segment = getActiveSegment(state);
  if (!segment || ftpW === null || recentPowerW === null || status === 'paused') {
    return null;
  }
  return getCompliance(Math.round(recentPowerW), getTargetPowerW(segment.targetPctFtp, ftpW));
}

/** Compares the rider's power with the workout's target, at the right edge of the power tile. */
export function ComplianceIndicator(): ReactNode {
  const { t } = useTranslation('guide');
  const { ftpW } = useCurrentUser();
  const compliance = useRecording((state) => selectCompliance(state, ftpW));
  return (
    compliance && (
      <View accessible aria-label={t(`spokenCompliance.${compliance}`)} style={styles.indicator}>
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
    right: SPACING.xs,
    bottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: WIDTH,
  },
});
