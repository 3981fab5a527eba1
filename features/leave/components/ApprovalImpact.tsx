import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Scales3Line from 'react-native-remix-icon/src/icons/Scales3Line';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import { Bubble } from '@/components/display/Bubble';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LeaveAbsence, LeaveApproval } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { BalanceChange } from './BalanceChange';

/** A label with its values at the end of the line, or under it when the text is large. */
function ImpactRow({ label, children }: { label: ReactNode; children: ReactNode }): ReactNode {
  if (useIsLargeText()) {
    return (
      <Column gap="none">
        {label}
        {children}
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      {label}
      <Column gap="xxs" align="flex-end" isFlexible>
        {children}
      </Column>
    </Row>
  );
}

function AbsenceLine({ absence: { userName, startDate, endDate, status } }: { absence: LeaveAbsence }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const align = useIsLargeText() ? 'left' : 'right';
  return (
    <Row gap="xs" justify={align === 'left' ? 'flex-start' : 'flex-end'} isWrapping style={styles.absence}>
      <Text variant="bodySmall" weight="semibold" align={align}>
        {userName}
      </Text>
      <Text variant="bodySmall" color="textTertiary" align={align}>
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
  const absenceLabel = (
    <IconText icon={TeamLine} color={alsoAwayCount > 0 ? 'warning' : 'textTertiary'}>
      {t('approvals.alsoAway')}
    </IconText>
  );
  return (
    <Bubble>
      <Column gap="xs">
        <ImpactRow label={<IconText icon={Scales3Line}>{t('approvals.balanceAfter')}</IconText>}>
          {charges.map(({ year, days, balance }) => (
            <BalanceChange key={year} balance={balance} days={days} year={charges.length > 1 ? year : undefined} />
          ))}
        </ImpactRow>
        {allowedActions.includes('approve') && (
          <ImpactRow label={absenceLabel}>
            {alsoAway.map((absence) => (
              <AbsenceLine key={absence.id} absence={absence} />
            ))}
            {(alsoAwayCount === 0 || hiddenCount > 0) && (
              <Text variant="bodySmall" color="textTertiary">
                {hiddenCount > 0 ? t('approvals.moreAway', { hiddenCount }) : t('approvals.nobodyAway')}
              </Text>
            )}
          </ImpactRow>
        )}
      </Column>
    </Bubble>
  );
}

const styles = StyleSheet.create({ absence: { alignSelf: 'stretch' } });
