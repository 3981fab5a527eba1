import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState, NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Button } from '@/components/forms/Button';
import { SearchField } from '@/components/forms/SearchField';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useHasPermission } from '@/features/auth/useProfile';
import { useScopeName } from '@/features/auth/useScopeName';
import { useQueuedItems } from '@/features/outbox/useQueuedItems';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type GrievanceStatusFilter, type GrievanceView } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';
import { DateFilterNotice, type DateFilter } from '../components/DateFilterNotice';
import { GrievanceFilters, type GrievanceFilter } from '../components/GrievanceFilters';
import { GrievanceRow, QueuedGrievanceRow } from '../components/GrievanceRow';
import { grievanceKind } from '../outboxKinds';

/** Home and the dashboard open the list with these filters. */
type ListParameters = { status?: GrievanceStatusFilter; view?: GrievanceView; officeId?: string; officeName?: string };

export function GrievanceListScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const isHandler = useHasPermission('grievances.handle');
  const {
    status,
    view = 'all',
    officeId,
    officeName,
    from,
    to,
    resolvedFrom,
    resolvedTo,
  } = useLocalSearchParams<ListParameters & DateFilter>();
  const defaultStatus = isHandler && !from && !resolvedFrom ? 'Open' : 'all';
  const [filter, setFilter] = useState<GrievanceFilter>({ view, status: status ?? defaultStatus, category: 'all' });
  const [dateFilter, setDateFilter] = useState<DateFilter>({ from, to, resolvedFrom, resolvedTo });
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  const scope = {
    ...dateFilter,
    view: filter.view,
    officeId,
    category: filter.category === 'all' ? undefined : filter.category,
  };
  const counts = useCachedQuery(api.endpoints.getGrievanceCounts, scope);
  const grievances = usePagedQuery(api.endpoints.listGrievances, {
    ...scope,
    status: filter.status === 'all' ? undefined : filter.status,
    search: search || undefined,
  });
  const queuedItems = useQueuedItems(grievanceKind, grievances);
  const isBlank = counts.data?.hasAny === false && !grievances.data?.length;

  function changeSearch(text: string): void {
    // A search for a reference should also find a closed grievance.
    if (searchText === '' && filter.status === 'Open') setFilter({ ...filter, status: 'all' });
    setSearchText(text);
  }

  function renderEmptyState(): ReactNode {
    if (isBlank) return <EmptyState title={t('grievances.emptyTitle')} message={t('grievances.emptyMessage')} />;
    const isNarrowed = search !== '' || filter.category !== 'all' || Object.values(dateFilter).some(Boolean);
    if (filter.status !== 'Open' || isNarrowed) return <NoMatchesState />;
    return (
      <EmptyState
        {...STATUS_APPEARANCES.Resolved}
        title={t('grievances.noneOpenTitle')}
        message={t('grievances.noneOpenMessage')}
      />
    );
  }

  const header = (
    <Header
      title={t('grievances.title')}
      subtitle={isHandler ? (officeName ?? scopeName) : t('grievances.raisedByYou')}
    >
      {!isBlank && <SearchField label={t('grievances.search')} value={searchText} onChange={changeSearch} />}
    </Header>
  );
  const lastUpdated = <LastUpdated query={grievances} />;
  return (
    <Screen
      header={header}
      footer={<Button icon={AddLine} label={t('grievances.new')} onPress={() => router.push('/grievances/new')} />}
    >
      <PagedList
        query={grievances}
        header={
          <>
            <OfflineBanner message={t('grievances.offlineMessage')} />
            <DateFilterNotice filter={dateFilter} onClear={() => setDateFilter({})} />
            {isBlank ? (
              lastUpdated
            ) : (
              <GrievanceFilters filter={filter} counts={counts.data} onChange={setFilter}>
                {lastUpdated}
              </GrievanceFilters>
            )}
          </>
        }
        queuedItems={queuedItems}
        renderQueuedItem={(item) => <QueuedGrievanceRow item={item} />}
        renderItem={(grievance) => <GrievanceRow grievance={grievance} />}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
