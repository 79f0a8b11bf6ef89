// Bundled and run by the Hermes test. Prints the outputs of every indicator as JSON.
import structuredClone from '@ungap/structured-clone';

import { INDICATORS } from '@/charting/indicators/catalogue';

import { generateCandles } from './candles';
import { computeIndicatorFromTicks } from './indicators';

declare function print(text: string): void;

// Expo installs this same structuredClone on a phone.
Object.assign(globalThis, { structuredClone });
// The Hermes of React Native has `at`. The newest standalone release predates it.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(this: unknown[], index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});

const candles = generateCandles(160, 0.01);
const results = INDICATORS.map(({ id }) => [id, computeIndicatorFromTicks(id, candles)]);
print(JSON.stringify(Object.fromEntries(results)));
