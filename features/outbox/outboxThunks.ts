import { SECOND_MS } from '@domain/time';
import type { ApiError } from '@/services/api/errors';
import { getServerTime } from '@/store/clockSlice';
import type { AppStore, AppThunk, RootState } from '@/store/createStore';
import { draftsRemoved } from '../drafts/draftsSlice';
import { itemsRemoved, itemsReplaced, itemsSaved } from './outboxSlice';
import { photoKind } from './photoKind';
import type { OutboxItem, OutboxKind } from './types';

const OUTCOME_TIMEOUT_MS = 3 * SECOND_MS;

export type Outcome<Result> =
  { status: 'sent'; result: Result } | { status: 'queued' } | { status: 'refused'; error: ApiError };

function createItems<Payload>(state: RootState, kind: OutboxKind<Payload>, id: string, payload: Payload): OutboxItem[] {
  const ownerId = state.session.profile?.id;
  if (!ownerId) throw new Error(`Cannot queue ${kind.name} ${id} without a signed-in user.`);
  const correctedItem = kind.isObservation ? state.outbox.items.find((item) => item.id === id) : undefined;
  const createdAt = correctedItem?.createdAt ?? new Date(getServerTime(state.clock)).toISOString();
  const defaults = { ownerId, createdAt, status: 'queued', attempts: 0, nextAttemptAt: 0 } as const;
  const { photoIds = [], ...photoPayload } = kind.getPhotos?.(payload, id) ?? {};
  return [
    { ...defaults, id, kind: kind.name, payload, parentId: kind.getParentId?.(payload) },
    ...photoIds.map((photoId) => ({
      ...defaults,
      id: photoId,
      kind: photoKind.name,
      payload: photoPayload,
      parentId: id,
    })),
  ];
}

/**
 * Stores a write and its photos, in place of a refused item with the same id. Resolves once they are on disk. If the
 * write fails, the outbox is left as it was and the error is returned.
 */
export function enqueueItem<Payload>(
  kind: OutboxKind<Payload>,
  id: string,
  payload: Payload,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState, { flushSlice }) => {
    const previousItems = getState().outbox.items.filter(
      (item) => item.id === id || (item.parentId === id && item.kind === photoKind.name),
    );
    // An item that was not refused may already have arrived, so it must stay as it is.
    if (previousItems.some((item) => item.id === id && item.status !== 'refused')) return undefined;

    const addedItems = createItems(getState(), kind, id, payload);
    const addedIds = addedItems.map((item) => item.id);
    dispatch(itemsReplaced({ removedIds: previousItems.map((item) => item.id), addedItems, isSaved: false }));
    try {
      await flushSlice('outbox');
    } catch {
      dispatch(itemsReplaced({ removedIds: addedIds, addedItems: previousItems, isSaved: true }));
      return { code: 'DEVICE_STORAGE_FAILED' };
    }
    dispatch(draftsRemoved([id]));
    // If this write fails, `cleanUpStorage` removes the draft at the next start.
    await flushSlice('drafts').catch(() => undefined);
    dispatch(itemsSaved(addedIds));
    return undefined;
  };
}

/** Returns `id` and the ids of every item that waits for it. */
export function listDependentIds(items: Pick<OutboxItem, 'id' | 'parentId'>[], id: string): string[] {
  return [id, ...items.filter((item) => item.parentId === id).flatMap((item) => listDependentIds(items, item.id))];
}

export function discardItem(id: string): AppThunk {
  return (dispatch, getState) => {
    const ids = listDependentIds(getState().outbox.items, id);
    dispatch(itemsRemoved(ids));
    dispatch(draftsRemoved(ids));
  };
}

function findOutcome<Result>({ outbox, connection }: RootState, id: string): Outcome<Result> | undefined {
  const delivery = outbox.recentDeliveries.find(({ item }) => item.id === id);
  if (delivery) return { status: 'sent', result: delivery.result as Result };
  const item = outbox.items.find((candidate) => candidate.id === id);
  if (item?.status === 'refused' && item.lastError) return { status: 'refused', error: item.lastError };
  return connection.isOnline && item?.status === 'queued' ? undefined : { status: 'queued' };
}

/** Waits briefly for the first attempt, so that a form on a good connection can show the server's answer. */
export function waitForOutcome<Result>(
  store: AppStore,
  id: string,
  timeoutMs = OUTCOME_TIMEOUT_MS,
): Promise<Outcome<Result>> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs, { status: 'queued' });
    const unsubscribe = store.subscribe(checkOutcome);
    function finishWaiting(outcome: Outcome<Result>): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    }
    function checkOutcome(): void {
      const outcome = findOutcome<Result>(store.getState(), id);
      if (outcome) finishWaiting(outcome);
    }
    checkOutcome();
  });
}

/** Removes drafts that were already queued, and photos that nothing refers to. Run it before any form opens. */
export function cleanUpStorage(): AppThunk {
  return (dispatch, getState, { device }) => {
    const { items } = getState().outbox;
    dispatch(draftsRemoved(items.filter((item) => item.status !== 'refused').map((item) => item.id)));
    // A photo id is a UUID, so a text search finds it in any form's values.
    const references = JSON.stringify([items.map((item) => item.id), getState().drafts.entries]);
    for (const photoId of device.photos.listPhotoIds()) {
      if (!references.includes(photoId)) device.photos.deletePhoto(photoId);
    }
  };
}
