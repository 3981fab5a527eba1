import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/display/DetailRow';
import { Text } from '@/components/display/Text';
import { RecordView } from '@/components/feedback/RecordView';
import { Card, CardSection } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import { SyncChip } from '@/features/outbox/SyncChip';
import type { DisplayedItem } from '@/features/outbox/types';
import { useQueuedRecord } from '@/features/outbox/useQueuedRecord';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type LeaveRequest } from '@/services/api/generated';
import { ApprovalImpact } from '../components/ApprovalImpact';
import { CancelAction } from '../components/CancelAction';
import { DecisionActions, findRemarkAction } from '../components/DecisionActions';
import { LeaveHistory } from '../components/LeaveHistory';
import { RequestSummary } from '../components/RequestSummary';
import { describeDays, describeLeave } from '../descriptions';
import { leaveRequestKind, type LeaveValues } from '../outboxKinds';

function QueuedRequest({ item }: { item: DisplayedItem<LeaveValues> }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <>
      <SyncBanner item={item} />
      <Card>
        <CardSection>
          <Row>
            <SyncChip status={item.status} />
          </Row>
          <Text variant="titleMedium">{describeLeave(item.payload, { t, dates })}</Text>
          <Text color="textSecondary">{item.payload.reason}</Text>
        </CardSection>
      </Card>
    </>
  );
}

function RequestCard({ request }: { request: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatter();
  const { startDate, endDate, charges, approverName } = request;
  return (
    <Card>
      <CardSection>
        <RequestSummary request={request} />
        <ApprovalImpact request={request} />
      </CardSection>
      <CardSection>
        <DetailRow label={t('leave.from')} value={formatWeekdayDate(startDate)} />
        <DetailRow label={t('leave.to')} value={formatWeekdayDate(endDate)} />
        {charges.length > 1 &&
          charges.map(({ year, days }) => (
            <DetailRow key={year} label={t('leave.countedIn', { year })} value={describeDays(t, days)} />
          ))}
        <DetailRow label={t('leave.approver')} value={approverName} />
      </CardSection>
    </Card>
  );
}

export function LeaveDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queuedItem, query } = useQueuedRecord(leaveRequestKind, api.endpoints.getLeaveRequest, id);
  const request = query.data;
  useMarkRead(request);

  const footer = request?.allowedActions.includes('cancel') ? (
    <CancelAction request={request} onChange={query.setData} />
  ) : (
    request && findRemarkAction(request) && <DecisionActions request={request} onChange={query.setData} />
  );
  const subtitle = (request ?? queuedItem?.payload)?.leaveTypeName;
  return (
    <Screen header={<Header title={t('leave.request')} subtitle={subtitle} />} footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        {queuedItem ? (
          <QueuedRequest item={queuedItem} />
        ) : (
          <RecordView query={query}>
            {(record) => (
              <>
                <RequestCard request={record} />
                <LeaveHistory events={record.events} />
              </>
            )}
          </RecordView>
        )}
      </ScrollBody>
    </Screen>
  );
}
