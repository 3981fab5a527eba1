import { createSlice, isPlainObject, original, type Action, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';
import type { ApiError } from '@/services/api/errors';
import { getByteLength } from '@/utils/text';
import { sessionEnded } from './actions';

const MAX_ENTRY_COUNT = 200;
const MAX_STORED_BYTES = 1_000_000;

export interface CacheEntry {
  data: unknown;
  /** Epoch milliseconds on the phone's clock. */
  fetchedAt: number;
  /** Reference data for offline forms, which is never evicted. */
  isPinned?: boolean;
}

type CacheEntries = Record<string, CacheEntry>;

interface QueryAction<Payload> extends Action {
  payload: Payload;
  meta: { arg: { queryCacheKey: string; originalArgs: unknown }; fulfilledTimeStamp: number };
}

/** Pinned entries first, then the most recently fetched. */
function sortByRetention(entries: CacheEntries): [string, CacheEntry][] {
  return Object.entries(entries).sort(
    ([, left], [, right]) =>
      Number(right.isPinned ?? 0) - Number(left.isPinned ?? 0) || right.fetchedAt - left.fetchedAt,
  );
}

function isLaterPage({ meta }: QueryAction<unknown>): boolean {
  return isPlainObject(meta.arg.originalArgs) && 'cursor' in meta.arg.originalArgs;
}

/**
 * The last response of each query. RTK Query drops an entry when it is unused or invalidated, so screens read from
 * here and stay filled while offline.
 */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: { entries: {} as CacheEntries },
  reducers: {
    cacheEntryChanged(
      { entries },
      { payload: { key, ...changes } }: PayloadAction<Partial<CacheEntry> & { key: string }>,
    ) {
      const entry = entries[key];
      if (entry) Object.assign(entry, changes);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, (state) => ({ ...state, entries: {} }))
      .addCase<string, QueryAction<unknown>>('api/executeQuery/fulfilled', (state, action) => {
        if (isLaterPage(action)) return;
        const key = action.meta.arg.queryCacheKey;
        const entries = original(state)?.entries ?? {};
        // Unchanged rows keep their identity, so memoized rows do not render again.
        const data = copyWithStructuralSharing(entries[key]?.data, action.payload);
        const newEntries = { ...entries, [key]: { ...entries[key], data, fetchedAt: action.meta.fulfilledTimeStamp } };
        state.entries = Object.fromEntries(sortByRetention(newEntries).slice(0, MAX_ENTRY_COUNT));
      })
      .addCase<string, QueryAction<ApiError | undefined>>('api/executeQuery/rejected', (state, { payload, meta }) => {
        if (payload?.code === 'FORBIDDEN' || payload?.code === 'NOT_FOUND')
          delete state.entries[meta.arg.queryCacheKey];
      });
  },
});

export const { cacheEntryChanged } = cacheSlice.actions;

const byteLengths = new WeakMap<CacheEntry, number>();

function measureEntry(entry: CacheEntry): number {
  const byteLength = byteLengths.get(entry) ?? getByteLength(JSON.stringify(entry));
  byteLengths.set(entry, byteLength);
  return byteLength;
}

function limitStoredSize(entries: CacheEntries): CacheEntries {
  let totalBytes = 0;
  const retainedEntries = sortByRetention(entries).filter(([, entry]) => {
    totalBytes += measureEntry(entry);
    return entry.isPinned || totalBytes <= MAX_STORED_BYTES;
  });
  return Object.fromEntries(retainedEntries);
}

export const cacheSizeTransform = createTransform(limitStoredSize, null, { whitelist: ['entries'] });
