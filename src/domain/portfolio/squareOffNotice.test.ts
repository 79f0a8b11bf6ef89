import { getSquareOffNotice } from './squareOffNotice';

const toIso = (time: string) => `2027-01-12T${time}+05:30`;
const SESSIONS = [
  { segment: 'EQ', squareOffAt: toIso('15:20:00'), closesAt: toIso('15:30:00') },
  { segment: 'CDS', squareOffAt: toIso('16:45:00'), closesAt: toIso('17:00:00') },
] as const;

it.each([
  ['15:09:59', null],
  ['15:10:00', 'Intraday positions close at 15:20, in 10 minutes'],
  ['15:19:30', 'Intraday positions close at 15:20, in 1 minute'],
  ['15:20:00', 'We are closing your intraday positions'],
  ['15:30:00', null],
])('at %s the equity notice is %p', (time, expected) => {
  expect(getSquareOffNotice(SESSIONS, ['EQ'], Date.parse(toIso(time)))).toBe(expected);
});

it('ignores a segment without a position', () => {
  expect(getSquareOffNotice(SESSIONS, ['CDS'], Date.parse(toIso('15:15:00')))).toBeNull();
});
