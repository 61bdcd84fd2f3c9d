import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { LogScreen } from '../features/history';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function EmptyTab(): ReactElement {
  return <Screen>{null}</Screen>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="Home" component={EmptyTab} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Analytics" component={EmptyTab} />
      <Tabs.Screen name="Social" component={EmptyTab} />
      <Tabs.Screen name="Profile" component={EmptyTab} />
    </Tabs.Navigator>
  );
}
