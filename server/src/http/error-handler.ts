import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { PROBLEM_STATUSES, ProblemError, type Problem } from './problems.ts';

const STORAGE_ERROR_PATTERN = /^(SQLITE_(FULL|BUSY|IOERR)|ENOSPC|EDQUOT|EIO|EROFS|EACCES|ENOTDIR)/;

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  // Express and its body parser report client errors through `status`.
  const { status = 500, code = '' } = error as { status?: number; code?: string };
  if (status === 413) return new ProblemError('PAYLOAD_TOO_LARGE', 'The request body exceeds the size limit.');
  if (status < 500) return new ProblemError('MALFORMED_REQUEST', 'The request path or body cannot be parsed.');
  if (STORAGE_ERROR_PATTERN.test(code)) return new ProblemError('STORAGE_UNAVAILABLE', `Nothing was stored: ${code}.`);
  return new ProblemError('INTERNAL_ERROR', 'The server failed to handle the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, extensions } = toProblemError(error);
    const status = PROBLEM_STATUSES[code];
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    const retryAfterSeconds = extensions.parameters?.retryAfterSeconds;
    if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);

    const problem: Problem = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? '',
      status,
      detail: message,
      code,
      ...extensions,
    };
    response.status(status).type('application/problem+json').json(problem);
  };
}
