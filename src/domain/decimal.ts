/** A price or amount in units of 0.0001 rupee. Integers keep tick checks and sums exact. */
export type Scaled = number;

/** A decimal string from the API, or a scaled integer. Never a float in rupees. */
export type DecimalValue = string | Scaled;

const SCALE_PLACES = 4;
export const SCALE = 10 ** SCALE_PLACES;

const PAISA_PLACES = 2;
const API_DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d+))?$/;
// Eleven whole digits keep the scaled value below Number.MAX_SAFE_INTEGER.
const INPUT_DECIMAL_PATTERN = /^(\d{0,11})(?:\.(\d{0,4})0*)?$/;

function scaleDigits(wholeDigits: string, fractionDigits: string): Scaled {
  const fraction = fractionDigits.slice(0, SCALE_PLACES).padEnd(SCALE_PLACES, '0');
  const carry = fractionDigits.charAt(SCALE_PLACES) >= '5' ? 1 : 0;
  return Number(wholeDigits + fraction) + carry;
}

function roundHalfAwayFromZero(value: number): number {
  // Subtracting from 0 avoids the negative zero that negation would produce.
  return value < 0 ? 0 - Math.round(-value) : Math.round(value);
}

/** Converts an API decimal string, rounding past four places. A scaled value passes through. */
export function parseDecimal(value: DecimalValue): Scaled {
  if (typeof value === 'number') return value;
  const match = API_DECIMAL_PATTERN.exec(value);
  if (!match) throw new RangeError(`value is not a decimal string: "${value}"`);
  const [, sign, wholeDigits = '', fractionDigits = ''] = match;
  const magnitude = scaleDigits(wholeDigits, fractionDigits);
  return sign ? 0 - magnitude : magnitude;
}

/** Converts typed text. Returns null unless it is an unsigned decimal of at most four places. */
export function parseDecimalInput(text: string): Scaled | null {
  const match = INPUT_DECIMAL_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, wholeDigits = '', fractionDigits = ''] = match;
  return wholeDigits || fractionDigits ? scaleDigits(wholeDigits, fractionDigits) : null;
}

/** Converts a float in rupees, such as a chart coordinate or an indicator value. */
export function toScaled(rupees: number): Scaled {
  return roundHalfAwayFromZero(rupees * SCALE);
}

/** Converts to a float in rupees, for drawing only. */
export function toFloat(value: DecimalValue): number {
  return parseDecimal(value) / SCALE;
}

export function roundToTick(value: Scaled, tickSize: Scaled): Scaled {
  return roundHalfAwayFromZero(value / tickSize) * tickSize;
}

export function roundToPlaces(value: Scaled, places: number): Scaled {
  return roundToTick(value, 10 ** (SCALE_PLACES - places));
}

/** Returns the ungrouped form that the API and text fields take, such as "1412.60". */
export function toDecimalString(value: DecimalValue, places = SCALE_PLACES): string {
  const rounded = roundToPlaces(parseDecimal(value), places);
  const digits = String(Math.abs(rounded)).padStart(SCALE_PLACES + 1, '0');
  const whole = digits.slice(0, -SCALE_PLACES);
  const fraction = digits.slice(-SCALE_PLACES).slice(0, places);
  return `${rounded < 0 ? '-' : ''}${whole}${fraction && '.'}${fraction}`;
}

/** Returns the decimal places of an instrument's prices: two, or four for a sub-paisa tick. */
export function getPricePlaces(tickSize: DecimalValue): number {
  const tick = parseDecimal(tickSize);
  return roundToPlaces(tick, PAISA_PLACES) === tick ? PAISA_PLACES : SCALE_PLACES;
}
