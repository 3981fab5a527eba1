import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Touchable } from '@/components/forms/Touchable';
import { Card, CardSection } from '@/components/layout/Card';
import type { LeaveApproval } from '@/services/api/generated';
import { useLatestRequest } from '../useLatestRequest';
import { ApprovalImpact } from './ApprovalImpact';
import { DecisionActions } from './DecisionActions';
import { RemarkBubble } from './RemarkBubble';
import { RequestSummary } from './RequestSummary';

interface ApprovalCardProps {
  request: LeaveApproval;
  acceptTap(): boolean;
}

export const ApprovalCard = memo(function ApprovalCard(props: ApprovalCardProps): ReactNode {
  const [request, setRequest] = useLatestRequest(props.request);
  return (
    <Card role="article">
      <CardSection>
        <Touchable onPress={() => router.push(`/leave/requests/${request.id}`)}>
          <RequestSummary request={request} />
        </Touchable>
        <ApprovalImpact request={request} />
        <RemarkBubble remark={request.approverRemark} />
        {/* The list recycles its rows, and an open sheet must never pass to another request. */}
        <DecisionActions
          key={request.id}
          request={request}
          isCompact
          acceptTap={props.acceptTap}
          onChange={setRequest}
        />
      </CardSection>
    </Card>
  );
});
