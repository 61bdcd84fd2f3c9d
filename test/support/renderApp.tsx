import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { RootRoutes } from '../../src/navigation/routes';
import { signedInScreens } from '../../src/navigation/screens';
import type { AppStore } from '../../src/store/createStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeApi } from '../fakes/FakeApi';
import { createTestStore, type TestRows } from './createTestStore';
import { renderWithProviders } from './renderWithProviders';

const SETTLE_MS = 500;

const Stack = createNativeStackNavigator();

/** Advances the fake timers past pending requests, writes and transitions. */
export function advanceUntilSettled(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Presses the last button named `name`, which is the one in the topmost sheet. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceUntilSettled();
}

/** Renders the signed-in app with the route `name` above the tabs. Requires fake timers. */
export async function renderApp<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
  { rows, api = new FakeApi() }: { rows?: TestRows; api?: FakeApi } = {},
): Promise<AppStore> {
  const services = createFakeServices({ fetch: api.fetch });
  const store = createTestStore({ rows, services });
  const navigationRef = createNavigationContainerRef();
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(signedInScreens).map(([routeName, { component }]) => (
        <Stack.Screen key={routeName} name={routeName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>,
    { services, store, navigationRef },
  );
  act(() => navigationRef.dispatch(StackActions.push(name, params)));
  await advanceUntilSettled();
  return store;
}
