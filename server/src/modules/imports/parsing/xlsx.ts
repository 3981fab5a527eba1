import readXlsxFile, { type Row } from 'read-excel-file/node';
import type { ImportKind } from '../../../domain/imports.ts';
import { ProblemError } from '../../../http/problems.ts';
import { isBlank, type Cell } from './cells.ts';
import { hasSwappedDates } from './dates.ts';
import { chooseBestMatch, findHeader, MAX_HEADER_ROW, type Header } from './header.ts';
import type { Table } from './table.ts';
import { assertUnpackedSize } from './xlsx-archive.ts';
import { readSheetMarkup, type MergedRange, type PaddedCell } from './xlsx-markup.ts';

interface Sheet {
  name: string;
  rows: Row[];
  header: Header;
  errorCell?: string;
}

function toCell(value: Row[number] | undefined): Cell {
  return typeof value === 'number' || value instanceof Date ? value : String(value ?? '');
}

/** A longer number stays a number, so that `readCode` refuses it as rounded. */
function addLeadingZeros(rows: Row[], paddedCells: PaddedCell[]): void {
  for (const { columnIndex, rowIndex, digitCount } of paddedCells) {
    const row = rows[rowIndex];
    const value = row?.[columnIndex];
    if (row && typeof value === 'number' && /^\d{1,15}$/.test(String(value))) {
      row[columnIndex] = String(value).padStart(digitCount, '0');
    }
  }
}

/** A cell that is merged across rows applies to each of them. A row with no value of its own stays empty. */
function fillMergedCells(rows: Row[], mergedRanges: MergedRange[]): void {
  for (const { columnIndex, firstRowIndex, lastRowIndex } of mergedRanges) {
    const [firstRow, ...otherRows] = rows.slice(firstRowIndex, lastRowIndex + 1);
    for (const row of otherRows) {
      if (!row.map(toCell).every(isBlank)) row[columnIndex] = firstRow?.[columnIndex] ?? null;
    }
  }
}

async function readSheets(kind: ImportKind, content: Buffer): Promise<Sheet[]> {
  try {
    assertUnpackedSize(content);
    const markups = readSheetMarkup(content);
    // A tab that holds only a chart has no data.
    return (await readXlsxFile(content)).map(({ sheet: name, data: rows = [] }, index) => {
      addLeadingZeros(rows, markups[index]?.paddedCells ?? []);
      fillMergedCells(rows, markups[index]?.mergedRanges ?? []);
      const firstRows = rows.slice(0, MAX_HEADER_ROW).map((row) => row.map(toCell));
      return { name, rows, header: findHeader(kind, firstRows), errorCell: markups[index]?.errorCell };
    });
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError(
      'IMPORT_UNREADABLE',
      'The workbook is damaged, has a password, or is not XLSX. Save it as XLSX without a password.',
    );
  }
}

function chooseSheet(kind: ImportKind, sheets: Sheet[]): Sheet {
  const filledSheets = sheets.filter(
    ({ rows, header }) => header.missingFields.length === 0 && rows.length > header.row,
  );
  if (filledSheets.length > 1) {
    const sheetNames = filledSheets.map(({ name }) => name).join(', ');
    throw new ProblemError('IMPORT_SEVERAL_SHEETS', `Several sheets have the columns: ${sheetNames}. Keep one.`, {
      parameters: { sheetNames },
    });
  }
  return filledSheets[0] ?? chooseBestMatch(sheets) ?? { name: '', rows: [], header: findHeader(kind, []) };
}

/** Reads the sheet that has the columns of `kind`. Other sheets, such as notes, are ignored. */
export async function readXlsx(kind: ImportKind, content: Buffer): Promise<Table> {
  const { rows, header, errorCell: cell } = chooseSheet(kind, await readSheets(kind, content));
  // Read as blank, the cell would clear a stored value.
  if (cell) {
    throw new ProblemError('IMPORT_FORMULA_ERROR', `The formula in cell ${cell} has an error or no saved result.`, {
      parameters: { cell },
    });
  }
  const listColumnCells = (index: number): Cell[] => rows.slice(header.row).map((row) => toCell(row[index]));
  return {
    header,
    swappedDateIndexes: [...header.indexesByField.values()]
      .flat()
      .filter((index) => hasSwappedDates(listColumnCells(index))),
    visitRows(visit) {
      rows.forEach((values, index) => {
        const cells = values.map(toCell);
        if (index >= header.row && !cells.every(isBlank)) visit({ row: index + 1, cells });
      });
    },
  };
}
