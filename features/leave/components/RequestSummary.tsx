import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LeaveSummary } from '@/services/api/generated';
import { describeLeave } from '../descriptions';
import { LeaveStatusChip } from './LeaveStatusChip';

/** Who asks for what, and why. */
export function RequestSummary({ request }: { request: LeaveSummary }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Column>
      <Row gap="md">
        {!isLargeText && <Avatar name={request.userName} tone="accent" />}
        <Column gap="none" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="titleSmall">{request.userName}</Text>
            <LeaveStatusChip status={request.status} />
          </Row>
          <Text variant="bodySmall" color="textTertiary">
            {t('approvals.appliedAt', { time: dates.formatDateTime(request.createdAt) })}
          </Text>
        </Column>
      </Row>
      <Column gap="xxs">
        <Text variant="label">{describeLeave(request, { t, dates })}</Text>
        <Text color="textSecondary">{request.reason}</Text>
      </Column>
    </Column>
  );
}
