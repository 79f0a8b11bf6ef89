import { z } from 'zod';

import { type InstrumentMaster, instrumentMasterSchema } from '@/domain/instrumentSearch';
import { DAY_MS } from '@/domain/time';

import { api } from './api/client';
import { defineRecord, DEVICE_OWNER } from './storage/records';

// The server answers every search too, so an older master only lacks new listings offline.
const MAX_AGE_MS = 7 * DAY_MS;

const masterRecord = defineRecord({
  name: 'instrumentMaster',
  version: 1,
  isCache: true,
  schema: z.object({ master: instrumentMasterSchema, savedAt: z.number() }),
});

async function downloadMaster(): Promise<InstrumentMaster> {
  const master = await api.get('/instruments/master');
  await masterRecord.write(DEVICE_OWNER, { master, savedAt: Date.now() });
  return master;
}

/** Returns the stored master at once. An old one is replaced in the background, for next time. */
export async function loadInstrumentMaster(): Promise<InstrumentMaster> {
  const stored = await masterRecord.read(DEVICE_OWNER);
  if (!stored) return downloadMaster();
  if (Math.abs(Date.now() - stored.savedAt) > MAX_AGE_MS) {
    // The API client reports a failure, and the next load tries again.
    downloadMaster().catch(() => undefined);
  }
  return stored.master;
}
