import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { RecordView } from '@/components/feedback/RecordView';
import { Card, CardSection } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { SyncBanner } from '@/features/outbox/SyncBanner';
import { SyncChip } from '@/features/outbox/SyncChip';
import type { DisplayedItem } from '@/features/outbox/types';
import { useQueuedRecord } from '@/features/outbox/useQueuedRecord';
import { RecordPhotos } from '@/features/photos/RecordPhotos';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type Grievance } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { STATUS_APPEARANCES } from '../appearances';
import { CommentComposer } from '../components/CommentComposer';
import { GrievanceActions } from '../components/GrievanceActions';
import { GrievanceCard } from '../components/GrievanceCard';
import { ConfidentialLabel } from '../components/GrievanceLabels';
import { GrievanceTimeline } from '../components/GrievanceTimeline';
import { grievanceKind, type GrievanceValues } from '../outboxKinds';

function QueuedGrievance({ item }: { item: DisplayedItem<GrievanceValues> }): ReactNode {
  return (
    <>
      <SyncBanner item={item} />
      <Card>
        <CardSection>
          <Row>
            <SyncChip status={item.status} />
          </Row>
          <Text variant="titleLarge">{item.payload.subject}</Text>
          <Text color="textSecondary">{item.payload.description}</Text>
          <RecordPhotos recordId={item.id} />
          {item.payload.isConfidential && <ConfidentialLabel />}
        </CardSection>
      </Card>
      <GrievanceTimeline grievanceId={item.id} />
    </>
  );
}

function ReopenNotice({ grievance }: { grievance: Grievance }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  if (!grievance.reopenableUntil || !grievance.allowedActions.includes('reopen')) return null;
  return (
    <Banner
      {...STATUS_APPEARANCES.Resolved}
      title={t('grievances.confirmationTitle')}
      message={t('grievances.confirmationMessage', { time: formatDateTime(grievance.reopenableUntil) })}
    />
  );
}

export function GrievanceDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfile();
  const { queuedItem, query } = useQueuedRecord(grievanceKind, api.endpoints.getGrievance, id);
  const grievance = query.data;
  useMarkRead(grievance);

  const subtitle = grievance
    ? joinDetails(
        t(`grievances.categories.${grievance.category}`),
        grievance.raisedBy === profile.id
          ? t('grievances.raisedByYou')
          : t('grievances.raisedBy', { name: grievance.raisedByName }),
      )
    : queuedItem && t('grievances.referencePending');
  const footer = (queuedItem || grievance?.allowedActions.includes('comment')) && (
    <>
      <CommentComposer grievanceId={id} />
      {grievance && grievance.allowedActions.length > 1 && (
        <GrievanceActions grievance={grievance} onChange={query.setData} />
      )}
    </>
  );
  return (
    <Screen
      header={<Header title={grievance?.refNo ?? t('grievances.grievance')} subtitle={subtitle} />}
      footer={footer}
    >
      <ScrollBody onRefresh={query.refetch}>
        {queuedItem ? (
          <QueuedGrievance item={queuedItem} />
        ) : (
          <RecordView query={query}>
            {(record) => (
              <>
                <ReopenNotice grievance={record} />
                <GrievanceCard grievance={record} />
                <GrievanceTimeline grievanceId={id} events={record.events} fetchedAt={query.fetchedAt} />
              </>
            )}
          </RecordView>
        )}
      </ScrollBody>
    </Screen>
  );
}
