import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { compensateForDeviceSleep } from '@/services/realtime/serverTime';
import { StreamClient } from '@/services/realtime/StreamClient';
import type { Subscription } from '@/services/realtime/StreamConnection';

import { startQuotePersistence } from './quotePersistence';
import { useSessionStore } from './session';
import { settingsStore } from './settings';
import { createStreamListener, setConnectionStatus } from './streamListener';
import { useSubscriptionStore } from './subscriptions';

function getSubscription(): Subscription {
  const { dataSaver } = settingsStore.useStore.getState().data;
  return { ...useSubscriptionStore.getState(), dataSaver };
}

/**
 * Streams whenever the session is unlocked, the app is in the foreground and the phone has a
 * network. Returns the function that stops it.
 */
export function startRealtime(apiUrl: string): () => void {
  let client: StreamClient | null = null;
  let connectedToken: string | null = null;
  let isInBackground = AppState.currentState === 'background';
  let hasNetwork = true;

  function updateClient(): void {
    const { status, session } = useSessionStore.getState();
    const canStream = status === 'active' && hasNetwork && !isInBackground;
    const token = canStream && session ? session.token : null;
    if (token !== null && token === connectedToken) return;

    client?.stop();
    connectedToken = token;
    setConnectionStatus(hasNetwork ? 'connecting' : 'offline');
    client = token
      ? new StreamClient(apiUrl, token, getSubscription(), createStreamListener())
      : null;
  }

  const updateSubscription = () => client?.setSubscription(getSubscription());
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (isInBackground) compensateForDeviceSleep();
    isInBackground = state === 'background';
    updateClient();
  });
  const stopFunctions = [
    startQuotePersistence(),
    useSessionStore.subscribe(updateClient),
    useSubscriptionStore.subscribe(updateSubscription),
    settingsStore.useStore.subscribe(updateSubscription),
    NetInfo.addEventListener(({ isConnected }) => {
      hasNetwork = isConnected !== false;
      updateClient();
    }),
    () => appStateSubscription.remove(),
    () => client?.stop(),
  ];
  updateClient();
  return () => stopFunctions.forEach((stop) => stop());
}
