import type { UpdatableQuery } from '@/hooks/useCachedQuery';
import { getCacheKey } from '@/services/api/endpoints';
import { api, type GetInspectionScheduleApiResponse, type Inspection } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { useProfile } from '../auth/useProfile';
import { selectOwnItems } from '../outbox/outboxSlice';
import type { DisplayedItem, OutboxItem } from '../outbox/types';
import { useQueuedRecord } from '../outbox/useQueuedRecord';
import { findingsKind, inspectionKind, type FindingsValues } from './outboxKinds';
import { applyQueuedFindings, buildQueuedInspection } from './queuedInspections';

const SCHEDULE_KEY = getCacheKey(api.endpoints.getInspectionSchedule, undefined);

interface InspectionState {
  query: UpdatableQuery<Inspection>;
  /** The queued inspection, or else its queued findings. */
  queuedItem: DisplayedItem | undefined;
}

/** Substitutes the copy in the prefetched schedule when that is the newer one. */
function useScheduledCopy(id: string, query: UpdatableQuery<Inspection>): UpdatableQuery<Inspection> {
  const entry = useAppSelector((state) => state.cache.entries[SCHEDULE_KEY]);
  const schedule = entry?.data as GetInspectionScheduleApiResponse | undefined;
  const data = schedule?.items.find((inspection) => inspection.id === id);
  // Completed and Cancelled never return to Scheduled, so such a record is always the newer one.
  const isFinal = query.data !== undefined && query.data.status !== 'Scheduled';
  if (!entry || !data || isFinal || entry.fetchedAt <= (query.fetchedAt ?? 0)) return query;
  return { ...query, data, fetchedAt: entry.fetchedAt };
}

function isFindingsOf(inspectionId: string, { kind, payload }: Pick<OutboxItem, 'kind' | 'payload'>): boolean {
  return kind === findingsKind.name && (payload as FindingsValues).inspectionId === inspectionId;
}

/** Returns an inspection from the server, the offline schedule or the outbox, with any queued findings applied. */
export function useInspection(id: string): InspectionState {
  const profile = useProfile();
  const { queuedItem, query: recordQuery } = useQueuedRecord(inspectionKind, api.endpoints.getInspection, id);
  const query = useScheduledCopy(id, recordQuery);
  const queuedFindings = useAppSelector(selectOwnItems).find((item) => isFindingsOf(id, item));
  const delivery = useAppSelector(({ outbox }) => outbox.recentDeliveries.find(({ item }) => isFindingsOf(id, item)));

  if (query.data?.status === 'Completed') return { query, queuedItem: undefined };
  // The response to the findings stands in until the next fetch.
  if (delivery) return { query: { ...query, data: delivery.result as Inspection }, queuedItem: undefined };
  const inspection = queuedItem ? buildQueuedInspection(queuedItem, profile) : query.data;
  const data =
    inspection && queuedFindings
      ? applyQueuedFindings(inspection, queuedFindings as DisplayedItem<FindingsValues>)
      : inspection;
  return { query: { ...query, data }, queuedItem: queuedItem ?? queuedFindings };
}
