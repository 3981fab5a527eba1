import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { addDuration, MINUTE_MS } from '@domain/time';

/** An `instant` is ISO 8601 and a `date` is `YYYY-MM-DD`. */
export interface DateFormatter {
  getNow(): string;
  getToday(): string;
  toDate(instant: string): string;
  /** Calendar days from the day of `instant` to today. */
  countDaysSince(instant: string): number;
  /** Applies a date-fns pattern to a date. */
  formatPattern(date: string, pattern: string): string;
  /** `7 Jan`, with the year unless it is the current one. */
  formatDate(date: string): string;
  /** `Mon 7 Jan` */
  formatWeekdayDate(date: string): string;
  /** `7–9 Jan`, `28 Jan – 2 Feb`, or one date. */
  formatDateRange(startDate: string, endDate: string): string;
  /** `09:12` */
  formatTime(instant: string): string;
  /** `Today, 09:12` or `7 Jan, 09:12` */
  formatDateTime(instant: string): string;
  /** `09:12` for today, else `7 Jan`. */
  formatTimeOrDate(instant: string): string;
}

interface DateFormatterOptions {
  t: TFunction;
  language: string;
  utcOffsetMinutes: number;
  getTime(): number;
}

export function createDateFormatter({ t, language, utcOffsetMinutes, getTime }: DateFormatterOptions): DateFormatter {
  const locale = language === 'hi' ? hi : enUS;
  // Hindi month abbreviations are rarely used.
  const dayMonthPattern = language === 'hi' ? 'd MMMM' : 'd MMM';

  const toWallClock = (instant: string): string => addDuration(instant, utcOffsetMinutes * MINUTE_MS);
  const toDate = (instant: string): string => toWallClock(instant).slice(0, 10);
  const formatTime = (instant: string): string => toWallClock(instant).slice(11, 16);
  const getNow = (): string => new Date(getTime()).toISOString();
  const getToday = (): string => toDate(getNow());
  const formatPattern = (date: string, pattern: string): string => format(parseISO(date), pattern, { locale });

  function formatDate(date: string): string {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    return formatPattern(date, isCurrentYear ? dayMonthPattern : `${dayMonthPattern} yyyy`);
  }

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return formatDate(startDate);
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    return isSameMonth
      ? `${formatPattern(startDate, 'd')}–${formatDate(endDate)}`
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  function formatDateTime(instant: string): string {
    const date = toDate(instant);
    return `${date === getToday() ? t('common.today') : formatDate(date)}, ${formatTime(instant)}`;
  }

  return {
    getNow,
    getToday,
    toDate,
    formatPattern,
    formatDate,
    formatDateRange,
    formatTime,
    formatDateTime,
    countDaysSince: (instant) => differenceInCalendarDays(parseISO(getToday()), parseISO(toDate(instant))),
    formatWeekdayDate: (date) => `${formatPattern(date, 'EEE')} ${formatDate(date)}`,
    formatTimeOrDate: (instant) => (toDate(instant) === getToday() ? formatTime(instant) : formatDate(toDate(instant))),
  };
}
