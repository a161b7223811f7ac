import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Segment } from '@bunchline/core/contract/plans.ts';
import { getTargetPowerW, getTargetZoneIndex } from '@bunchline/core/workouts/targets.ts';
import { ZoneNumber } from '#mobile/components/rides/ZoneNumber.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { POWER_ZONE_COLORS } from '#mobile/constants/dataColors.ts';
import { SIZES, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';

import { usePlanLabels } from './usePlanLabels.ts';

interface SegmentSummaryProps {
  segment: Segment;
  /** Without it the target is a percentage only. */
  ftpW: number | null;
}

export function TargetZone({ targetPctFtp }: Pick<Segment, 'targetPctFtp'>): ReactNode {
  const zoneIndex = getTargetZoneIndex(targetPctFtp);
  const color = POWER_ZONE_COLORS[zoneIndex]?.fill;
  return color && <ZoneNumber number={zoneIndex + 1} color={color} />;
}

export function SegmentSummary({ segment, ftpW }: SegmentSummaryProps): ReactNode {
  const { t } = useTranslation('plans');
  const { formatClock, formatPower } = useFormatters();
  const { getSegmentName } = usePlanLabels();
  const percent = segment.targetPctFtp;
  return (
    <View style={styles.row}>
      <TargetZone targetPctFtp={percent} />
      <View style={styles.name}>
        <Text numberOfLines={2}>{getSegmentName(segment)}</Text>
        <Text variant="bodySmall" color="onSurfaceTertiary" isTabular>
          {formatClock(segment.durationS)}
        </Text>
      </View>
      <View>
        <Text variant="figureSmall" align="right">
          {ftpW === null
            ? t('percent', { percent })
            : formatPower(getTargetPowerW(percent, ftpW)).text}
        </Text>
        {ftpW !== null && (
          <Text variant="caption" color="onSurfaceTertiary" align="right">
            {t('percentOfFtp', { percent })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.listRow,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
