import type { ReadContext } from '../../context.ts';
import type { Page, PageRequest } from '../../database/paging.ts';
import type { SpreadsheetCell, SpreadsheetColumn } from '../../spreadsheets/xlsx-writer.ts';
import type { DashboardQuery } from '../dashboard/schemas.ts';

export interface ExportColumn<Entity> extends Omit<SpreadsheetColumn, 'format'> {
  /**
   * How the value is converted: `dateTime` takes an instant and shows it in the directorate's time zone, `date` takes
   * `YYYY-MM-DD`, and `office` takes an office id and shows its name.
   */
  format?: SpreadsheetColumn['format'] | 'office';
  getValue(record: Entity): Exclude<SpreadsheetCell, Date> | undefined;
}

/** One kind of export. Both functions apply the caller's scope. */
export interface ExportSource<Entity> {
  sheetName: string;
  columns: ExportColumn<Entity>[];
  countRecords(context: ReadContext, filter: DashboardQuery): number;
  selectPage(context: ReadContext, query: DashboardQuery & PageRequest): Page<Entity>;
}
