import type { z } from 'zod';
import { toFieldError } from '../../../http/validation.ts';
import { CellError } from '../row-errors.ts';
import type { Cell } from './cells.ts';

const MAX_CACHED_CELL_COUNT = 5000;

/** Converts a cell that is not blank, or throws `CellError`. */
export type CellReader<Value> = (cell: Cell, timeZone: string) => Value;

/** Checks what `readCell` returns with the schema that the API applies to the same field. */
export function createReader<Schema extends z.ZodType>(
  readCell: CellReader<unknown>,
  schema: Schema,
): CellReader<z.output<Schema>> {
  return (cell, timeZone) => {
    const result = schema.safeParse(readCell(cell, timeZone));
    if (result.success) return result.data;
    const [fieldError] = result.error.issues.map(toFieldError);
    switch (fieldError?.code) {
      case 'TOO_SHORT':
      case 'TOO_LONG':
      case 'TOO_SMALL':
      case 'TOO_LARGE':
        throw new CellError(fieldError.code, { limit: fieldError.limit });
      default:
        throw new CellError('INVALID');
    }
  };
}

/** Remembers the first distinct cells of a column, since most columns repeat a few values. */
export function cacheReader<Value>(readCell: CellReader<Value>): CellReader<Value> {
  const valuesByCell = new Map<Cell, Value>();
  return (cell, timeZone) => {
    const value = valuesByCell.get(cell) ?? readCell(cell, timeZone);
    if (valuesByCell.size < MAX_CACHED_CELL_COUNT) valuesByCell.set(cell, value);
    return value;
  };
}
