import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type ApprovalView } from '@/services/api/generated';
import { APPROVALS_APPEARANCE } from '../appearances';
import { ApprovalCard } from '../components/ApprovalCard';
import { useTapThrottle } from '../useTapThrottle';

const VIEWS: ApprovalView[] = ['pending', 'decided'];

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<ApprovalView>('pending');
  const requests = usePagedQuery(api.endpoints.listLeaveApprovals, { view });
  // An approved card leaves the list, so the second tap of a double tap can land on the next request's button.
  const acceptTap = useTapThrottle();
  const pendingCount = useCachedQuery(api.endpoints.getHomeSummary, undefined).data?.approvals?.pendingCount;

  const subtitle = pendingCount ? t('approvals.pendingFromStaff', { pendingCount }) : t('approvals.tileHint');
  const header = (
    <Header title={t('approvals.title')} subtitle={subtitle}>
      <SegmentedControl<ApprovalView>
        background="header"
        label={t('common.filter')}
        options={VIEWS.map((value) => ({ value, label: t(`approvals.${value}.label`) }))}
        value={view}
        onChange={setView}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <PagedList
        key={view}
        variant="cards"
        query={requests}
        header={
          <>
            <OfflineBanner message={t('approvals.offlineMessage')} />
            <LastUpdated query={requests} />
          </>
        }
        renderItem={(request) => <ApprovalCard request={request} acceptTap={acceptTap} />}
        emptyState={
          <EmptyState
            {...APPROVALS_APPEARANCE}
            title={t(`approvals.${view}.emptyTitle`)}
            message={t(`approvals.${view}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
