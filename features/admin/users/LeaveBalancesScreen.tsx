import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type LeaveBalance } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { YearStepper } from '../fields/YearStepper';
import { NoRecordsState } from '../frames/NoRecordsState';
import { RECORD_KINDS } from '../recordKinds';
import { BalanceSheet } from './BalanceSheet';

export function LeaveBalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { getToday } = useDateFormatter();
  const [year, setYear] = useState(() => Number(getToday().slice(0, 4)));
  const [editedBalance, setEditedBalance] = useState<LeaveBalance>();
  const user = useCachedQuery(api.endpoints.getUser, { id });
  const balances = useCachedQuery(api.endpoints.listUserLeaveBalances, { userId: id, year });
  const { icon, tone } = RECORD_KINDS.leaveTypes;

  const renderBalance = (balance: LeaveBalance): ReactNode => (
    <ListRow
      key={balance.leaveTypeId}
      title={balance.leaveTypeName}
      subtitle={joinDetails(
        t('admin.balances.remaining', { balance: balance.balance, quota: balance.quota }),
        balance.pendingDays > 0 && t('admin.balances.pending', { pendingDays: balance.pendingDays }),
        balance.hasIndividualQuota && t('admin.fields.quota'),
      )}
      leading={<IconBadge icon={icon} tone={tone} />}
      onPress={() => setEditedBalance(balance)}
    />
  );
  return (
    <Screen header={<Header title={t('admin.balances.title')} subtitle={user.data?.fullName} />}>
      <ScrollBody onRefresh={balances.refetch}>
        <OfflineBanner />
        <YearStepper year={year} onChange={setYear} />
        <LastUpdated query={balances} isStaleOnly />
        <QueryView query={balances}>
          {({ items }) =>
            items.length > 0 ? (
              <Card>{items.map(renderBalance)}</Card>
            ) : (
              <NoRecordsState kind="leaveTypes">
                <Button
                  variant="outline"
                  isCompact
                  label={t('admin.leaveTypes.add')}
                  onPress={() => router.push('/admin/leave-types/new')}
                />
              </NoRecordsState>
            )
          }
        </QueryView>
      </ScrollBody>
      {editedBalance && <BalanceSheet balance={editedBalance} onClose={() => setEditedBalance(undefined)} />}
    </Screen>
  );
}
