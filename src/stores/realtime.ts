import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { compensateForDeviceSleep } from '@/services/realtime/serverTime';
import { StreamClient } from '@/services/realtime/StreamClient';
import type { Subscription } from '@/services/realtime/StreamConnection';

import { startQuotePersistence } from './quotePersistence';
import { useSessionStore } from './session';
import { settingsStore } from './settings';
import { useSignInStore } from './signIn';
import {
  createStreamListener,
  invalidateEventDrivenQueries,
  setConnectionStatus,
} from './streamListener';
import { useSubscriptionStore } from './subscriptions';

function getSubscription(): Subscription {
  const { dataSaver } = settingsStore.useStore.getState().data;
  return { ...useSubscriptionStore.getState(), dataSaver };
}

/**
 * Returns the session's token once the server has accepted its PIN. That includes a session that is
 * only locked on the phone, so that the handshakes overlap the typing of the PIN. No screen is
 * mounted then, so nothing is subscribed and no client event is shown.
 */
function getStreamToken(): string | null {
  const { status, session } = useSessionStore.getState();
  if (!session) return null;
  const isSaved = useSignInStore.getState().savedSession?.token === session.token;
  return status === 'active' || isSaved ? session.token : null;
}

/**
 * Streams whenever the client is signed in, the app is in the foreground and the phone has a
 * network. Returns the function that stops it.
 */
export function startRealtime(apiUrl: string): () => void {
  let client: StreamClient | null = null;
  let connectedToken: string | null = null;
  let isInBackground = AppState.currentState === 'background';
  let hasNetwork = true;

  function updateClient(): void {
    const token = hasNetwork && !isInBackground ? getStreamToken() : null;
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
    useSessionStore.subscribe(({ status }, previous) => {
      // Client events have no listener behind the PIN.
      if (status === 'active' && previous.status === 'locked') invalidateEventDrivenQueries();
    }),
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
