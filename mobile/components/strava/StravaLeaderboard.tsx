import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StravaEntry } from '@bunchline/core/contract/strava.ts';
import { useScrollProps } from '#mobile/components/layout/useScrollProps.tsx';
import { LeaderboardRow } from '#mobile/components/leaderboards/LeaderboardRow.tsx';
import { Notice } from '#mobile/components/ui/Notice.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { Text } from '#mobile/components/ui/Text.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useFormatters } from '#mobile/lib/hooks/useFormatters.ts';
import {
  useStravaLeaderboard,
  useStravaSharing,
  useStravaStatus,
} from '#mobile/lib/hooks/useStrava.ts';

import { CacheStatus } from './CacheStatus.tsx';
import { useReadAccessPrompt } from './useReadAccessPrompt.ts';

function StravaRow({ entry }: { entry: StravaEntry }): ReactNode {
  const { t } = useTranslation('strava', { keyPrefix: 'leaderboard' });
  const { formatDistance, formatDuration, formatElevation } = useFormatters();
  const { rank, rideCount, movingS } = entry;
  if (rideCount === null || movingS === null) {
    return (
      <LeaderboardRow member={entry} rank={null} value="" details={t(`statuses.${entry.status}`)} />
    );
  }

  const { value, unit } = formatDistance(entry.distanceM, 0);
  const totals = t('totals', {
    count: rideCount,
    duration: formatDuration(movingS),
    ascent: formatElevation(entry.elevM).text,
  });
  return (
    <LeaderboardRow
      member={entry}
      rank={rank}
      value={value}
      unit={unit}
      details={rideCount > 0 ? totals : t('noRides')}
    />
  );
}

/** Tells a rider who is not on the board how to join it. */
function JoinNotice(): ReactNode {
  const { t } = useTranslation('strava');
  const connection = useStravaStatus().data?.connection;
  const accessPrompt = useReadAccessPrompt(t('leaderboard.connectPrompt'));
  const sharing = useStravaSharing();
  if (accessPrompt) {
    return <Notice {...accessPrompt} />;
  }
  return (
    !connection?.sharesTotals && (
      <Notice
        message={t('leaderboard.sharingPrompt')}
        action={{ label: t('connection.sharing'), onPress: () => sharing.mutate(true) }}
      />
    )
  );
}

export function StravaLeaderboard({ month }: { month: string }): ReactNode {
  const { t } = useTranslation('strava');
  const query = useStravaLeaderboard(month);
  const scrollProps = useScrollProps({ isPadded: false, onRefresh: query.refetch });
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <FlashList
      {...scrollProps}
      data={query.data.items}
      keyExtractor={(entry) => entry.userId}
      // Otherwise the list scrolls along with a member whose rank changes.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <StravaRow entry={item} />}
      ListHeaderComponent={
        <View style={styles.section}>
          <JoinNotice />
          <CacheStatus cacheState={query.data} />
        </View>
      }
      ListFooterComponent={
        <Text variant="caption" color="onSurfaceTertiary">
          {t('leaderboard.explanation')}
        </Text>
      }
      ListFooterComponentStyle={styles.section}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
