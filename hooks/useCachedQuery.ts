import { useIsFocused } from '@react-navigation/native';
import { skipToken, type SkipToken, type TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { MINUTE_MS } from '@domain/time';
import type { BaseQuery } from '@/services/api/baseApi';
import { getCacheKey, type Endpoint } from '@/services/api/endpoints';
import { toApiError, type ApiError } from '@/services/api/errors';
import { cacheEntryChanged } from '@/store/cacheSlice';
import { selectIsLive } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startQuery } from '@/store/requests';

const POLLING_INTERVAL_MS = MINUTE_MS;

export interface CachedQuery<Data> {
  /** The last response, possibly from before a restart. */
  data: Data | undefined;
  fetchedAt: number | undefined;
  /** The failure of the latest request. `data` may still hold an older response. */
  error: ApiError | undefined;
  refetch(): Promise<unknown>;
}

export interface UpdatableQuery<Data> extends CachedQuery<Data> {
  /** Shows the record that an action returned, without waiting for the next fetch. */
  setData(data: Data): void;
}

/**
 * Returns cached data at once and keeps it current while the screen is focused: it fetches on focus, when its tag is
 * invalidated, and every minute while the live socket is down. Pass `skipToken` to fetch nothing.
 */
export function useCachedQuery<Argument, Data>(
  endpoint: Endpoint<Argument, Data>,
  argument: NoInfer<Argument> | SkipToken,
): UpdatableQuery<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isLive = useAppSelector(selectIsLive);
  const key = argument === skipToken ? '' : getCacheKey(endpoint, argument as Argument);
  const entry = useAppSelector((state) => state.cache.entries[key]);

  const { useQuery } = endpoint as unknown as { useQuery: TypedUseQuery<Data, Argument, BaseQuery> };
  const { error } = useQuery(argument, {
    skip: !isFocused,
    pollingInterval: isLive ? 0 : POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    selectFromResult: (result) => ({ error: result.isFetching ? undefined : result.error }),
  });

  return {
    data: entry?.data as Data | undefined,
    fetchedAt: entry?.fetchedAt,
    error: error && toApiError(error),
    refetch: async () => argument !== skipToken && dispatch(startQuery(endpoint, argument as Argument)),
    setData: (data) => dispatch(cacheEntryChanged({ key, data })),
  };
}
