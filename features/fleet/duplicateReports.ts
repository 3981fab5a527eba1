import type { ApiError } from '@/services/api/errors';
import type { AppThunk } from '@/store/createStore';
import { itemsReplaced } from '../outbox/outboxSlice';
import { enqueueItem } from '../outbox/outboxThunks';
import { messageKind, type MessageValues } from './outboxKinds';

/** Returns the id of the open report because of which a second one was refused. */
export function findOpenReportId(error: ApiError | undefined): string | undefined {
  return error?.code === 'BREAKDOWN_ALREADY_OPEN' ? String(error.parameters?.breakdownId) : undefined;
}

/** Replaces a refused report with `message`, and moves the messages that waited for it to the open report. */
export function convertReportToMessage(
  reportId: string,
  message: MessageValues,
): AppThunk<Promise<ApiError | undefined>> {
  return (dispatch, getState) => {
    const { breakdownId } = message;
    // A waiting message was never sent, so it can keep its id and its time with another parent.
    const movedItems = getState()
      .outbox.items.filter(({ kind, parentId }) => kind === messageKind.name && parentId === reportId)
      .map((item) => ({
        ...item,
        parentId: breakdownId,
        payload: { ...(item.payload as MessageValues), breakdownId },
      }));
    dispatch(itemsReplaced({ removedIds: movedItems.map(({ id }) => id), addedItems: movedItems, isSaved: true }));
    // The server stored nothing under the refused id, and reusing it swaps the two items in one write.
    return dispatch(enqueueItem(messageKind, reportId, message));
  };
}
