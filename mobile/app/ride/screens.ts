import { RideDetailScreen } from './RideDetailScreen.tsx';
import { RideHistoryScreen } from './RideHistoryScreen.tsx';
import { RideSummaryScreen } from './RideSummaryScreen.tsx';

export const rideScreens = {
  RideSummary: RideSummaryScreen,
  RideHistory: { screen: RideHistoryScreen, linking: 'rides' },
  RideDetail: { screen: RideDetailScreen, linking: 'rides/:rideId' },
};
