import type { RequestContext } from '../../context.ts';
import { decodeCursor, type Cursor } from '../../database/paging.ts';
import { ProblemError } from '../../http/problems.ts';
import type { FileResult } from '../../http/route.ts';
import { createXlsxStream, type SpreadsheetCell, type SpreadsheetColumn } from '../../spreadsheets/xlsx-writer.ts';
import { recordAuditEvent } from '../audit/service.ts';
import { assertOfficeVisible, assertRangeOrdered } from '../dashboard/filters.ts';
import type { DashboardQuery } from '../dashboard/schemas.ts';
import { EXPORT_SOURCES, type ExportRequest } from './rows.ts';
import type { ExportKind } from './schemas.ts';
import type { ExportColumn } from './source.ts';

const MAX_EXPORT_ROW_COUNT = 200_000;

function toSpreadsheetColumn({ header, format, width }: ExportColumn<object>): SpreadsheetColumn {
  return format === 'office' ? { header, width: 32 } : { header, format, width };
}

/** Reads one page at a time, so that no statement or transaction stays open while the client downloads. */
async function* generateRows(context: RequestContext, request: ExportRequest): AsyncGenerator<SpreadsheetCell[]> {
  let cursor: Cursor | undefined;
  do {
    const { items, nextCursor } = await context.reports.run(context, 'readExportPage', { ...request, cursor });
    yield* items;
    cursor = nextCursor ? decodeCursor(nextCursor) : undefined;
  } while (cursor);
}

export async function createExport(
  context: RequestContext,
  kind: ExportKind,
  filter: DashboardQuery,
): Promise<FileResult> {
  assertOfficeVisible(context, filter);
  assertRangeOrdered(filter);
  const rowCount = await context.reports.run(context, 'countExportRows', { kind, filter });
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    const detail = `The export has ${rowCount} rows, and the limit is ${MAX_EXPORT_ROW_COUNT}. Choose a shorter range.`;
    throw new ProblemError('EXPORT_TOO_LARGE', detail, { parameters: { rowCount, limit: MAX_EXPORT_ROW_COUNT } });
  }

  // The row count is left out: it would tell an administrator how many grievances exist, confidential ones included.
  recordAuditEvent(context, { action: 'export.created', targetLabel: kind, details: filter });
  const { sheetName, columns } = EXPORT_SOURCES[kind];
  return {
    fileName: `${[kind, filter.from, filter.to].filter(Boolean).join('_')}.xlsx`,
    content: createXlsxStream({
      name: sheetName,
      columns: columns.map(toSpreadsheetColumn),
      rows: generateRows(context, { kind, filter }),
    }),
  };
}
