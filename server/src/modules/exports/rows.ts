import type { ReadContext } from '../../context.ts';
import { mapPage, type Cursor, type Page } from '../../database/paging.ts';
import { MINUTE_MS } from '../../domain/time.ts';
import type { SpreadsheetCell } from '../../spreadsheets/xlsx-writer.ts';
import { getUtcOffsetMinutes } from '../../time-zone.ts';
import { selectOffices } from '../dashboard/queries.ts';
import type { DashboardQuery } from '../dashboard/schemas.ts';
import { breakdownSource } from './breakdown-source.ts';
import { grievanceSource } from './grievance-source.ts';
import { inspectionSource } from './inspection-source.ts';
import type { ExportKind } from './schemas.ts';
import type { ExportColumn, ExportSource } from './source.ts';
import { verificationSource } from './verification-source.ts';

const PAGE_SIZE = 250;

export const EXPORT_SOURCES: Record<ExportKind, ExportSource<object>> = {
  grievances: grievanceSource,
  inspections: inspectionSource,
  breakdowns: breakdownSource,
  verifications: verificationSource,
};

export interface ExportRequest {
  kind: ExportKind;
  filter: DashboardQuery;
}

export function countExportRows(context: ReadContext, { kind, filter }: ExportRequest): number {
  return EXPORT_SOURCES[kind].countRecords(context, filter);
}

export function readExportPage(
  context: ReadContext,
  { kind, filter, cursor }: ExportRequest & { cursor?: Cursor },
): Page<SpreadsheetCell[]> {
  const source = EXPORT_SOURCES[kind];
  const officeNames = new Map(selectOffices(context.database).map(({ id, name }) => [id, name]));

  function toCell(record: object, { format, getValue }: ExportColumn<object>): SpreadsheetCell {
    const value = getValue(record) ?? '';
    if (typeof value === 'number') return value;
    if (value === '') return null;
    if (format === 'office') return officeNames.get(value) ?? value;
    if (format === 'date') return new Date(value);
    if (format !== 'dateTime') return value;
    return new Date(Date.parse(value) + getUtcOffsetMinutes(value, context.config.timeZone) * MINUTE_MS);
  }

  const page = source.selectPage(context, { ...filter, cursor, limit: PAGE_SIZE });
  return mapPage(page, (record) => source.columns.map((column) => toCell(record, column)));
}
