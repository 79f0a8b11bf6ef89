import type { Schema } from '@/services/api/types';

import { RELIANCE } from './instruments';

const RISE = { field: 'changePct', op: 'gt', value: '2.00' } as const;

export const SCAN_CATALOG: Schema<'ScanCatalog'> = {
  fields: [
    { id: 'changePct', label: 'Change', description: '', unit: 'percent', supportsCrossing: true },
    { id: 'circuit', label: 'Circuit', description: '', unit: 'percent', supportsCrossing: false },
  ],
  templateGroups: [
    {
      name: 'Open interest',
      defaultSegment: 'FO',
      templates: [
        { id: 'rise', direction: 'up', name: 'Long build-up', description: '', conditions: [RISE] },
      ],
    },
  ],
};

export const SAVED_SCAN: Schema<'Scan'> = {
  id: '7',
  name: 'Risers',
  universe: { exchange: 'NSE', segment: 'EQ' },
  conditions: [RISE],
  lastRun: null,
};

export const LIST_TIME = { tradingDate: '2027-01-12', asOf: '2027-01-12T11:00:00+05:30' };

export const PRICED_RELIANCE = {
  token: RELIANCE.token,
  instrument: RELIANCE,
  ltp: '1030.00',
  close: '1000.00',
};
