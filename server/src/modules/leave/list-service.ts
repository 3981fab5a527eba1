import type { RequestContext } from '../../context.ts';
import { mapPage, type Page, type PageRequest } from '../../database/paging.ts';
import { getAllowedLeaveRange } from '../../domain/leave.ts';
import { getCurrentYear, toLocalDate } from '../../time-zone.ts';
import { hasPermission } from '../auth/permissions.ts';
import { selectBalances } from '../leave-balances/queries.ts';
import {
  countPendingRows,
  findEarliestPendingRow,
  selectDecidedPage,
  selectOwnPage,
  selectPendingPage,
} from './list-queries.ts';
import { listRelevantAbsences, toLeaveApproval, toLeaveSummary } from './presentation.ts';
import { listPendingRequests, type LeaveRow } from './queries.ts';
import type {
  ApprovalOverview,
  ApprovalQuery,
  LeaveApproval,
  LeaveOverview,
  LeaveQuery,
  LeaveSummary,
} from './schemas.ts';

export function listLeaveRequests(context: RequestContext, query: LeaveQuery): Page<LeaveSummary> {
  return mapPage(selectOwnPage(context.database, context.user.id, query), (row) => toLeaveSummary(context, row));
}

function getDecidedPage({ database, config, user, now }: RequestContext, page: PageRequest): Page<LeaveRow> {
  const earliestEndDate = getAllowedLeaveRange(toLocalDate(now, config.timeZone)).startDate;
  return selectDecidedPage(database, { approverId: user.id, earliestEndDate }, page);
}

export function listLeaveApprovals(context: RequestContext, query: ApprovalQuery): Page<LeaveApproval> {
  const page =
    query.view === 'decided'
      ? getDecidedPage(context, query)
      : selectPendingPage(context.database, context.user.id, query);
  const absences = listRelevantAbsences(context, page.items);
  return mapPage(page, (row) => toLeaveApproval(context, row, absences));
}

/** Counts the Pending requests that the caller can decide, which is the length of their approvals list. */
export function countPendingApprovals({ database, user }: RequestContext): number {
  return hasPermission(user, 'leave.approve') ? countPendingRows(database, user.id) : 0;
}

export function getApprovalOverview(context: RequestContext): ApprovalOverview {
  const earliestRow = findEarliestPendingRow(context.database, context.user.id);
  return {
    pendingCount: countPendingApprovals(context),
    earliest: earliestRow ? toLeaveSummary(context, earliestRow) : null,
  };
}

export function getLeaveOverview(context: RequestContext): LeaveOverview {
  const { database, user } = context;
  const balances = selectBalances(database, user.id, getCurrentYear(context));
  return {
    primaryBalance: balances[0] ?? null,
    pendingCount: listPendingRequests(database, user.id).length,
  };
}
