import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/display/IconBadge';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { SyncChip } from '@/features/outbox/SyncChip';
import type { DisplayedItem } from '@/features/outbox/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { BreakdownSummary, IssueType } from '@/services/api/generated';
import type { Tone } from '@/theme/colors';
import { joinDetails } from '@/utils/text';
import { BREAKDOWN_APPEARANCES, ISSUE_ICONS } from '../appearances';
import type { BreakdownValues } from '../outboxKinds';
import { describeProgress } from '../progress';
import { BreakdownStatusChip } from './StatusChips';

interface ReportRowProps {
  id: string;
  issueType: IssueType;
  tone: Tone;
  chip: ReactNode;
  lines: (string | false)[];
  isPending?: boolean;
}

function ReportRow({ id, issueType, tone, chip, lines, isPending }: ReportRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowFrame isPending={isPending} onPress={() => router.push(`/breakdowns/${id}`)}>
      <Row gap="md">
        <IconBadge icon={ISSUE_ICONS[issueType]} tone={tone} />
        <Column gap="xxs" isFlexible>
          <Row justify="space-between" gap="xs" isWrapping>
            <Text variant="titleSmall">{t(`fleet.issues.${issueType}`)}</Text>
            {chip}
          </Row>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="bodySmall" color="textTertiary" numberOfLines={1}>
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </RowFrame>
  );
}

export const BreakdownRow = memo(function BreakdownRow({ breakdown }: { breakdown: BreakdownSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { id, issueType, status, vehicleRegNo, driverName, createdAt, locationText } = breakdown;
  const isOwn = useProfile().id === breakdown.driverId;
  const isOpen = status !== 'Resolved' && status !== 'Closed';
  return (
    <ReportRow
      id={id}
      issueType={issueType}
      tone={BREAKDOWN_APPEARANCES[status].tone}
      chip={<BreakdownStatusChip breakdown={breakdown} />}
      lines={[
        !isOwn && joinDetails(vehicleRegNo, driverName),
        joinDetails(formatDateTime(createdAt), locationText),
        isOpen && describeProgress(t, breakdown),
      ]}
    />
  );
});

export function QueuedBreakdownRow({ item }: { item: DisplayedItem<BreakdownValues> }): ReactNode {
  const { formatDateTime } = useDateFormatter();
  return (
    <ReportRow
      isPending
      id={item.id}
      issueType={item.payload.issueType}
      tone="warning"
      chip={<SyncChip status={item.status} />}
      lines={[joinDetails(formatDateTime(item.createdAt), item.payload.locationText)]}
    />
  );
}
