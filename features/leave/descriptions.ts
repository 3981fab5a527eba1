import type { TFunction } from 'i18next';
import type { DateRange } from '@domain/leave';
import { joinDetails } from '@/utils/text';
import type { TextContext } from '../modules/types';

export interface DescribedLeave extends DateRange {
  leaveTypeName: string;
  /** Null for a queued request whose holidays were not on the phone. */
  days: number | null;
}

export function describeDays(t: TFunction, days: number): string {
  return days === 0.5 ? t('leave.halfDayCount') : t('leave.dayCount', { count: days });
}

/** `18–20 Jan · 3 days` */
export function describePeriod({ startDate, endDate, days }: DescribedLeave, { t, dates }: TextContext): string {
  return joinDetails(dates.formatDateRange(startDate, endDate), days ? describeDays(t, days) : undefined);
}

/** `Earned leave · 18–20 Jan · 3 days` */
export function describeLeave(leave: DescribedLeave, context: TextContext): string {
  return joinDetails(leave.leaveTypeName, describePeriod(leave, context));
}
