import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { activateLanguage } from '../../../i18n/i18n';
import { StepScreen } from '../components/StepScreen';

const Stack = createNativeStackNavigator();

test("the system's back action opens the previous step instead of leaving the import", () => {
  activateLanguage('en');
  const onBack = jest.fn();
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Settings' }, { name: 'Import' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Settings">{() => null}</Stack.Screen>
        <Stack.Screen name="Import">
          {() => (
            <StepScreen footer={null} onBack={onBack}>
              {null}
            </StepScreen>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigation.goBack());

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(navigation.getCurrentRoute()?.name).toBe('Import');
});
