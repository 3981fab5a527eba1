import { z } from 'zod';

const MAX_REPORTED_ERROR_COUNT = 100;
const MAX_QUOTED_VALUE_LENGTH = 80;

/** Every cause, with the text that the command line prints. The app translates the code. */
const CAUSE_DESCRIPTIONS = {
  MISSING_COLUMN: 'the header row has no such column',
  DUPLICATE_COLUMN: 'the header row has this column twice',
  TOO_MANY_CELLS: 'the row has more cells than the header row; quote text that contains the delimiter',
  UNBALANCED_QUOTE: 'a quotation mark is not closed',
  DUPLICATE: 'another row has the same value',
  REQUIRED: 'the cell is empty',
  INVALID: 'the value is not valid',
  TOO_SHORT: 'the text is too short',
  TOO_LONG: 'the text is too long',
  TOO_SMALL: 'the number is too small',
  TOO_LARGE: 'the number is too large',
  GARBLED_TEXT: 'the text was damaged by an earlier save; save the original as XLSX or CSV UTF-8',
  FORMULA_ERROR: 'the cell holds a formula error',
  UNEXPECTED_DATE: 'the spreadsheet turned the value into a date; format the column as text and enter it again',
  ROUNDED_NUMBER: 'the spreadsheet rounded the number; format the column as text and enter it again',
  INVALID_NUMBER: 'the value is not a number',
  AMBIGUOUS_NUMBER: 'the comma can be a decimal or a thousands separator; write 1.375 or 1375',
  INVALID_DATE: 'the value is not a date; write 26/01/2027 or 26/01/2027 14:30',
  MONTH_FIRST_DATE: 'the month comes first; write every date of the file day first, as in 26/01/2027',
  ENDS_BEFORE_START: 'the pass ends before it is issued',
  UNKNOWN_ROLE: 'expected employee, driver, official, checkpost or admin',
  UNKNOWN_STATUS: 'expected Active, Used, Cancelled or Expired',
  NOT_FOUND: 'no such record exists; add or import it first',
  INACTIVE: 'the record is deactivated',
  INVALID_APPROVER: 'the approver must be another active user with the role official',
  VEHICLE_TAKEN: 'the vehicle has another driver',
  REFUSED: 'a rule refuses the change',
} as const;

export type RowErrorCause = keyof typeof CAUSE_DESCRIPTIONS;

export const rowErrorSchema = z
  .object({
    row: z.int().meta({ description: 'As a spreadsheet numbers it, counting title and empty rows.' }),
    column: z.string().optional().meta({ description: 'The heading in the template. Absent for the whole row.' }),
    cause: z.enum(Object.keys(CAUSE_DESCRIPTIONS) as RowErrorCause[]),
    value: z.string().optional(),
    limit: z.number().optional(),
    otherRow: z.int().optional().meta({ description: 'For DUPLICATE, the first row with the value.' }),
    problemCode: z.string().optional().meta({ description: 'For REFUSED, the problem code of the rule.' }),
  })
  .meta({ id: 'RowError' });

export type RowError = z.output<typeof rowErrorSchema>;

/** Counts every error and keeps the first ones. */
export interface ErrorReport {
  errorCount: number;
  rowErrors: RowError[];
}

/** The reason why one value is refused. `field` is a property name of `IMPORT_COLUMNS`. */
export class CellError extends Error {
  constructor(
    override readonly cause: RowErrorCause,
    readonly details: { field?: string } & Pick<RowError, 'value' | 'limit' | 'problemCode'> = {},
  ) {
    super(CAUSE_DESCRIPTIONS[cause]);
  }
}

function isReportFull(report: ErrorReport): boolean {
  return report.rowErrors.length >= MAX_REPORTED_ERROR_COUNT;
}

export function addRowError(report: ErrorReport, rowError: RowError): void {
  report.errorCount += 1;
  if (isReportFull(report)) return;
  report.rowErrors.push({ ...rowError, value: rowError.value?.slice(0, MAX_QUOTED_VALUE_LENGTH) || undefined });
}

export function describeRowError({ row, column, cause, value, limit, otherRow, problemCode }: RowError): string {
  const location = [`Row ${row}`, column && `column "${column}"`, value && `value ${JSON.stringify(value)}`];
  const details = [cause, problemCode, limit !== undefined && `limit ${limit}`, otherRow && `row ${otherRow}`];
  return `${location.filter(Boolean).join(', ')}: ${CAUSE_DESCRIPTIONS[cause]} (${details.filter(Boolean).join(', ')})`;
}
