import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface RecordDefinition<Data> {
  name: string;
  /** Raise it when the shape changes. A record of another version reads as absent. */
  version: number;
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>;
}

/** `owner` is a client ID, or DEVICE_OWNER for a record that belongs to the phone. */
export interface StoredRecord<Data> {
  /** Resolves to null when the record is absent, unreadable, damaged or outdated. */
  read: (owner: string) => Promise<Data | null>;
  /** Resolves to false, and notifies the write-failure listeners, when nothing was saved. */
  write: (owner: string, data: Data) => Promise<boolean>;
  remove: (owner: string) => Promise<boolean>;
}

export const DEVICE_OWNER = '@device';

const writeFailureListeners = new Set<(error: unknown) => void>();

/** Returns the function that removes the listener. */
export function onStorageWriteFailure(listener: (error: unknown) => void): () => void {
  writeFailureListeners.add(listener);
  return () => void writeFailureListeners.delete(listener);
}

async function runWrite(write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    writeFailureListeners.forEach((listener) => listener(error));
    return false;
  }
}

export function defineRecord<Data>(definition: RecordDefinition<Data>): StoredRecord<Data> {
  const { name, version, schema } = definition;
  const envelopeSchema = z.object({ version: z.literal(version), data: z.unknown() });
  const getKey = (owner: string) => `sauda/${owner}/${name}`;

  return {
    async read(owner) {
      try {
        const text = await AsyncStorage.getItem(getKey(owner));
        return text === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
      } catch {
        return null;
      }
    },
    write: (owner, data) =>
      runWrite(() => AsyncStorage.setItem(getKey(owner), JSON.stringify({ version, data }))),
    remove: (owner) => runWrite(() => AsyncStorage.removeItem(getKey(owner))),
  };
}
