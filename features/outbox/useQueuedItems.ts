import { useMemo } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectOwnItems } from './outboxSlice';
import type { DisplayedItem, OutboxKind } from './types';

interface FetchedRecords {
  data: { id: string }[] | undefined;
  fetchedAt: number | undefined;
}

/**
 * Returns the user's items of one kind that `records` does not hold yet, newest first. A delivered item stays until
 * the records are fetched again, so that it never disappears from the screen in between.
 */
export function useQueuedItems<Payload>(
  kind: OutboxKind<Payload>,
  { data, fetchedAt = 0 }: FetchedRecords,
): DisplayedItem<Payload>[] {
  const items = useAppSelector(selectOwnItems);
  const deliveries = useAppSelector((state) => state.outbox.recentDeliveries);
  return useMemo(() => {
    const deliveredItems = deliveries
      .filter(({ sentAt }) => sentAt > fetchedAt)
      .map(({ item }): DisplayedItem => ({ ...item, status: 'sent' }));
    const unfetchedItems = [...deliveredItems, ...items].filter(
      (item) => item.kind === kind.name && !data?.some(({ id }) => id === item.id),
    );
    return unfetchedItems.reverse() as DisplayedItem<Payload>[];
  }, [items, deliveries, kind.name, data, fetchedAt]);
}
