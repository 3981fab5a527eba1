import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Card, CardSection } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import type { TextContext } from '@/features/modules/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { translateError } from '@/i18n/errorMessages';
import { borderWidth, spacing } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import type { LeaveCount } from '../useLeavePreview';
import { BalanceChange } from './BalanceChange';
import { DayGrid } from './DayGrid';

function listNotes({ leaveDays, holidays, charges }: LeaveCount, { t, dates }: TextContext): string[] {
  const holidayNotes = leaveDays
    .filter(({ kind }) => kind === 'holiday')
    .map(({ date }) => {
      const name = holidays.find((holiday) => holiday.date === date)?.name;
      return t('leave.holidayNote', { date: dates.formatWeekdayDate(date), name });
    });
  const sundayCount = leaveDays.filter(({ kind }) => kind === 'sunday').length;
  const pendingNotes = charges
    .filter(({ balance }) => balance?.pendingDays)
    .map(({ year, balance }) => t('leave.pendingNote', { year, days: balance?.pendingDays }));
  return [
    ...holidayNotes,
    ...(sundayCount > 0 ? [t('leave.sundayNote', { count: sundayCount })] : []),
    ...pendingNotes,
  ];
}

/** These warn and never block, because the balances on the phone may be older than the server's. */
function listWarnings({ charges }: LeaveCount, t: TFunction): string[] {
  if (charges.length === 0) return [t('errors.NO_WORKING_DAYS')];
  return charges.flatMap(({ year, days, balance }) => {
    if (!balance || days <= balance.available) return [];
    const parameters = { year, days, available: Math.max(balance.available, 0) };
    return [translateError(t, { code: 'INSUFFICIENT_BALANCE', parameters })];
  });
}

/** Explains the count date by date, and shows the balance afterwards. */
export function CountCard({ count }: { count: LeaveCount }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const TotalsLayout = isLargeText ? Column : Row;
  const { days, leaveDays, charges } = count;
  const isMultiYear = charges.length > 1;
  return (
    <Card>
      <CardSection>
        <DayGrid leaveDays={leaveDays} />
        {listNotes(count, { t, dates }).map((note) => (
          <IconText key={note} icon={InformationLine} color="textSecondary">
            {note}
          </IconText>
        ))}
        {listWarnings(count, t).map((warning) => (
          <IconText key={warning} icon={ErrorWarningLine} color="danger" weight="medium">
            {warning}
          </IconText>
        ))}
      </CardSection>
      <TotalsLayout gap="none" align="stretch">
        <CardSection accessible style={[styles.total, !isLargeText && styles.daysColumn]}>
          <Text variant="caption" color="textTertiary">
            {t('leave.counted')}
          </Text>
          <Text variant="headline" color="primary">
            {t('leave.dayCount', { count: days })}
          </Text>
        </CardSection>
        {charges.some(({ balance }) => balance) && (
          <CardSection accessible style={[styles.total, isLargeText ? styles.balanceRow : styles.balanceColumn]}>
            <Text variant="caption" color="textTertiary">
              {t('leave.balanceAfterApproval')}
            </Text>
            {charges.map(
              (charge) =>
                charge.balance && (
                  <BalanceChange
                    key={charge.year}
                    balance={charge.balance.balance}
                    days={charge.days}
                    year={isMultiYear ? charge.year : undefined}
                    isLarge={!isMultiYear}
                  />
                ),
            )}
          </CardSection>
        )}
      </TotalsLayout>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  total: { gap: spacing.xxs, borderColor: colors.divider },
  daysColumn: { flex: 1 },
  balanceColumn: { flex: 1.3, borderLeftWidth: borderWidth.default },
  balanceRow: { borderTopWidth: borderWidth.default },
}));
