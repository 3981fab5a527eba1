import type { Database, StoredRow } from '../../database/database.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import { normalizeCode } from '../../domain/text.ts';
import type { User, UserFields, UserQuery } from './schemas.ts';

type UserRow = Omit<StoredRow<User>, 'roles'> & { roles: string };

const USER_COLUMNS = `
  users.id, users.auth_subject AS authSubject, users.employee_code AS employeeCode, users.full_name AS fullName,
  users.phone, users.roles, users.has_statewide_scope AS hasStatewideScope, users.office_id AS officeId,
  offices.name AS officeName, users.checkpost_id AS checkpostId, checkposts.name AS checkpostName,
  users.vehicle_id AS vehicleId, vehicles.reg_no AS vehicleRegNo, users.approver_id AS approverId,
  approver.full_name AS approverName, users.active, accounts.last_signed_in_at AS lastSignedInAt`;

const USER_TABLES = `
  users
  JOIN accounts ON accounts.id = users.auth_subject
  JOIN offices ON offices.id = users.office_id
  LEFT JOIN checkposts ON checkposts.id = users.checkpost_id
  LEFT JOIN vehicles ON vehicles.id = users.vehicle_id
  LEFT JOIN users AS approver ON approver.id = users.approver_id`;

/** Expects `@searchKey`, the search text after `normalizeCode`. */
export const USER_SEARCH_CONDITION =
  '(instr(upper(users.full_name), @searchKey) OR instr(users.employee_code, @searchKey))';

const CONDITION_BY_MISSING_PART = {
  // The head of the directorate has no approver, so statewide officials are left out.
  approver: `users.active = 1 AND instr(users.roles, '"employee"') AND NOT (users.is_official AND users.has_statewide_scope)
    AND (users.approver_id IS NULL OR users.approver_id NOT IN (SELECT id FROM users WHERE is_official = 1 AND active = 1))`,
  password: 'users.active = 1 AND users.auth_subject IN (SELECT id FROM accounts WHERE password_hash IS NULL)',
};

function toUser(row: UserRow): User {
  return {
    ...row,
    roles: JSON.parse(row.roles),
    hasStatewideScope: row.hasStatewideScope === 1,
    active: row.active === 1,
  };
}

export function findUser(database: Database, id: string): User | undefined {
  const row = database.findRow<UserRow>(`SELECT ${USER_COLUMNS} FROM ${USER_TABLES} WHERE users.id = @id`, { id });
  return row && toUser(row);
}

export function findUserByCode(database: Database, employeeCode: string): User | undefined {
  const sql = `SELECT ${USER_COLUMNS} FROM ${USER_TABLES} WHERE users.employee_code = @employeeCode`;
  const row = database.findRow<UserRow>(sql, { employeeCode });
  return row && toUser(row);
}

export function selectUserPage(database: Database, query: UserQuery): Page<User> {
  const conditions = joinConditions([
    query.search && USER_SEARCH_CONDITION,
    query.role && 'instr(users.roles, json_quote(@role))',
    query.officeId && 'users.office_id = @officeId',
    query.active !== undefined && 'users.active = @active',
    query.missing && CONDITION_BY_MISSING_PART[query.missing],
    query.cursor && '(users.full_name, users.rowid) > (@cursorValue, @cursorSequence)',
  ]);
  const rows = database.listRows<UserRow & { sequence: number }>(
    `SELECT users.rowid AS sequence, ${USER_COLUMNS} FROM ${USER_TABLES}
     WHERE ${conditions} ORDER BY users.full_name, users.rowid LIMIT +@rowLimit`,
    { ...query, ...toPageParameters(query), searchKey: normalizeCode(query.search ?? '') },
  );
  return mapPage(
    toPage(rows, query, (row) => row.fullName),
    toUser,
  );
}

export function upsertUser(database: Database, user: UserFields & Pick<User, 'id' | 'authSubject' | 'active'>): void {
  database.run(
    `INSERT INTO users (id, auth_subject, employee_code, full_name, phone, roles, has_statewide_scope, office_id,
       checkpost_id, vehicle_id, approver_id, active)
     VALUES (@id, @authSubject, @employeeCode, @fullName, @phone, @roles, @hasStatewideScope, @officeId,
       @checkpostId, @vehicleId, @approverId, @active)
     ON CONFLICT (id) DO UPDATE SET employee_code = @employeeCode, full_name = @fullName, phone = @phone,
       roles = @roles, has_statewide_scope = @hasStatewideScope, office_id = @officeId, checkpost_id = @checkpostId,
       vehicle_id = @vehicleId, approver_id = @approverId, active = @active`,
    { ...user, roles: JSON.stringify(user.roles), hasStatewideScope: user.hasStatewideScope ?? false },
  );
}

export function listActiveAdminCodes(database: Database): string[] {
  const sql = `SELECT employee_code AS code FROM users WHERE active = 1 AND instr(roles, '"admin"')`;
  return database.listRows<{ code: string }>(sql).map((row) => row.code);
}

export function listReportingStaffIds(database: Database, approverId: string): string[] {
  const sql = 'SELECT id FROM users WHERE approver_id = @approverId AND active = 1';
  return database.listRows<{ id: string }>(sql, { approverId }).map((row) => row.id);
}

export function hasIncompleteUser(database: Database, missingPart: NonNullable<UserQuery['missing']>): boolean {
  return database.findRow(`SELECT 1 FROM users WHERE ${CONDITION_BY_MISSING_PART[missingPart]} LIMIT 1`) !== undefined;
}
