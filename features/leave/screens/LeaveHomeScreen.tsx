import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { getYear } from '@domain/leave';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { useQueuedItems } from '@/features/outbox/useQueuedItems';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { LEAVE_APPEARANCE } from '../appearances';
import { BalanceTiles } from '../components/BalanceTiles';
import { LeaveRow, QueuedLeaveRow } from '../components/LeaveRow';
import { NextHolidayCard } from '../components/NextHolidayCard';
import { YearMenu } from '../components/YearMenu';
import { leaveRequestKind } from '../outboxKinds';

export function LeaveHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { fullName } = useProfile();
  const [year, setYear] = useState(getYear(useDateFormatter().getToday()));
  const balances = useCachedQuery(api.endpoints.listLeaveBalances, { year });
  const requests = usePagedQuery(api.endpoints.listLeaveRequests, {});
  const queuedItems = useQueuedItems(leaveRequestKind, requests);
  const leaveTypes = useCachedQuery(api.endpoints.listLeaveTypes, undefined);
  const canApply = leaveTypes.data?.items.length !== 0;
  // With nothing to show, the list's own placeholder is the only one, and its retry loads everything.
  const hasContent = Boolean(balances.data ?? requests.data) || queuedItems.length > 0;

  const listHeader = (
    <Column>
      <OfflineBanner />
      <Column gap="none">
        <Section title={t('leave.available')} accessory={<YearMenu year={year} onChange={setYear} />} />
        <QueryView query={balances}>{({ items }) => <BalanceTiles balances={items} />}</QueryView>
      </Column>
      <NextHolidayCard />
      <Section title={t('leave.myRequests')} accessory={<LastUpdated query={requests} />} />
    </Column>
  );
  return (
    <Screen
      header={<Header title={t('leave.title')} subtitle={joinDetails(fullName, String(year))} />}
      footer={
        canApply && <Button icon={AddLine} label={t('leave.apply')} onPress={() => router.push('/leave/apply')} />
      }
    >
      <PagedList
        query={{
          ...requests,
          refetch: () => Promise.all([requests.refetch(), balances.refetch(), leaveTypes.refetch()]),
        }}
        header={hasContent && listHeader}
        queuedItems={queuedItems}
        renderQueuedItem={(item) => <QueuedLeaveRow item={item} />}
        renderItem={(request) => <LeaveRow request={request} />}
        emptyState={
          <EmptyState
            {...LEAVE_APPEARANCE}
            title={t('leave.emptyTitle')}
            message={t(canApply ? 'leave.emptyMessage' : 'leave.emptyNoTypesMessage')}
          />
        }
      />
    </Screen>
  );
}
