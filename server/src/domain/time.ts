export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CAPTURE_AGE_MS = 30 * DAY_MS;

/** Shifts an ISO 8601 instant by `durationMs`, which may be negative. */
export function addDuration(instant: string, durationMs: number): string {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Shifts a `YYYY-MM-DD` date. The arithmetic runs in UTC, so the host's time zone has no effect. */
export function addDays(date: string, dayCount: number): string {
  return addDuration(date, dayCount * DAY_MS).slice(0, 10);
}

/** Limits the capture time of a queued write to the 30 days before `now`. */
export function clampCaptureTime(capturedAt: string | undefined, now: string): string {
  if (capturedAt === undefined || capturedAt > now) return now;
  const earliestInstant = addDuration(now, -MAX_CAPTURE_AGE_MS);
  return capturedAt < earliestInstant ? earliestInstant : capturedAt;
}
