import { CellError } from '../row-errors.ts';
import { readSymbols, type Cell } from './cells.ts';

const POINT_DECIMAL_PATTERN = /^(?:\d+\.?\d*|\.\d+)(?:E[-+]?\d\d?)?$/;
const COMMA_DECIMAL_PATTERN = /^\d*,\d+$|^[1-9]\d{0,2}(?:\.\d{3})+,\d+$/;
// Western (123,456) or Indian (1,23,456) grouping.
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

function parseMagnitude(digits: string): number {
  if (POINT_DECIMAL_PATTERN.test(digits)) return Number(digits);
  if (AMBIGUOUS_PATTERN.test(digits)) throw new CellError('AMBIGUOUS_NUMBER');
  if (GROUPED_PATTERN.test(digits)) return Number(digits.replaceAll(',', ''));
  if (COMMA_DECIMAL_PATTERN.test(digits)) return Number(digits.replaceAll('.', '').replace(',', '.'));
  throw new CellError('INVALID_NUMBER');
}

/** `unitPattern` matches, in upper case, a unit that may follow the number. */
export function readNumber(cell: Cell, unitPattern?: RegExp): number {
  // The binary fraction of a computed cell, as in 20.400000000000002, is not part of what the sheet shows.
  if (typeof cell === 'number') return Number(cell.toPrecision(15));
  const symbols = readSymbols(cell);
  const text = (unitPattern ? symbols.replace(unitPattern, '') : symbols).trim();
  const magnitude = parseMagnitude(text.replace(/^[-+]/, ''));
  return text.startsWith('-') ? -magnitude : magnitude;
}
