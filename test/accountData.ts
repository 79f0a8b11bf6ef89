import type { Schema } from '@/services/api/types';

export const CLIENT: Schema<'Client'> = {
  id: 'AB1234',
  name: 'Asha Rao',
  planId: 'zero',
  plan: { id: 'zero', name: 'Zero plan', depositoryCharge: '13.00', feeRules: [] },
  segmentsEnabled: ['EQ', 'FO', 'CDS', 'COM'],
  theme: 'system',
  dataSaver: false,
  hintsOn: true,
};

export const BROKER: Schema<'Broker'> = {
  registeredName: 'Sauda Securities Private Limited',
  sebiRegistrationNumber: 'INZ000000000',
  exchangeMemberIds: 'NSE 00000',
  supportEmail: 'support@sauda.example',
  supportPhone: '+91 22 0000 0000',
  grievanceEmail: 'grievance@sauda.example',
  riskDisclosure: '9 out of 10 individual traders made a net loss.',
  arePricesSimulated: false,
};

export const SESSION = {
  clientId: CLIENT.id,
  token: 'session-token',
  expiresAt: '2099-01-01T06:00:00+05:30',
  hasPin: true,
};
