import type { KeyValueStorage } from '@/services/device/types';
import { getByteLength } from '@/utils/text';

// Android stores a larger value without complaint, but cannot read one over 2 MB back.
const MAX_VALUE_BYTES = 1_800_000;

export interface OrderedStorage extends KeyValueStorage {
  /** Settles as the latest write to `key` does. redux-persist's own `flush` resolves even after a failed write. */
  waitForWrite(key: string): Promise<void>;
}

/** Runs the writes to each key one after another, so that an older state never overwrites a newer one. */
export function createOrderedStorage(storage: KeyValueStorage): OrderedStorage {
  const latestWrites = new Map<string, Promise<void>>();
  const waitForWrite = (key: string): Promise<void> => latestWrites.get(key) ?? Promise.resolve();

  async function writeValue(key: string, value: string): Promise<void> {
    await waitForWrite(key).catch(() => undefined);
    if (getByteLength(value) > MAX_VALUE_BYTES)
      throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`);
    await storage.setItem(key, value);
  }

  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem(key, value) {
      const write = writeValue(key, value);
      latestWrites.set(key, write);
      return write;
    },
    waitForWrite,
  };
}
