import { skipToken } from '@reduxjs/toolkit/query';
import { getYear } from '@domain/leave';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type Profile } from '@/services/api/generated';
import { getServerDate } from '@/store/clockSlice';
import type { AppThunk } from '@/store/createStore';
import { prefetchReferenceData } from '@/store/referenceData';
import { useHasPermission } from '../auth/useProfile';

/** Fetches and pins everything that scheduling and completing an inspection need without a connection. */
export function prefetchInspectionData(profile: Profile): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    if (!profile.permissions.includes('inspections.manage')) return;
    const year = getYear(getServerDate(getState().clock));
    await Promise.all([
      dispatch(prefetchReferenceData(api.endpoints.getInspectionSchedule, undefined, 0)),
      dispatch(prefetchReferenceData(api.endpoints.listChecklistTemplates, undefined)),
      dispatch(prefetchReferenceData(api.endpoints.listInspectors, {})),
      dispatch(prefetchReferenceData(api.endpoints.listInspectionSites, undefined)),
      dispatch(prefetchReferenceData(api.endpoints.listHolidays, { year })),
      dispatch(prefetchReferenceData(api.endpoints.listHolidays, { year: year + 1 })),
    ]);
  };
}

/** Keeps the schedule subscribed on every screen, so that a new assignment reaches the offline copy at once. */
export function ScheduleSubscription(): null {
  const isInspector = useHasPermission('inspections.manage');
  useCachedQuery(api.endpoints.getInspectionSchedule, isInspector ? undefined : skipToken);
  return null;
}
