import type { LengthLimit } from './limits.ts';

export const BREAKDOWN_DESCRIPTION_LENGTH: LengthLimit = { min: 1, max: 700 };
/** With the description and the issue, it fits into one message of `NOTE_LENGTH`. */
export const LOCATION_TEXT_LENGTH: LengthLimit = { min: 1, max: 200 };
export const ETA_NOTE_LENGTH: LengthLimit = { min: 1, max: 120 };
export const MAX_ODOMETER_KM = 9_999_999;
