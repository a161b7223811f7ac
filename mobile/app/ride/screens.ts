import { RideDetailScreen } from './RideDetailScreen.tsx';
import { RideHistoryScreen } from './RideHistoryScreen.tsx';
import { RideMapScreen } from './RideMapScreen.tsx';
import { RideSummaryScreen } from './RideSummaryScreen.tsx';

export const rideScreens = {
  RideSummary: RideSummaryScreen,
  RideHistory: { screen: RideHistoryScreen, linking: 'rides' },
  RideDetail: { screen: RideDetailScreen, linking: 'rides/:rideId' },
  RideMap: RideMapScreen,
};
