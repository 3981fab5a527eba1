import type { Database, StoredRow } from '../../database/database.ts';
import type { DateRange, LeaveCharge } from '../../domain/leave.ts';
import type { LeaveEvent, LeaveSummary, NewLeaveRequest } from './schemas.ts';

export interface LeaveRow extends StoredRow<Omit<LeaveSummary, 'allowedActions'>> {
  officeId: string;
  /** The requester's approver today, who may differ from `approverId` once the request is decided. */
  currentApproverId: string | null;
}

export type LeaveState = Pick<LeaveRow, 'status' | 'approverId' | 'approverRemark' | 'decidedAt'>;

type NewLeaveRow = NewLeaveRequest & Pick<LeaveRow, 'userId' | 'officeId' | 'approverId' | 'createdAt' | 'updatedAt'>;

export const SELECT_REQUESTS = `
  SELECT sequence, requests.id, user_id AS userId, users.full_name AS userName, requests.office_id AS officeId,
    leave_type_id AS leaveTypeId, start_date AS startDate, end_date AS endDate, half_day AS halfDay, reason, status,
    requests.approver_id AS approverId, users.approver_id AS currentApproverId, approver_remark AS approverRemark,
    created_at AS createdAt, decided_at AS decidedAt, updated_at AS updatedAt,
    (SELECT name FROM leave_types WHERE leave_types.id = leave_type_id) AS leaveTypeName,
    (SELECT full_name FROM users AS approvers WHERE approvers.id = requests.approver_id) AS approverName,
    (SELECT total(days) FROM leave_charges WHERE request_id = requests.id) AS days
  FROM leave_requests AS requests JOIN users ON users.id = user_id`;

/** Must match the condition of the partial indexes on active requests. */
export const ACTIVE_CONDITION = "status IN ('Pending', 'Approved')";
export const OVERLAP_CONDITION = `${ACTIVE_CONDITION} AND end_date >= @startDate AND start_date <= @endDate`;

export function findRequest(database: Database, id: string): LeaveRow | undefined {
  return database.findRow(`${SELECT_REQUESTS} WHERE requests.id = @id`, { id });
}

export function findOverlappingRequest(database: Database, userId: string, range: DateRange): LeaveRow | undefined {
  const sql = `${SELECT_REQUESTS} WHERE user_id = @userId AND ${OVERLAP_CONDITION} ORDER BY end_date LIMIT 1`;
  return database.findRow(sql, { ...range, userId });
}

/** Returns the active requests that include `date`, in one office or, without `officeId`, in all. */
export function listRequestsCovering(database: Database, date: string, officeId?: string | null): LeaveRow[] {
  return database.listRows(
    `${SELECT_REQUESTS} WHERE ${OVERLAP_CONDITION} AND (@officeId IS NULL OR requests.office_id = @officeId)`,
    { startDate: date, endDate: date, officeId },
  );
}

export function listPendingRequests(database: Database, userId: string): LeaveRow[] {
  return database.listRows(`${SELECT_REQUESTS} WHERE user_id = @userId AND status = 'Pending'`, { userId });
}

export function insertRequest(database: Database, row: NewLeaveRow): void {
  database.run(
    `INSERT INTO leave_requests (id, user_id, office_id, leave_type_id, start_date, end_date, half_day, reason, status,
       approver_id, created_at, updated_at)
     VALUES (@clientId, @userId, @officeId, @leaveTypeId, @startDate, @endDate, ifnull(@halfDay, 0), @reason, 'Pending',
       @approverId, @createdAt, @updatedAt)`,
    row,
  );
}

export function updateRequestState(database: Database, row: LeaveState & Pick<LeaveRow, 'id' | 'updatedAt'>): void {
  database.run(
    `UPDATE leave_requests SET status = @status, approver_id = @approverId, approver_remark = @approverRemark,
       decided_at = @decidedAt, updated_at = @updatedAt
     WHERE id = @id`,
    row,
  );
}

export function listCharges(database: Database, requestId: string): LeaveCharge[] {
  const sql = 'SELECT year, days FROM leave_charges WHERE request_id = @requestId AND days > 0 ORDER BY year';
  return database.listRows(sql, { requestId });
}

export function upsertCharges(database: Database, requestId: string, charges: LeaveCharge[]): void {
  for (const charge of charges) {
    database.run(
      `INSERT INTO leave_charges (request_id, year, days) VALUES (@requestId, @year, @days)
       ON CONFLICT DO UPDATE SET days = @days`,
      { ...charge, requestId },
    );
  }
}

export function insertLeaveEvent(
  database: Database,
  event: Omit<LeaveEvent, 'actorName'> & { requestId: string; actorId: string | undefined },
): void {
  database.run(
    `INSERT INTO leave_events (request_id, type, actor_id, text, days, at)
     VALUES (@requestId, @type, @actorId, @text, @days, @at)`,
    event,
  );
}

export function listLeaveEvents(database: Database, requestId: string): LeaveEvent[] {
  return database.listRows(
    `SELECT type, text, days, at, (SELECT full_name FROM users WHERE users.id = actor_id) AS actorName
     FROM leave_events WHERE request_id = @requestId ORDER BY sequence DESC`,
    { requestId },
  );
}
