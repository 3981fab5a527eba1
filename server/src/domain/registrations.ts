import { normalizeCode } from './text.ts';

const SEPARATOR_PATTERN = /[\s\p{Dash}]/gu;

/** Returns the form in which registrations are compared: without spaces or hyphens, and in upper case. */
export function toRegistrationKey(registration: string): string {
  return normalizeCode(registration).replace(SEPARATOR_PATTERN, '');
}
