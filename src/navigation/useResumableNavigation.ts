import { type NavigationState, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getClientId, useSessionStore } from '@/stores/session';
import { pushToast } from '@/stores/toasts';

import { removeUnsentTicket, saveUnsentTicket, takeUnsentTicket } from './unsentTicket';

let snapshot: { clientId: string; state: NavigationState } | null = null;

/** Makes the next mount open the tabs, so that a screen that fails to render is not reopened. */
export function clearNavigationSnapshot(): void {
  snapshot = null;
}

function saveNavigationSnapshot(clientId: string | null, state: NavigationState | undefined): void {
  snapshot = clientId && state ? { clientId, state } : null;
  // An order that was confirmed just before the app left the foreground is sent after that.
  if (snapshot && AppState.currentState !== 'active')
    void saveUnsentTicket(snapshot.clientId, snapshot.state);
}

/** The params of Tabs name the last tab that a screen asked for, which a new mount would open again. */
function removeTabRequest(state: NavigationState): NavigationState {
  const routes = state.routes.map((route) =>
    route.name === 'Tabs' ? { ...route, params: undefined } : route,
  );
  return { ...state, routes };
}

useSessionStore.subscribe(({ status, endReason }, previous) => {
  if (status !== 'blocked' && endReason !== 'signOut') return;
  clearNavigationSnapshot();
  if (previous.session) void removeUnsentTicket(previous.session.clientId);
});

/**
 * Keeps an open ticket in storage while the app is out of the foreground, where the system can end
 * it. Mount it above the PIN and sign-in screens, since the ticket outlasts both.
 */
export function useUnsentTicketBackup(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (!snapshot) return;
      const { clientId, state } = snapshot;
      void (appState === 'active'
        ? removeUnsentTicket(clientId)
        : saveUnsentTicket(clientId, state));
    });
    return () => subscription.remove();
  }, []);
}

/**
 * Returns container props that reopen the same screens after a PIN lock or an expired session, and
 * an unsent ticket after a cold start.
 */
export function useResumableNavigation() {
  const ref = useNavigationContainerRef();
  const [clientId] = useState(getClientId);
  const [initialState] = useState(() =>
    snapshot?.clientId === clientId ? removeTabRequest(snapshot.state) : undefined,
  );

  async function reopenUnsentTicket(): Promise<void> {
    const params = clientId && (await takeUnsentTicket(clientId));
    if (!params || initialState || !ref.isReady()) return;
    ref.navigate('OrderTicket', params);
    pushToast({ message: 'You had not sent this order. Check it before you confirm.' });
  }

  return {
    ref,
    initialState,
    onReady: reopenUnsentTicket,
    onStateChange: (state: NavigationState | undefined) => saveNavigationSnapshot(clientId, state),
  };
}
