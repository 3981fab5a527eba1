import type { RowErrorCause } from '../row-errors.ts';
import type { Cell } from './cells.ts';
import type { Header } from './header.ts';

export interface TableRow {
  /** One-based, counting title and empty rows. */
  row: number;
  cells: Cell[];
  /** Set when the cells cannot be assigned to columns. */
  defect?: RowErrorCause;
}

export interface Table {
  header: Header;
  /** The columns whose date cells have the day and the month swapped. See `hasSwappedDates`. */
  swappedDateIndexes?: number[];
  /** Calls `visit` for each row below the header that is not empty. */
  visitRows(visit: (tableRow: TableRow) => void): void;
}
