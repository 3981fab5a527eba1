import { addListener, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { getCacheKey, type Endpoint } from '@/services/api/endpoints';
import type { ApiError } from '@/services/api/errors';
import { liveEventReceived } from '@/store/actions';
import { useAppDispatch } from '@/store/hooks';
import { startQuery } from '@/store/requests';
import { useCachedQuery, type CachedQuery } from './useCachedQuery';

interface Identified {
  id: string;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface LoadedPages<Item> extends Page<Item> {
  key: string;
  isLoading: boolean;
  error?: ApiError;
}

export interface PagedQuery<Item> extends CachedQuery<Item[]> {
  hasMore: boolean;
  loadMoreError: ApiError | undefined;
  loadMore(): void;
}

/** Continues the fresh first page with the rows loaded after its last row. */
function joinPages<Item extends Identified>(firstPage: Page<Item>, loadedPages: Page<Item> | undefined): Page<Item> {
  const boundaryIndex = loadedPages?.items.findIndex(({ id }) => id === firstPage.items.at(-1)?.id) ?? -1;
  if (!loadedPages || boundaryIndex === -1 || firstPage.nextCursor === null) return firstPage;
  const firstPageIds = new Set(firstPage.items.map(({ id }) => id));
  const laterItems = loadedPages.items.slice(boundaryIndex + 1).filter(({ id }) => !firstPageIds.has(id));
  return { items: [...firstPage.items, ...laterItems], nextCursor: loadedPages.nextCursor };
}

/** Returns the record fields that a live event or an API response carries. */
function getRecordChange(action: UnknownAction): Identified | undefined {
  if (liveEventReceived.match(action)) {
    const { type, ...change } = action.payload;
    return change;
  }
  const payload = isFulfilled(action) ? action.payload : undefined;
  return typeof payload === 'object' && payload !== null && 'id' in payload ? (payload as Identified) : undefined;
}

/**
 * A list whose first page is a cached query. Later pages are fetched once and then patched by id, so one change
 * costs one request however far the user has scrolled.
 */
export function usePagedQuery<Argument extends { cursor?: string }, Item extends Identified>(
  endpoint: Endpoint<Argument, Page<Item>>,
  argument: NoInfer<Argument> | SkipToken,
): PagedQuery<Item> {
  const dispatch = useAppDispatch();
  const { data: firstPage, fetchedAt, error, refetch } = useCachedQuery(endpoint, argument);
  const key = argument === skipToken ? '' : getCacheKey(endpoint, argument);
  const [storedPages, setStoredPages] = useState<LoadedPages<Item>>();
  const loadedPages = storedPages?.key === key ? storedPages : undefined;
  const page = useMemo(() => firstPage && joinPages(firstPage, loadedPages), [firstPage, loadedPages]);

  useEffect(() => {
    function patchItem(action: UnknownAction): void {
      const change = getRecordChange(action);
      setStoredPages(
        (pages) =>
          pages && {
            ...pages,
            items: pages.items.map((item) => (item.id === change?.id ? { ...item, ...change } : item)),
          },
      );
    }
    const listener = addListener({ predicate: (action) => getRecordChange(action) !== undefined, effect: patchItem });
    return dispatch(listener) as unknown as () => void;
  }, [dispatch]);

  async function loadMore(): Promise<void> {
    if (argument === skipToken || !page?.nextCursor || loadedPages?.isLoading) return;
    setStoredPages({ ...page, key, isLoading: true });
    const result = await dispatch(startQuery(endpoint, { ...argument, cursor: page.nextCursor }));
    setStoredPages((pages) => {
      if (pages?.key !== key) return pages;
      if (result.error) return { ...pages, isLoading: false, error: result.error };
      return {
        key,
        isLoading: false,
        items: [...pages.items, ...result.data.items],
        nextCursor: result.data.nextCursor,
      };
    });
  }

  return {
    data: page?.items,
    fetchedAt,
    error,
    hasMore: Boolean(page?.nextCursor),
    loadMoreError: loadedPages?.error,
    loadMore: () => void loadMore(),
    refetch() {
      setStoredPages(undefined);
      return refetch();
    },
  };
}
