import { z } from 'zod';

import { getDeviceServices } from '@/services/device/deviceServices';
import { defineRecord, DEVICE_OWNER } from '@/services/storage/records';

export const SAVED_SESSION_KEY = 'sauda.session';

const savedSessionSchema = z.object({
  clientId: z.string().min(1),
  token: z.string().min(1),
  expiresAt: z.string().datetime({ offset: true }),
  pinHash: z.string().regex(/^\$2[aby]\$0\d\$[./A-Za-z0-9]{53}$/),
  wrongPinCount: z.number().int().nonnegative(),
  hasAcceptedRisk: z.boolean(),
  /** The server's clock minus the phone's. Absent while the two agree to a minute. */
  clockOffsetMs: z.number().optional(),
});

/** A session whose PIN the server has accepted, as kept in the secure store. */
export type SavedSession = z.infer<typeof savedSessionSchema>;

// iOS keeps the Keychain after an uninstall but not AsyncStorage, so this marks the same install.
export const installMarker = defineRecord({ name: 'install', version: 1, schema: z.literal(true) });

/** Resolves to null when the session is absent, damaged or left by an earlier install. */
export async function readSavedSession(): Promise<SavedSession | null> {
  try {
    if (!(await installMarker.read(DEVICE_OWNER))) {
      await deleteSavedSession();
      await installMarker.write(DEVICE_OWNER, true);
      return null;
    }
    const text = await getDeviceServices().secureStore.getItem(SAVED_SESSION_KEY);
    return text === null ? null : savedSessionSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function writeSavedSession(session: SavedSession): Promise<void> {
  return getDeviceServices().secureStore.setItem(SAVED_SESSION_KEY, JSON.stringify(session));
}

export function deleteSavedSession(): Promise<void> {
  return getDeviceServices().secureStore.deleteItem(SAVED_SESSION_KEY);
}
