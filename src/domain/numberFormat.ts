// Formats without Intl: its formatters are slow on Hermes, and every visible row formats each tick.
import {
  type DecimalValue,
  getPricePlaces,
  parseDecimal,
  roundToPlaces,
  SCALE,
  toDecimalString,
  toScaled,
} from './decimal';

export const MISSING_VALUE = '–';

export type Direction = 'gain' | 'loss' | 'flat';

interface PricedInstrument {
  tickSize: DecimalValue;
}

const MINUS_SIGN = '−';
export const LAKH = 100_000;
export const CRORE = 10_000_000;

export function groupDigits(digits: string): string {
  'worklet';
  if (digits.length <= 3) return digits;
  return `${digits.slice(0, -3).replace(/\B(?=(\d{2})+$)/g, ',')},${digits.slice(-3)}`;
}

function formatParts(value: DecimalValue, places: number, plusSign: string, prefix: string) {
  const rounded = roundToPlaces(parseDecimal(value), places);
  const [whole = '', fraction] = toDecimalString(Math.abs(rounded), places).split('.');
  const sign = { gain: plusSign, loss: MINUS_SIGN, flat: '' }[getDirection(rounded)];
  return `${sign}${prefix}${groupDigits(whole)}${fraction ? `.${fraction}` : ''}`;
}

export function getDirection(value: DecimalValue): Direction {
  const scaled = parseDecimal(value);
  if (scaled === 0) return 'flat';
  return scaled > 0 ? 'gain' : 'loss';
}

/** "1,23,456.78" */
export function formatDecimal(value: DecimalValue, places = 2): string {
  return formatParts(value, places, '', '');
}

/** "+1,865.50" */
export function formatSignedDecimal(value: DecimalValue, places = 2): string {
  return formatParts(value, places, '+', '');
}

/** "₹12,480.00" */
export function formatRupees(value: DecimalValue, places = 2): string {
  return formatParts(value, places, '', '₹');
}

/** "−₹213.32" */
export function formatSignedRupees(value: DecimalValue, places = 2): string {
  return formatParts(value, places, '+', '₹');
}

/** Formats a price at the instrument's precision, or a dash when there is none. */
export function formatInstrumentPrice(
  value: DecimalValue | null | undefined,
  instrument: PricedInstrument,
): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  return formatDecimal(value, getPricePlaces(instrument.tickSize));
}

/** Formats a plain count: "1,800". */
export function formatQuantity(quantity: number): string {
  return formatDecimal(toScaled(quantity), 0);
}

/** Formats a plain percentage: 1.32 gives "+1.32%". */
export function formatSignedPercent(percent: number): string {
  return `${formatSignedDecimal(toScaled(percent))}%`;
}

function formatInLakhsOrCrores(amount: number, places: number, prefix: string): string {
  // The unit is chosen after rounding, so that 99.999 lakh is not shown as "100.00 L".
  const lakhs = roundToPlaces(toScaled(amount / LAKH), places);
  return Math.abs(lakhs) < toScaled(CRORE / LAKH)
    ? `${formatParts(lakhs, places, '', prefix)} L`
    : `${formatParts(toScaled(amount / CRORE), places, '', prefix)} Cr`;
}

/** Formats a plain count: "9,400", "48.2 L", "1.3 Cr". */
export function formatCompactQuantity(quantity: number): string {
  return Math.abs(quantity) < LAKH
    ? formatQuantity(quantity)
    : formatInLakhsOrCrores(quantity, 1, '');
}

/** "₹84,210.55", "₹12.48 L", "₹1,204.50 Cr" */
export function formatCompactRupees(value: DecimalValue): string {
  const rupees = parseDecimal(value) / SCALE;
  return Math.abs(rupees) < LAKH ? formatRupees(value) : formatInLakhsOrCrores(rupees, 2, '₹');
}

/** Returns the plain percentage change from the previous close, or null without one. */
export function getChangePercent(
  price: DecimalValue,
  previousClose: DecimalValue | null | undefined,
): number | null {
  const close = parseDecimal(previousClose ?? 0);
  return close === 0 ? null : ((parseDecimal(price) - close) * 100) / close;
}

/** "+18.40 (+1.32%)", or a dash without a previous close. */
export function formatChange(
  price: DecimalValue,
  previousClose: DecimalValue | null | undefined,
  instrument: PricedInstrument,
): string {
  const percent = getChangePercent(price, previousClose);
  if (percent === null) return MISSING_VALUE;
  const change = parseDecimal(price) - parseDecimal(previousClose ?? 0);
  const places = getPricePlaces(instrument.tickSize);
  return `${formatSignedDecimal(change, places)} (${formatSignedPercent(percent)})`;
}

/** "1 lot", "3 lots" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatQuantity(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
