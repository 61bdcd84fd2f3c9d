import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { accountScreens } from '../features/account';
import { analyticsScreens } from '../features/analytics';
import { bodyScreens } from '../features/body';
import { crewsScreens } from '../features/crews';
import { exercisesScreens } from '../features/exercises';
import { exportScreens } from '../features/export';
import { foodScreens } from '../features/food';
import { formCheckScreens } from '../features/formCheck';
import { gymLocationScreens } from '../features/gymLocation';
import { historyScreens } from '../features/history';
import { importScreens } from '../features/import';
import { partnersScreens } from '../features/partners';
import { photosScreens } from '../features/photos';
import { profileScreens } from '../features/profile';
import { recoveryScreens } from '../features/recovery';
import { routinesScreens } from '../features/routines';
import { settingsScreens } from '../features/settings';
import { syncScreens } from '../features/sync';
import { workoutScreens } from '../features/workout';
import type { RootRoutes, ScreenProps } from './routes';
import { TabNavigator } from './TabNavigator';

export type ScreenMap = {
  [Name in keyof RootRoutes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** The first entry is the initial route. */
export const signedInScreens: ScreenMap = {
  Tabs: { component: TabNavigator },
  ...accountScreens,
  ...analyticsScreens,
  ...bodyScreens,
  ...crewsScreens,
  ...exercisesScreens,
  ...exportScreens,
  ...foodScreens,
  ...formCheckScreens,
  ...gymLocationScreens,
  ...historyScreens,
  ...importScreens,
  ...partnersScreens,
  ...photosScreens,
  ...profileScreens,
  ...recoveryScreens,
  ...routinesScreens,
  ...settingsScreens,
  ...syncScreens,
  ...workoutScreens,
};
