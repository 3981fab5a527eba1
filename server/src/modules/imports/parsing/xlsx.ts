import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import readXlsxFile, { type Row, type Sheet } from 'read-excel-file/node';
import type { ImportKind } from '../../../domain/imports.ts';
import { ProblemError } from '../../../http/problems.ts';
import { isBlank, type Cell } from './cells.ts';
import { chooseBestMatch, findHeader, MAX_HEADER_ROW } from './header.ts';
import type { Table } from './table.ts';

/** About twice the size of 200,000 passes as Excel saves them. */
const MAX_UNPACKED_BYTES = 160 * 1024 * 1024;
// Deflate expands at most a thousandfold, so one chunk unpacks to at most 16 MB.
const CHUNK_BYTES = 16 * 1024;

/** Uses the size that an entry declares, since the reader keeps no more than that, and unpacks the others to count. */
function assertUnpackedSize(content: Buffer): void {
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

/** The reader returns a cell such as #N/A as blank, which would clear the stored value. */
function assertNoErrorCell(content: Buffer): void {
  const sheetFiles = unzipSync(content, { filter: ({ name }) => /^xl\/worksheets\/[^/]+$/.test(name) });
  for (const bytes of Object.values(sheetFiles)) {
    const xml = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
    const cell = /<c r="([A-Z]+\d+)"[^>]* t="e"/.exec(xml)?.[1];
    if (cell)
      throw new ProblemError('IMPORT_FORMULA_ERROR', `Cell ${cell} holds a formula error. Correct or clear it.`, {
        parameters: { cell },
      });
  }
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  try {
    assertUnpackedSize(content);
    assertNoErrorCell(content);
    return await readXlsxFile(content);
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(
      'IMPORT_UNREADABLE',
      'The workbook is damaged, has a password, or is not XLSX. Save it as XLSX without a password.',
    );
  }
}

function toCells(row: Row): Cell[] {
  return row.map((value) => (typeof value === 'number' || value instanceof Date ? value : String(value ?? '')));
}

/** Reads the sheet that has the columns of `kind`. Other sheets, such as notes, are ignored. */
export async function readXlsx(kind: ImportKind, content: Buffer): Promise<Table> {
  const sheets = (await readSheets(content)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data,
    header: findHeader(kind, data.slice(0, MAX_HEADER_ROW).map(toCells)),
  }));
  const filledSheets = sheets.filter(
    ({ rows, header }) => header.missingFields.length === 0 && rows.length > header.row,
  );
  if (filledSheets.length > 1) {
    const sheetNames = filledSheets.map(({ name }) => name).join(', ');
    throw new ProblemError('IMPORT_SEVERAL_SHEETS', `Several sheets have the columns: ${sheetNames}. Keep one.`, {
      parameters: { sheetNames },
    });
  }
  const { rows, header } = filledSheets[0] ?? chooseBestMatch(sheets) ?? { rows: [], header: findHeader(kind, []) };
  return {
    header,
    visitRows(visit) {
      rows.forEach((values, index) => {
        const cells = toCells(values);
        if (index >= header.row && !cells.every(isBlank)) visit({ row: index + 1, cells });
      });
    },
  };
}
