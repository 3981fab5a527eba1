import type { ErrorCode } from '@/services/api/errors';

export const errors = {
  NETWORK_ERROR: 'No reply from the server. Check your signal and try again.',
  CONNECTION_REQUIRED: 'Connection required',
  SESSION_ENDED: 'Please sign in again.',
  DEVICE_STORAGE_FAILED: 'Could not save on this phone, so nothing was sent. Free some space and try again.',
  PHOTO_MISSING: 'This photo is no longer on the phone.',
  FILE_SHARING_FAILED: 'Could not share the file. Free some space on this phone and try again.',
  MALFORMED_REQUEST: 'The server could not read the request. Update the app and try again.',
  UNAUTHENTICATED: 'Please sign in again.',
  INVALID_CREDENTIALS: 'The employee code or password is wrong.',
  TEMPORARY_PASSWORD_EXPIRED: 'This temporary password has expired. Ask your administrator for a new one.',
  FORBIDDEN: 'You do not have access',
  PASSWORD_CHANGE_REQUIRED: 'Choose a new password first.',
  NOT_FOUND: 'This record was not found.',
  PROFILE_NOT_FOUND: 'Account not set up, contact administrator',
  CLIENT_ID_CONFLICT: 'An earlier version of this was already received. Check the list before you enter it again.',
  INVALID_STATE: 'The status has changed, so this is no longer possible.',
  PAYLOAD_TOO_LARGE: 'This is too large to send.',
  VALIDATION_FAILED: 'Some details were not accepted. Check them and try again.',
  TOO_MANY_REQUESTS: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'The server had a problem. Try again in a moment.',
  STORAGE_UNAVAILABLE: 'The server cannot save right now. Try again later.',
  PHOTO_LIMIT_REACHED: 'This record already has 3 photos.',
  PHOTO_UNREADABLE: 'The server could not read this photo.',
  REOPEN_PERIOD_ENDED: 'The 15 days for reopening are over. Raise a new grievance instead.',
  NO_CONFIDENTIAL_HANDLER:
    'No state-level official is available for a confidential grievance. Turn that option off, or try later.',
  LAST_ADMIN: 'This is the only active administrator. Add another one first.',
} satisfies Record<ErrorCode, string>;

export const fieldErrors = {
  REQUIRED: 'Fill in this field',
  INVALID: 'This value is not valid',
  TOO_SHORT: 'Enter at least {{limit}} characters',
  TOO_LONG: 'Use at most {{limit}} characters',
  TOO_SMALL: 'Must be at least {{limit}}',
  TOO_LARGE: 'Must be at most {{limit}}',
  ALREADY_EXISTS: 'This is already in use',
  INCORRECT: 'This password is wrong',
  UNCHANGED: 'Choose a password that differs from the old one',
};
