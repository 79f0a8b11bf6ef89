import { hashSync, setRandomFallback } from 'bcryptjs';
import { getRandomBytes } from 'expo-crypto';

// Cost 10 takes seconds on Hermes. The secure store and the limit on tries protect this hash.
const BCRYPT_COST = 6;

// Hermes has no global `crypto`.
setRandomFallback((byteCount) => Array.from(getRandomBytes(byteCount)));

export function hashPin(pin: string): string {
  return hashSync(pin, BCRYPT_COST);
}

export { compareSync as matchesPinHash } from 'bcryptjs';
