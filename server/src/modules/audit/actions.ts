/** Grievances are absent on purpose: an administrator must learn nothing about them from the audit log. */
export const AUDIT_ACTIONS = [
  'auth.signedIn',
  'auth.signInFailed',
  'auth.passwordChanged',
  'auth.passwordReset',
  'auth.accountCreated',

  'apiKey.created',
  'apiKey.updated',
  'apiKey.revoked',
  'checkpost.created',
  'checkpost.updated',
  'passes.received',
  'verification.reviewed',

  'leave.approved',
  'leave.rejected',
  'leave.revoked',
  'leaveType.created',
  'leaveType.updated',
  'leaveBalance.updated',
  'holiday.created',
  'holiday.updated',
  'vehicle.created',
  'vehicle.updated',
  'vehicle.released',
  'breakdown.reported',
  'breakdown.acknowledged',
  'breakdown.dispatched',
  'breakdown.resolved',
  'breakdown.closed',
  'breakdown.withdrawn',

  'export.created',

  'office.created',
  'office.updated',
  'office.passwordsIssued',
  'import.completed',
  'import.interrupted',
  'user.created',
  'user.updated',

  'inspection.scheduled',
  'inspection.reassigned',
  'inspection.completed',
  'inspection.cancelled',
  'checklistTemplate.updated',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
