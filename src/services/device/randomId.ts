import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Returns a UUID for an idempotency key. Hermes has no `crypto`, so Expo supplies the bytes. */
export function createRandomId(): string {
  return createUuid({ random: getRandomBytes(16) });
}
