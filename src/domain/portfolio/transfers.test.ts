import { toScaled } from '../decimal';
import { checkTransferAmount, parseUpiOutcome } from './transfers';

it.each([
  ['txnId=1&responseCode=00&Status=SUCCESS&txnRef=SD1', 'success'],
  ['status=Failure&txnId=1', 'failure'],
  ['txnId=1&STATUS=SUBMITTED', 'unknown'],
  ['txnStatus=FAILURE', 'unknown'],
  ['', 'unknown'],
  [null, 'unknown'],
])('reads the UPI reply %p as %s', (response, expected) => {
  expect(parseUpiOutcome(response)).toBe(expected);
});

it.each([
  ['', {}],
  ['1250.5', { amount: toScaled(1250.5) }],
  ['5000', { amount: toScaled(5000) }],
  ['5000.01', { error: 'Too large' }],
  ['0.99', { error: 'Enter ₹1 or more' }],
  ['10.005', { error: 'Enter an amount such as 5000 or 1250.50' }],
  ['-5', { error: 'Enter an amount such as 5000 or 1250.50' }],
])('checks the amount %p', (text, expected) => {
  expect(checkTransferAmount(text, toScaled(5000), 'Too large')).toEqual(expected);
});
