import { getImportColumns, type ImportColumn, type ImportKind } from '../../../domain/imports.ts';
import { addRowError, CellError, type ErrorReport } from '../row-errors.ts';
import { formatCell, isBlank, isPlaceholder, type Cell } from './cells.ts';
import { cacheReader, type CellReader } from './readers.ts';
import { CELL_READERS, toComparisonKey } from './row-formats.ts';
import type { Table, TableRow } from './table.ts';

type Values = Record<string, unknown>;

interface RowParserOptions {
  kind: ImportKind;
  table: Table;
  timeZone: string;
  report: ErrorReport;
}

interface PresentColumn extends ImportColumn {
  field: string;
  index: number;
  hasSwappedDates: boolean;
  readCell: CellReader<unknown>;
}

function listPresentColumns(kind: ImportKind, { header, swappedDateIndexes = [] }: Table): PresentColumn[] {
  const readers: Record<string, CellReader<unknown>> = CELL_READERS[kind];
  return Object.entries(getImportColumns(kind)).flatMap(([field, column]) => {
    const index = header.indexesByField.get(field)?.[0];
    const readCell = readers[field];
    if (index === undefined || !readCell) return [];
    const hasSwappedDates = swappedDateIndexes.includes(index);
    return [{ ...column, field, index, hasSwappedDates, readCell: cacheReader(readCell) }];
  });
}

function readValue(column: PresentColumn, cell: Cell, timeZone: string): unknown {
  if (column.isOptional && (isBlank(cell) || isPlaceholder(cell))) return null;
  if (isBlank(cell)) throw new CellError('REQUIRED');
  if (cell instanceof Date && column.hasSwappedDates) throw new CellError('UNEXPECTED_DATE');
  return column.readCell(cell, timeZone);
}

/** Returns a function that gives the values of a row, or adds its errors to `report` and gives undefined. */
export function createRowParser(options: RowParserOptions): (tableRow: TableRow) => Values | undefined {
  const { kind, table, timeZone, report } = options;
  const columns = listPresentColumns(kind, table);
  const keyColumns = columns.filter(({ isKey }) => isKey);
  const rowsByKey = new Map<string, number>();

  /** Pasted pages and joined files repeat the header row. */
  function isRepeatedHeader(cells: Cell[]): boolean {
    return columns.every(({ index }) => cells[index] === table.header.cells[index]);
  }

  function readValues({ row, cells }: TableRow): Values {
    const values: Values = {};
    for (const column of columns) {
      const cell = cells[column.index] ?? '';
      try {
        values[column.field] = readValue(column, cell, timeZone);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        const { cause, details } = error;
        addRowError(report, { row, column: column.header, cause, value: formatCell(cell).trim(), ...details });
      }
    }
    return values;
  }

  function checkKey(row: number, values: Values): void {
    if (keyColumns.some(({ field }) => values[field] === undefined)) return;
    const key = keyColumns.map(({ field }) => toComparisonKey(field, values[field])).join('\n');
    const otherRow = rowsByKey.get(key);
    if (otherRow === undefined) {
      rowsByKey.set(key, row);
      return;
    }
    const column = keyColumns.map(({ header }) => header).join(', ');
    const value = keyColumns.flatMap(({ field }) => values[field] ?? []).join(', ');
    addRowError(report, { row, column, cause: 'DUPLICATE', value, otherRow });
  }

  return (tableRow) => {
    const { row, cells, defect } = tableRow;
    if (defect) addRowError(report, { row, cause: defect, value: cells.join(' | ') });
    if (defect || isRepeatedHeader(cells)) return undefined;
    const previousErrorCount = report.errorCount;
    const values = readValues(tableRow);
    checkKey(row, values);
    return report.errorCount === previousErrorCount ? values : undefined;
  };
}
