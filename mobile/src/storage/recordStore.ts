import { z } from 'zod';
import type { KeyValueStore } from '../device/keyValue/KeyValueStore';

/** A stored format. Changing `schema` after a release needs a new `version` and a migration. */
export interface RecordFormat<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

interface RecordStore<Value> {
  loadAll(): Promise<Record<string, Value>>;
  save(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Stores each record under its own key, `<name>:<id>`, as `{version, value}`. */
export function createRecordStore<Value>(
  keyValueStore: KeyValueStore,
  { name, version, schema }: RecordFormat<Value>,
): RecordStore<Value> {
  const keyPrefix = `${name}:`;
  const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });

  async function loadEntries(key: string): Promise<[string, Value][]> {
    try {
      const envelope = envelopeSchema.parse(JSON.parse((await keyValueStore.getItem(key)) ?? ''));
      return [[key.slice(keyPrefix.length), schema.parse(envelope.value)]];
    } catch {
      // A corrupt record stays in storage, and must not stop the others from loading.
      return [];
    }
  }

  return {
    async loadAll() {
      const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith(keyPrefix));
      return Object.fromEntries((await Promise.all(keys.map(loadEntries))).flat());
    },
    save: (id, value) => keyValueStore.setItem(keyPrefix + id, JSON.stringify({ version, value })),
    remove: id => keyValueStore.removeItem(keyPrefix + id),
  };
}
