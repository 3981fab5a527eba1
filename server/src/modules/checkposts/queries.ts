import type { Database, StoredRow } from '../../database/database.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import { toNameKey } from '../../domain/text.ts';
import type { Checkpost, CheckpostFields, CheckpostQuery } from './schemas.ts';

type CheckpostRow = StoredRow<Checkpost>;

const CHECKPOST_COLUMNS = `id, name, district, office_id AS officeId,
  (SELECT name FROM offices WHERE id = office_id) AS officeName, lat, lng, active`;

function toCheckpost(row: CheckpostRow): Checkpost {
  return { ...row, active: row.active === 1 };
}

export function findCheckpost(database: Database, id: string): Checkpost | undefined {
  const row = database.findRow<CheckpostRow>(`SELECT ${CHECKPOST_COLUMNS} FROM checkposts WHERE id = @id`, { id });
  return row && toCheckpost(row);
}

export function findCheckpostByName(database: Database, name: string): Checkpost | undefined {
  const row = database.findRow<CheckpostRow>(`SELECT ${CHECKPOST_COLUMNS} FROM checkposts WHERE name_key = @nameKey`, {
    nameKey: toNameKey(name),
  });
  return row && toCheckpost(row);
}

export function selectCheckpostPage(database: Database, query: CheckpostQuery): Page<Checkpost> {
  const conditions = joinConditions([
    query.officeId && 'office_id = @officeId',
    query.search && '(instr(name_key, @searchKey) OR instr(upper(district), @searchKey))',
    query.active !== undefined && 'checkposts.active = @active',
    query.cursor && '(name, rowid) > (@cursorValue, @cursorSequence)',
  ]);
  const rows = database.listRows<CheckpostRow & { sequence: number }>(
    `SELECT rowid AS sequence, ${CHECKPOST_COLUMNS} FROM checkposts WHERE ${conditions}
     ORDER BY name, rowid LIMIT +@rowLimit`,
    { ...query, ...toPageParameters(query), searchKey: toNameKey(query.search ?? '') },
  );
  return mapPage(
    toPage(rows, query, (row) => row.name),
    toCheckpost,
  );
}

export function upsertCheckpost(
  database: Database,
  checkpost: CheckpostFields & Pick<Checkpost, 'id' | 'active'>,
): void {
  database.run(
    `INSERT INTO checkposts (id, name, name_key, district, office_id, lat, lng, active)
     VALUES (@id, @name, @nameKey, @district, @officeId, @lat, @lng, @active)
     ON CONFLICT (id) DO UPDATE SET name = @name, name_key = @nameKey, district = @district, office_id = @officeId,
       lat = @lat, lng = @lng, active = @active`,
    { ...checkpost, nameKey: toNameKey(checkpost.name) },
  );
}
