import { z } from 'zod';
import { rowErrorSchema } from '../modules/imports/row-errors.ts';

/** Every error code of the API, with its HTTP status. Clients translate the code. */
export const PROBLEM_STATUSES = {
  MALFORMED_REQUEST: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  TEMPORARY_PASSWORD_EXPIRED: 401,
  FORBIDDEN: 403,
  PASSWORD_CHANGE_REQUIRED: 403,
  NOT_FOUND: 404,
  PROFILE_NOT_FOUND: 404,
  CLIENT_ID_CONFLICT: 409,
  INVALID_STATE: 409,
  PAYLOAD_TOO_LARGE: 413,
  VALIDATION_FAILED: 422,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_ERROR: 500,
  STORAGE_UNAVAILABLE: 503,

  EXPORT_TOO_LARGE: 422,

  PHOTO_LIMIT_REACHED: 409,
  PHOTO_UNREADABLE: 422,

  IMPORT_INVALID: 422,
  IMPORT_EMPTY: 422,
  IMPORT_NOT_UTF8: 422,
  IMPORT_UNREADABLE: 422,
  IMPORT_SEVERAL_SHEETS: 422,
  IMPORT_FORMULA_ERROR: 422,
  IMPORT_TOO_MANY_ROWS: 413,
  IMPORT_TOO_COMPLEX: 413,
  IMPORT_INTERRUPTED: 409,
  NO_PASSWORDS_TO_ISSUE: 409,
  BREAKDOWN_ALREADY_OPEN: 409,
  VEHICLE_HAS_OPEN_BREAKDOWN: 409,
  OCR_BUSY: 503,
  OCR_FAILED: 503,

  NO_CHECKPOST: 409,

  REOPEN_PERIOD_ENDED: 409,
  NO_CONFIDENTIAL_HANDLER: 422,

  LEAVE_OVERLAP: 422,
  INSUFFICIENT_BALANCE: 422,
  NO_WORKING_DAYS: 422,
  NO_APPROVER: 422,
  HALF_DAY_NOT_ALLOWED: 422,
  LEAVE_STARTS_TOO_EARLY: 422,
  LEAVE_ENDS_BEFORE_START: 422,
  LEAVE_ENDS_TOO_LATE: 422,

  SUCCESSOR_REQUIRED: 409,
  LAST_ADMIN: 409,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

const fieldErrorSchema = z
  .object({
    field: z.string(),
    code: z.enum([
      'REQUIRED',
      'INVALID',
      'TOO_SHORT',
      'TOO_LONG',
      'TOO_SMALL',
      'TOO_LARGE',
      'ALREADY_EXISTS',
      'INCORRECT',
      'UNCHANGED',
    ]),
    limit: z.number().optional(),
  })
  .meta({ id: 'FieldError' });

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]).meta({ id: 'ProblemCode' }),
    errors: z.array(fieldErrorSchema).optional(),
    rowErrors: z.array(rowErrorSchema).optional().meta({ description: 'For IMPORT_INVALID, up to 100 errors.' }),
    parameters: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .meta({ description: 'Values that the message for `code` refers to.' }),
  })
  .meta({ id: 'Problem' });

export type FieldError = z.output<typeof fieldErrorSchema>;
export type Problem = z.output<typeof problemSchema>;

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: Pick<Problem, 'errors' | 'rowErrors' | 'parameters'> = {},
  ) {
    super(detail);
  }
}

/** The form in which a child process sends a `ProblemError`, since the channel drops an error's own fields. */
export type SerializedProblem = ConstructorParameters<typeof ProblemError>;

export function serializeProblem({ code, message, extensions }: ProblemError): SerializedProblem {
  return [code, message, extensions];
}

export function createFieldProblem(field: string, code: FieldError['code'], detail: string): ProblemError {
  return new ProblemError('VALIDATION_FAILED', detail, { errors: [{ field, code }] });
}

/** Throws ALREADY_EXISTS for `field` if `holder`, the record that has `value` now, is not the record `id`. */
export function assertUnique(field: string, value: string, id: string, holder: { id: string } | undefined): void {
  if (holder && holder.id !== id) {
    throw createFieldProblem(field, 'ALREADY_EXISTS', `${field} "${value}" already belongs to record ${holder.id}.`);
  }
}

/** Returns `record`, or throws NOT_FOUND naming the entity and its id. */
export function requireRecord<Entity>(record: Entity | undefined, entityName: string, id: string): Entity {
  if (record === undefined) throw new ProblemError('NOT_FOUND', `${entityName} ${id} does not exist.`);
  return record;
}
