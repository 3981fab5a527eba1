import type { Database } from '../../database/database.ts';
import { toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import type { AuditEvent, AuditQuery } from './schemas.ts';

export type AuditRow = Omit<AuditEvent, 'details'> & { details: string };

const USER_NAME_SQL = 'SELECT full_name AS name FROM users WHERE id = @id';

const NAME_SQL_BY_FIELD: Record<string, string> = {
  officeId: 'SELECT name FROM offices WHERE id = @id',
  checkpostId: 'SELECT name FROM checkposts WHERE id = @id',
  vehicleId: 'SELECT reg_no AS name FROM vehicles WHERE id = @id',
  approverId: USER_NAME_SQL,
  successorId: USER_NAME_SQL,
};

const USER_CONDITIONS = [
  'actor_id = @userId',
  'target_id = @userId',
  'target_id = (SELECT auth_subject FROM users WHERE id = @userId)',
];

const NEWEST_FIRST = 'ORDER BY at DESC, sequence DESC LIMIT +@rowLimit';

/** Returns undefined unless `field` refers to a record. */
export function findReferencedName(database: Database, field: string, id: string): string | undefined {
  const sql = NAME_SQL_BY_FIELD[field];
  return sql && database.findRow<{ name: string }>(sql, { id })?.name;
}

export function selectAuditPage(database: Database, query: AuditQuery & { endTime?: string }): Page<AuditRow> {
  const conditions = joinConditions([
    query.action && 'action = @action',
    query.endTime && 'at < @endTime',
    query.cursor && '(at, sequence) < (@cursorValue, @cursorSequence)',
  ]);
  // One limited scan per condition: a single OR would sort all of the user's events.
  const sequenceSql = (query.userId ? USER_CONDITIONS : ['TRUE'])
    .map(
      (scope) => `SELECT * FROM (SELECT sequence FROM audit_events WHERE ${scope} AND ${conditions} ${NEWEST_FIRST})`,
    )
    .join(' UNION ');
  const rows = database.listRows<AuditRow & { sequence: number }>(
    `SELECT sequence, id, action, actor_id AS actorId, target_id AS targetId, target_label AS targetLabel, details, at,
       (SELECT full_name FROM users WHERE users.id = actor_id) AS actorName,
       (SELECT full_name FROM users WHERE users.auth_subject = target_id) AS accountHolderName
     FROM audit_events NOT INDEXED WHERE sequence IN (${sequenceSql}) ${NEWEST_FIRST}`,
    { ...query, ...toPageParameters(query) },
  );
  return toPage(rows, query, (row) => row.at);
}
