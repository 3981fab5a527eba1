import { toRegistrationKey } from '@domain/registrations';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import {
  api,
  type VerdictFilter,
  type Verification,
  type VerificationCounts,
  type VerificationView,
} from '@/services/api/generated';
import type { DisplayedItem } from '../outbox/types';
import { useQueuedItems } from '../outbox/useQueuedItems';
import type { Period } from './components/PeriodMenu';
import { describeTruck, verificationKind, type VerificationValues } from './outboxKinds';

// Without `from`, the API counts today only.
const MIN_API_DATE = '1900-01-01';

export interface HistoryFilter extends Period {
  view: VerificationView;
  officeId: string | undefined;
  verdict: VerdictFilter | 'Pending' | undefined;
  search: string;
}

interface VerificationHistory {
  verifications: PagedQuery<Verification>;
  pendingItems: DisplayedItem<VerificationValues>[];
  counts: Partial<VerificationCounts> & { Pending: number };
}

/** Pending checks belong to the operator's view and ignore its period, so that yesterday's are never hidden. */
export function useVerificationHistory({ verdict, search, ...range }: HistoryFilter): VerificationHistory {
  const isPendingOnly = verdict === 'Pending';
  const counts = useCachedQuery(api.endpoints.getVerificationCounts, { ...range, from: range.from ?? MIN_API_DATE });
  const verifications = usePagedQuery(api.endpoints.listVerifications, {
    ...range,
    verdict: isPendingOnly ? undefined : verdict,
    search: search || undefined,
  });
  const queuedItems = useQueuedItems(verificationKind, verifications);
  const isPendingShown = range.view === 'checkpost' && (isPendingOnly || verdict === undefined);
  const searchKey = toRegistrationKey(search);
  return {
    verifications: {
      ...verifications,
      ...(isPendingOnly && { data: [], hasMore: false, loadMore: () => undefined }),
      refetch: () => Promise.all([verifications.refetch(), counts.refetch()]),
    },
    pendingItems: queuedItems.filter(
      ({ payload }) => isPendingShown && toRegistrationKey(describeTruck(payload)).includes(searchKey),
    ),
    counts: { ...counts.data, Pending: queuedItems.length },
  };
}
