import { useState } from 'react';
import type { LeaveRequest, LeaveSummary } from '@/services/api/generated';

/** Shows the result of an action on a list row until the list is fetched again, which is slow on a weak signal. */
export function useLatestRequest<Request extends LeaveSummary>(
  request: Request,
): [Request | LeaveRequest, (changedRequest: LeaveRequest) => void] {
  const [changedRequest, setChangedRequest] = useState<LeaveRequest>();
  const isNewer = changedRequest?.id === request.id && changedRequest.updatedAt > request.updatedAt;
  return [isNewer ? changedRequest : request, setChangedRequest];
}
