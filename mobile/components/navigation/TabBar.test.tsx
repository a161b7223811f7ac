import '#mobile/lib/i18n/index.ts';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { LargeHeader } from '#mobile/components/layout/Header.tsx';
import { Screen } from '#mobile/components/layout/Screen.tsx';

import { TabBar } from './TabBar.tsx';

const Tabs = createBottomTabNavigator();

function TabScreen({ route }) {
  return <Screen header={<LargeHeader title={`${route.name} screen`} />} />;
}

function renderTabs() {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Home" component={TabScreen} />
        <Tabs.Screen name="Chat" component={TabScreen} options={{ tabBarBadge: 120 }} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

it('opens and selects the pressed tab', async () => {
  renderTabs();

  fireEvent.press(await screen.findByRole('tab', { name: 'Chat' }));

  expect(await screen.findByRole('heading', { name: 'Chat screen' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
});

it('caps the count of a badge', async () => {
  renderTabs();
  expect(await screen.findByText('99+')).toBeOnTheScreen();
});
