import { getInstrumentSubtitle, getInstrumentTitle, type InstrumentIdentity } from './instrument';

const NIFTY = { symbol: 'NIFTY', name: 'NIFTY 50', exchange: 'NSE' } as const;

it.each<[InstrumentIdentity, string]>([
  [{ symbol: 'M&M', name: 'Mahindra & Mahindra', exchange: 'NSE', instType: 'EQ' }, 'M&M'],
  [{ ...NIFTY, instType: 'INDEX' }, 'NIFTY 50'],
  [{ ...NIFTY, instType: 'FUT', expiry: '2027-01-25' }, 'NIFTY JAN FUT'],
  [{ ...NIFTY, instType: 'OPT', strike: '25400.0000', optType: 'CE' }, 'NIFTY 25400 CE'],
  [
    { symbol: 'USDINR', exchange: 'NSE', instType: 'OPT', strike: '90.2500', optType: 'PE' },
    'USDINR 90.25 PE',
  ],
])('titles %j as %s', (instrument, expected) => {
  expect(getInstrumentTitle(instrument)).toBe(expected);
});

it("puts a contract's expiry in its subtitle", () => {
  expect(getInstrumentSubtitle({ ...NIFTY, instType: 'FUT', expiry: '2027-01-12' })).toBe(
    'NSE · 12 Jan',
  );
});
