import type { NavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { getClientId, useSessionStore } from '@/stores/session';

let lastVisit: { clientId: string | null; state: NavigationState | undefined } | null = null;

/** Makes the next mount open the tabs, so that a screen that fails to render is not reopened. */
export function clearLastVisit(): void {
  lastVisit = null;
}

useSessionStore.subscribe(({ status, endReason }) => {
  if (status === 'blocked' || endReason === 'signOut') clearLastVisit();
});

/** Returns container props that reopen the same screens after a PIN lock or an expired session. */
export function useResumableNavigation() {
  const [clientId] = useState(getClientId);
  const [initialState] = useState(() =>
    lastVisit?.clientId === clientId ? lastVisit.state : undefined,
  );
  return {
    initialState,
    onStateChange: (state: NavigationState | undefined) => saveNavigationState(clientId, state),
  };
}

function saveNavigationState(clientId: string | null, state: NavigationState | undefined): void {
  lastVisit = { clientId, state };
}
