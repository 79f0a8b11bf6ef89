import { parseDecimalInput, roundToPlaces, type Scaled, toScaled } from '../decimal';

export const MAX_UPI_AMOUNT = toScaled(500_000);

const MIN_TRANSFER_AMOUNT = toScaled(1);

type UpiOutcome = 'success' | 'failure' | 'unknown';

type AmountCheck = { amount: Scaled; error?: never } | { amount?: never; error?: string };

/** Reads a UPI app's reply, whose keys vary in order and case and may be missing. */
export function parseUpiOutcome(response: string | null): UpiOutcome {
  const status = /(?:^|&)status=([^&]*)/i.exec(response ?? '')?.[1]?.toLowerCase();
  if (status === 'success') return 'success';
  return status === 'failure' || status === 'failed' ? 'failure' : 'unknown';
}

/** Returns the typed amount, or what is wrong with it. An empty field gives neither. */
export function checkTransferAmount(
  text: string,
  maxAmount: Scaled,
  tooLargeMessage: string,
): AmountCheck {
  if (text.trim() === '') return {};
  const amount = parseDecimalInput(text);
  if (amount === null || roundToPlaces(amount, 2) !== amount) {
    return { error: 'Enter an amount such as 5000 or 1250.50' };
  }
  if (amount < MIN_TRANSFER_AMOUNT) return { error: 'Enter ₹1 or more' };
  return amount > maxAmount ? { error: tooLargeMessage } : { amount };
}
