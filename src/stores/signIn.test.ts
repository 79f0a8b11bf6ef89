import { waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';
import { hashPin } from '@/services/auth/pinHash';
import { installMarker, readSavedSession, SAVED_SESSION_KEY } from '@/services/auth/savedSession';
import { recordServerTime } from '@/services/realtime/serverTime';
import { DEVICE_OWNER } from '@/services/storage/records';

import { SESSION } from '../../test/accountData';
import { buildErrorReply, NO_REPLY } from '../../test/apiStub';
import { setUpDevice } from '../../test/render';
import { useConnectionStore } from './connection';
import { startSession, useSessionStore } from './session';
import { enterPin, restoreSession, setFirstPin, signOut, useSignInStore } from './signIn';

const VERIFY_ROUTE = 'POST /auth/pin/verify';
const SAVED_SESSION = {
  ...SESSION,
  pinHash: hashPin('2580'),
  wrongPinCount: 0,
  hasAcceptedRisk: true,
};

const getStatus = () => useSessionStore.getState().status;

async function setUpSavedSession(text = JSON.stringify(SAVED_SESSION)) {
  const device = await setUpDevice({ [VERIFY_ROUTE]: NO_REPLY });
  await installMarker.write(DEVICE_OWNER, true);
  device.secureItems.set(SAVED_SESSION_KEY, text);
  return device;
}

describe('restoreSession', () => {
  test('starts locked', async () => {
    await setUpSavedSession();

    await restoreSession();

    expect(getStatus()).toBe('locked');
  });

  test('discards a session that outlived an uninstall', async () => {
    const { secureItems } = await setUpSavedSession();
    await installMarker.remove(DEVICE_OWNER);

    expect(await restoreSession()).toBe(false);
    expect(secureItems.size).toBe(0);
  });

  test.each(['{"clientId":', 'null', JSON.stringify({ ...SAVED_SESSION, pinHash: 'damaged' })])(
    'ignores the damaged record %s',
    async (text) => {
      await setUpSavedSession(text);

      expect(await restoreSession()).toBe(false);
    },
  );

  test('ignores a secure store that cannot be read', async () => {
    const { services } = await setUpSavedSession();
    services.secureStore.getItem = () => Promise.reject(new Error('Could not decrypt'));

    expect(await restoreSession()).toBe(false);
  });
});

describe('enterPin', () => {
  test('unlocks with the right PIN and no request', async () => {
    const { api } = await setUpSavedSession();
    await restoreSession();

    await enterPin('2580');

    expect(getStatus()).toBe('active');
    expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test('counts wrong PINs across launches while offline', async () => {
    await setUpSavedSession();
    await restoreSession();
    await expect(enterPin('1111')).rejects.toThrow('4 tries left');

    await restoreSession();

    await expect(enterPin('1111')).rejects.toThrow('3 tries left');
  });

  test('ends the session at the fifth wrong PIN while offline', async () => {
    const { secureItems } = await setUpSavedSession(
      JSON.stringify({ ...SAVED_SESSION, wrongPinCount: 4 }),
    );
    await restoreSession();

    await enterPin('1111');

    expect(getStatus()).toBe('signedOut');
    expect(secureItems.size).toBe(0);
  });

  test("returns to sign-in with the server's reason when it locks PIN entry", async () => {
    const { api } = await setUpSavedSession();
    api.replies[VERIFY_ROUTE] = buildErrorReply(429, 'PIN_LOCKED', 'Locked for 15 minutes.');
    await restoreSession();

    await expect(enterPin('1111')).rejects.toThrow();

    expect(getStatus()).toBe('signedOut');
    expect(useSignInStore.getState().restart?.notice).toBe('Locked for 15 minutes.');
  });

  test('stays locked after a fresh code until the server accepts the PIN', async () => {
    await setUpDevice({ [VERIFY_ROUTE]: NO_REPLY });
    startSession(SESSION);

    await expect(enterPin('2580')).rejects.toThrow('could not reach');

    expect(getStatus()).toBe('locked');
  });
});

describe('a session that the phone clock shows as expired', () => {
  async function restoreExpiredSession(fields = {}) {
    const expiresAt = new Date(Date.now() - HOUR_MS).toISOString();
    const device = await setUpSavedSession(
      JSON.stringify({ ...SAVED_SESSION, expiresAt, ...fields }),
    );
    await restoreSession();
    return device;
  }

  test('stays locked with the right PIN while offline', async () => {
    await restoreExpiredSession();

    await expect(enterPin('2580')).rejects.toThrow('Your session has ended');

    expect(getStatus()).toBe('locked');
  });

  test('unlocks when the server still accepts it', async () => {
    const { api } = await restoreExpiredSession();
    api.replies[VERIFY_ROUTE] = {};

    await enterPin('2580');

    expect(getStatus()).toBe('active');
  });

  test('unlocks offline when that clock is known to be fast', async () => {
    await restoreExpiredSession({ clockOffsetMs: -2 * HOUR_MS });

    await enterPin('2580');

    expect(getStatus()).toBe('active');
  });
});

test('a heartbeat saves the offset of the server clock', async () => {
  await setUpSavedSession();
  await restoreSession();

  recordServerTime(Date.now() + HOUR_MS, true);
  useConnectionStore.setState({ status: 'live' });

  const { clockOffsetMs = 0 } = (await readSavedSession()) ?? {};
  expect(clockOffsetMs / HOUR_MS).toBeCloseTo(1);
});

describe('setFirstPin', () => {
  test('saves a hash of the PIN, not the PIN', async () => {
    const { secureItems } = await setUpDevice({ 'POST /auth/pin': {} });
    startSession({ ...SESSION, hasPin: false });

    await setFirstPin('2580');

    expect(secureItems.get(SAVED_SESSION_KEY)).toContain('"pinHash":"$2b$06$');
    expect(secureItems.get(SAVED_SESSION_KEY)).not.toContain('"2580"');
  });

  test('asks for the PIN when an earlier attempt had set it', async () => {
    await setUpDevice({
      'POST /auth/pin': buildErrorReply(409, 'PIN_ALREADY_SET', 'You have a PIN.'),
    });
    startSession({ ...SESSION, hasPin: false });

    await expect(setFirstPin('2580')).rejects.toThrow();

    expect(useSessionStore.getState().session?.hasPin).toBe(true);
  });
});

test('signOut erases the saved session without a network', async () => {
  const { api, secureItems } = await setUpSavedSession();
  api.replies['POST /auth/sign-out'] = NO_REPLY;
  await restoreSession();

  signOut();

  await waitFor(() => expect(secureItems.size).toBe(0));
});
