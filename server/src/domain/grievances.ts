import type { LengthLimit } from './limits.ts';

export const GRIEVANCE_SUBJECT_LENGTH: LengthLimit = { min: 5, max: 120 };
export const GRIEVANCE_DESCRIPTION_LENGTH: LengthLimit = { min: 20, max: 2000 };
export const GRIEVANCE_DUE_DAYS = 21;
export const GRIEVANCE_REOPEN_DAYS = 15;
