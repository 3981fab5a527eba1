import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import type { ApiError } from '@/services/api/errors';
import { sessionEnded } from '@/store/actions';
import type { RootState } from '@/store/createStore';
import { photoKind } from './photoKind';
import type { DisplayedItem, OutboxItem } from './types';

const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const PAUSE_MS = 30 * SECOND_MS;
const MAX_DELIVERY_COUNT = 50;

export interface Delivery {
  item: OutboxItem;
  result: unknown;
  /** Epoch milliseconds on the phone's clock. */
  sentAt: number;
}

export interface OutboxState {
  /** The only persisted field. Oldest first. */
  items: OutboxItem[];
  /** Items on their way to the disk, which are neither shown nor sent. */
  unsavedIds: string[];
  sendingIds: string[];
  recentDeliveries: Delivery[];
}

const initialState: OutboxState = { items: [], unsavedIds: [], sendingIds: [], recentDeliveries: [] };

function isPause({ code, status }: ApiError): boolean {
  return status === 401 || ['PASSWORD_CHANGE_REQUIRED', 'SESSION_ENDED', 'CONNECTION_REQUIRED'].includes(code);
}

function isRefusal({ code, status = 0 }: ApiError): boolean {
  return code === 'PHOTO_MISSING' || (status >= 400 && status < 500 && status !== 429);
}

function applyFailure(item: OutboxItem, error: ApiError, failedAt: number): OutboxItem {
  if (isPause(error)) return { ...item, nextAttemptAt: failedAt + PAUSE_MS };
  const failedItem = { ...item, attempts: item.attempts + 1, lastError: error };
  if (isRefusal(error)) return { ...failedItem, status: 'refused' };
  const delayMs = RETRY_DELAYS_MS[item.attempts];
  return delayMs === undefined
    ? { ...failedItem, status: 'failed' }
    : { ...failedItem, status: 'retrying', nextAttemptAt: failedAt + delayMs };
}

function omitIds(ids: string[], omittedIds: string[]): string[] {
  return ids.filter((id) => !omittedIds.includes(id));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsReplaced(
      state,
      { payload }: PayloadAction<{ removedIds: string[]; addedItems: OutboxItem[]; isSaved: boolean }>,
    ) {
      const { removedIds, addedItems, isSaved } = payload;
      state.items = [...state.items.filter(({ id }) => !removedIds.includes(id)), ...addedItems];
      state.unsavedIds = [...omitIds(state.unsavedIds, removedIds), ...(isSaved ? [] : addedItems.map(({ id }) => id))];
    },
    itemsSaved(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsavedIds = omitIds(state.unsavedIds, ids);
    },
    itemsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      state.items = state.items.filter(({ id }) => !ids.includes(id));
    },
    sendStarted(state, { payload: id }: PayloadAction<string>) {
      state.sendingIds.push(id);
    },
    sendSucceeded(state, { payload: delivery }: PayloadAction<Delivery>) {
      state.sendingIds = omitIds(state.sendingIds, [delivery.item.id]);
      state.items = state.items.filter(({ id }) => id !== delivery.item.id);
      state.recentDeliveries = [...state.recentDeliveries.slice(1 - MAX_DELIVERY_COUNT), delivery];
    },
    sendFailed(
      state,
      { payload: { id, error, failedAt } }: PayloadAction<{ id: string; error: ApiError; failedAt: number }>,
    ) {
      state.sendingIds = omitIds(state.sendingIds, [id]);
      state.items = state.items.map((item) => (item.id === id ? applyFailure(item, error, failedAt) : item));
    },
    retryRequested(state) {
      for (const item of state.items) {
        if (item.status !== 'refused') Object.assign(item, { status: 'queued', attempts: 0, nextAttemptAt: 0 });
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => ({ ...state, recentDeliveries: [] }));
  },
});

export const { itemsReplaced, itemsSaved, itemsRemoved, sendStarted, sendSucceeded, sendFailed, retryRequested } =
  outboxSlice.actions;

/** The signed-in user's saved items, oldest first. */
export const selectOwnItems = createSelector(
  [(state: RootState) => state.outbox, (state: RootState) => state.session.profile?.id],
  ({ items, unsavedIds, sendingIds }, userId): DisplayedItem[] =>
    items
      .filter(({ id, ownerId }) => ownerId === userId && !unsavedIds.includes(id))
      .map((item) => (sendingIds.includes(item.id) ? { ...item, status: 'sending' } : item)),
);

/** As `selectOwnItems`, without the photos whose record is still queued: the user counts those as part of it. */
export const selectListedItems = createSelector([selectOwnItems], (items) =>
  items.filter(({ kind, parentId }) => kind !== photoKind.name || !items.some(({ id }) => id === parentId)),
);

/** Whether an item with this id is on its way to the server or has arrived, so that the id cannot carry other values. */
export function selectIsSubmitted(state: RootState, kindName: string, id: string): boolean {
  const isMatch = (item: Pick<OutboxItem, 'id' | 'kind'>): boolean => item.id === id && item.kind === kindName;
  return (
    selectOwnItems(state).some((item) => isMatch(item) && item.status !== 'refused') ||
    state.outbox.recentDeliveries.some(({ item }) => isMatch(item))
  );
}

export function isActionRequired({ status }: DisplayedItem): boolean {
  return status === 'refused' || status === 'failed';
}
