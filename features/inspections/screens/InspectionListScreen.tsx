import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState, NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Button } from '@/components/forms/Button';
import { FilterChips } from '@/components/forms/FilterChips';
import { SearchField } from '@/components/forms/SearchField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { TextButton } from '@/components/forms/TextButton';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { useScopeName } from '@/features/auth/useScopeName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { InspectionStatusFilter, InspectionView } from '@/services/api/generated';
import { InspectionRow, QueuedInspectionRow } from '../components/InspectionRow';
import { useInspectionList } from '../useInspectionList';

const STATUS_FILTERS = ['Scheduled', 'Overdue', 'Completed', 'Cancelled', 'all'] as const;

/** Home and the dashboard open the list with these filters. */
type ListParameters = { view?: InspectionView; status?: InspectionStatusFilter } & Partial<
  Record<'from' | 'to' | 'officeId' | 'officeName', string>
>;

export function InspectionListScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const { formatDateRange } = useDateFormatter();
  const { officeId, officeName, from, to, ...parameters } = useLocalSearchParams<ListParameters>();
  const [view, setView] = useState(parameters.view ?? 'mine');
  const [status, setStatus] = useState<InspectionStatusFilter | 'all'>(parameters.status ?? 'Scheduled');
  const [range, setRange] = useState(from && to ? { from, to } : undefined);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const { query, queuedRows } = useInspectionList({
    ...range,
    view,
    status: status === 'all' ? undefined : status,
    officeId,
    search,
  });

  const header = (
    <Header title={t('inspections.title')} subtitle={officeName ?? scopeName}>
      <SearchField label={t('inspections.search')} value={searchText} onChange={setSearchText} />
    </Header>
  );
  const filters = (
    <Column>
      <OfflineBanner message={t('inspections.offlineMessage')} />
      <SegmentedControl<InspectionView>
        label={t('inspections.view')}
        options={[
          { value: 'mine', label: t('inspections.mine') },
          { value: 'all', label: t('inspections.everyone') },
        ]}
        value={view}
        onChange={setView}
      />
      <FilterChips<typeof status>
        label={t('inspections.status')}
        options={STATUS_FILTERS.map((value) => ({
          value,
          label: value === 'all' ? t('common.all') : t(`inspections.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <Row justify="space-between" isWrapping>
        <LastUpdated query={query} />
        {range && (
          <TextButton
            icon={CloseLine}
            label={formatDateRange(range.from, range.to)}
            onPress={() => setRange(undefined)}
          />
        )}
      </Row>
    </Column>
  );
  return (
    <Screen
      header={header}
      footer={<Button icon={AddLine} label={t('inspections.new')} onPress={() => router.push('/inspections/new')} />}
    >
      <PagedList
        query={query}
        header={filters}
        queuedItems={queuedRows}
        renderQueuedItem={(row) => <QueuedInspectionRow row={row} />}
        renderItem={(inspection) => <InspectionRow inspection={inspection} />}
        emptyState={
          search || range ? (
            <NoMatchesState />
          ) : (
            <EmptyState title={t(`inspections.emptyTitles.${status}`)} message={t('inspections.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
