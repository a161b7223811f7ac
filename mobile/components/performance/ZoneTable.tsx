import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ZoneRange } from '@bunchline/core/training/zones.ts';
import { ZONE_COLORS, ZoneNumber } from '#mobile/components/rides/ZoneNumber.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';

interface ZoneTableProps {
  kind: keyof typeof ZONE_COLORS;
  percentRanges: ZoneRange[];
  /** Empty while an input is missing or invalid. */
  ranges: ZoneRange[];
}

export function ZoneTable({ kind, percentRanges, ranges }: ZoneTableProps): ReactNode {
  const { t } = useTranslation(['performance', 'rides', 'format']);
  const names = t(`rides:zones.${kind}`, { returnObjects: true });

  function formatRange(range: ZoneRange | undefined, unit: typeof kind | 'percent'): string {
    if (!range) {
      return t('format:missingValue');
    }
    const { min, max } = range;
    const value =
      max === null ? t('zones.openRange', { limit: min - 1 }) : t('zones.range', { min, max });
    return t(`zones.units.${unit}`, { value });
  }

  return ZONE_COLORS[kind].map(({ fill }, zoneIndex) => (
    <View key={zoneIndex} accessible style={styles.row}>
      <ZoneNumber number={zoneIndex + 1} color={fill} />
      <View style={styles.name}>
        <Text>{names[zoneIndex]}</Text>
        <Text variant="caption" color="onSurfaceTertiary">
          {formatRange(percentRanges[zoneIndex], 'percent')}
        </Text>
      </View>
      <Text variant="bodyStrong" isTabular>
        {formatRange(ranges[zoneIndex], kind)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
