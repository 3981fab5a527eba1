import type { RequestContext } from '../../context.ts';
import { GRIEVANCE_DUE_DAYS } from '../../domain/grievances.ts';
import { addDuration, DAY_MS } from '../../domain/time.ts';
import { listPhotoUrls } from '../photos/queries.ts';
import { canViewGrievance } from './access.ts';
import { listTimeline } from './event-queries.ts';
import type { GrievanceRow, GrievanceSummaryRow } from './queries.ts';
import type { Grievance, GrievanceSummary } from './schemas.ts';
import { getReopenDeadline, listAllowedActions, OPEN_STATUSES } from './transitions.ts';

export function toGrievanceSummary(context: RequestContext, row: GrievanceSummaryRow): GrievanceSummary {
  const dueAt = addDuration(row.createdAt, GRIEVANCE_DUE_DAYS * DAY_MS);
  // The fields are listed because spreading a row and adding to it is slow in V8, and a page does it 25 times.
  return {
    id: row.id,
    refNo: row.refNo,
    raisedBy: row.raisedBy,
    raisedByName: row.raisedByName,
    officeId: row.officeId,
    category: row.category,
    subject: row.subject,
    status: row.status,
    assignedTo: row.assignedTo,
    createdAt: row.createdAt,
    resolvedAt: row.resolvedAt,
    updatedAt: row.updatedAt,
    isConfidential: row.isConfidential === 1,
    dueAt,
    isOverdue: dueAt < context.now && OPEN_STATUSES.includes(row.status),
    // An official of another office loses access by reassigning, and still receives this record as the response.
    allowedActions: canViewGrievance(context.user, row) ? listAllowedActions(context, row) : [],
  };
}

export function toGrievance(context: RequestContext, row: GrievanceRow): Grievance {
  return {
    ...row,
    ...toGrievanceSummary(context, row),
    reopenableUntil: row.status === 'Resolved' && row.resolvedAt ? getReopenDeadline(row.resolvedAt) : null,
    photoUrls: listPhotoUrls(context.database, row.id),
    events: listTimeline(context.database, row.id),
  };
}
