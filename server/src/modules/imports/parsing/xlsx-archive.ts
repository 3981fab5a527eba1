import path from 'node:path';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ProblemError } from '../../../http/problems.ts';

/** About twice the size of 200,000 passes as Excel saves them. */
const MAX_UNPACKED_BYTES = 160 * 1024 * 1024;
// Deflate expands at most a thousandfold, so one chunk unpacks to at most 16 MB.
const CHUNK_BYTES = 16 * 1024;

// Some programs write each element with a namespace prefix.
const SHEET_PATTERN = /<(?:\w+:)?sheet [^>]*\w:id="([^"]+)"/g;
const ERROR_CELL_PATTERN = /<(?:\w+:)?c r="([A-Z]+\d+)"[^>]* t="e"/;
const MERGED_RANGE_PATTERN = /<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** The first column of a range of merged cells. The indexes are zero-based and inclusive. */
export interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** The cells that read-excel-file returns as blank although the sheet shows a value in them. */
export interface SheetMarkup {
  /** The address of the first cell with a formula error, such as C2. */
  errorCell?: string;
  mergedRanges: MergedRange[];
}

/** Uses the size that an entry declares, since the reader keeps no more than that, and unpacks the others to count. */
export function assertUnpackedSize(content: Buffer): void {
  let byteCount = 0;
  const archive = new Unzip((entry) => {
    if (entry.originalSize !== undefined) {
      byteCount += entry.originalSize;
      return;
    }
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    archive.push(content.subarray(offset, offset + CHUNK_BYTES));
    if (byteCount > MAX_UNPACKED_BYTES) {
      throw new ProblemError('IMPORT_TOO_COMPLEX', `The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes.`);
    }
  }
}

function readEntry(content: Buffer, entryName: string): string {
  const bytes = unzipSync(content, { filter: ({ name }) => name === entryName })[entryName];
  if (!bytes) throw new Error(`The workbook has no entry ${entryName}.`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
}

function listSheetEntryNames(content: Buffer): string[] {
  const relationships = readEntry(content, 'xl/_rels/workbook.xml.rels').split('<');
  return [...readEntry(content, 'xl/workbook.xml').matchAll(SHEET_PATTERN)].map(([, id]) => {
    const relationship = relationships.find((element) => element.includes(`Id="${id}"`));
    const target = relationship?.match(/Target="([^"]+)"/)?.[1] ?? '';
    return path.posix.resolve('/xl', target).slice(1);
  });
}

function toColumnIndex(letters: string): number {
  return [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1, 0) - 1;
}

/** Returns the markup of each sheet, in the order of the workbook's tabs. */
export function readSheetMarkup(content: Buffer): SheetMarkup[] {
  return listSheetEntryNames(content).map((entryName) => {
    const xml = readEntry(content, entryName);
    const mergedRanges = [...xml.matchAll(MERGED_RANGE_PATTERN)].map(([, letters = '', firstRow, lastRow]) => ({
      columnIndex: toColumnIndex(letters),
      firstRowIndex: Number(firstRow) - 1,
      lastRowIndex: Number(lastRow) - 1,
    }));
    return { errorCell: ERROR_CELL_PATTERN.exec(xml)?.[1], mergedRanges };
  });
}
