import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { getYear } from '@domain/leave';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { getCacheKey } from '@/services/api/endpoints';
import { api, type Inspection, type Profile } from '@/services/api/generated';
import { getServerDate } from '@/store/clockSlice';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';
import { prefetchReferenceData } from '@/store/referenceData';
import { startQuery } from '@/store/requests';
import { useHasPermission } from '../auth/useProfile';

const MAX_PREFETCHED_VISIT_COUNT = 10;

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

/** Caches the previous findings at the next sites of `schedule`, so that the inspector can read them at the site. */
function prefetchPreviousFindings(schedule: Inspection[]): AppThunk<void> {
  return (dispatch, getState) => {
    const ids = schedule
      .slice(0, MAX_PREFETCHED_VISIT_COUNT)
      .flatMap(({ earlierScores }) => earlierScores[0]?.id ?? []);
    for (const id of ids) {
      const entry = getState().cache.entries[getCacheKey(api.endpoints.getInspection, { id })];
      const isCached = (entry?.data as Inspection | undefined)?.status === 'Completed';
      if (!isCached) void dispatch(startQuery(api.endpoints.getInspection, { id }));
    }
  };
}

/** Keeps the schedule subscribed on every screen, so that a new assignment reaches the offline copy at once. */
export function ScheduleSubscription(): null {
  const isInspector = useHasPermission('inspections.manage');
  const dispatch = useAppDispatch();
  const { data, fetchedAt } = useCachedQuery(api.endpoints.getInspectionSchedule, isInspector ? undefined : skipToken);
  // `fetchedAt` retries a failed prefetch on the next connection, when `data` is unchanged.
  useEffect(() => {
    if (data) dispatch(prefetchPreviousFindings(data.items));
  }, [data, fetchedAt, dispatch]);
  return null;
}
