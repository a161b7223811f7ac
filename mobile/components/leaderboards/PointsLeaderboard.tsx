import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PointsEntry } from '@bunchline/core/contract/scoring.ts';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { EmptyState } from '#mobile/components/ui/StateViews.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useCurrentUser } from '#mobile/lib/hooks/useCurrentUser.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import { usePointsLeaderboard } from '#mobile/lib/hooks/useScoring.ts';

import { LeaderboardRow } from './LeaderboardRow.tsx';
import { OwnStanding } from './OwnStanding.tsx';

function PointsRow({ entry }: { entry: PointsEntry }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'leaderboard' });
  const { formatDistance, formatDuration, formatElevation, formatNumber } = useFormatters();
  const hasRides = entry.rideCount > 0;
  const totals = t('totals', {
    distance: formatDistance(entry.distanceM, 0).text,
    duration: formatDuration(entry.durationS),
    ascent: formatElevation(entry.ascentM).text,
  });
  return (
    <LeaderboardRow
      member={entry}
      rank={hasRides ? entry.rank : null}
      value={formatNumber(entry.points)}
      unit={t('pointsUnit', { count: entry.points })}
      details={hasRides ? totals : t('noRides')}
    />
  );
}

export function PointsLeaderboard({ month }: { month: string }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'leaderboard' });
  const { formatMonth } = useFormatters();
  const explanation = t(`explanations.${useCurrentUser().units}`);
  const query = usePointsLeaderboard(month);
  const scrollProps = useScrollProps({ isPadded: false, onRefresh: query.refetch });
  const entries = query.data?.items;

  if (!entries) {
    return <QueryFallback query={query} />;
  }
  if (entries.every(({ rideCount }) => rideCount === 0)) {
    return (
      <EmptyState
        icon="podium-outline"
        title={t('emptyTitle', { month: formatMonth(month) })}
        message={explanation}
      />
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={entries}
      keyExtractor={(entry) => entry.userId}
      // Otherwise the list scrolls along with a member whose rank changes.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <PointsRow entry={item} />}
      ListHeaderComponent={<OwnStanding entries={entries} />}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponent={
        <Text variant="caption" color="onSurfaceTertiary">
          {explanation}
        </Text>
      }
      ListFooterComponentStyle={styles.section}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
