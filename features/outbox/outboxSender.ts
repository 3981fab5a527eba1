import { toApiError } from '@/services/api/errors';
import type { AppStore, AppThunk, RootState } from '@/store/createStore';
import { selectActiveUserId } from '../auth/sessionSlice';
import { retryRequested, sendFailed, sendStarted, sendSucceeded } from './outboxSlice';
import { photoKind } from './photoKind';
import type { OutboxItem, OutboxKind } from './types';

/** The items that may be sent now or at their `nextAttemptAt`, in sending order. */
function listSendableItems(state: RootState, kinds: Map<string, OutboxKind>): OutboxItem[] {
  const userId = selectActiveUserId(state);
  if (!userId || !state.connection.isOnline) return [];
  const { items, unsavedIds, sendingIds } = state.outbox;
  const itemIds = new Set<string | undefined>(items.map((item) => item.id));
  const isUrgent = (item: OutboxItem): number => Number(kinds.get(item.kind)?.isUrgent ?? false);
  return items
    .filter((item) => item.ownerId === userId && (item.status === 'queued' || item.status === 'retrying'))
    .filter((item) => !unsavedIds.includes(item.id) && !sendingIds.includes(item.id) && !itemIds.has(item.parentId))
    .sort((left, right) => isUrgent(right) - isUrgent(left));
}

/** Changes with the user and with the network state, both of which reset the retry schedule. */
function getConnectionKey(state: RootState): string {
  return `${selectActiveUserId(state)} ${state.connection.isOnline}`;
}

function sendItem(kind: OutboxKind, item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, flushSlice }) => {
    dispatch(sendStarted(item.id));
    const { data, error } = await dispatch(kind.send(item)).catch((thrown: unknown) => ({
      data: undefined,
      error: toApiError(thrown),
    }));
    if (error) {
      dispatch(sendFailed({ id: item.id, error, failedAt: Date.now() }));
      return;
    }
    dispatch(sendSucceeded({ item, result: data, sentAt: Date.now() }));
    // Until the removal is on disk, a restart sends the item again, and that needs the file.
    if (kind.name === photoKind.name)
      void flushSlice('outbox')
        .then(() => device.photos.deletePhoto(item.id))
        .catch(() => undefined);
  };
}

/**
 * Sends the active user's items for as long as the store lives. Urgent records, other records and photos each have a
 * queue with one request in flight, so that a slow upload delays no record. Nothing else starts during an urgent
 * request, which needs all of a weak signal. Returns a function that stops it.
 */
export function startOutboxSender(store: AppStore, kinds: Map<string, OutboxKind>): () => void {
  const busyQueues = new Set<string>();
  let previousState: RootState | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function sendDueItems(): void {
    clearTimeout(timer);
    if (isStopped || busyQueues.has('urgent')) return;
    const items = listSendableItems(store.getState(), kinds);
    for (const item of items) {
      const kind = kinds.get(item.kind);
      const queueName = kind?.isUrgent ? 'urgent' : item.kind === photoKind.name ? 'photos' : 'records';
      if (!kind || busyQueues.has(queueName) || item.nextAttemptAt > Date.now()) continue;
      busyQueues.add(queueName);
      // Starting a send changes the store, which calls this function again for the other queues.
      void store.dispatch(sendItem(kind, item)).then(() => {
        busyQueues.delete(queueName);
        sendDueItems();
      });
      return;
    }
    const delaysMs = items.map((item) => item.nextAttemptAt - Date.now()).filter((delayMs) => delayMs > 0);
    if (delaysMs.length > 0) timer = setTimeout(sendDueItems, Math.min(...delaysMs));
  }

  function handleStateChange(): void {
    const state = store.getState();
    const lastState = previousState;
    previousState = state;
    const hasSocketOpened = state.connection.isLive && !lastState?.connection.isLive;
    const isNewConnection = !lastState || hasSocketOpened || getConnectionKey(lastState) !== getConnectionKey(state);
    if (isNewConnection) store.dispatch(retryRequested());
    if (isNewConnection || lastState.outbox !== state.outbox) sendDueItems();
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
