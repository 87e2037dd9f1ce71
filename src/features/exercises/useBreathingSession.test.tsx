import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { AppContextProvider } from '@/state/AppContext';
import { ServicesContext } from '@/state/ServicesContext';
import { startApp } from '@/state/startApp';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { advanceSeconds } from '../../../test/advanceSeconds';
import { createTestDatabaseFile } from '../../../test/createTestDatabaseFile';
import { useBreathingSession } from './useBreathingSession';

const Stack = createNativeStackNavigator();

test('the app lock pauses a running session', async () => {
  const services = createFakeServices(createTestDatabaseFile());
  const context = await startApp(services);
  jest.useFakeTimers();
  const { result } = await renderHook(useBreathingSession, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <AppContextProvider value={context}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Breathing">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </AppContextProvider>
      </ServicesContext>
    ),
  });

  await act(() => Object.assign(context.store, { isLocked: true }));
  await advanceSeconds(10);

  expect(result.current.session.phase).toBe('paused');
  expect(services.system.wakeLockCount).toBe(0);
});
