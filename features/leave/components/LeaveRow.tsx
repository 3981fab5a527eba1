import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowFrame } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { isActionRequired } from '@/features/outbox/outboxSlice';
import { SyncChip } from '@/features/outbox/SyncChip';
import { getSyncHint } from '@/features/outbox/syncHint';
import type { DisplayedItem } from '@/features/outbox/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { translateError } from '@/i18n/errorMessages';
import type { LeaveSummary } from '@/services/api/generated';
import { layout, spacing } from '@/theme/dimensions';
import { describePeriod, type DescribedLeave } from '../descriptions';
import type { LeaveValues } from '../outboxKinds';
import { useLatestRequest } from '../useLatestRequest';
import { CancelAction } from './CancelAction';
import { DATE_BADGE_WIDTH, DateBadge } from './DateBadge';
import { LeaveStatusChip } from './LeaveStatusChip';
import { RemarkBubble } from './RemarkBubble';

interface RowContentProps {
  leave: DescribedLeave;
  chip: ReactNode;
  children: ReactNode;
}

function RowContent({ leave, chip, children }: RowContentProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <Row gap="md" align="flex-start">
      <DateBadge date={leave.startDate} />
      <Column gap="xs" isFlexible>
        <Row justify="space-between" isWrapping>
          <Text variant="titleSmall">{leave.leaveTypeName}</Text>
          {chip}
        </Row>
        <Text variant="bodySmall" color="textTertiary">
          {describePeriod(leave, { t, dates })}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

export const LeaveRow = memo(function LeaveRow(props: { request: LeaveSummary }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [request, setRequest] = useLatestRequest(props.request);
  return (
    <View>
      <RowFrame onPress={() => router.push(`/leave/requests/${request.id}`)}>
        <RowContent leave={request} chip={<LeaveStatusChip status={request.status} />}>
          <RemarkBubble remark={request.approverRemark} />
        </RowContent>
      </RowFrame>
      {request.allowedActions.includes('cancel') && (
        <Row gap="none" justify="flex-end" isWrapping style={[styles.actionRow, !isLargeText && styles.indented]}>
          <Text variant="bodySmall" color="textSecondary" style={styles.approver}>
            {t('leave.withApprover', { name: request.approverName })}
          </Text>
          <CancelAction key={request.id} request={request} onChange={setRequest} isInline />
        </Row>
      )}
    </View>
  );
});

export function QueuedLeaveRow({ item }: { item: DisplayedItem<LeaveValues> }): ReactNode {
  const { t } = useTranslation();
  const error = isActionRequired(item) ? item.lastError : undefined;
  return (
    <RowFrame isPending onPress={() => router.push(isActionRequired(item) ? '/outbox' : `/leave/requests/${item.id}`)}>
      <RowContent leave={item.payload} chip={<SyncChip status={item.status} />}>
        <Text variant="bodySmall" color={error ? 'danger' : 'textTertiary'}>
          {error ? translateError(t, error) : getSyncHint(item, t)}
        </Text>
      </RowContent>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  actionRow: { marginTop: -spacing.md, paddingLeft: layout.rowPaddingHorizontal },
  indented: { marginLeft: DATE_BADGE_WIDTH + spacing.md },
  approver: { flexGrow: 1, paddingVertical: spacing.xs },
});
