import { getImportColumns, MAX_IMPORT_ROW_COUNT, type ImportKind } from '../../../domain/imports.ts';
import { ProblemError } from '../../../http/problems.ts';
import { addRowError, type ErrorReport } from '../row-errors.ts';
import { BATCH_ROW_COUNT, packRows, type ParsedRow } from './batches.ts';
import { readCsv } from './csv.ts';
import { createRowParser } from './parse-row.ts';
import type { Table } from './table.ts';
import { readXlsx } from './xlsx.ts';

/** A ZIP archive, and the container of XLS files and of workbooks with a password. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export interface ParseRequest {
  kind: ImportKind;
  content: Buffer;
  timeZone: string;
}

export interface ParsedFile {
  /** The number of rows in `batches`. */
  rowCount: number;
  /** The rows whose cells are all valid. */
  batches: Buffer[];
  report: ErrorReport;
  /** The headings of columns that match no field. */
  ignoredColumns: string[];
}

function assertRowCount(table: Table): void {
  let rowCount = 0;
  table.visitRows(() => {
    rowCount += 1;
    if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
    throw new ProblemError('IMPORT_TOO_MANY_ROWS', `The file has more than ${MAX_IMPORT_ROW_COUNT} rows. Split it.`);
  });
  if (rowCount === 0) throw new ProblemError('IMPORT_EMPTY', 'The file has no rows below its header row.');
}

function checkHeader(kind: ImportKind, { header }: Table, report: ErrorReport): void {
  for (const [field, { header: column }] of Object.entries(getImportColumns(kind))) {
    const matchCount = header.indexesByField.get(field)?.length ?? 0;
    if (matchCount > 1) addRowError(report, { row: header.row, column, cause: 'DUPLICATE_COLUMN' });
    if (header.missingFields.includes(field)) addRowError(report, { row: header.row, column, cause: 'MISSING_COLUMN' });
  }
}

/** Makes every check that needs no database. Throws `ProblemError` when the file as a whole is refused. */
export async function parseFile({ kind, content, timeZone }: ParseRequest): Promise<ParsedFile> {
  if (content.length === 0) throw new ProblemError('IMPORT_EMPTY', 'The file is empty.');
  const isWorkbook = WORKBOOK_SIGNATURES.includes(content.toString('hex', 0, 4));
  const table = isWorkbook ? await readXlsx(kind, content) : readCsv(kind, content);
  const { ignoredColumns } = table.header;
  const file: ParsedFile = { rowCount: 0, batches: [], report: { errorCount: 0, rowErrors: [] }, ignoredColumns };
  checkHeader(kind, table, file.report);
  if (file.report.errorCount > 0) return file;
  assertRowCount(table);

  const parseRow = createRowParser({ kind, table, timeZone, report: file.report });
  const pendingRows: ParsedRow[] = [];
  table.visitRows((tableRow) => {
    const values = parseRow(tableRow);
    if (!values) return;
    file.rowCount += 1;
    pendingRows.push({ row: tableRow.row, values });
    if (pendingRows.length === BATCH_ROW_COUNT) file.batches.push(packRows(pendingRows.splice(0)));
  });
  file.batches.push(packRows(pendingRows));
  return file;
}
