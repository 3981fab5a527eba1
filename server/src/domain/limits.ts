/** Bounds in code points, as `countCharacters` counts them. */
export interface LengthLimit {
  min: number;
  max: number;
}

export const NAME_LENGTH: LengthLimit = { min: 1, max: 120 };
export const CODE_LENGTH: LengthLimit = { min: 1, max: 40 };
export const PASSWORD_LENGTH: LengthLimit = { min: 10, max: 200 };
export const SEARCH_LENGTH: LengthLimit = { min: 0, max: 120 };
/** Comments, messages, remarks and notes. */
export const NOTE_LENGTH: LengthLimit = { min: 1, max: 1000 };
export const PHONE_PATTERN = /^\+?[0-9][0-9 -]{4,18}[0-9]$/;

export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
