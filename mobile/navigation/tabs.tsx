import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ChatListScreen } from '#mobile/app/tabs/ChatListScreen.tsx';
import { HomeScreen } from '#mobile/app/tabs/HomeScreen.tsx';
import { ProfileScreen } from '#mobile/app/tabs/ProfileScreen.tsx';
import { RideScreen } from '#mobile/app/tabs/RideScreen.tsx';
import { RoutesScreen } from '#mobile/app/tabs/RoutesScreen.tsx';
import { TabBar } from '#mobile/components/navigation/TabBar.tsx';
import { createTabBarIcon } from '#mobile/components/navigation/TabBarItem.tsx';
import { RideTabIcon } from '#mobile/components/recording/RideTabIcon.tsx';
import { i18n } from '#mobile/lib/i18n/index.ts';

const t = i18n.getFixedT(null, 'app', 'tabs');

export const tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: {
      screen: HomeScreen,
      options: { title: t('home'), tabBarIcon: createTabBarIcon('home-outline', 'home') },
    },
    Chat: {
      screen: ChatListScreen,
      // Mounted from the start, because the screen sets its tab's badge.
      options: {
        title: t('chat'),
        tabBarIcon: createTabBarIcon('chatbubbles-outline', 'chatbubbles'),
        lazy: false,
      },
    },
    Ride: {
      screen: RideScreen,
      linking: 'ride',
      options: { title: t('ride'), tabBarIcon: (props) => <RideTabIcon {...props} /> },
    },
    Routes: {
      screen: RoutesScreen,
      linking: 'routes',
      options: { title: t('routes'), tabBarIcon: createTabBarIcon('map-outline', 'map') },
    },
    Profile: {
      screen: ProfileScreen,
      options: { title: t('profile'), tabBarIcon: createTabBarIcon('person-outline', 'person') },
    },
  },
});
