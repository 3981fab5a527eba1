import type { Database } from '../../database/database.ts';
import { joinConditions } from '../../database/sql.ts';
import { normalizeCode } from '../../domain/text.ts';
import { USER_SEARCH_CONDITION } from './queries.ts';
import type { Official } from './schemas.ts';

const ACTIVE_OFFICIAL_CONDITION = 'users.is_official = 1 AND users.active = 1';

export interface OfficialSearch {
  /** Officials of this office come first. */
  preferredOfficeId: string;
  search?: string;
  excludedUserId?: string;
  isStatewideOnly?: boolean;
}

export function listOfficeOfficialIds(database: Database, officeId: string): string[] {
  const sql = `SELECT id FROM users WHERE office_id = @officeId AND ${ACTIVE_OFFICIAL_CONDITION}`;
  return database.listRows<{ id: string }>(sql, { officeId }).map((row) => row.id);
}

export function listStatewideOfficialIds(database: Database): string[] {
  const sql = `SELECT id FROM users WHERE has_statewide_scope = 1 AND ${ACTIVE_OFFICIAL_CONDITION}`;
  return database.listRows<{ id: string }>(sql).map((row) => row.id);
}

/** Returns every official whose scope covers the office. An id may occur twice. */
export function listOfficialIdsInScope(database: Database, officeId: string): string[] {
  return [...listOfficeOfficialIds(database, officeId), ...listStatewideOfficialIds(database)];
}

/** Returns the office's officials, or the statewide officials if the office has none besides the record's owner. */
export function listResponsibleOfficialIds(database: Database, officeId: string, ownerId: string): string[] {
  const officialIds = listOfficeOfficialIds(database, officeId);
  return officialIds.some((id) => id !== ownerId) ? officialIds : listStatewideOfficialIds(database);
}

export function findActiveOfficial(
  database: Database,
  id: string,
): { fullName: string; hasStatewideScope: number } | undefined {
  return database.findRow(
    `SELECT full_name AS fullName, has_statewide_scope AS hasStatewideScope
     FROM users WHERE id = @id AND ${ACTIVE_OFFICIAL_CONDITION}`,
    { id },
  );
}

export function searchOfficials(database: Database, filter: OfficialSearch): Official[] {
  const conditions = joinConditions([
    ACTIVE_OFFICIAL_CONDITION,
    'users.id IS NOT @excludedUserId',
    filter.search && USER_SEARCH_CONDITION,
    filter.isStatewideOnly && 'has_statewide_scope = 1',
  ]);
  return database.listRows(
    `SELECT users.id, full_name AS fullName, employee_code AS employeeCode, offices.name AS officeName
     FROM users JOIN offices ON offices.id = office_id
     WHERE ${conditions}
     ORDER BY office_id = @preferredOfficeId DESC, has_statewide_scope DESC, full_name LIMIT 25`,
    { ...filter, searchKey: normalizeCode(filter.search ?? '') },
  );
}
