import { skipToken } from '@reduxjs/toolkit/query';
import { useCachedQuery, type UpdatableQuery } from '@/hooks/useCachedQuery';
import type { Endpoint } from '@/services/api/endpoints';
import { useAppSelector } from '@/store/hooks';
import { selectOwnItems } from './outboxSlice';
import type { DisplayedItem, OutboxKind } from './types';

interface QueuedRecord<Payload, Entity> {
  /** Set while the record exists only in the outbox. */
  queuedItem: DisplayedItem<Payload> | undefined;
  query: UpdatableQuery<Entity>;
}

/** Follows a record from the outbox to the server. The response of its delivery stands in until the first fetch. */
export function useQueuedRecord<Payload, Entity>(
  kind: OutboxKind<Payload, Entity>,
  endpoint: Endpoint<{ id: string }, Entity>,
  id: string,
): QueuedRecord<Payload, Entity> {
  const queuedItem = useAppSelector(selectOwnItems).find((item) => item.id === id && item.kind === kind.name);
  const delivery = useAppSelector((state) =>
    state.outbox.recentDeliveries.find(({ item }) => item.id === id && item.kind === kind.name),
  );
  const query = useCachedQuery(endpoint, queuedItem ? skipToken : { id });
  return {
    queuedItem: queuedItem as DisplayedItem<Payload> | undefined,
    query: { ...query, data: query.data ?? (delivery?.result as Entity | undefined) },
  };
}
