import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarEventLine from 'react-native-remix-icon/src/icons/CalendarEventLine';
import { IconText } from '@/components/display/IconText';
import { StepTracker, type Step } from '@/components/display/StepTracker';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { RecordPhotos } from '@/features/photos/RecordPhotos';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Grievance, GrievanceStatus } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';
import { ConfidentialLabel, GrievanceStatusChip, OverdueLabel } from './GrievanceLabels';

function GrievanceSteps({ grievance: { status, events } }: { grievance: Grievance }): ReactNode {
  const { t } = useTranslation();
  const { formatPattern, toDate } = useDateFormatter();
  // Reopening starts the steps again.
  const firstStatus = events.some((event) => event.toStatus === 'Reopened') ? 'Reopened' : 'Submitted';
  const statuses: GrievanceStatus[] = [firstStatus, 'Assigned', 'InProgress', 'Resolved', 'Closed'];
  const currentIndex = statuses.indexOf(status);
  const steps = statuses.map((stepStatus, index): Step => {
    const event = events.find(({ fromStatus, toStatus }) => toStatus === stepStatus && fromStatus !== stepStatus);
    const caption = event && index <= currentIndex ? formatPattern(toDate(event.at), 'd MMM') : undefined;
    return { ...STATUS_APPEARANCES[stepStatus], label: t(`grievances.statuses.${stepStatus}`), caption };
  });
  return <StepTracker steps={steps} currentIndex={currentIndex} />;
}

function DueDate({ grievance }: { grievance: Grievance }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, toDate } = useDateFormatter();
  if (grievance.resolvedAt) return null;
  if (grievance.isOverdue) return <OverdueLabel dueAt={grievance.dueAt} />;
  return (
    <IconText icon={CalendarEventLine}>{t('grievances.dueOn', { date: formatDate(toDate(grievance.dueAt)) })}</IconText>
  );
}

export function GrievanceCard({ grievance }: { grievance: Grievance }): ReactNode {
  const { t } = useTranslation();
  const isAssignee = grievance.assignedTo === useProfile().id;
  const assignment = grievance.assignedToName
    ? t('grievances.assignedTo', { name: grievance.assignedToName })
    : t('grievances.notAssigned');
  return (
    <Card>
      <CardSection>
        <Row justify="space-between" isWrapping>
          <GrievanceStatusChip status={grievance.status} />
          <Text variant="bodySmall" color="textTertiary">
            {isAssignee ? t('grievances.assignedToYou') : assignment}
          </Text>
        </Row>
        <Text variant="titleLarge" selectable>
          {grievance.subject}
        </Text>
        <Text color="textSecondary" selectable>
          {grievance.description}
        </Text>
        <RecordPhotos recordId={grievance.id} photoUrls={grievance.photoUrls} />
        {grievance.isConfidential && <ConfidentialLabel />}
        <DueDate grievance={grievance} />
      </CardSection>
      <GrievanceSteps grievance={grievance} />
    </Card>
  );
}
