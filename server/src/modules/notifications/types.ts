/** The Home tiles that count unread notifications. */
export const NOTIFICATION_MODULES = ['grievances', 'leave', 'approvals', 'fleet', 'inspections', 'etp'] as const;

export type NotificationModule = (typeof NOTIFICATION_MODULES)[number];

export const MODULE_BY_NOTIFICATION_TYPE = {
  verificationFlagged: 'etp',
  verificationReviewed: 'etp',
  pendingCheckFlagged: 'etp',
  pendingCheckNotFound: 'etp',

  breakdownReported: 'fleet',
  breakdownAcknowledged: 'fleet',
  breakdownDispatched: 'fleet',
  breakdownHelperChanged: 'fleet',
  breakdownResolved: 'fleet',
  breakdownClosed: 'fleet',
  breakdownWithdrawn: 'fleet',
  breakdownMessage: 'fleet',
  vehicleReleased: 'fleet',

  grievanceSubmitted: 'grievances',
  grievanceAssigned: 'grievances',
  grievanceAssignedToYou: 'grievances',
  grievanceUnassigned: 'grievances',
  grievanceStarted: 'grievances',
  grievanceResolved: 'grievances',
  grievanceReopened: 'grievances',
  grievanceClosed: 'grievances',
  grievanceCommented: 'grievances',
  grievanceOverdue: 'grievances',

  inspectionAssigned: 'inspections',
  inspectionCompleted: 'inspections',
  inspectionCancelled: 'inspections',
  leaveRequested: 'approvals',
  leaveCancelled: 'approvals',
  leaveApproved: 'leave',
  leaveRejected: 'leave',
  leaveRevoked: 'leave',
  leaveRecounted: 'leave',
} as const satisfies Record<string, NotificationModule>;

export type NotificationType = keyof typeof MODULE_BY_NOTIFICATION_TYPE;
