import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from '../features/account/routes';
import type { AnalyticsRoutes } from '../features/analytics/routes';
import type { AuthRoutes } from '../features/auth/routes';
import type { BodyRoutes } from '../features/body/routes';
import type { CrewsRoutes } from '../features/crews/routes';
import type { ExercisesRoutes } from '../features/exercises/routes';
import type { ExportRoutes } from '../features/export/routes';
import type { FoodRoutes } from '../features/food/routes';
import type { FormCheckRoutes } from '../features/formCheck/routes';
import type { GymLocationRoutes } from '../features/gymLocation/routes';
import type { HistoryRoutes } from '../features/history/routes';
import type { ImportRoutes } from '../features/import/routes';
import type { OnboardingRoutes } from '../features/onboarding/routes';
import type { PartnersRoutes } from '../features/partners/routes';
import type { PhotosRoutes } from '../features/photos/routes';
import type { ProfileRoutes } from '../features/profile/routes';
import type { RecoveryRoutes } from '../features/recovery/routes';
import type { RoutinesRoutes } from '../features/routines/routes';
import type { SettingsRoutes } from '../features/settings/routes';
import type { SyncRoutes } from '../features/sync/routes';
import type { WorkoutRoutes } from '../features/workout/routes';

export type TabRoutes = {
  Home: undefined;
  Log: { segment: 'routines' | 'history' } | undefined;
  Analytics: { segment: 'power' | 'body' | 'volume' | 'dots' | 'muscles' | 'heatmap' } | undefined;
  Social: { segment: 'partners' | 'crews' } | undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AnalyticsRoutes &
  AuthRoutes &
  BodyRoutes &
  CrewsRoutes &
  ExercisesRoutes &
  ExportRoutes &
  FoodRoutes &
  FormCheckRoutes &
  GymLocationRoutes &
  HistoryRoutes &
  ImportRoutes &
  OnboardingRoutes &
  PartnersRoutes &
  PhotosRoutes &
  ProfileRoutes &
  RecoveryRoutes &
  RoutinesRoutes &
  SettingsRoutes &
  SyncRoutes &
  WorkoutRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's documented way to type useNavigation().
    interface RootParamList extends RootRoutes {}
  }
}
