import { create } from 'zustand';

import { MINUTE_MS, toEpochMs } from '@/domain/time';
import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { hashPin, matchesPinHash } from '@/services/auth/pinHash';
import {
  deleteSavedSession,
  readSavedSession,
  writeSavedSession,
  type SavedSession,
} from '@/services/auth/savedSession';
import { getDeviceServices } from '@/services/device/deviceServices';
import { getServerTime } from '@/services/realtime/serverTime';

import { useConnectionStore } from './connection';
import { endSession, startSession, unlockSession, updateSession, useSessionStore } from './session';

const MAX_PIN_TRIES = 5;
const TOO_MANY_PINS_NOTICE = 'Too many wrong PINs. Sign in again with a new code.';
const EXPIRED_OFFLINE_MESSAGE = 'Your session has ended. Connect to the internet to sign in again.';
const CLOCK_OFFSET_TOLERANCE_MS = MINUTE_MS;

/** Why the client is back at the start of sign-in, when it is to continue as the same client. */
interface SignInRestart {
  clientId: string;
  notice: string;
  isResettingPin?: boolean;
  /** The client asked for a new code, so sign-in sends it at once. */
  isCodeRequested?: boolean;
}

interface SignInState {
  /** Null until the server has accepted this session's PIN. */
  savedSession: SavedSession | null;
  restart: SignInRestart | null;
}

export const useSignInStore = create<SignInState>(() => ({ savedSession: null, restart: null }));

/** A PIN entry that the app refused without the server. Its message is for the client. */
export class PinEntryError extends Error {}

function reportStorageError(error: Error): void {
  getDeviceServices().crashReporter.reportError(error);
}

useSessionStore.subscribe(({ session, endReason }, previous) => {
  if (session || !previous.session) return;
  const { clientId } = previous.session;
  const notice = 'Your session has ended. Sign in again to continue.';
  useSignInStore.setState({
    savedSession: null,
    restart: endReason === 'expired' ? { clientId, notice } : null,
  });
  deleteSavedSession().catch(reportStorageError);
});

async function saveSession(savedSession: SavedSession): Promise<void> {
  if (savedSession.token !== useSessionStore.getState().session?.token) return;
  useSignInStore.setState({ savedSession });
  // A failed write costs a new sign-in at the next launch; it must not fail this one.
  await writeSavedSession(savedSession).catch(reportStorageError);
}

async function updateSavedSession(changes: Partial<SavedSession>): Promise<void> {
  const { savedSession } = useSignInStore.getState();
  if (savedSession) await saveSession({ ...savedSession, ...changes });
}

// A cold start without a network has only the phone's clock, so its error is kept with the session.
useConnectionStore.subscribe(({ status }) => {
  if (status !== 'live') return;
  const clockOffsetMs = getServerTime() - Date.now();
  const savedOffsetMs = useSignInStore.getState().savedSession?.clockOffsetMs ?? 0;
  if (Math.abs(clockOffsetMs - savedOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) {
    void updateSavedSession({ clockOffsetMs });
  }
});

export function isSavedSessionExpired(): boolean {
  const { savedSession } = useSignInStore.getState();
  if (!savedSession) return false;
  return Date.now() + (savedSession.clockOffsetMs ?? 0) >= toEpochMs(savedSession.expiresAt);
}

/** Starts the saved session, locked. Resolves to whether there was one. */
export async function restoreSession(): Promise<boolean> {
  const savedSession = await readSavedSession();
  if (!savedSession) return false;
  const { clientId, token, expiresAt } = savedSession;
  useSignInStore.setState({ savedSession });
  startSession({ clientId, token, expiresAt, hasPin: true });
  return true;
}

export async function requestCode(clientId: string): Promise<void> {
  await api.post('/auth/code', { body: { clientId } });
}

export async function verifyCode(clientId: string, code: string): Promise<void> {
  const { deviceName } = getDeviceServices();
  const session = await api.post('/auth/verify', { body: { clientId, code, deviceName } });
  if (useSignInStore.getState().restart?.clientId !== session.clientId) {
    useSignInStore.setState({ restart: null });
  }
  startSession(session);
}

/** Sends a request that proves or replaces `pin`, then keeps its hash and unlocks the session. */
async function submitPin(pin: string, sendRequest: () => Promise<unknown>): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const { clientId, token, expiresAt } = session;
  try {
    await sendRequest();
  } catch (error) {
    if (error instanceof ApiError && ['PIN_LOCKED', 'FRESH_CODE_REQUIRED'].includes(error.code)) {
      restartSignIn(error.message, { isResettingPin: error.code === 'FRESH_CODE_REQUIRED' });
    }
    // The reply to an earlier attempt to set the PIN was lost.
    if (error instanceof ApiError && error.code === 'PIN_ALREADY_SET') {
      updateSession({ hasPin: true });
    }
    throw error;
  }
  if (token !== useSessionStore.getState().session?.token) return;

  const hasAcceptedRisk = useSignInStore.getState().savedSession?.hasAcceptedRisk ?? false;
  const pinHash = hashPin(pin);
  await saveSession({ clientId, token, expiresAt, pinHash, wrongPinCount: 0, hasAcceptedRisk });
  updateSession({ hasPin: true });
  unlockSession();
  useSignInStore.setState({ restart: null });
}

export function setFirstPin(pin: string): Promise<void> {
  return submitPin(pin, () => api.post('/auth/pin', { body: { pin } }));
}

export function resetPin(pan: string, pin: string): Promise<void> {
  return submitPin(pin, () => api.post('/auth/pin/reset', { body: { pan, pin } }));
}

export function changePin(currentPin: string, pin: string): Promise<void> {
  return submitPin(pin, () => api.put('/client/pin', { body: { currentPin, pin } }));
}

/**
 * Unlocks the session. The right PIN needs no network once the server has accepted it, until the
 * session expires. A wrong one counts on the phone, and also on the server when that answers.
 */
export async function enterPin(pin: string): Promise<void> {
  const verifyOnServer = () => api.post('/auth/pin/verify', { body: { pin } });
  const { savedSession } = useSignInStore.getState();
  if (!savedSession) return submitPin(pin, verifyOnServer);
  if (savedSession.wrongPinCount >= MAX_PIN_TRIES) return restartSignIn(TOO_MANY_PINS_NOTICE);
  if (isSavedSessionExpired()) {
    // The phone's clock may have been changed, so the server decides whether the session has ended.
    return submitPin(pin, verifyOnServer).catch((error) => {
      const isUnanswered = error instanceof ApiError && !error.isRefusal;
      throw isUnanswered ? new PinEntryError(EXPIRED_OFFLINE_MESSAGE) : error;
    });
  }

  // Counted before the comparison, so that killing the app does not give the try back.
  const wrongPinCount = savedSession.wrongPinCount + 1;
  await updateSavedSession({ wrongPinCount });

  if (matchesPinHash(pin, savedSession.pinHash)) {
    await updateSavedSession({ wrongPinCount: 0 });
    unlockSession();
    // Clears the server's count of the earlier wrong tries; it is harmless if this never arrives.
    if (savedSession.wrongPinCount > 0) verifyOnServer().catch(() => undefined);
    return;
  }

  try {
    await submitPin(pin, verifyOnServer);
  } catch (error) {
    const remainingTries = MAX_PIN_TRIES - wrongPinCount;
    if (remainingTries === 0) return restartSignIn(TOO_MANY_PINS_NOTICE);
    if (error instanceof ApiError && error.isRefusal) throw error;
    const tries = remainingTries === 1 ? '1 try' : `${remainingTries} tries`;
    throw new PinEntryError(`That PIN is not right. ${tries} left.`);
  }
}

export function acceptRisk(): Promise<void> {
  return updateSavedSession({ hasAcceptedRisk: true });
}

/** Not awaited: a sign-out must not wait for a weak link. */
function requestSignOut(): void {
  // If this never arrives, the server's session lasts until it expires, but its token is erased.
  api.post('/auth/sign-out').catch(() => undefined);
}

export function signOut(): void {
  requestSignOut();
  endSession('signOut');
}

/** Ends the session as an expiry does, and opens sign-in with the same client ID and `notice`. */
export function restartSignIn(
  notice: string,
  options: Omit<SignInRestart, 'clientId' | 'notice'> = {},
): void {
  const clientId = useSessionStore.getState().session?.clientId;
  if (!clientId) return;
  requestSignOut();
  endSession('expired');
  useSignInStore.setState({ restart: { clientId, notice, ...options } });
}
