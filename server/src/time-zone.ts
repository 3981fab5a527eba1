import { TZDate, tzOffset } from '@date-fns/tz';
import type { OperationContext } from './context.ts';
import { getYear } from './domain/leave.ts';
import { addDays, addDuration, MINUTE_MS } from './domain/time.ts';

export function getUtcOffsetMinutes(instant: string, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant));
}

/** Returns the `YYYY-MM-DD` date on which `instant` falls in `timeZone`. */
export function toLocalDate(instant: string, timeZone: string): string {
  return addDuration(instant, getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS).slice(0, 10);
}

export function getCurrentYear({ now, config }: OperationContext): number {
  return getYear(toLocalDate(now, config.timeZone));
}

/** Returns the first instant of the `YYYY-MM-DD` date in `timeZone`. */
export function getDayStart(date: string, timeZone: string): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, timeZone).getTime()).toISOString();
}

/** Converts inclusive local dates to instants: `startTime` is the first one in the range, `endTime` the first after it. */
export function toInstantRange(
  { from, to }: { from?: string; to?: string },
  timeZone: string,
): { startTime?: string; endTime?: string } {
  return { startTime: from && getDayStart(from, timeZone), endTime: to && getDayStart(addDays(to, 1), timeZone) };
}
