import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface RecordDefinition<Data> {
  name: string;
  /** Raise it when the shape changes. A record that cannot be migrated to it reads as absent. */
  version: number;
  /** `migrations[n]` converts the data of version n to version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
  schema: z.ZodType<Data, z.ZodTypeDef, unknown>;
  /** The app writes it unasked, and often, so a failed write notifies no listener. */
  isCache?: boolean;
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

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function defineRecord<Data>(definition: RecordDefinition<Data>): StoredRecord<Data> {
  const { name, version, schema, migrations, isCache } = definition;
  const getKey = (owner: string) => `sauda/${owner}/${name}`;

  function parseEnvelope(envelope: z.infer<typeof envelopeSchema>): Data | null {
    if (envelope.version === version) return schema.parse(envelope.data);
    const migrate = migrations?.[envelope.version];
    if (!migrate) return null;
    return parseEnvelope({ version: envelope.version + 1, data: migrate(envelope.data) });
  }

  async function runWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      if (!isCache) writeFailureListeners.forEach((listener) => listener(error));
      return false;
    }
  }

  return {
    async read(owner) {
      try {
        const text = await AsyncStorage.getItem(getKey(owner));
        return text === null ? null : parseEnvelope(envelopeSchema.parse(JSON.parse(text)));
      } catch {
        return null;
      }
    },
    write: (owner, data) =>
      runWrite(() => AsyncStorage.setItem(getKey(owner), JSON.stringify({ version, data }))),
    remove: (owner) => runWrite(() => AsyncStorage.removeItem(getKey(owner))),
  };
}
