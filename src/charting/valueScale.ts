'worklet';

import { CRORE, groupDigits, LAKH } from '@/domain/numberFormat';

const MAX_PLACES = 6;

/** Maps `minimum` to the y of `bottom`, and `maximum` to the y of `top`. */
export interface ValueScale {
  minimum: number;
  maximum: number;
  top: number;
  bottom: number;
}

/** Widens an empty or flat range, so that no coordinate divides by zero. */
export function createValueScale(low: number, high: number, top: number, bottom: number) {
  if (low > high) return { minimum: 0, maximum: 1, top, bottom };
  const isFlat = high - low <= Math.abs(high) * 1e-9;
  const padding = isFlat ? Math.abs(high) * 0.005 || 1 : 0;
  return { minimum: low - padding, maximum: high + padding, top, bottom };
}

export function getValueY({ minimum, maximum, top, bottom }: ValueScale, value: number): number {
  return bottom - ((value - minimum) / (maximum - minimum)) * (bottom - top);
}

export function getValueAtY({ minimum, maximum, top, bottom }: ValueScale, y: number): number {
  return minimum + ((bottom - y) / (bottom - top)) * (maximum - minimum);
}

/** Returns the least step of 1, 2 or 5 times a power of ten that is at least `minimumStep`. */
export function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
}

/** Returns the multiples of `step` whose y lies from `top` to `bottom`. */
export function listAxisValues(scale: ValueScale, step: number, top: number, bottom: number) {
  const firstMultiple = Math.ceil(getValueAtY(scale, bottom) / step);
  const count = Math.floor(getValueAtY(scale, top) / step) - firstMultiple + 1;
  return Array.from({ length: Math.max(0, count) }, (_, index) => (firstMultiple + index) * step);
}

/** Formats a float as "1,23,456.78". */
export function formatFloat(value: number, places: number): string {
  const text = Math.abs(value).toFixed(places);
  const [whole = '', fraction] = text.split('.');
  const sign = value < 0 && Number(text) > 0 ? '−' : '';
  return `${sign}${groupDigits(whole)}${fraction ? `.${fraction}` : ''}`;
}

/** Formats a value of any magnitude in few characters: "0.00123", "47.30", "9,400", "48.20 L". */
export function formatCompactFloat(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude >= CRORE)
    return `${formatFloat(value / CRORE, magnitude < 100 * CRORE ? 2 : 0)} Cr`;
  if (magnitude >= LAKH) return `${formatFloat(value / LAKH, 2)} L`;
  if (magnitude >= 1000 || magnitude === 0) return formatFloat(value, 0);
  const significantPlaces = 2 - Math.floor(Math.log10(magnitude));
  return formatFloat(value, Math.min(MAX_PLACES, Math.max(2, significantPlaces)));
}

/** As `formatCompactFloat`, without trailing zeros: "70", "0.5", "20 L". */
export function formatRoundFloat(value: number): string {
  return formatCompactFloat(value).replace(/(\.\d*[1-9])0+\b|\.0+\b/, '$1');
}
