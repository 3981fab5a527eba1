import { PassThrough, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { CellValue } from 'exceljs';

export const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const NUMBER_FORMATS = { text: '@', number: 'General', date: 'dd-mm-yyyy', dateTime: 'dd-mm-yyyy hh:mm' };
const DEFAULT_COLUMN_WIDTH = 20;
// ExcelJS ignores backpressure from its compressor, so a batch is kept smaller than what that takes in one turn.
const BATCH_CHARACTER_COUNT = 32_000;
const CELL_MARKUP_CHARACTER_COUNT = 60;

/** A string is always a text cell. A spreadsheet has no time zones, so a `Date` shows its UTC fields. */
export type SpreadsheetCell = string | number | Date | null;

export interface SpreadsheetColumn {
  header: string;
  /** Defaults to `text`. */
  format?: keyof typeof NUMBER_FORMATS;
  /** In characters. */
  width?: number;
}

export interface Spreadsheet {
  /** At most 31 characters, and none of `\/?*[]:`. */
  name: string;
  columns: SpreadsheetColumn[];
  /** Read lazily, so a generator can page through a table. */
  rows: Iterable<SpreadsheetCell[]>;
}

/** XML forbids U+FFFE and U+FFFF, and Excel decodes `_x0041_` as a character unless its underscore is escaped. */
function escapeText(text: string): string {
  return text.replace(/[\uFFFE\uFFFF]/g, '').replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

/** Rich text is the one form that ExcelJS writes as an inline string, which needs no string table in memory. */
function toCellValue(cell: SpreadsheetCell): CellValue {
  return typeof cell === 'string' ? { richText: [{ text: escapeText(cell) }] } : cell;
}

function estimateCharacterCount(row: SpreadsheetCell[]): number {
  return row.length * CELL_MARKUP_CHARACTER_COUNT + row.filter((cell) => typeof cell === 'string').join('').length;
}

/** Lets other requests run, and waits while the reader of `output` is behind. */
async function waitUntilWritable(output: PassThrough): Promise<void> {
  await setImmediate();
  if (!output.writableNeedDrain) return;
  await new Promise<void>((resolve) => {
    function resume(): void {
      output.off('drain', resume).off('close', resume);
      resolve();
    }
    output.on('drain', resume).on('close', resume);
  });
}

async function writeWorkbook({ name, columns, rows }: Spreadsheet, output: PassThrough): Promise<void> {
  // Loaded on first use, because it would add to the start time of the server and of every command.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = columns.map(({ format = 'text', width = DEFAULT_COLUMN_WIDTH }) => ({
    width,
    style: { numFmt: NUMBER_FORMATS[format] },
  }));
  const headerRow = worksheet.addRow(columns.map(({ header }) => toCellValue(header)));
  headerRow.font = { name: 'Calibri', size: 11, bold: true };
  headerRow.commit();

  let characterCount = 0;
  for (const row of rows) {
    worksheet.addRow(row.map(toCellValue)).commit();
    characterCount += estimateCharacterCount(row);
    if (characterCount < BATCH_CHARACTER_COUNT) continue;
    characterCount = 0;
    await waitUntilWritable(output);
    if (output.destroyed) return;
  }
  await workbook.commit();
}

/** Streams a one-sheet workbook at the pace of its reader. Destroying the stream stops the reading of `rows`. */
export function createXlsxStream(spreadsheet: Spreadsheet): Readable {
  const output = new PassThrough();
  writeWorkbook(spreadsheet, output).catch((error: Error) => output.destroy(error));
  return output;
}
