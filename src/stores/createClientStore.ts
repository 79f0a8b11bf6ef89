import { create } from 'zustand';

import { defineRecord, type RecordDefinition } from '@/services/storage/records';

import { getClientId, onClientChange } from './session';

interface ClientStoreState<Data> {
  data: Data;
  /** False until the signed-in client's record has been read. */
  isLoaded: boolean;
}

/** Creates a store that is saved on the phone for each client, and outlives sign-out. */
export function createClientStore<Data>(
  definition: RecordDefinition<Data> & { initialData: NoInfer<Data> },
) {
  const record = defineRecord(definition);
  const emptyState = { data: definition.initialData, isLoaded: false };
  const useStore = create<ClientStoreState<Data>>(() => emptyState);
  let loading = Promise.resolve();

  async function loadData(clientId: string): Promise<void> {
    const data = (await record.read(clientId)) ?? definition.initialData;
    if (clientId === getClientId()) useStore.setState({ data, isLoaded: true });
  }

  onClientChange((clientId) => {
    useStore.setState(emptyState);
    if (clientId) loading = loadData(clientId);
  });

  /** Applies the change in memory, then saves it. Resolves to false when it was not saved. */
  async function updateData(getNextData: (data: Data) => Data): Promise<boolean> {
    const clientId = getClientId();
    // A change to the initial data would overwrite the record that is still being read.
    if (!useStore.getState().isLoaded) await loading;
    if (!clientId || clientId !== getClientId()) return false;
    const data = getNextData(useStore.getState().data);
    useStore.setState({ data });
    return record.write(clientId, data);
  }

  return { useStore, updateData };
}
