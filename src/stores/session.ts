import { create } from 'zustand';

import { setApiCredentials } from '@/services/api/client';

export interface Session {
  clientId: string;
  token: string;
  expiresAt: string;
  hasPin: boolean;
}

/** `locked`: there is a session, and the PIN must be set or entered before it is used. */
type SessionStatus = 'signedOut' | 'locked' | 'active' | 'blocked';

type SessionEndReason = 'signOut' | 'expired';

interface SessionState {
  status: SessionStatus;
  session: Session | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'signedOut',
  session: null,
  endReason: null,
}));

export function getClientId(): string | null {
  return useSessionStore.getState().session?.clientId ?? null;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ status: 'locked', session, endReason: null });
}

export function updateSession(changes: Partial<Omit<Session, 'clientId'>>): void {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, ...changes } }));
}

export function unlockSession(): void {
  if (getClientId()) useSessionStore.setState({ status: 'active' });
}

export function lockSession(): void {
  if (getClientId()) useSessionStore.setState({ status: 'locked' });
}

export function endSession(endReason: SessionEndReason): void {
  useSessionStore.setState({ status: 'signedOut', session: null, endReason });
}

export function blockSession(): void {
  useSessionStore.setState({ status: 'blocked', session: null, endReason: null });
}

/** Calls `listener` now and whenever the client changes. Returns the function that removes it. */
export function onClientChange(listener: (clientId: string | null) => void): () => void {
  listener(getClientId());
  return useSessionStore.subscribe(({ session }, previous) => {
    if (session?.clientId !== previous.session?.clientId) listener(session?.clientId ?? null);
  });
}

function applyToken(token: string | null): void {
  setApiCredentials({
    token,
    onUnauthorized: () => endSession('expired'),
    onBlocked: blockSession,
  });
}

applyToken(null);
useSessionStore.subscribe(({ session }, previous) => {
  if (session?.token !== previous.session?.token) applyToken(session?.token ?? null);
});
