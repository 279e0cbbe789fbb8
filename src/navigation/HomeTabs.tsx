import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MenuScreen } from '../screens/account/MenuScreen';
import { LogsScreen } from '../screens/logs/list/LogsScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { TabParams } from '../types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Logs" component={LogsScreen} />
      <Tabs.Screen name="Roster" component={RosterScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="More" component={MenuScreen} />
    </Tabs.Navigator>
  );
}
