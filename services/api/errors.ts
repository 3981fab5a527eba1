import type { Problem, ProblemCode } from './generated';

/** Every response of the server has this header. One without it comes from a proxy or a Wi-Fi login page. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type ErrorCode =
  | ProblemCode
  | 'NETWORK_ERROR'
  | 'CONNECTION_REQUIRED'
  | 'SESSION_ENDED'
  | 'DEVICE_STORAGE_FAILED'
  | 'PHOTO_MISSING'
  | 'DOCUMENT_UNREADABLE'
  | 'DOCUMENT_TOO_LARGE'
  | 'FILE_SHARING_FAILED';

/** A plain object, so that it can be kept in the store and in the outbox. */
export interface ApiError extends Pick<Problem, 'errors' | 'rowErrors' | 'parameters'> {
  code: ErrorCode;
  /** Absent when the server gave no answer. */
  status?: number;
}

export function toApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'code' in error && !('message' in error);
  return isApiError ? (error as ApiError) : { code: 'INTERNAL_ERROR' };
}

export function isConnectionError(error: ApiError | undefined): boolean {
  return error?.code === 'NETWORK_ERROR' || error?.code === 'CONNECTION_REQUIRED';
}
