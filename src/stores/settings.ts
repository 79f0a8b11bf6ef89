import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';

import { createClientStore } from './createClientStore';
import { getClientId } from './session';

const storedSettingsSchema = z.object({
  theme: z.enum(['dark', 'light', 'system']),
  dataSaver: z.boolean(),
  hintsOn: z.boolean(),
  /** True from a change on this phone until the server has it. */
  hasUnsentChanges: z.boolean(),
});

export type Settings = Omit<z.infer<typeof storedSettingsSchema>, 'hasUnsentChanges'>;

export const settingsStore = createClientStore({
  name: 'settings',
  version: 1,
  schema: storedSettingsSchema,
  initialData: { theme: 'system', dataSaver: false, hintsOn: true, hasUnsentChanges: false },
});

export function useSettings(): Settings {
  return settingsStore.useStore((state) => state.data);
}

function getStoredSettings() {
  return settingsStore.useStore.getState().data;
}

async function sendUnsentChanges(): Promise<void> {
  const sentSettings = getStoredSettings();
  const { hasUnsentChanges, ...body } = sentSettings;
  if (!hasUnsentChanges) return;
  await api.patch('/client', { body });
  await settingsStore.updateData((settings) =>
    settings === sentSettings ? { ...settings, hasUnsentChanges: false } : settings,
  );
}

let lastUpload = Promise.resolve();

/** Uploads run in turn, so that an older one cannot overwrite a newer one on the server. */
function queueUpload(): Promise<void> {
  // A failed upload leaves `hasUnsentChanges` set, and the next fetch of the client repeats it.
  lastUpload = lastUpload.then(sendUnsentChanges).catch(() => undefined);
  return lastUpload;
}

/** Applies `changes` at once, also offline, and then saves them on the server. */
export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  await settingsStore.updateData((stored) => ({ ...stored, ...changes, hasUnsentChanges: true }));
  await queueUpload();
}

/** Fetches the client and adopts its settings, unless this phone holds newer ones. */
export async function fetchClientAndSyncSettings(): Promise<Schema<'Client'>> {
  const uploadBeforeRequest = lastUpload;
  const hadUnsentChanges = getStoredSettings().hasUnsentChanges;
  const client = await api.get('/client');
  if (client.id !== getClientId()) return client;

  const { theme, dataSaver, hintsOn } = client;
  const mayPredateUpload = hadUnsentChanges || lastUpload !== uploadBeforeRequest;
  const serverSettings = { theme, dataSaver, hintsOn, hasUnsentChanges: false };
  // An equal copy would render every screen that reads the settings.
  await settingsStore.updateData((settings) =>
    settings.hasUnsentChanges || mayPredateUpload || shallow(settings, serverSettings)
      ? settings
      : serverSettings,
  );
  void queueUpload();
  return client;
}
