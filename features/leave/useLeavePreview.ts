import {
  countLeaveDays,
  findLeaveDateError,
  getYear,
  listLeaveCharges,
  listLeaveDays,
  type LeaveCharge,
  type LeaveDay,
} from '@domain/leave';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type Holiday, type LeaveBalance } from '@/services/api/generated';
import type { LeaveValues } from './outboxKinds';
import { listYears } from './referenceData';
import { useYearlyItems } from './useYearlyItems';

export interface LeaveCount {
  days: number;
  leaveDays: LeaveDay[];
  holidays: Holiday[];
  /** A balance is undefined until a type is chosen, and while it is not on the phone. */
  charges: (LeaveCharge & { balance: LeaveBalance | undefined })[];
}

interface LeavePreview {
  hasValidDates: boolean;
  /** The chosen type's balance in the year in which the leave starts. */
  balance: LeaveBalance | undefined;
  /** Undefined without valid dates, and while a year's holidays are not on the phone. */
  count: LeaveCount | undefined;
}

/** Counts the form's days from cached data, with the functions that the server uses. */
export function useLeavePreview(
  values: Pick<LeaveValues, 'leaveTypeId' | 'startDate' | 'endDate' | 'halfDay'>,
): LeavePreview {
  const today = useDateFormatter().getToday();
  const hasValidDates = !findLeaveDateError(values, today);
  const firstYear = getYear(hasValidDates ? values.startDate : today);
  const years = hasValidDates ? listYears(values) : [firstYear];
  const holidays = useYearlyItems(api.endpoints.listHolidays, years);
  const balances = useYearlyItems(api.endpoints.listLeaveBalances, years);

  function findBalance(year: number): LeaveBalance | undefined {
    return balances?.find((balance) => balance.year === year && balance.leaveTypeId === values.leaveTypeId);
  }

  const balance = findBalance(firstYear);
  if (!hasValidDates || !holidays) return { hasValidDates, balance, count: undefined };
  const period = { ...values, holidayDates: holidays.map(({ date }) => date) };
  const charges = listLeaveCharges(period).map((charge) => ({ ...charge, balance: findBalance(charge.year) }));
  const count = { days: countLeaveDays(period), leaveDays: listLeaveDays(period), holidays, charges };
  return { hasValidDates, balance, count };
}
