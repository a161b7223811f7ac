import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSum } from '@bunchline/core/statistics.ts';
import { Divider } from '#mobile/components/ui/Divider.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { RADII, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';

import { ZONE_COLORS, ZoneNumber } from './ZoneNumber.tsx';

const BAR_HEIGHT = 8;
const PERCENT_COLUMN_WIDTH = 36;

interface ZoneTimesProps {
  kind: keyof typeof ZONE_COLORS;
  timesS: number[];
}

export function ZoneTimes({ kind, timesS }: ZoneTimesProps): ReactNode {
  const { t } = useTranslation('rides', { keyPrefix: 'zones' });
  const styles = useStyles();
  const { formatClock, formatDuration } = useFormatters();
  const names = t(kind, { returnObjects: true });
  const totalS = getSum(timesS);

  return (
    <>
      <Divider />
      <Text role="heading" variant="overline" color="onSurfaceTertiary">
        {t('title')}
      </Text>
      {ZONE_COLORS[kind].map(({ fill }, zoneIndex) => {
        const number = zoneIndex + 1;
        const name = names[zoneIndex];
        const timeS = timesS[zoneIndex] ?? 0;
        const percent = Math.round((timeS / totalS) * 100);
        return (
          <View
            key={number}
            accessible
            aria-label={t('row', { number, name, duration: formatDuration(timeS), percent })}
            style={styles.row}
          >
            <ZoneNumber number={number} color={fill} />
            <View style={styles.details}>
              <View style={styles.labels}>
                <Text variant="bodySmall" style={styles.name}>
                  {name}
                </Text>
                <Text variant="label" isTabular>
                  {formatClock(timeS)}
                </Text>
                <Text
                  variant="caption"
                  color="onSurfaceTertiary"
                  align="right"
                  isTabular
                  style={styles.share}
                >
                  {t('share', { percent })}
                </Text>
              </View>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fill }]} />
              </View>
            </View>
          </View>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  name: { flex: 1 },
  share: { minWidth: PERCENT_COLUMN_WIDTH },
  track: {
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceContainerHigh,
    overflow: 'hidden',
  },
  bar: { height: BAR_HEIGHT, borderRadius: RADII.full },
}));
