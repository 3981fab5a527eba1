import type { Database, StoredRow } from '../../database/database.ts';
import { toNameKey } from '../../domain/text.ts';
import type { LeaveType } from './schemas.ts';

const SELECT_LEAVE_TYPES = `
  SELECT id, name, allow_half_day AS allowHalfDay, active,
    (SELECT quota FROM leave_quotas WHERE leave_type_id = id ORDER BY from_year DESC LIMIT 1) AS annualQuota
  FROM leave_types`;

function toLeaveType(row: StoredRow<LeaveType>): LeaveType {
  return { ...row, allowHalfDay: row.allowHalfDay === 1, active: row.active === 1 };
}

export function findLeaveType(database: Database, id: string): LeaveType | undefined {
  const row = database.findRow<StoredRow<LeaveType>>(`${SELECT_LEAVE_TYPES} WHERE id = @id`, { id });
  return row && toLeaveType(row);
}

export function findLeaveTypeByName(database: Database, name: string): LeaveType | undefined {
  const sql = `${SELECT_LEAVE_TYPES} WHERE name_key = @nameKey`;
  const row = database.findRow<StoredRow<LeaveType>>(sql, { nameKey: toNameKey(name) });
  return row && toLeaveType(row);
}

/** Returns active and inactive types in the order of their creation. */
export function selectLeaveTypes(database: Database): LeaveType[] {
  return database.listRows<StoredRow<LeaveType>>(`${SELECT_LEAVE_TYPES} ORDER BY rowid`).map(toLeaveType);
}

/** Stores the type. Its `annualQuota` applies from `fromYear` on. */
export function upsertLeaveType(database: Database, leaveType: LeaveType, fromYear: number): void {
  database.run(
    `INSERT INTO leave_types (id, name, name_key, allow_half_day, active)
     VALUES (@id, @name, @nameKey, @allowHalfDay, @active)
     ON CONFLICT (id) DO UPDATE SET name = @name, name_key = @nameKey, allow_half_day = @allowHalfDay, active = @active`,
    { ...leaveType, nameKey: toNameKey(leaveType.name) },
  );
  database.run(
    `INSERT INTO leave_quotas (leave_type_id, from_year, quota) VALUES (@id, @fromYear, @annualQuota)
     ON CONFLICT DO UPDATE SET quota = @annualQuota`,
    { ...leaveType, fromYear },
  );
}
