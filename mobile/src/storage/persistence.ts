import pLimit from 'p-limit';
import type { KeyValueStore } from '../device/keyValue/KeyValueStore';
import { createRecordStore } from './recordStore';
import type { RecordFormat } from './recordStore';

export interface PersistedCollection<State, Value> {
  format: RecordFormat<Value>;
  /** Must return the same object until a record changes. */
  selectRecords(state: State): Record<string, Value>;
  /** Puts the stored records into the state, synchronously. */
  onRestored(records: Record<string, Value>): void;
}

/** Mirrors collections in the state to storage. It uses no timer, so it works in the background. */
export interface Persistence<State> {
  /** Loads the collection, then saves each later change to it. */
  restoreCollection<Value>(collection: PersistedCollection<State, Value>): Promise<void>;
  /** Call after each state change. */
  saveChanges(): void;
  /** Writes everything unsaved, earlier failures included. Resolves to true if all is stored. */
  flush(): Promise<boolean>;
}

interface CollectionWriter {
  hasChanged(): boolean;
  /** Resolves to true if every write succeeded. */
  writeChanges(): Promise<boolean>;
}

export function createPersistence<State>(
  keyValueStore: KeyValueStore,
  getState: () => State,
  onFailingChange: (isFailing: boolean) => void,
): Persistence<State> {
  const writers: CollectionWriter[] = [];
  const runExclusively = pLimit(1);
  let isFailing = false;

  async function writeAllChanges(): Promise<boolean> {
    const results = await Promise.all(writers.map(writer => writer.writeChanges()));
    const wasFailing = isFailing;
    isFailing = results.includes(false);
    if (isFailing !== wasFailing) onFailingChange(isFailing);
    return !isFailing;
  }

  async function restoreCollection<Value>({
    format,
    selectRecords,
    onRestored,
  }: PersistedCollection<State, Value>): Promise<void> {
    const recordStore = createRecordStore(keyValueStore, format);
    const restoredRecords = await recordStore.loadAll();
    const storedRecords = new Map(Object.entries(restoredRecords));
    let lastSeenRecords = restoredRecords;

    async function writeRecord(id: string, value: Value | undefined): Promise<void> {
      if (value === undefined) {
        await recordStore.remove(id);
        storedRecords.delete(id);
      } else {
        await recordStore.save(id, value);
        storedRecords.set(id, value);
      }
    }

    onRestored(restoredRecords);
    writers.push({
      hasChanged: () => selectRecords(getState()) !== lastSeenRecords,
      async writeChanges() {
        const records = selectRecords(getState());
        lastSeenRecords = records;
        const ids = [...new Set([...storedRecords.keys(), ...Object.keys(records)])];
        const changedIds = ids.filter(id => records[id] !== storedRecords.get(id));
        const writes = await Promise.allSettled(changedIds.map(id => writeRecord(id, records[id])));
        return writes.every(write => write.status === 'fulfilled');
      },
    });
  }

  return {
    restoreCollection,
    saveChanges() {
      // A queued pass reads the state when it starts, so one is enough.
      if (runExclusively.pendingCount === 0 && writers.some(writer => writer.hasChanged())) {
        void runExclusively(writeAllChanges);
      }
    },
    flush: () => runExclusively(writeAllChanges),
  };
}
