import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import { configureApi } from '@/services/api/client';
import { installDeviceServices } from '@/services/device/deviceServices';
import { queryClient } from '@/services/query/queryClient';
import { endSession, startSession, unlockSession } from '@/stores/session';
import { dismissToast } from '@/stores/toasts';

import { BROKER, CLIENT, SESSION } from './accountData';
import { startApiStub, type StubReplies } from './apiStub';

// Replies come over real HTTP, and a loaded machine must not fail a `findBy` query.
configure({ asyncUtilTimeout: 15_000 });

// React Query, FlashList and debounces update state from real timers. Those fire between a test's
// steps, where React expects `act`.
const startTimer = globalThis.setTimeout;
Object.assign(globalThis, {
  setTimeout: (callback: (...values: unknown[]) => void, delayMs?: number, ...values: unknown[]) =>
    startTimer(() => act(() => void callback(...values)), delayMs),
});

let closeApiStub: (() => void) | undefined;

afterEach(async () => {
  cleanup();
  endSession('signOut');
  dismissToast();
  queryClient.clear();
  closeApiStub?.();
  await AsyncStorage.clear();
});

/** Starts an API stub and installs mock device services that point to it. */
export async function setUpDevice(replies: StubReplies = {}) {
  const api = await startApiStub({ 'GET /client': CLIENT, 'GET /broker': BROKER, ...replies });
  closeApiStub = api.close;

  const secureItems = new Map<string, string>();
  const services = {
    apiUrl: api.url,
    deviceName: 'Test phone',
    secureStore: {
      getItem: async (key: string) => secureItems.get(key) ?? null,
      setItem: async (key: string, value: string) => void secureItems.set(key, value),
      deleteItem: async (key: string) => void secureItems.delete(key),
    },
    crashReporter: { setClientId: jest.fn(), reportError: jest.fn() },
    upiLauncher: { launchPayment: jest.fn().mockResolvedValue(null) },
    fileSharer: { shareFile: jest.fn().mockResolvedValue(undefined) },
    orientationLock: { lockOrientation: jest.fn().mockResolvedValue(undefined) },
    appSwitcherGuard: { hideContent: jest.fn().mockResolvedValue(undefined) },
  };
  installDeviceServices(services);
  configureApi({ baseUrl: api.url });
  return { api, services, secureItems };
}

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as a screen of a signed-in client. `onNavigate` receives the name and params of
 * each route that it opens.
 */
export async function renderScreen(element: ReactElement, replies: StubReplies = {}) {
  const device = await setUpDevice(replies);
  startSession(SESSION);
  unlockSession();

  const onNavigate = jest.fn();
  render(
    <AppProviders>
      <NavigationContainer
        onUnhandledAction={({ type, payload }) => {
          const { name = type, params } = (payload ?? {}) as { name?: string; params?: object };
          onNavigate(name, params);
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  // Lets the client's stores load from storage.
  await act(async () => {});
  return { ...device, onNavigate };
}
