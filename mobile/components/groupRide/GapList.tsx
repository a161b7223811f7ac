import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiveRider } from '@bunchline/core/contract/livePositions.ts';
import { getRiderStatus, listGaps, type RiderGap } from '@bunchline/core/groupRide/liveRiders.ts';
import { Avatar } from '#mobile/components/ui/Avatar.tsx';
import { ListGroup } from '#mobile/components/ui/ListGroup.tsx';
import { StatusPill } from '#mobile/components/ui/StatusPill.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { SPACING } from '#mobile/constants/tokens.ts';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { createThemedStyles } from '#mobile/lib/hooks/useTheme.ts';
import { joinLabels } from '#mobile/lib/i18n/joinLabels.ts';
import { getRiderName } from '#mobile/lib/services/groupRide/riderName.ts';

/** Finer steps would show only GPS noise. */
const GAP_STEP_M = 10;
const MIN_LONG_GAP_M = 1000;

const STATUS_PILLS = {
  stopped: { tone: 'warning', icon: 'pause' },
  signalLost: { tone: 'neutral', icon: 'cloud-offline-outline' },
} as const;

function GapFigure({ gapM }: { gapM: number }): ReactNode {
  const { t } = useTranslation('groupRide', { keyPrefix: 'rider' });
  const { formatDistance, formatElevation } = useFormatters();
  const lengthM = Math.round(Math.abs(gapM) / GAP_STEP_M) * GAP_STEP_M;
  if (lengthM === 0) {
    return <Text variant="label">{t('level')}</Text>;
  }
  const { text } = lengthM < MIN_LONG_GAP_M ? formatElevation(lengthM) : formatDistance(lengthM);
  return (
    <View>
      <Text variant="figureSmall" align="right">
        {text}
      </Text>
      <Text variant="caption" color="onSurfaceTertiary" align="right">
        {t(gapM > 0 ? 'ahead' : 'behind')}
      </Text>
    </View>
  );
}

function GapRow({ rider, gapM, isReference }: RiderGap & { isReference: boolean }): ReactNode {
  const { t } = useTranslation('groupRide', { keyPrefix: 'rider' });
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const isOwn = rider.userId === useAccount().userId;
  const status = getRiderStatus(rider);
  const ageS = Math.round(rider.ageMs / 1000);
  const details = [
    rider.routeDistanceM !== null &&
      t('at', { distance: formatDistance(rider.routeDistanceM).text }),
    rider.routeDistanceM === null && rider.routeId !== null && t('offRoute'),
    ageS < 60
      ? t('secondsAgo', { count: ageS })
      : t('minutesAgo', { count: Math.floor(ageS / 60) }),
  ];

  return (
    <View accessible role="listitem" style={[styles.row, isOwn && styles.ownRow]}>
      <Avatar name={getRiderName(rider)} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {isOwn ? t('you') : getRiderName(rider)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinLabels(...details)}
        </Text>
        {status !== 'moving' && (
          <StatusPill {...STATUS_PILLS[status]} label={t(status)} style={styles.status} />
        )}
      </View>
      {isReference && !isOwn && <Text variant="label">{t('leading')}</Text>}
      {!isReference && gapM !== null && <GapFigure gapM={gapM} />}
    </View>
  );
}

/** One group's riders from the front, with their gaps to the user or else to the leader. */
export function GapList({ riders }: { riders: LiveRider[] }): ReactNode {
  const { reference, gaps } = listGaps(riders, useAccount().userId);
  return (
    <ListGroup>
      <View role="list">
        {gaps.map((gap) => (
          <GapRow key={gap.rider.userId} {...gap} isReference={gap.rider === reference} />
        ))}
      </View>
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  ownRow: { backgroundColor: colors.primaryContainer },
  titles: { flex: 1 },
  status: { alignSelf: 'flex-start', marginTop: SPACING.xs },
}));
