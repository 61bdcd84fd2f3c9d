import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { AnalyticsScreen } from '../features/analytics';
import { LogScreen } from '../features/history';
import { ProfileScreen } from '../features/profile';
import { SocialScreen, useSocialBadgeCount } from '../features/social';
import { ActiveWorkoutBar } from '../features/workout';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function EmptyTab(): ReactElement {
  return <Screen>{null}</Screen>;
}

export function TabNavigator(): ReactElement {
  const socialBadgeCount = useSocialBadgeCount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <ActiveWorkoutBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="Home" component={EmptyTab} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Analytics" component={AnalyticsScreen} />
      <Tabs.Screen
        name="Social"
        component={SocialScreen}
        options={{ tabBarBadge: socialBadgeCount > 0 ? socialBadgeCount : undefined }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
