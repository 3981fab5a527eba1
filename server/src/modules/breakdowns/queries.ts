import type { Database } from '../../database/database.ts';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { VehicleStatus } from '../vehicles/schemas.ts';
import type { BreakdownMessage, BreakdownQuery, BreakdownSummary, NewBreakdown } from './schemas.ts';

export type BreakdownRow = Omit<BreakdownSummary, 'allowedActions'> & { previousVehicleStatus: VehicleStatus };
export type BreakdownFilter = Pick<BreakdownQuery, 'status' | 'officeId' | 'vehicleId'> & {
  driverId?: string;
  startTime?: string;
  endTime?: string;
};

const BREAKDOWN_COLUMNS = `
  breakdowns.id, breakdowns.vehicle_id AS vehicleId, reg_no AS vehicleRegNo, driver_id AS driverId,
  full_name AS driverName, phone AS driverPhone, breakdowns.office_id AS officeId, issue_type AS issueType,
  description, odometer, lat, lng, location_text AS locationText, breakdowns.status,
  previous_vehicle_status AS previousVehicleStatus, helper_name AS helperName, helper_phone AS helperPhone,
  eta_note AS etaNote, created_at AS createdAt, acknowledged_at AS acknowledgedAt, dispatched_at AS dispatchedAt,
  resolved_at AS resolvedAt, closed_at AS closedAt, breakdowns.updated_at AS updatedAt`;

const BREAKDOWN_TABLES = `
  breakdowns CROSS JOIN vehicles ON vehicles.id = breakdowns.vehicle_id CROSS JOIN users ON users.id = driver_id`;

function toConditions({ status, officeId, vehicleId, driverId, startTime, endTime }: BreakdownFilter): string {
  // The unary plus keeps the planner on the narrower index, because nearly all reports are Closed.
  const statusColumn = officeId || vehicleId || driverId ? '+breakdowns.status' : 'breakdowns.status';
  return joinConditions([
    status && (status === 'Open' ? 'is_open = 1' : `${statusColumn} = @status`),
    officeId && 'breakdowns.office_id = @officeId',
    vehicleId && 'breakdowns.vehicle_id = @vehicleId',
    driverId && 'driver_id = @driverId',
    startTime && 'created_at >= @startTime',
    endTime && 'created_at < @endTime',
  ]);
}

export function findBreakdown(database: Database, id: string): BreakdownRow | undefined {
  return database.findRow(`SELECT ${BREAKDOWN_COLUMNS} FROM ${BREAKDOWN_TABLES} WHERE breakdowns.id = @id`, { id });
}

export function selectBreakdownPage(database: Database, query: BreakdownFilter & PageRequest): Page<BreakdownRow> {
  const cursorCondition = query.cursor && '(created_at, sequence) < (@cursorValue, @cursorSequence)';
  const rows = database.listRows<BreakdownRow & { sequence: number }>(
    `SELECT sequence, ${BREAKDOWN_COLUMNS} FROM ${BREAKDOWN_TABLES}
     WHERE ${joinConditions([cursorCondition, toConditions(query)])}
     ORDER BY created_at DESC, sequence DESC LIMIT +@rowLimit`,
    { ...query, ...toPageParameters(query) },
  );
  return toPage(rows, query, (row) => row.createdAt);
}

export function countBreakdowns(database: Database, filter: BreakdownFilter): number {
  const sql = `SELECT count(*) AS count FROM breakdowns WHERE ${toConditions(filter)}`;
  return database.getRow<{ count: number }>(sql, filter).count;
}

export function insertBreakdown(
  database: Database,
  breakdown: NewBreakdown &
    Pick<BreakdownRow, 'driverId' | 'officeId' | 'previousVehicleStatus' | 'createdAt' | 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO breakdowns (id, vehicle_id, driver_id, office_id, issue_type, description, odometer, lat, lng,
       location_text, previous_vehicle_status, created_at, updated_at)
     VALUES (@clientId, @vehicleId, @driverId, @officeId, @issueType, @description, @odometer, @lat, @lng,
       nullif(@locationText, ''), @previousVehicleStatus, @createdAt, @updatedAt)`,
    breakdown,
  );
}

export function updateBreakdownState(database: Database, breakdown: BreakdownRow): void {
  database.run(
    `UPDATE breakdowns SET status = @status, helper_name = @helperName, helper_phone = @helperPhone,
       eta_note = @etaNote, acknowledged_at = @acknowledgedAt, dispatched_at = @dispatchedAt,
       resolved_at = @resolvedAt, closed_at = @closedAt, updated_at = @updatedAt
     WHERE id = @id`,
    breakdown,
  );
}

export function listMessages(database: Database, breakdownId: string): BreakdownMessage[] {
  return database.listRows(
    `SELECT breakdown_messages.id, author_id AS authorId, full_name AS authorName, text, at
     FROM breakdown_messages JOIN users ON users.id = author_id
     WHERE breakdown_id = @breakdownId ORDER BY at, sequence`,
    { breakdownId },
  );
}

export function insertMessage(
  database: Database,
  message: Omit<BreakdownMessage, 'authorName'> & { breakdownId: string },
): void {
  database.run(
    `INSERT INTO breakdown_messages (id, breakdown_id, author_id, text, at)
     VALUES (@id, @breakdownId, @authorId, @text, @at)`,
    message,
  );
}
