import type { Database, StoredRow } from '../../database/database.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { Coordinates } from '../../domain/geography.ts';
import { toRegistrationKey } from '../../domain/registrations.ts';
import { normalizeCode } from '../../domain/text.ts';
import { USER_SEARCH_CONDITION } from '../users/queries.ts';
import type { AdminVehicleQuery, Landmark, Vehicle, VehicleFields, VehicleStatus } from './schemas.ts';

export type VehicleRecord = Omit<Vehicle, 'allowedActions'>;
type VehicleRow = Omit<StoredRow<VehicleRecord>, 'openBreakdown'> & { openBreakdown: string | null };

const VEHICLE_COLUMNS = `
  vehicles.id, reg_no AS regNo, type, vehicles.office_id AS officeId, offices.name AS officeName,
  offices.lat AS officeLat, offices.lng AS officeLng,
  users.id AS driverId, users.full_name AS driverName, users.phone AS driverPhone, vehicles.status,
  status_changed_at AS statusChangedAt, last_lat AS lastLat, last_lng AS lastLng, position_at AS positionAt,
  last_odometer AS lastOdometer, vehicles.updated_at AS updatedAt, vehicles.active,
  (SELECT json_object('id', id, 'status', status, 'issueType', issue_type, 'etaNote', eta_note)
   FROM breakdowns WHERE vehicle_id = vehicles.id AND is_open = 1) AS openBreakdown`;

const VEHICLE_TABLES = `
  vehicles CROSS JOIN offices ON offices.id = vehicles.office_id LEFT JOIN users ON users.vehicle_id = vehicles.id`;

function toVehicleRecord(row: VehicleRow): VehicleRecord {
  return { ...row, active: row.active === 1, openBreakdown: JSON.parse(row.openBreakdown ?? 'null') };
}

export function findVehicle(database: Database, id: string): VehicleRecord | undefined {
  const sql = `SELECT ${VEHICLE_COLUMNS} FROM ${VEHICLE_TABLES} WHERE vehicles.id = @id`;
  const row = database.findRow<VehicleRow>(sql, { id });
  return row && toVehicleRecord(row);
}

export function findVehicleByRegNo(database: Database, regNo: string): VehicleRecord | undefined {
  const sql = `SELECT ${VEHICLE_COLUMNS} FROM ${VEHICLE_TABLES} WHERE reg_no_key = @regNoKey`;
  const row = database.findRow<VehicleRow>(sql, { regNoKey: toRegistrationKey(regNo) });
  return row && toVehicleRecord(row);
}

export function selectVehiclePage(
  database: Database,
  query: AdminVehicleQuery & { id?: string },
  sortColumn: 'board_key' | 'reg_no_key',
): Page<VehicleRecord> {
  const { search = '' } = query;
  const conditions = joinConditions([
    query.id && 'vehicles.id = @id',
    // A partial index needs the literal.
    query.active !== undefined && `vehicles.active = ${Number(query.active)}`,
    query.officeId && 'vehicles.office_id = @officeId',
    query.status && 'vehicles.status = @status',
    search && `(instr(reg_no_key, @regNoKey) OR ${USER_SEARCH_CONDITION})`,
    query.cursor && `${sortColumn} > @cursorValue`,
  ]);
  const rows = database.listRows<VehicleRow & { sequence: number; sortValue: string }>(
    `SELECT vehicles.rowid AS sequence, ${sortColumn} AS sortValue, ${VEHICLE_COLUMNS} FROM ${VEHICLE_TABLES}
     WHERE ${conditions} ORDER BY ${sortColumn} LIMIT +@rowLimit`,
    { ...query, ...toPageParameters(query), regNoKey: toRegistrationKey(search), searchKey: normalizeCode(search) },
  );
  return mapPage(
    toPage(rows, query, (row) => row.sortValue),
    ({ sortValue, ...row }) => toVehicleRecord(row),
  );
}

export function countVehiclesByStatus(database: Database, officeId?: string): Record<VehicleStatus, number> {
  const rows = database.listRows<{ status: VehicleStatus; count: number }>(
    `SELECT status, count(*) AS count FROM vehicles
     WHERE ${joinConditions(['active = 1', officeId && 'office_id = @officeId'])} GROUP BY status`,
    { officeId },
  );
  const counts = { Available: 0, OnDuty: 0, BrokenDown: 0, UnderRepair: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}

export function listLandmarks(database: Database, officeId?: string): Landmark[] {
  return database.listRows(
    `SELECT * FROM (
       SELECT id, 'office' AS kind, district AS name, lat, lng FROM offices
       WHERE active = 1 AND id = coalesce(@officeId, id)
       UNION ALL
       SELECT id, 'checkpost', name, lat, lng FROM checkposts WHERE active = 1 AND office_id = @officeId
     ) WHERE lat IS NOT NULL AND lng IS NOT NULL`,
    { officeId },
  );
}

export function upsertVehicle(
  database: Database,
  vehicle: VehicleFields & Pick<Vehicle, 'id' | 'active' | 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO vehicles (id, reg_no, reg_no_key, type, office_id, active, updated_at)
     VALUES (@id, @regNo, @regNoKey, @type, @officeId, @active, @updatedAt)
     ON CONFLICT (id) DO UPDATE SET reg_no = @regNo, reg_no_key = @regNoKey, type = @type, office_id = @officeId,
       active = @active, updated_at = @updatedAt`,
    { ...vehicle, regNoKey: toRegistrationKey(vehicle.regNo) },
  );
}

export function updateVehicleStatus(
  database: Database,
  change: { id: string; status: VehicleStatus; at: string },
): void {
  database.run(
    'UPDATE vehicles SET status = @status, status_changed_at = @at, updated_at = @at WHERE id = @id',
    change,
  );
}

/** Keeps a newer position, because a queued report can arrive after it. */
export function updateVehiclePosition(database: Database, position: Coordinates & { id: string; at: string }): void {
  database.run(
    `UPDATE vehicles SET last_lat = @lat, last_lng = @lng, position_at = @at, updated_at = max(updated_at, @at)
     WHERE id = @id AND (position_at IS NULL OR position_at <= @at)`,
    position,
  );
}

export function updateVehicleOdometer(database: Database, id: string, odometer: number): void {
  database.run('UPDATE vehicles SET last_odometer = @odometer WHERE id = @id', { id, odometer });
}
