import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '../screens/HomeScreen';
import type { TabParams } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Widgets"
        getComponent={() => require('../screens/WidgetsScreen').WidgetsScreen}
      />
      <Tab.Screen
        name="Insights"
        getComponent={() => require('../screens/InsightsScreen').InsightsScreen}
      />
      <Tab.Screen
        name="Badges"
        getComponent={() => require('../screens/BadgesScreen').BadgesScreen}
      />
    </Tab.Navigator>
  );
}
