import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Dashboard3Line from 'react-native-remix-icon/src/icons/Dashboard3Line';
import MapPinLine from 'react-native-remix-icon/src/icons/MapPinLine';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import { measureDistanceKm, toCoordinates } from '@domain/geography';
import { IconText } from '@/components/display/IconText';
import { StepTracker } from '@/components/display/StepTracker';
import { Text } from '@/components/display/Text';
import { TextButton } from '@/components/forms/TextButton';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { formatCoordinates } from '@/features/location/links';
import { OpenInMapsButton } from '@/features/location/OpenInMapsButton';
import { SyncChip } from '@/features/outbox/SyncChip';
import type { DisplayedItem } from '@/features/outbox/types';
import { RecordPhotos } from '@/features/photos/RecordPhotos';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Breakdown, BreakdownStatus, IssueType } from '@/services/api/generated';
import { getFirstName, joinDetails } from '@/utils/text';
import { BREAKDOWN_APPEARANCES, BREAKDOWN_STATUSES } from '../appearances';
import { BreakdownStatusChip } from '../components/StatusChips';
import { callPhone } from '../contactLinks';
import { formatOdometer, parseOdometer } from '../odometer';
import type { BreakdownValues } from '../outboxKinds';
import { describeStatus } from '../progress';

interface ReportSummaryProps {
  id: string;
  issueType: IssueType;
  description: string;
  locationLine: string;
  odometer: number;
  photoUrls?: string[];
  chip: ReactNode;
}

function ReportSummary({
  id,
  issueType,
  description,
  locationLine,
  odometer,
  photoUrls,
  chip,
}: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CardSection>
      <Row justify="space-between" isWrapping>
        <Text variant="titleLarge">{t(`fleet.issues.${issueType}`)}</Text>
        {chip}
      </Row>
      <Text color="textSecondary" selectable>
        {description}
      </Text>
      <Row isWrapping>
        <IconText icon={MapPinLine} selectable>
          {locationLine}
        </IconText>
        <IconText icon={Dashboard3Line}>{formatOdometer(t, odometer)}</IconText>
      </Row>
      <RecordPhotos recordId={id} photoUrls={photoUrls} />
    </CardSection>
  );
}

/** Leaves out the steps that the report skipped. */
function BreakdownSteps({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOrDate } = useDateFormatter();
  const instants: Record<BreakdownStatus, string | null> = {
    Reported: breakdown.createdAt,
    Acknowledged: breakdown.acknowledgedAt,
    Dispatched: breakdown.dispatchedAt,
    Resolved: breakdown.resolvedAt,
    Closed: breakdown.closedAt,
  };
  const statuses = BREAKDOWN_STATUSES.filter(
    (status, index) => instants[status] !== null || index > BREAKDOWN_STATUSES.indexOf(breakdown.status),
  );
  const steps = statuses.map((status) => ({
    ...BREAKDOWN_APPEARANCES[status],
    label: status === breakdown.status ? describeStatus(t, breakdown) : t(`fleet.breakdownStatus.${status}`),
    caption: instants[status] ? formatTimeOrDate(instants[status]) : undefined,
  }));
  return <StepTracker steps={steps} currentIndex={statuses.indexOf(breakdown.status)} />;
}

export function BreakdownCard({ breakdown }: { breakdown: Breakdown }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useProfile().id === breakdown.driverId;
  const position = toCoordinates(breakdown);
  const officePosition = toCoordinates({ lat: breakdown.officeLat, lng: breakdown.officeLng });
  const locationLine = joinDetails(
    breakdown.locationText ?? (position && formatCoordinates(position)),
    position &&
      officePosition &&
      t('fleet.fromOffice', { distance: Math.round(measureDistanceKm(officePosition, position)) }),
  );
  const phone = isOwn ? breakdown.officePhone : breakdown.driverPhone;
  const callLabel = isOwn ? t('fleet.callOffice') : t('fleet.callName', { name: getFirstName(breakdown.driverName) });
  return (
    <Card>
      <ReportSummary {...breakdown} locationLine={locationLine} chip={<BreakdownStatusChip breakdown={breakdown} />} />
      <BreakdownSteps breakdown={breakdown} />
      {(position || phone) && (
        <Row justify="space-evenly" gap="none" isWrapping>
          {position && <OpenInMapsButton position={position} label={breakdown.vehicleRegNo} />}
          {phone && <TextButton icon={PhoneLine} label={callLabel} onPress={() => callPhone(phone)} />}
        </Row>
      )}
    </Card>
  );
}

export function QueuedBreakdownCard({
  item: { id, status, payload },
}: {
  item: DisplayedItem<BreakdownValues>;
}): ReactNode {
  return (
    <Card>
      <ReportSummary
        id={id}
        issueType={payload.issueType}
        description={payload.description}
        locationLine={joinDetails(payload.locationText, payload.position && formatCoordinates(payload.position))}
        odometer={parseOdometer(payload.odometer) ?? 0}
        chip={<SyncChip status={status} />}
      />
    </Card>
  );
}
