import { api, type LeaveRequest } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import type { OutboxKind } from '../outbox/types';
import { LEAVE_APPEARANCE } from './appearances';
import { describeLeave, type DescribedLeave } from './descriptions';

/** `leaveTypeName` and `days` describe the queued item and are not sent. */
export interface LeaveValues extends DescribedLeave {
  leaveTypeId: string;
  halfDay: boolean;
  reason: string;
}

export const leaveRequestKind: OutboxKind<LeaveValues, LeaveRequest> = {
  ...LEAVE_APPEARANCE,
  name: 'leaveRequest',
  send: ({ id, createdAt, payload: { leaveTypeName, days, ...fields } }) =>
    startMutation(api.endpoints.createLeaveRequest, { body: { ...fields, clientId: id, capturedAt: createdAt } }),
  describe: (values, context) => ({ title: context.t('leave.request'), summary: describeLeave(values, context) }),
  describeResult: ({ id, approverName }, t) => ({
    message: t('leave.submitted', { name: approverName }),
    href: `/leave/requests/${id}`,
  }),
  getEditPath: () => '/leave/apply',
  getEditLabel: ({ code }, t) => t(code === 'LEAVE_OVERLAP' ? 'leave.changeDates' : 'outbox.edit'),
};
