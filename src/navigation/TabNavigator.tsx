import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AnalyticsScreen } from '../features/analytics';
import { LogScreen } from '../features/history';
import { HomeScreen } from '../features/home';
import { ProfileScreen } from '../features/profile';
import { SocialScreen, useSocialBadgeCount } from '../features/social';
import { ActiveWorkoutBar } from '../features/workout';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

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
      <Tabs.Screen name="Home" component={HomeScreen} />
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
