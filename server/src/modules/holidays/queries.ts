import type { Database, StoredRow } from '../../database/database.ts';
import type { DateRange } from '../../domain/leave.ts';
import { toNameKey } from '../../domain/text.ts';
import type { Holiday, HolidayFields } from './schemas.ts';

export type StoredHoliday = HolidayFields & Pick<Holiday, 'id' | 'active'>;

const SELECT_HOLIDAYS = `
  SELECT id, date, name, office_id AS officeId, active,
    (SELECT name FROM offices WHERE offices.id = office_id) AS officeName
  FROM holidays`;
const OFFICE_HOLIDAY_CONDITION = `
  date BETWEEN @startDate AND @endDate AND active = 1 AND (office_id IS NULL OR office_id = @officeId)`;

function selectHolidays(database: Database, condition: string, parameters: object): Holiday[] {
  return database
    .listRows<StoredRow<Holiday>>(`${SELECT_HOLIDAYS} WHERE ${condition} ORDER BY date, name_key`, parameters)
    .map((row) => ({ ...row, active: row.active === 1 }));
}

export function findHoliday(database: Database, id: string): Holiday | undefined {
  return selectHolidays(database, 'id = @id', { id })[0];
}

export function findHolidayByKey(database: Database, fields: HolidayFields): Holiday | undefined {
  const condition = 'date = @date AND name_key = @nameKey AND office_id IS @officeId';
  return selectHolidays(database, condition, { ...fields, nameKey: toNameKey(fields.name) })[0];
}

/** Includes every office's holidays and the withdrawn ones. */
export function selectAllHolidays(database: Database, range: DateRange): Holiday[] {
  return selectHolidays(database, 'date BETWEEN @startDate AND @endDate', range);
}

/** Returns the state-wide holidays and those of the office. */
export function selectOfficeHolidays(database: Database, officeId: string, range: DateRange): Holiday[] {
  return selectHolidays(database, OFFICE_HOLIDAY_CONDITION, { ...range, officeId });
}

export function listHolidayDates(database: Database, officeId: string, { startDate, endDate }: DateRange): string[] {
  const sql = `SELECT date FROM holidays WHERE ${OFFICE_HOLIDAY_CONDITION}`;
  return database.listRows<{ date: string }>(sql, { officeId, startDate, endDate }).map((row) => row.date);
}

export function upsertHoliday(database: Database, holiday: StoredHoliday): void {
  database.run(
    `INSERT INTO holidays (id, date, name, name_key, office_id, active)
     VALUES (@id, @date, @name, @nameKey, @officeId, @active)
     ON CONFLICT (id) DO UPDATE
       SET date = @date, name = @name, name_key = @nameKey, office_id = @officeId, active = @active`,
    { ...holiday, nameKey: toNameKey(holiday.name) },
  );
}
