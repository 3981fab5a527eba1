import { skipToken } from '@reduxjs/toolkit/query';
import { computeComplianceScore, MAX_SCHEDULE_LENGTH } from '@domain/inspections';
import { toNameKey } from '@domain/text';
import { useCachedQuery, type CachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type InspectionSummary, type ListInspectionsApiArg } from '@/services/api/generated';
import type { DisplayedItem } from '../outbox/types';
import { useQueuedItems } from '../outbox/useQueuedItems';
import { findingsKind, inspectionKind } from './outboxKinds';
import { getDisplayedStatus } from './presentation';

/** An inspection of which the record, the findings or both are in the outbox. */
export interface QueuedRow {
  id: string;
  siteName: string;
  item: DisplayedItem;
  /** The scheduled date, or the date of the queued findings. */
  date: string;
  /** Undefined without queued findings. */
  complianceScore?: number | null;
}

/** The user's own scheduled work is read from the prefetched schedule, so that its list and search work offline. */
function useFetchedInspections(filter: ListInspectionsApiArg): CachedQuery<InspectionSummary[]> {
  const { view, status, search = '', officeId, from, to } = filter;
  const today = useDateFormatter().getToday();
  const isOwnWork = view === 'mine' && (status === 'Scheduled' || status === 'Overdue') && !officeId && !from && !to;
  const schedule = useCachedQuery(api.endpoints.getInspectionSchedule, isOwnWork ? undefined : skipToken);
  const isTruncated = schedule.data?.items.length === MAX_SCHEDULE_LENGTH;
  const pagedQuery = usePagedQuery(api.endpoints.listInspections, isOwnWork && !isTruncated ? skipToken : filter);
  if (!isOwnWork || pagedQuery.data) return pagedQuery;

  const data = schedule.data?.items
    .filter((inspection) => status === 'Scheduled' || getDisplayedStatus(inspection, today) === 'Overdue')
    .filter(({ siteName }) => toNameKey(siteName).includes(toNameKey(search)));
  return { ...schedule, data };
}

export function useInspectionList(filter: ListInspectionsApiArg): {
  query: CachedQuery<InspectionSummary[]>;
  queuedRows: QueuedRow[];
} {
  const { toDate } = useDateFormatter();
  const query = useFetchedInspections(filter);
  const findingsRows = useQueuedItems(findingsKind, query).map((item) => ({
    id: item.payload.inspectionId,
    siteName: item.payload.siteName,
    item,
    date: toDate(item.createdAt),
    complianceScore: computeComplianceScore(item.payload.checklist),
  }));
  const inspectionRows = useQueuedItems(inspectionKind, query).map((item) => ({
    id: item.id,
    siteName: item.payload.siteName,
    item,
    date: item.payload.scheduledDate,
  }));
  const lacksQueuedFindings = ({ id }: { id: string }): boolean => !findingsRows.some((row) => row.id === id);
  return {
    query: { ...query, data: query.data?.filter(lacksQueuedFindings) },
    queuedRows: [...findingsRows, ...inspectionRows.filter(lacksQueuedFindings)],
  };
}
