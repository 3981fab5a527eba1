import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Stack';
import { TitleRow } from '@/components/layout/TitleRow';
import { useProfile } from '@/features/auth/useProfile';
import { SyncChip } from '@/features/outbox/SyncChip';
import { getSyncHint } from '@/features/outbox/syncHint';
import type { DisplayedItem } from '@/features/outbox/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { GrievanceSummary } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import type { GrievanceValues } from '../outboxKinds';
import { ConfidentialLabel, GrievanceStatusChip, OverdueLabel } from './GrievanceLabels';

export const GrievanceRow = memo(function GrievanceRow({ grievance }: { grievance: GrievanceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTimeOrDate, countDaysSince } = useDateFormatter();
  const isOwn = grievance.raisedBy === useProfile().id;
  const formatCreation = countDaysSince(grievance.createdAt) === 0 ? formatDateTime : formatTimeOrDate;
  const timing = grievance.isOverdue ? (
    <OverdueLabel dueAt={grievance.dueAt} />
  ) : (
    <Text variant="bodySmall" color="textTertiary">
      {formatCreation(grievance.createdAt)}
    </Text>
  );
  return (
    <RowFrame onPress={() => router.push(`/grievances/${grievance.id}`)}>
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" weight="semibold" color="primary">
          {grievance.refNo}
        </Text>
        <GrievanceStatusChip status={grievance.status} />
      </Row>
      <Text variant="titleSmall" numberOfLines={2}>
        {grievance.subject}
      </Text>
      {grievance.isConfidential && <ConfidentialLabel />}
      <TitleRow align="center" accessory={timing}>
        <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
          {joinDetails(
            t(`grievances.categories.${grievance.category}`),
            isOwn ? t('common.you') : grievance.raisedByName,
          )}
        </Text>
      </TitleRow>
    </RowFrame>
  );
});

export function QueuedGrievanceRow({ item }: { item: DisplayedItem<GrievanceValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowFrame isPending onPress={() => router.push(`/grievances/${item.id}`)}>
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" color="textTertiary">
          {t(item.status === 'sent' ? 'grievances.referenceInDetails' : 'grievances.referencePending')}
        </Text>
        <SyncChip status={item.status} />
      </Row>
      <Text variant="titleSmall" numberOfLines={2}>
        {item.payload.subject}
      </Text>
      {item.payload.isConfidential && <ConfidentialLabel />}
      <Row justify="space-between" isWrapping>
        <Text variant="bodySmall" color="textTertiary">
          {joinDetails(t(`grievances.categories.${item.payload.category}`), t('common.you'))}
        </Text>
        <Text variant="bodySmall" color="textTertiary">
          {getSyncHint(item, t)}
        </Text>
      </Row>
    </RowFrame>
  );
}
