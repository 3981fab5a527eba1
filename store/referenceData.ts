import { HOUR_MS } from '@domain/time';
import { getCacheKey, type Endpoint } from '@/services/api/endpoints';
import { cacheEntryChanged } from './cacheSlice';
import type { AppThunk } from './createStore';
import { startQuery } from './requests';

const MAX_AGE_MS = 6 * HOUR_MS;

/** Fetches data that a form needs offline, unless a recent copy exists, and exempts it from eviction. */
export function prefetchReferenceData<Argument>(
  endpoint: Endpoint<Argument, unknown>,
  argument: NoInfer<Argument>,
  maxAgeMs = MAX_AGE_MS,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = getCacheKey(endpoint, argument);
    const fetchedAt = getState().cache.entries[key]?.fetchedAt ?? 0;
    if (Date.now() - fetchedAt >= maxAgeMs) await dispatch(startQuery(endpoint, argument));
    dispatch(cacheEntryChanged({ key, isPinned: true }));
  };
}
