import type { ApiError } from '@/services/api/errors';
import type { AppThunk } from '@/store/createStore';
import { selectOwnItems } from '../outbox/outboxSlice';
import { discardItem, enqueueItem } from '../outbox/outboxThunks';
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
  return async (dispatch, getState, { device }) => {
    const waitingMessages = selectOwnItems(getState()).filter(
      ({ kind, parentId }) => kind === messageKind.name && parentId === reportId,
    );
    for (const { id, payload } of waitingMessages) {
      const { text } = payload as MessageValues;
      const error = await dispatch(
        enqueueItem(messageKind, device.createId(), { breakdownId: message.breakdownId, text }),
      );
      if (error) return error;
      dispatch(discardItem(id));
    }
    // The server stored nothing under the refused id, and reusing it swaps the two items in one write.
    return dispatch(enqueueItem(messageKind, reportId, message));
  };
}
