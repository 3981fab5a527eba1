import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { sessionSlice } from '@/features/auth/sessionSlice';
import { draftsSlice } from '@/features/drafts/draftsSlice';
import { outboxSlice } from '@/features/outbox/outboxSlice';
import { baseApi } from '@/services/api/baseApi';
import type { AppServices } from '@/services/ServicesContext';
import { cacheSizeTransform, cacheSlice } from './cacheSlice';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { createOrderedStorage } from './orderedStorage';
import { getStorageKey, loadPersistedReducer } from './persistence';
import { preferencesSlice } from './preferencesSlice';

const WRITE_THROTTLE_MS = 250;

type StateOf<Slice extends { reducer: (...parameters: never[]) => unknown }> = ReturnType<Slice['reducer']>;

export interface RootState {
  api: StateOf<typeof baseApi>;
  cache: StateOf<typeof cacheSlice>;
  clock: StateOf<typeof clockSlice>;
  connection: StateOf<typeof connectionSlice>;
  drafts: StateOf<typeof draftsSlice>;
  outbox: StateOf<typeof outboxSlice>;
  preferences: StateOf<typeof preferencesSlice>;
  session: StateOf<typeof sessionSlice>;
}

export interface ThunkServices extends AppServices {
  /** Writes pending changes now, and rejects if the slice did not reach the disk. */
  flushSlice(sliceName: keyof RootState): Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch } & Store<RootState>;

/** Resolves once the stored state is loaded. Rejects, with storage untouched, if the outbox or drafts cannot be read. */
export async function createStore(services: AppServices): Promise<AppStore> {
  const storage = createOrderedStorage(services.device.storage);
  const [outbox, drafts, session, cache, clock, preferences] = await Promise.all([
    loadPersistedReducer(outboxSlice, storage, { isIrreplaceable: true, whitelist: ['items'] }),
    loadPersistedReducer(draftsSlice, storage, { isIrreplaceable: true, throttle: WRITE_THROTTLE_MS }),
    loadPersistedReducer(sessionSlice, storage),
    loadPersistedReducer(cacheSlice, storage, { throttle: 4 * WRITE_THROTTLE_MS, transforms: [cacheSizeTransform] }),
    loadPersistedReducer(clockSlice, storage, { throttle: WRITE_THROTTLE_MS }),
    loadPersistedReducer(preferencesSlice, storage),
  ]);
  const reducer: Reducer<RootState> = combineReducers({
    api: baseApi.reducer,
    connection: connectionSlice.reducer,
    outbox,
    drafts,
    session,
    cache,
    clock,
    preferences,
  });

  let persistor: Persistor;
  async function flushSlice(sliceName: keyof RootState): Promise<void> {
    await persistor.flush();
    await storage.waitForWrite(getStorageKey(sliceName));
  }

  const store = configureStore({
    reducer,
    // Both checks walk the whole cache on every action, and redux-persist and uploads put functions and files in actions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, flushSlice } },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });
  await new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve)));
  return store;
}
