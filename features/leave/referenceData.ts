import { getAllowedLeaveRange, getYear, type DateRange } from '@domain/leave';
import { api, type Profile } from '@/services/api/generated';
import { getServerDate } from '@/store/clockSlice';
import type { AppThunk } from '@/store/createStore';
import { prefetchReferenceData } from '@/store/referenceData';

export function listYears({ startDate, endDate }: DateRange): number[] {
  const firstYear = getYear(startDate);
  return Array.from({ length: getYear(endDate) - firstYear + 1 }, (_, index) => firstYear + index);
}

/** Pins the types, the latest requests, and the holidays and balances of every year that a request can cover. */
export function prefetchLeaveData({ permissions }: Profile): AppThunk<void> {
  return (dispatch, getState) => {
    if (!permissions.includes('leave.request')) return;
    const today = getServerDate(getState().clock);
    void dispatch(prefetchReferenceData(api.endpoints.listLeaveTypes, undefined));
    void dispatch(prefetchReferenceData(api.endpoints.listLeaveRequests, {}));
    for (const year of listYears(getAllowedLeaveRange(today))) {
      void dispatch(prefetchReferenceData(api.endpoints.listHolidays, { year }));
      void dispatch(prefetchReferenceData(api.endpoints.listLeaveBalances, { year }));
    }
  };
}
