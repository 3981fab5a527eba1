import type { OperationContext } from '../../context.ts';
import { publishEvent } from '../../live/publish.ts';
import { updateReadTime } from '../notifications/queries.ts';
import { notifyUsers, toExcerpt } from '../notifications/service.ts';
import type { NotificationType } from '../notifications/types.ts';
import { insertLeaveEvent, updateRequestState, type LeaveRow, type LeaveState } from './queries.ts';
import type { LeaveEvent } from './schemas.ts';

type NewEvent = Pick<LeaveEvent, 'type'> & Partial<Pick<LeaveEvent, 'text' | 'at'>>;

const NOTIFICATIONS: Record<LeaveEvent['type'], { type: NotificationType; recipient: 'userId' | 'approverId' }> = {
  applied: { type: 'leaveRequested', recipient: 'approverId' },
  moved: { type: 'leaveRequested', recipient: 'approverId' },
  cancelled: { type: 'leaveCancelled', recipient: 'approverId' },
  approved: { type: 'leaveApproved', recipient: 'userId' },
  rejected: { type: 'leaveRejected', recipient: 'userId' },
  revoked: { type: 'leaveRevoked', recipient: 'userId' },
  recounted: { type: 'leaveRecounted', recipient: 'userId' },
};

function publishLeaveUpdate(context: OperationContext, request: LeaveRow, userIds: (string | null)[]): void {
  publishEvent(context, { type: 'leave.updated', id: request.id, status: request.status }, userIds);
}

/** Adds the event to the request's history, notifies the other party and publishes the change. */
export function recordLeaveEvent(context: OperationContext, request: LeaveRow, event: NewEvent): void {
  const { id, userId, userName, leaveTypeName, startDate, endDate, days } = request;
  const { type, text = '', at = context.now } = event;
  insertLeaveEvent(context.database, { requestId: id, actorId: context.user?.id, type, text, days, at });
  const notification = NOTIFICATIONS[type];
  const actorName = context.user?.fullName ?? '';
  notifyUsers(context, {
    type: notification.type,
    recordId: id,
    ownerId: userId,
    recipientIds: [request[notification.recipient]],
    parameters: { userName, actorName, leaveTypeName, startDate, endDate, days, text: toExcerpt(text) },
  });
  publishLeaveUpdate(context, request, [userId, request.approverId, request.currentApproverId]);
}

/** Stores a new state with its event. Call inside a transaction. */
export function changeRequestState(
  context: OperationContext,
  currentRequest: LeaveRow,
  state: Partial<LeaveState>,
  event: NewEvent,
): void {
  const request = { ...currentRequest, ...state, updatedAt: context.now };
  const hasNewApprover = request.approverId !== currentRequest.approverId;
  updateRequestState(context.database, request);
  // A request that no longer waits for its approver must not count as an unread update of theirs.
  if (hasNewApprover || request.status !== currentRequest.status) {
    updateReadTime(context.database, { userId: currentRequest.approverId, recordId: request.id, readAt: context.now });
  }
  recordLeaveEvent(context, request, event);
  if (hasNewApprover) publishLeaveUpdate(context, request, [currentRequest.approverId]);
}
