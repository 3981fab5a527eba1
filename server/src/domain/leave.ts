import type { LengthLimit } from './limits.ts';
import { addDays } from './time.ts';

export const LEAVE_REASON_LENGTH: LengthLimit = { min: 10, max: 500 };
export const MAX_LEAVE_QUOTA_DAYS = 999;
const MAX_BACKDATED_DAYS = 30;

const SUNDAY_INDEX = 0;

/** Both dates are `YYYY-MM-DD` and inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface LeavePeriod extends DateRange {
  halfDay?: boolean;
  holidayDates: string[];
}

export interface LeaveDay {
  date: string;
  kind: 'working' | 'sunday' | 'holiday';
  days: number;
}

/** The part of a request that is deducted from the balance of one calendar year. */
export interface LeaveCharge {
  year: number;
  days: number;
}

export interface LeaveDateError {
  field: keyof DateRange;
  code: 'LEAVE_STARTS_TOO_EARLY' | 'LEAVE_ENDS_BEFORE_START' | 'LEAVE_ENDS_TOO_LATE';
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the dates that a request made on `today` may cover. */
export function getAllowedLeaveRange(today: string): DateRange {
  return { startDate: addDays(today, -MAX_BACKDATED_DAYS), endDate: getYearRange(getYear(today) + 1).endDate };
}

export function findLeaveDateError({ startDate, endDate }: DateRange, today: string): LeaveDateError | undefined {
  const allowedRange = getAllowedLeaveRange(today);
  if (startDate < allowedRange.startDate) return { field: 'startDate', code: 'LEAVE_STARTS_TOO_EARLY' };
  if (endDate < startDate) return { field: 'endDate', code: 'LEAVE_ENDS_BEFORE_START' };
  if (endDate > allowedRange.endDate) return { field: 'endDate', code: 'LEAVE_ENDS_TOO_LATE' };
  return undefined;
}

/** Returns 0 for Sunday to 6 for Saturday. A date-only string parses as UTC, so the host's time zone has no effect. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

function classifyDate(date: string, holidayDates: string[]): LeaveDay['kind'] {
  if (getWeekdayIndex(date) === SUNDAY_INDEX) return 'sunday';
  return holidayDates.includes(date) ? 'holiday' : 'working';
}

/** Returns every date of the period with the days that it counts for. */
export function listLeaveDays({ startDate, endDate, halfDay, holidayDates }: LeavePeriod): LeaveDay[] {
  const daysPerWorkingDate = halfDay ? 0.5 : 1;
  const leaveDays: LeaveDay[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const kind = classifyDate(date, holidayDates);
    leaveDays.push({ date, kind, days: kind === 'working' ? daysPerWorkingDate : 0 });
  }
  return leaveDays;
}

export function sumDays(entries: { days: number }[]): number {
  return entries.reduce((total, { days }) => total + days, 0);
}

export function countLeaveDays(period: LeavePeriod): number {
  return sumDays(listLeaveDays(period));
}

/** Returns one charge for each year in which the period has a working day, earliest first. */
export function listLeaveCharges(period: LeavePeriod): LeaveCharge[] {
  const workingDays = listLeaveDays(period).filter(({ kind }) => kind === 'working');
  const years = [...new Set(workingDays.map(({ date }) => getYear(date)))];
  return years.map((year) => ({ year, days: sumDays(workingDays.filter(({ date }) => getYear(date) === year)) }));
}
