import type { Database, StoredRow } from '../../database/database.ts';
import { mapPage, toPage, toPageParameters, type Page } from '../../database/paging.ts';
import { joinConditions } from '../../database/sql.ts';
import { toNameKey } from '../../domain/text.ts';
import type { Office, OfficeFields, OfficeQuery } from './schemas.ts';

type OfficeRow = StoredRow<Office>;

const OFFICE_COLUMNS = 'id, name, district, phone, lat, lng, active';

function toOffice(row: OfficeRow): Office {
  return { ...row, active: row.active === 1 };
}

export function findOffice(database: Database, id: string): Office | undefined {
  const row = database.findRow<OfficeRow>(`SELECT ${OFFICE_COLUMNS} FROM offices WHERE id = @id`, { id });
  return row && toOffice(row);
}

export function findOfficeByName(database: Database, name: string): Office | undefined {
  const row = database.findRow<OfficeRow>(`SELECT ${OFFICE_COLUMNS} FROM offices WHERE name_key = @nameKey`, {
    nameKey: toNameKey(name),
  });
  return row && toOffice(row);
}

export function selectOfficePage(database: Database, query: OfficeQuery): Page<Office> {
  const conditions = joinConditions([
    query.search && '(instr(name_key, @searchKey) OR instr(upper(district), @searchKey))',
    query.active !== undefined && 'active = @active',
    query.cursor && '(name, rowid) > (@cursorValue, @cursorSequence)',
  ]);
  const rows = database.listRows<OfficeRow & { sequence: number }>(
    `SELECT rowid AS sequence, ${OFFICE_COLUMNS} FROM offices WHERE ${conditions} ORDER BY name, rowid LIMIT +@rowLimit`,
    { ...query, ...toPageParameters(query), searchKey: toNameKey(query.search ?? '') },
  );
  return mapPage(
    toPage(rows, query, (row) => row.name),
    toOffice,
  );
}

export function upsertOffice(database: Database, office: OfficeFields & Pick<Office, 'id' | 'active'>): void {
  database.run(
    `INSERT INTO offices (id, name, name_key, district, phone, lat, lng, active)
     VALUES (@id, @name, @nameKey, @district, @phone, @lat, @lng, @active)
     ON CONFLICT (id) DO UPDATE SET name = @name, name_key = @nameKey, district = @district, phone = @phone,
       lat = @lat, lng = @lng, active = @active`,
    { ...office, nameKey: toNameKey(office.name) },
  );
}
