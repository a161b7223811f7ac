import { BadgesScreen } from './BadgesScreen.tsx';
import { LeaderboardsScreen } from './LeaderboardsScreen.tsx';
import { PerformanceScreen } from './PerformanceScreen.tsx';
import { RecalculationScreen } from './RecalculationScreen.tsx';
import { RideStatisticsScreen } from './RideStatisticsScreen.tsx';
import { ZoneCalculatorScreen } from './ZoneCalculatorScreen.tsx';

export const performanceScreens = {
  Performance: { screen: PerformanceScreen, linking: 'performance' },
  RideStatistics: RideStatisticsScreen,
  ZoneCalculator: { screen: ZoneCalculatorScreen, linking: 'performance/zones' },
  Recalculation: RecalculationScreen,
  Leaderboards: { screen: LeaderboardsScreen, linking: 'leaderboards' },
  Badges: { screen: BadgesScreen, linking: 'badges' },
};
