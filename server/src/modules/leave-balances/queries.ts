import type { Database } from '../../database/database.ts';
import { getYearRange } from '../../domain/leave.ts';
import type { BalanceKey, BalanceSetting, LeaveBalance } from './schemas.ts';

interface BalanceRow {
  leaveTypeId: string;
  leaveTypeName: string;
  typeQuota: number;
  individualQuota: number | null;
  openingUsedDays: number;
  approvedDays: number;
  pendingDays: number;
}

type StoredSetting = Required<Pick<BalanceSetting, 'quota' | 'openingUsedDays'>>;

const SELECT_BALANCES = `
  SELECT leave_types.id AS leaveTypeId, name AS leaveTypeName, settings.quota AS individualQuota,
    ifnull(opening_used_days, 0) AS openingUsedDays,
    ifnull(approved_days, 0) AS approvedDays, ifnull(pending_days, 0) AS pendingDays,
    (SELECT quota FROM leave_quotas WHERE leave_type_id = leave_types.id AND from_year <= @year
     ORDER BY from_year DESC LIMIT 1) AS typeQuota
  FROM leave_types
  LEFT JOIN leave_balance_settings AS settings
    ON settings.user_id = @userId AND settings.year = @year AND settings.leave_type_id = leave_types.id
  LEFT JOIN (
    SELECT leave_type_id, total(days) FILTER (WHERE status = 'Approved') AS approved_days,
      total(days) FILTER (WHERE status = 'Pending') AS pending_days
    FROM leave_requests JOIN leave_charges ON request_id = leave_requests.id AND year = @year
    WHERE user_id = @userId AND status IN ('Pending', 'Approved') AND end_date >= @startDate AND start_date <= @endDate
    GROUP BY leave_type_id
  ) AS totals ON totals.leave_type_id = leave_types.id`;

function toBalance(userId: string, year: number, row: BalanceRow): LeaveBalance {
  const { typeQuota, individualQuota, approvedDays, ...fields } = row;
  const quota = individualQuota ?? typeQuota;
  const used = row.openingUsedDays + approvedDays;
  const balance = quota - used;
  const hasIndividualQuota = individualQuota !== null;
  return { ...fields, userId, year, quota, hasIndividualQuota, used, balance, available: balance - row.pendingDays };
}

/** An inactive type is included only for a year in which the user has days of it. */
export function selectBalances(database: Database, userId: string, year: number): LeaveBalance[] {
  const sql = `${SELECT_BALANCES}
    WHERE active = 1 OR openingUsedDays + approvedDays + pendingDays > 0 ORDER BY leave_types.rowid`;
  const rows = database.listRows<BalanceRow>(sql, { ...getYearRange(year), userId, year });
  return rows.map((row) => toBalance(userId, year, row));
}

export function selectBalance(database: Database, { userId, leaveTypeId, year }: BalanceKey): LeaveBalance {
  const sql = `${SELECT_BALANCES} WHERE leave_types.id = @leaveTypeId`;
  const row = database.getRow<BalanceRow>(sql, { ...getYearRange(year), userId, leaveTypeId, year });
  return toBalance(userId, year, row);
}

export function findBalanceSetting(database: Database, key: BalanceKey): StoredSetting | undefined {
  return database.findRow(
    `SELECT quota, opening_used_days AS openingUsedDays FROM leave_balance_settings
     WHERE user_id = @userId AND year = @year AND leave_type_id = @leaveTypeId`,
    key,
  );
}

export function upsertBalanceSetting(database: Database, setting: BalanceKey & StoredSetting): void {
  database.run(
    `INSERT INTO leave_balance_settings (user_id, year, leave_type_id, quota, opening_used_days)
     VALUES (@userId, @year, @leaveTypeId, @quota, @openingUsedDays)
     ON CONFLICT DO UPDATE SET quota = @quota, opening_used_days = @openingUsedDays`,
    setting,
  );
}
