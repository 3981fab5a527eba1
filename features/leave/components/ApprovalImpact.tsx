import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Scales3Line from 'react-native-remix-icon/src/icons/Scales3Line';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import { Bubble } from '@/components/display/Bubble';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { LeaveAbsence, LeaveApproval } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { BalanceChange } from './BalanceChange';

function AbsenceLine({ absence: { userName, startDate, endDate, status } }: { absence: LeaveAbsence }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  return (
    <Row gap="xs" justify="flex-end" isWrapping>
      <Text variant="bodySmall" weight="semibold" align="right">
        {userName}
      </Text>
      <Text variant="bodySmall" color="textTertiary" align="right">
        {joinDetails(formatDateRange(startDate, endDate), status === 'Pending' && t('leave.statuses.Pending'))}
      </Text>
    </Row>
  );
}

/** What approving a Pending request does: the balance afterwards and, for the approver, who else is away. */
export function ApprovalImpact({ request }: { request: LeaveApproval }): ReactNode {
  const { t } = useTranslation();
  const { status, charges, alsoAway, alsoAwayCount, allowedActions } = request;
  if (status !== 'Pending') return null;
  const hiddenCount = alsoAwayCount - alsoAway.length;
  return (
    <Bubble>
      <Column gap="xs">
        <Row align="flex-start" justify="space-between">
          <IconText icon={Scales3Line}>{t('approvals.balanceAfter')}</IconText>
          <Column gap="none" align="flex-end">
            {charges.map(({ year, days, balance }) => (
              <BalanceChange key={year} balance={balance} days={days} year={charges.length > 1 ? year : undefined} />
            ))}
          </Column>
        </Row>
        {allowedActions.includes('approve') && (
          <Row align="flex-start">
            <IconText icon={TeamLine} color={alsoAwayCount > 0 ? 'warning' : 'textTertiary'}>
              {t('approvals.alsoAway')}
            </IconText>
            <Column gap="xxs" isFlexible>
              {alsoAway.map((absence) => (
                <AbsenceLine key={absence.id} absence={absence} />
              ))}
              {(alsoAwayCount === 0 || hiddenCount > 0) && (
                <Text variant="bodySmall" color="textTertiary" align="right">
                  {hiddenCount > 0 ? t('approvals.moreAway', { hiddenCount }) : t('approvals.nobodyAway')}
                </Text>
              )}
            </Column>
          </Row>
        )}
      </Column>
    </Bubble>
  );
}
