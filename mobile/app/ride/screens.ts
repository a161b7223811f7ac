import { RideDetailScreen } from './RideDetailScreen.tsx';
import { RideHistoryScreen } from './RideHistoryScreen.tsx';
import { RideImportResultsScreen } from './RideImportResultsScreen.tsx';
import { RideImportScreen } from './RideImportScreen.tsx';
import { RideMapScreen } from './RideMapScreen.tsx';
import { RideSummaryScreen } from './RideSummaryScreen.tsx';

export const rideScreens = {
  RideSummary: RideSummaryScreen,
  RideHistory: { screen: RideHistoryScreen, linking: 'rides' },
  RideDetail: { screen: RideDetailScreen, linking: 'rides/:rideId' },
  RideMap: RideMapScreen,
  RideImport: RideImportScreen,
  RideImportResults: RideImportResultsScreen,
};
