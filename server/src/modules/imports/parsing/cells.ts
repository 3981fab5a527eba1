import { normalizeCode, normalizeText } from '../../../domain/text.ts';
import { CellError } from '../row-errors.ts';

/** A CSV file has only strings. A spreadsheet `Date` holds the wall-clock time in its UTC fields. */
export type Cell = string | number | Date;

// Spreadsheets keep 15 significant digits.
const MAX_EXACT_NUMBER = 1e15 - 1;
const SCIENTIFIC_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/;
// A control or replacement character, Hindi saved in a Western code page, or UTF-8 that was read in one.
const GARBLED_PATTERN = /\p{Cc}|\uFFFD|\?\?|à[¤¥]|â€|Ã[\u0080-\u00BF]/u;
const FORMULA_ERROR_PATTERN = /^#(?:N\/A|(?:REF|VALUE|NUM|NULL|DIV\/0)!|NAME\?|#+)$/;
// `="007"` and `'007` are how people stop a spreadsheet from reading a code as a number.
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'(.*)$/;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|n\.?\/?a\.?|nil|none|null|nan)$/i;
const INVISIBLE_EDGE_PATTERN = /^[\s\u200B-\u200F\u2060]+|[\u200B-\u200F\u2060]$/g;

export function formatCell(cell: Cell): string {
  if (!(cell instanceof Date)) return String(cell);
  return Number.isNaN(cell.getTime()) ? '#####' : cell.toISOString().slice(0, 16).replace('T', ' ');
}

export function isBlank(cell: Cell): boolean {
  return typeof cell === 'string' && !/[^\s\u200B-\u200F\u2060]/.test(cell);
}

/** True for what people type in an optional column that does not apply, such as `-` or `N/A`. */
export function isPlaceholder(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER_PATTERN.test(cell.trim());
}

/** Returns one line of text: line breaks and repeated or non-breaking spaces become one space. */
export function readText(cell: Cell): string {
  if (cell instanceof Date) throw new CellError('UNEXPECTED_DATE');
  const text = normalizeText(String(cell).replace(INVISIBLE_EDGE_PATTERN, '').replace(/\s+/g, ' '));
  if (GARBLED_PATTERN.test(text)) throw new CellError('GARBLED_TEXT');
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CellError('FORMULA_ERROR');
  return text;
}

/** Returns the text in upper case, with ASCII digits and hyphens. */
export function readSymbols(cell: Cell): string {
  return normalizeCode(readText(cell).replace(TEXT_MARKER_PATTERN, '$1$2')).replace(DASH_PATTERN, '-');
}

export function readCode(cell: Cell): string {
  const text = readSymbols(cell);
  // A program that holds a code as a floating-point number writes it as 1042.0.
  const code = text.replace(/^(\d+)\.0+$/, '$1');
  const isNumeric = typeof cell === 'number' || code !== text;
  if (SCIENTIFIC_PATTERN.test(code) || (isNumeric && Number(code) > MAX_EXACT_NUMBER)) {
    throw new CellError('ROUNDED_NUMBER');
  }
  return code;
}

/** Returns the form in which headings, roles and statuses are compared: letters, marks and digits only. */
export function toKeyword(text: string): string {
  return normalizeText(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
