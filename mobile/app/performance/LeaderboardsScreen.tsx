import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@bunchline/core/contract/teams.ts';
import { getTeamMonth, listLeaderboardMonths } from '@bunchline/core/scoring/leaderboardMonths.ts';
import { Header } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';
import { MonthPicker } from '#mobile/components/leaderboards/MonthPicker.tsx';
import { PointsLeaderboard } from '#mobile/components/leaderboards/PointsLeaderboard.tsx';
import { QueryFallback } from '#mobile/components/ui/QueryFallback.tsx';
import { GUTTER, SPACING } from '#mobile/constants/tokens.ts';
import { useNowMs } from '#mobile/lib/hooks/useNowMs.ts';
import { useTeam } from '#mobile/lib/hooks/useTeam.ts';

function TeamLeaderboards({ team }: { team: Team }): ReactNode {
  const nowMs = useNowMs();
  const [month, setMonth] = useState(() => getTeamMonth(team, nowMs));
  return (
    <>
      <View style={styles.controls}>
        <MonthPicker
          months={listLeaderboardMonths(team, nowMs)}
          month={month}
          onChange={setMonth}
        />
      </View>
      <PointsLeaderboard key={month} month={month} />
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
  controls: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
