import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@bunchline/core/contract/teams.ts';
import { getTeamMonth, listLeaderboardMonths } from '@bunchline/core/scoring/leaderboardMonths.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { MonthPicker } from '#mobile/components/leaderboards/MonthPicker.tsx';
import { PointsLeaderboard } from '#mobile/components/leaderboards/PointsLeaderboard.tsx';
import { StravaLeaderboard } from '#mobile/components/strava/StravaLeaderboard.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { SegmentedControl } from '#mobile/components/ui/SegmentedControl.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useNowMs } from '#mobile/lib/hooks/useNowMs.ts';
import { useStravaStatus } from '#mobile/lib/hooks/useStrava.ts';
import { useTeam } from '#mobile/lib/hooks/useTeam.ts';

function TeamLeaderboards({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('strava');
  const nowMs = useNowMs();
  const hasStravaBoard = useStravaStatus().data?.isLeaderboardEnabled;
  const [board, setBoard] = useState<'points' | 'strava'>('points');
  const [month, setMonth] = useState(() => getTeamMonth(team, nowMs));
  return (
    <>
      <View style={styles.controls}>
        {hasStravaBoard && (
          <SegmentedControl
            label={t('leaderboard.choice')}
            options={[
              { value: 'points', label: t('leaderboard.points') },
              { value: 'strava', label: t('leaderboard.title') },
            ]}
            value={board}
            onChange={setBoard}
          />
        )}
        <MonthPicker
          months={listLeaderboardMonths(team, nowMs)}
          month={month}
          onChange={setMonth}
        />
      </View>
      {hasStravaBoard && board === 'strava' ? (
        <StravaLeaderboard key={month} month={month} />
      ) : (
        <PointsLeaderboard key={month} month={month} />
      )}
    </>
  );
}

export function LeaderboardsScreen(): ReactNode {
  const { t } = useTranslation('scoring');
  const query = useTeam();
  return (
    <Screen header={<Header title={t('leaderboard.title')} />} isScrollable={false}>
      {query.data ? <TeamLeaderboards team={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
