import { tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time.ts';
import { CellError } from '../row-errors.ts';
import { readSymbols, type Cell } from './cells.ts';

const MONTH_NAMES = [
  ['JANUARY', 'जनवरी'],
  ['FEBRUARY', 'फरवरी', 'फ़रवरी'.normalize('NFC')],
  ['MARCH', 'मार्च'],
  ['APRIL', 'अप्रैल'],
  ['MAY', 'मई'],
  ['JUNE', 'जून'],
  ['JULY', 'जुलाई'],
  ['AUGUST', 'अगस्त'],
  ['SEPTEMBER', 'सितंबर', 'सितम्बर'],
  ['OCTOBER', 'अक्टूबर', 'अक्तूबर'],
  ['NOVEMBER', 'नवंबर', 'नवम्बर'],
  ['DECEMBER', 'दिसंबर', 'दिसम्बर'],
];
const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const INDIA_OFFSET_MS = 330 * MINUTE_MS;
// Every zone changes its offset on a quarter of an hour.
const OFFSET_CHANGE_STEP_MS = 15 * MINUTE_MS;

const zoneOffsets = new Map<string, number>();

const SERIAL_PATTERN = /^\d{5}(?:\.\d+)?$/;
const DAY_ABOVE_12_PATTERN = /^\s*(?:1[3-9]|2\d|3[01])[/-]\d\d?[/-]\d\d/;
const WEEKDAY_PATTERN = /\(?(?:\b(?:MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*|[\u0900-\u097F]+वार)\)?/;
const TIME_PATTERN =
  /(?:T|,? |, ?)(?<hour>\d{1,2})(?:[:.](?<minute>\d\d)(?:[:.](?<second>\d\d(?:[.,]\d+)?))?|(?= ?[AP]\.?M)) ?(?:(?<meridiem>[AP])\.?M\.?)? ?(?<zone>Z|IST|UTC|GMT)? ?(?:(?<sign>[+-])(?<offsetHour>[01]\d)(?::?(?<offsetMinute>[0-5]\d))?)?$/;

/** A date and time as written, before a time zone applies. */
interface WallClock {
  /** The written fields as the UTC fields of an epoch time. */
  timeMs: number;
  hasTime: boolean;
  offsetMs?: number;
}

function findMonth(word: string): number {
  return MONTH_NAMES.findIndex((names) => names.some((name) => isAbbreviation(word, name))) + 1;
}

function isAbbreviation(word: string, name: string): boolean {
  return word === name || (word.length >= 3 && name.startsWith(word));
}

function splitDate(text: string): string[] {
  return text
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(?:ST|ND|RD|TH)\b/, '')
    .split(/[\s,./-]+|(?<=\d)(?=[A-Z])|(?<=[A-Z])(?=\d)/)
    .filter(Boolean);
}

function parseDate(text: string): number {
  const parts = splitDate(text);
  const [first = '', second = '', third = ''] = parts;
  const isYearFirst = /^\d{4}$/.test(first);
  const [yearText, otherEndText] = isYearFirst ? [first, third] : [third, first];
  const startsWithMonthName = !/^\d/.test(first);
  const [monthText, dayText] = startsWithMonthName ? [first, second] : [second, otherEndText];
  if (parts.length !== 3 || !/^(?:\d\d){1,2}$/.test(yearText) || !/^\d\d?$/.test(dayText)) {
    throw new CellError('INVALID_DATE');
  }
  const year = Number(yearText.padStart(4, '20'));
  const month = /^\d\d?$/.test(monthText) ? Number(monthText) : findMonth(monthText);
  const day = Number(dayText);
  if (!isYearFirst && month > 12 && month <= 31 && day <= 12) throw new CellError('MONTH_FIRST_DATE');
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) throw new CellError('INVALID_DATE');
  return date.getTime();
}

function parseTime({ hour, minute = '0', second = '0', meridiem }: Partial<Record<string, string>>): number {
  const hours = Number(hour);
  const seconds = Number(second.replace(',', '.'));
  const hoursOfDay = meridiem ? (hours % 12) + (meridiem === 'P' ? 12 : 0) : hours;
  const timeMs = hoursOfDay * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(seconds * SECOND_MS);
  if ((meridiem && hours > 12) || Number(minute) > 59 || seconds >= 60 || timeMs > DAY_MS) {
    throw new CellError('INVALID_DATE');
  }
  return timeMs;
}

function parseOffset({ zone, sign, offsetHour, offsetMinute }: Partial<Record<string, string>>): number | undefined {
  if (sign) return Number(`${sign}1`) * (Number(offsetHour) * HOUR_MS + Number(offsetMinute ?? 0) * MINUTE_MS);
  if (zone) return zone === 'IST' ? INDIA_OFFSET_MS : 0;
  return undefined;
}

/** A spreadsheet stores a time as a fraction of a day, which is exact only to about a millisecond. */
function fromSpreadsheetTime(inexactTimeMs: number): WallClock {
  const timeMs = Math.round(inexactTimeMs / SECOND_MS) * SECOND_MS;
  return { timeMs, hasTime: timeMs % DAY_MS !== 0 };
}

function parseWallClock(text: string): WallClock {
  if (SERIAL_PATTERN.test(text)) return fromSpreadsheetTime(SPREADSHEET_EPOCH_MS + Number(text) * DAY_MS);
  const match = TIME_PATTERN.exec(text);
  // After a weekday, a date such as 26.01.27 has the shape of a time.
  if (!match?.groups || !/\d/.test(text.slice(0, match.index))) return { timeMs: parseDate(text), hasTime: false };
  const timeMs = parseDate(text.slice(0, match.index)) + parseTime(match.groups);
  return { timeMs, hasTime: true, offsetMs: parseOffset(match.groups) };
}

function readWallClock(cell: Cell): WallClock {
  const wallClock = cell instanceof Date ? fromSpreadsheetTime(cell.getTime()) : parseWallClock(readSymbols(cell));
  const year = new Date(wallClock.timeMs).getUTCFullYear();
  if (!(year >= MIN_YEAR && year <= MAX_YEAR)) throw new CellError('INVALID_DATE');
  return wallClock;
}

/** Caches the offset, because a lookup costs more than the rest of a cell. */
function getZoneOffsetMs(timeZone: string, timeMs: number): number {
  const key = `${timeZone} ${Math.floor(timeMs / OFFSET_CHANGE_STEP_MS)}`;
  const offsetMs = zoneOffsets.get(key) ?? tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
  zoneOffsets.set(key, offsetMs);
  return offsetMs;
}

function toInstant({ timeMs, offsetMs }: WallClock, timeZone: string): string {
  // The zone's offset depends on the instant, so the first lookup only estimates that instant.
  const appliedOffsetMs = offsetMs ?? getZoneOffsetMs(timeZone, timeMs - getZoneOffsetMs(timeZone, timeMs));
  return new Date(timeMs - appliedOffsetMs).toISOString();
}

/**
 * A spreadsheet with US settings stores a typed 04/03/2027 as 3 April, and keeps 26/01/2027 as text because there is
 * no month 26. Its column then has such text, and no date cell with a day above 12.
 */
export function hasSwappedDates(columnCells: Cell[]): boolean {
  const dates = columnCells.filter((cell) => cell instanceof Date);
  return (
    dates.some((date) => date.getUTCDate() !== date.getUTCMonth() + 1) &&
    dates.every((date) => date.getUTCDate() <= 12) &&
    columnCells.some((cell) => typeof cell === 'string' && DAY_ABOVE_12_PATTERN.test(cell))
  );
}

/** Returns `YYYY-MM-DD`. A time with an offset gives the date on which it falls in `timeZone`. */
export function readDate(cell: Cell, timeZone: string): string {
  const { timeMs, offsetMs } = readWallClock(cell);
  const shiftMs = offsetMs === undefined ? 0 : getZoneOffsetMs(timeZone, timeMs - offsetMs) - offsetMs;
  return new Date(timeMs + shiftMs).toISOString().slice(0, 10);
}

/** Returns a UTC instant. A date without a time is the start of that day in `timeZone`. */
export function readStartInstant(cell: Cell, timeZone: string): string {
  return toInstant(readWallClock(cell), timeZone);
}

/** Returns a UTC instant. A date without a time is the last millisecond of that day in `timeZone`. */
export function readEndInstant(cell: Cell, timeZone: string): string {
  const wallClock = readWallClock(cell);
  return toInstant(wallClock.hasTime ? wallClock : { ...wallClock, timeMs: wallClock.timeMs + DAY_MS - 1 }, timeZone);
}
