import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import { useEventNavigation } from './useEventNavigation';
import { BoatScreen } from '../screens/boat/BoatScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { MapScreen } from '../screens/map/MapScreen';
import type { TabParamList } from '../screens/routes';
import { TidesScreen } from '../screens/tides/TidesScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useEventNavigation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Tides" component={TidesScreen} />
      <Tab.Screen name="Logbook" component={LogbookScreen} />
      <Tab.Screen name="Boat" component={BoatScreen} />
    </Tab.Navigator>
  );
}
