import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { FilterChips } from '@/components/forms/FilterChips';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useHasPermission } from '@/features/auth/useProfile';
import { useScopeName } from '@/features/auth/useScopeName';
import { useQueuedItems } from '@/features/outbox/useQueuedItems';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api } from '@/services/api/generated';
import { VEHICLE_APPEARANCES } from '../appearances';
import { BreakdownRow, QueuedBreakdownRow } from '../components/BreakdownRow';
import { breakdownKind } from '../outboxKinds';

const FILTERS = ['all', 'Open', 'Resolved', 'Closed'] as const;

/** Home, the fleet board and the dashboard open the list with these filters. */
type ListParameters = {
  status?: string;
  view?: 'mine';
  officeId?: string;
  officeName?: string;
  vehicleId?: string;
  regNo?: string;
};

export function BreakdownListScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, view, officeId, officeName, vehicleId, regNo } = useLocalSearchParams<ListParameters>();
  const isOwnList = !useHasPermission('fleet.manage') || view === 'mine';
  const scopeName = useScopeName();
  const [filter, setFilter] = useState(FILTERS.find((value) => value === status) ?? 'all');
  const breakdowns = usePagedQuery(api.endpoints.listBreakdowns, {
    view,
    officeId,
    vehicleId,
    status: filter === 'all' ? undefined : filter,
  });
  const queuedItems = useQueuedItems(breakdownKind, breakdowns);
  const subtitle = isOwnList ? t('fleet.driver.reports') : (regNo ?? officeName ?? scopeName);
  return (
    <Screen header={<Header title={t('fleet.list.title')} subtitle={subtitle} />}>
      <PagedList
        query={breakdowns}
        header={
          <>
            <OfflineBanner />
            <FilterChips<typeof filter>
              label={t('common.filter')}
              options={FILTERS.map((value) => ({ value, label: t(`fleet.list.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            <LastUpdated query={breakdowns} />
          </>
        }
        queuedItems={isOwnList ? queuedItems : []}
        renderQueuedItem={(item) => <QueuedBreakdownRow item={item} />}
        renderItem={(breakdown) => <BreakdownRow breakdown={breakdown} />}
        emptyState={
          <EmptyState
            {...VEHICLE_APPEARANCES.Available}
            title={t(filter === 'Open' ? 'fleet.list.noneOpenTitle' : 'fleet.list.emptyTitle')}
            message={t('fleet.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
