import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { OverlayProviders } from './src/components/common/overlays/OverlayProviders';
import { colors } from './src/constants/theme';
import { StorageErrorBanner } from './src/features/sync';
import { navigationTheme } from './src/navigation/navigationTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useAppStartup } from './src/navigation/useAppStartup';
import { ServicesProvider } from './src/services/ServicesContext';
import type { Services } from './src/services/types';
import { createStore } from './src/store/createStore';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [store] = useState(() => createStore(services));
  const isReady = useAppStartup(services, store);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <Provider store={store}>
              <ErrorBoundary>
                <NavigationContainer
                  theme={navigationTheme}
                  direction={services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr'}
                  documentTitle={{ enabled: false }}
                >
                  <OverlayProviders>
                    <RootNavigator />
                  </OverlayProviders>
                  <StorageErrorBanner />
                </NavigationContainer>
              </ErrorBoundary>
            </Provider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
