import type { Database } from '../../database/database.ts';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { DateRange } from '../../domain/leave.ts';
import { ACTIVE_CONDITION, OVERLAP_CONDITION, SELECT_REQUESTS, type LeaveRow } from './queries.ts';
import type { LeaveAbsence, LeaveQuery } from './schemas.ts';

type SequencedLeaveRow = LeaveRow & { sequence: number };

const PENDING_APPROVAL_CONDITION = "requests.approver_id = @approverId AND status = 'Pending'";

function selectPageByCreation(
  database: Database,
  condition: string,
  page: PageRequest,
  parameters: object,
): Page<LeaveRow> {
  const conditions = joinConditions([
    condition,
    page.cursor && '(created_at, sequence) < (@cursorValue, @cursorSequence)',
  ]);
  const rows = database.listRows<SequencedLeaveRow>(
    `${SELECT_REQUESTS} WHERE ${conditions} ORDER BY created_at DESC, sequence DESC LIMIT +@rowLimit`,
    { ...parameters, ...toPageParameters(page) },
  );
  return toPage(rows, page, (row) => row.createdAt);
}

export function selectOwnPage(database: Database, userId: string, query: LeaveQuery): Page<LeaveRow> {
  const condition = joinConditions(['user_id = @userId', query.status && 'status = @status']);
  return selectPageByCreation(database, condition, query, { userId, status: query.status });
}

export function selectPendingPage(database: Database, approverId: string, page: PageRequest): Page<LeaveRow> {
  return selectPageByCreation(database, PENDING_APPROVAL_CONDITION, page, { approverId });
}

/** Includes the current staff's leave that an earlier approver granted and that ends on or after `earliestEndDate`. */
export function selectDecidedPage(
  database: Database,
  filter: { approverId: string; earliestEndDate: string },
  page: PageRequest,
): Page<LeaveRow> {
  const cursorCondition = page.cursor ? '(updated_at, sequence) < (@cursorValue, @cursorSequence)' : 'TRUE';
  const rows = database.listRows<SequencedLeaveRow>(
    `${SELECT_REQUESTS} WHERE requests.approver_id = @approverId AND status <> 'Pending' AND ${cursorCondition}
     UNION ALL
     ${SELECT_REQUESTS} WHERE users.approver_id = @approverId AND requests.approver_id <> @approverId
       AND ${ACTIVE_CONDITION} AND status <> 'Pending' AND end_date >= @earliestEndDate AND ${cursorCondition}
     ORDER BY updatedAt DESC, sequence DESC LIMIT +@rowLimit`,
    { ...filter, ...toPageParameters(page) },
  );
  return toPage(rows, page, (row) => row.updatedAt);
}

export function countPendingRows(database: Database, approverId: string): number {
  const sql = `SELECT count(*) AS count FROM leave_requests AS requests WHERE ${PENDING_APPROVAL_CONDITION}`;
  return database.getRow<{ count: number }>(sql, { approverId }).count;
}

export function findEarliestPendingRow(database: Database, approverId: string): LeaveRow | undefined {
  const sql = `${SELECT_REQUESTS} WHERE ${PENDING_APPROVAL_CONDITION} ORDER BY start_date, sequence LIMIT 1`;
  return database.findRow(sql, { approverId });
}

/** Returns the active requests of the approver's staff that overlap `range`. */
export function selectStaffAbsences(database: Database, approverId: string, range: DateRange): LeaveAbsence[] {
  return database.listRows(
    `SELECT requests.id, full_name AS userName, start_date AS startDate, end_date AS endDate, status
     FROM users CROSS JOIN leave_requests AS requests ON user_id = users.id
     WHERE users.approver_id = @approverId AND users.active = 1 AND ${OVERLAP_CONDITION}
     ORDER BY start_date, full_name`,
    { ...range, approverId },
  );
}
