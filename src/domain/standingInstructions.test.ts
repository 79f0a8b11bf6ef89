import { toScaled } from './decimal';
import {
  createInstructionDraft,
  findInstructionErrors,
  serializeInstruction,
} from './standingInstructions';

const CONTRACT = { instType: 'FUT', lotSize: 50, tickSize: '0.05' } as const;
const LTP = toScaled(100);
const SINGLE = createInstructionDraft({ kind: 'single' }, CONTRACT);

test.each([
  ['105', { upperTrigger: '105.0000' }],
  ['95', { lowerTrigger: '95.0000' }],
])('an alert at %s waits on that side of the last price', (trigger, expected) => {
  const terms = serializeInstruction({ ...SINGLE, kind: 'alert', trigger }, LTP);

  expect(terms).toEqual({ kind: 'alert', ...expected });
});

test('a market GTT leaves out a price that was typed earlier', () => {
  const terms = serializeInstruction({ ...SINGLE, trigger: '95', price: '96' }, LTP);

  expect(terms).toEqual({ kind: 'single', side: 'BUY', qty: 50, lowerTrigger: '95.0000' });
});

test('a trigger at the last price is refused', () => {
  const errors = findInstructionErrors({ ...SINGLE, trigger: '100' }, CONTRACT, LTP);

  expect(errors.trigger).toBe('That is the last price already');
});

test('the stop-loss of a short position lies above the last price', () => {
  const draft = { ...SINGLE, kind: 'oco', lowerTrigger: '90', upperTrigger: '99' } as const;

  const errors = findInstructionErrors(draft, CONTRACT, LTP);

  expect(errors.upperTrigger).toBe('Stop-loss must be above the last price');
});

describe('an OCO with only a stop-loss', () => {
  const draft = createInstructionDraft({ kind: 'oco', side: 'SELL', lowerTrigger: '90' }, CONTRACT);

  test('passes the checks', () => {
    expect(findInstructionErrors(draft, CONTRACT, LTP)).toEqual({});
  });

  test('is sent without a target', () => {
    const expected = { kind: 'oco', side: 'SELL', qty: 50, lowerTrigger: '90.0000' };

    expect(serializeInstruction(draft, LTP)).toEqual(expected);
  });
});

test('an OCO without a level is refused', () => {
  const errors = findInstructionErrors({ ...SINGLE, kind: 'oco', side: 'SELL' }, CONTRACT, LTP);

  expect(errors.lowerTrigger).toBe('Enter a stop-loss');
});
