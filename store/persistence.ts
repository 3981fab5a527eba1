import type { Reducer, Slice } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistConfig, type PersistedState } from 'redux-persist';
import type { KeyValueStorage } from '@/services/device/types';

/** The version of every stored slice. Raise it together with a `migrate` option. */
const FORMAT_VERSION = 1;

export function getStorageKey(sliceName: string): string {
  return `persist:${sliceName}`;
}

interface PersistOptions<State> extends Partial<PersistConfig<State>> {
  /** The slice holds input that exists nowhere else, so a failed read rejects instead of starting empty. */
  isIrreplaceable?: boolean;
}

/** Moves a value that can never be parsed aside, so that the app can start and the text is still there. */
async function quarantineValue(storage: KeyValueStorage, key: string): Promise<undefined> {
  await storage.setItem(`${key}:unreadable:${Date.now()}`, (await storage.getItem(key)) ?? '');
  return undefined;
}

/**
 * Reads a slice's own storage key and returns its persisted reducer. The read happens here because redux-persist
 * overwrites storage with the initial state after a failed or slow read.
 */
export async function loadPersistedReducer<State>(
  slice: Pick<Slice<State>, 'name' | 'reducer'>,
  storage: KeyValueStorage,
  { isIrreplaceable = false, ...options }: PersistOptions<State> = {},
): Promise<Reducer<State>> {
  const config: PersistConfig<State> = { key: slice.name, version: FORMAT_VERSION, storage, timeout: 0, ...options };
  const storedState = await getStoredState(config).catch((error: unknown) => {
    if (!isIrreplaceable) return undefined;
    if (error instanceof SyntaxError) return quarantineValue(storage, getStorageKey(slice.name));
    throw error;
  });
  return persistReducer(
    { ...config, getStoredState: async () => storedState as PersistedState },
    slice.reducer,
  ) as unknown as Reducer<State>;
}
