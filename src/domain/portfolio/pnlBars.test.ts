import { toScaled } from '../decimal';
import { listPnlBars } from './pnlBars';

const DAYS = [
  { date: '2026-12-31', netPnl: '5.00' },
  { date: '2027-01-02', netPnl: '-20.00' },
  { date: '2027-01-04', netPnl: '8.00' },
];

it('has a bar for each day of a short range, empty where nothing traded', () => {
  expect(listPnlBars(DAYS, { from: '2026-12-31', to: '2027-01-02' })).toEqual([
    { label: '31 Dec 2026', netPnl: toScaled(5) },
    { label: '1 Jan 2027', netPnl: null },
    { label: '2 Jan 2027', netPnl: toScaled(-20) },
  ]);
});

it('sums the months of a long range', () => {
  expect(listPnlBars(DAYS, { from: '2026-11-15', to: '2027-01-12' })).toEqual([
    { label: 'Nov 2026', netPnl: null },
    { label: 'Dec 2026', netPnl: toScaled(5) },
    { label: 'Jan 2027', netPnl: toScaled(-12) },
  ]);
});
