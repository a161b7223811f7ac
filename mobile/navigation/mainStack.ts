import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { calendarScreens } from '#mobile/app/calendar/screens.ts';
import { chatScreens } from '#mobile/app/chat/screens.ts';
import { groupRideScreens } from '#mobile/app/groupRide/screens.ts';
import { performanceScreens } from '#mobile/app/performance/screens.ts';
import { planScreens } from '#mobile/app/plans/screens.ts';
import { rideScreens } from '#mobile/app/ride/screens.ts';
import { routeScreens } from '#mobile/app/routes/screens.ts';
import { sensorScreens } from '#mobile/app/sensors/screens.ts';
import { settingsScreens } from '#mobile/app/settings/screens.ts';
import { stravaScreens } from '#mobile/app/strava/screens.ts';
import { teamScreens } from '#mobile/app/team/screens.ts';

import { tabs } from './tabs.tsx';

export const mainStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabs,
    ...settingsScreens,
    ...teamScreens,
    ...chatScreens,
    ...rideScreens,
    ...sensorScreens,
    ...routeScreens,
    ...calendarScreens,
    ...performanceScreens,
    ...planScreens,
    ...stravaScreens,
    ...groupRideScreens,
  },
});
