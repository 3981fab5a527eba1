import type { LengthLimit } from './limits.ts';

export const SITE_TYPES = ['mine', 'quarry', 'crusher', 'stockyard', 'riverbed', 'other'] as const;
export const CHECKLIST_RESULTS = ['pass', 'fail', 'na'] as const;

export const CHECKLIST_ITEM_LENGTH: LengthLimit = { min: 1, max: 200 };
export const INSPECTION_REMARKS_LENGTH: LengthLimit = { min: 0, max: 2000 };
export const MAX_TEMPLATE_ITEM_COUNT = 40;
/** A template's items and those that the inspector adds. */
export const MAX_CHECKLIST_ITEM_COUNT = 60;
/** How many of an inspector's Scheduled inspections the phone keeps offline, earliest first. */
export const MAX_SCHEDULE_LENGTH = 200;

export type ResultCounts = Record<(typeof CHECKLIST_RESULTS)[number], number>;

/** An item with any other `result` is unanswered and is not counted. */
export function countResults(checklist: readonly { result: string }[]): ResultCounts {
  const countItems = (result: string): number => checklist.filter((item) => item.result === result).length;
  return { pass: countItems('pass'), fail: countItems('fail'), na: countItems('na') };
}

/** Returns pass ÷ (pass + fail) × 100 rounded half up, or null when no item passed or failed. */
export function computeComplianceScore(checklist: readonly { result: string }[]): number | null {
  const { pass, fail } = countResults(checklist);
  // Multiply first: in floating point, (23 / 40) * 100 is below 57.5.
  return pass + fail === 0 ? null : Math.round((pass * 100) / (pass + fail));
}
