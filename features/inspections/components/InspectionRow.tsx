import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { SyncChip } from '@/features/outbox/SyncChip';
import { getSyncHint } from '@/features/outbox/syncHint';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { InspectionSummary } from '@/services/api/generated';
import { spacing } from '@/theme/dimensions';
import { joinDetails } from '@/utils/text';
import type { QueuedRow } from '../useInspectionList';
import { InspectionStatusChip } from './InspectionStatusChip';
import { ScoreRing } from './ScoreRing';

interface RowLayoutProps {
  id: string;
  siteName: string;
  details: string;
  /** Absent in a row that version 1.0.0 cached. */
  officeName?: string;
  chip: ReactNode;
  date: string;
  /** Undefined hides the ring. */
  score: number | null | undefined;
  isPending?: boolean;
}

function RowLayout({ id, siteName, details, officeName, chip, date, score, isPending }: RowLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate, getToday } = useDateFormatter();
  return (
    <RowFrame isPending={isPending} onPress={() => router.push(`/inspections/${id}`)}>
      <Row gap="md">
        <Column gap="xxs" isFlexible>
          <Row isWrapping style={{ rowGap: spacing.xxs }}>
            {chip}
            <Text variant="bodySmall" weight="medium" color="textSecondary">
              {date === getToday() ? t('common.today') : formatWeekdayDate(date)}
            </Text>
          </Row>
          <Text variant="titleSmall" numberOfLines={2}>
            {siteName}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {details}
          </Text>
          {officeName ? (
            <Text variant="bodySmall" color="textTertiary">
              {officeName}
            </Text>
          ) : null}
        </Column>
        {score !== undefined && <ScoreRing score={score} size="row" />}
      </Row>
    </RowFrame>
  );
}

export const InspectionRow = memo(function InspectionRow({ inspection }: { inspection: InspectionSummary }): ReactNode {
  const { id, siteName, siteType, officeName, inspectorId, inspectorName, followUpOf, completedAt } = inspection;
  const { t } = useTranslation();
  const { toDate } = useDateFormatter();
  const { id: userId, hasStatewideScope } = useProfile();
  return (
    <RowLayout
      id={id}
      siteName={siteName}
      details={joinDetails(
        t(`inspections.siteTypes.${siteType}`),
        followUpOf && t('inspections.followUp'),
        inspectorId === userId ? t('common.you') : inspectorName,
      )}
      officeName={hasStatewideScope ? officeName : undefined}
      chip={<InspectionStatusChip inspection={inspection} />}
      date={completedAt ? toDate(completedAt) : inspection.scheduledDate}
      score={completedAt ? inspection.complianceScore : undefined}
    />
  );
});

export function QueuedInspectionRow({ row }: { row: QueuedRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowLayout
      isPending
      id={row.id}
      siteName={row.siteName}
      details={joinDetails(
        t(row.complianceScore === undefined ? 'inspections.new' : 'inspections.findings'),
        getSyncHint(row.item, t),
      )}
      chip={<SyncChip status={row.item.status} />}
      date={row.date}
      score={row.complianceScore}
    />
  );
}
