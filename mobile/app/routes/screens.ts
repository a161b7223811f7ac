import { RouteDetailScreen } from './RouteDetailScreen.tsx';
import { RouteImportScreen } from './RouteImportScreen.tsx';
import { RouteMapScreen } from './RouteMapScreen.tsx';

export const routeScreens = {
  RouteImport: RouteImportScreen,
  RouteDetail: { screen: RouteDetailScreen, linking: 'routes/:routeId' },
  RouteMap: RouteMapScreen,
};
