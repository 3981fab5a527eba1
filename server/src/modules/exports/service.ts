import type { RequestContext } from '../../context.ts';
import { decodeCursor, type Cursor } from '../../database/paging.ts';
import { MINUTE_MS } from '../../domain/time.ts';
import { ProblemError } from '../../http/problems.ts';
import type { FileResult } from '../../http/route.ts';
import { createXlsxStream, type SpreadsheetCell, type SpreadsheetColumn } from '../../spreadsheets/xlsx-writer.ts';
import { getUtcOffsetMinutes } from '../../time-zone.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { assertOfficeVisible, assertRangeOrdered } from '../dashboard/filters.ts';
import { selectOffices } from '../dashboard/queries.ts';
import type { DashboardQuery } from '../dashboard/schemas.ts';
import { breakdownSource } from './breakdown-source.ts';
import { grievanceSource } from './grievance-source.ts';
import { inspectionSource } from './inspection-source.ts';
import type { ExportKind } from './schemas.ts';
import type { ExportColumn, ExportSource } from './source.ts';
import { verificationSource } from './verification-source.ts';

const MAX_EXPORT_ROW_COUNT = 200_000;
const PAGE_SIZE = 250;

const SOURCES: Record<ExportKind, ExportSource<object>> = {
  grievances: grievanceSource,
  inspections: inspectionSource,
  breakdowns: breakdownSource,
  verifications: verificationSource,
};

function toSpreadsheetColumn({ header, format, width }: ExportColumn<object>): SpreadsheetColumn {
  return format === 'office' ? { header, width: 32 } : { header, format, width };
}

/** Reads one page at a time, so that no statement or transaction stays open while the client downloads. */
function* generateRows(
  context: RequestContext,
  source: ExportSource<object>,
  filter: DashboardQuery,
): Generator<SpreadsheetCell[]> {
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

  let cursor: Cursor | undefined;
  do {
    const { items, nextCursor } = source.selectPage(context, { ...filter, cursor, limit: PAGE_SIZE });
    for (const record of items) yield source.columns.map((column) => toCell(record, column));
    cursor = nextCursor ? decodeCursor(nextCursor) : undefined;
  } while (cursor);
}

export function createExport(context: RequestContext, kind: ExportKind, filter: DashboardQuery): FileResult {
  assertOfficeVisible(context, filter);
  assertRangeOrdered(filter);
  const source = SOURCES[kind];
  const rowCount = source.countRecords(context, filter);
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    const detail = `The export has ${rowCount} rows, and the limit is ${MAX_EXPORT_ROW_COUNT}. Choose a shorter range.`;
    throw new ProblemError('EXPORT_TOO_LARGE', detail, { parameters: { rowCount, limit: MAX_EXPORT_ROW_COUNT } });
  }

  // The row count is left out: it would tell an administrator how many grievances exist, confidential ones included.
  recordAuditEvent(context, { action: 'export.created', targetLabel: kind, details: filter });
  return {
    fileName: `${[kind, filter.from, filter.to].filter(Boolean).join('_')}.xlsx`,
    content: createXlsxStream({
      name: source.sheetName,
      columns: source.columns.map(toSpreadsheetColumn),
      rows: generateRows(context, source, filter),
    }),
  };
}
