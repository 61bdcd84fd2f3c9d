import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { accountScreens } from '../features/account';
import { authScreens, useSessionEndToast } from '../features/auth';
import { useProfileLanguage } from '../features/language';
import { onboardingScreens } from '../features/onboarding';
import { useAppSelector } from '../store/hooks';
import { selectAppStage } from './appStage';
import { LoadFailedScreen } from './LoadFailedScreen';
import { LoadingScreen } from './LoadingScreen';
import type { RootRoutes } from './routes';
import { type ScreenMap, signedInScreens } from './screens';

const Stack = createNativeStackNavigator<RootRoutes>();

const SCREENS_BY_STAGE = {
  signedOut: { ...authScreens, Privacy: accountScreens.Privacy },
  onboarding: onboardingScreens,
  signedIn: signedInScreens,
} satisfies Record<string, ScreenMap>;

export function RootNavigator(): ReactElement {
  const stage = useAppSelector(selectAppStage);
  useProfileLanguage();
  useSessionEndToast();

  if (stage === 'starting' || stage === 'awaitingPull') return <LoadingScreen />;
  if (stage === 'loadFailed') return <LoadFailedScreen />;

  const screens: ScreenMap = SCREENS_BY_STAGE[stage];
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { component, options }]) => (
        // Object.entries drops the link between a name and its component, which ScreenMap checks.
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
