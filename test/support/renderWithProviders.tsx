import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { OverlayProviders } from '../../src/components/common/overlays/OverlayProviders';
import { activateLanguage } from '../../src/i18n/i18n';
import { ServicesProvider } from '../../src/services/ServicesContext';
import type { Services } from '../../src/services/types';
import { type AppStore, createStore } from '../../src/store/createStore';
import { createFakeServices } from '../fakes/createFakeServices';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();

interface RenderOptions {
  services?: Services;
  store?: AppStore;
  navigationRef?: Ref<NavigationContainerRef<ReactNavigation.RootParamList>>;
}

/** Renders `element` in English as the only screen of a stack, inside the app's providers. */
export function renderWithProviders(
  element: ReactElement,
  {
    services = createFakeServices(),
    store = createStore(services),
    navigationRef,
  }: RenderOptions = {},
): RenderResult {
  activateLanguage('en');

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
          <ServicesProvider services={services}>
            <Provider store={store}>
              <NavigationContainer ref={navigationRef}>
                <OverlayProviders>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Test">{() => children}</Stack.Screen>
                  </Stack.Navigator>
                </OverlayProviders>
              </NavigationContainer>
            </Provider>
          </ServicesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return render(element, { wrapper: Providers });
}
