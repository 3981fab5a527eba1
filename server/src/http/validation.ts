import type { z } from 'zod';
import { ProblemError, type FieldError } from './problems.ts';

const MAX_REPORTED_ERROR_COUNT = 50;

export function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const field = issue.path.join('.');
  if (issue.code === 'too_small') {
    if (issue.input === '') return { field, code: 'REQUIRED' };
    return { field, code: issue.origin === 'string' ? 'TOO_SHORT' : 'TOO_SMALL', limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    return { field, code: issue.origin === 'string' ? 'TOO_LONG' : 'TOO_LARGE', limit: Number(issue.maximum) };
  }
  return { field, code: issue.input === undefined ? 'REQUIRED' : 'INVALID' };
}

/** Returns the parsed input, or throws VALIDATION_FAILED with one entry per invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const errors = result.error.issues.slice(0, MAX_REPORTED_ERROR_COUNT).map(toFieldError);
  const summary = errors.map(({ field, code }) => `${field || 'body'} (${code})`).join(', ');
  throw new ProblemError('VALIDATION_FAILED', `Invalid input: ${summary}.`, { errors });
}
