import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { clearNavigationSnapshot } from '@/navigation/useResumableNavigation';
import type { DeviceServices } from '@/services/device/deviceServices';
import { fontAssets } from '@/theme/fontAssets';

import { connectServices, resumeSavedSession } from './startApp';

void preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isSessionRead, setIsSessionRead] = useState(false);
  const isReady = isSessionRead && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const disconnectServices = connectServices(services);
    void resumeSavedSession().then(() => setIsSessionRead(true));
    return disconnectServices;
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <AppProviders>
      <ErrorBoundary onRetry={clearNavigationSnapshot}>
        {isReady && <RootNavigator />}
      </ErrorBoundary>
    </AppProviders>
  );
}
