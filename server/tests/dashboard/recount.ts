import { START_TIME } from '../support/test-server.ts';

// Nothing here comes from src/, so that a mistake there cannot cancel itself out.
const DAY_MS = 86_400_000;
const UTC_OFFSET_MS = 330 * 60_000;
const OPEN_STATUSES = ['Submitted', 'Assigned', 'InProgress', 'Reopened'];

function toLocalDate(timeMs: number) {
  return new Date(timeMs + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

function isInRange(instant: string | null, { from, to }) {
  return instant !== null && toLocalDate(Date.parse(instant)) >= from && toLocalDate(Date.parse(instant)) <= to;
}

function computeMean(values: number[], scale: number) {
  const total = values.reduce((sum, value) => sum + value, 0);
  return values.length === 0 ? null : Math.round((total * scale) / values.length) / scale;
}

/** Computes from the records what the dashboard of `user` should show at START_TIME. */
export function recountDashboard(records, user, { from, to, officeId }) {
  const nowMs = Date.parse(START_TIME);
  const range = from ? { from, to } : { from: '2027-01-01', to: '2027-01-10' };
  const verificationRange = from ? range : { from: '2027-01-10', to: '2027-01-10' };
  const selectVisible = (items, isVisible = (item) => item.officeId === user.officeId) =>
    items.filter((item) => (user.hasStatewideScope || isVisible(item)) && (!officeId || item.officeId === officeId));

  const grievances = selectVisible(
    records.grievances,
    (item) =>
      item.raisedBy === user.id ||
      (!item.isConfidential && (item.officeId === user.officeId || item.assignedTo === user.id)),
  );
  const open = grievances.filter(({ status }) => OPEN_STATUSES.includes(status));
  const resolutionDays = grievances
    .filter(({ resolvedAt }) => isInRange(resolvedAt, range))
    .map(({ createdAt, resolvedAt }) => (Date.parse(resolvedAt) - Date.parse(createdAt)) / DAY_MS);
  const scores = selectVisible(
    records.inspections,
    (item) => item.officeId === user.officeId || item.inspectorId === user.id,
  )
    .filter(({ completedAt }) => isInRange(completedAt, range))
    .map(({ complianceScore }) => complianceScore);
  const verifications = selectVisible(records.verifications).filter(({ at }) => isInRange(at, verificationRange));

  return {
    range,
    verificationRange,
    openGrievanceCount: open.length,
    overdueGrievanceCount: open.filter(({ createdAt }) => nowMs - Date.parse(createdAt) > 21 * DAY_MS).length,
    openGrievancesByStatus: Object.fromEntries(
      OPEN_STATUSES.map((status) => [status, open.filter((item) => item.status === status).length]),
    ),
    resolvedGrievanceCount: resolutionDays.length,
    averageResolutionDays: computeMean(resolutionDays, 10),
    completedInspectionCount: scores.length,
    complianceRate: computeMean(
      scores.filter((score) => score !== null),
      1,
    ),
    pendingLeaveCount: records.leaveRequests.filter((item) => item.status === 'Pending' && item.approverId === user.id)
      .length,
    activeBreakdownCount: selectVisible(records.breakdowns).filter(({ status }) => status !== 'Resolved').length,
    validVerificationCount: verifications.filter(({ verdict }) => verdict === 'Verified').length,
    invalidVerificationCount: verifications.filter(({ verdict }) => verdict !== 'Verified').length,
    grievancesByDay: Array.from({ length: 30 }, (_, index) => toLocalDate(nowMs - (29 - index) * DAY_MS)).map(
      (date) => ({
        date,
        count: grievances.filter(({ createdAt }) => isInRange(createdAt, { from: date, to: date })).length,
      }),
    ),
  };
}
