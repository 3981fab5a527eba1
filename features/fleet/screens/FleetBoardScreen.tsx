import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState, NoMatchesState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { FilterChips } from '@/components/forms/FilterChips';
import { IconButton } from '@/components/forms/IconButton';
import { SearchField } from '@/components/forms/SearchField';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { useScopeName } from '@/features/auth/useScopeName';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type Vehicle, type VehicleStatus } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { MODULE_APPEARANCE, VEHICLE_STATUSES } from '../appearances';
import { FleetMap } from '../board/FleetMap';
import { LiveBadge } from '../board/LiveBadge';
import { VehicleRow } from '../board/VehicleRow';
import { VehicleSheet } from '../board/VehicleSheet';
import { POSITION_INTERVAL_MS } from '../positionAge';

// The map draws the loaded rows, so one page should hold a whole office.
const PAGE_SIZE = 100;
const MIN_SEARCHABLE_COUNT = 15;

/** The socket carries positions only to a vehicle's own office, so a statewide board must fetch them. */
function usePositionRefresh(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => dispatch(api.util.invalidateTags(['Fleet'])), POSITION_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [dispatch]),
  );
}

export function FleetBoardScreen(): ReactNode {
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const [filter, setFilter] = useState<VehicleStatus | 'all'>('all');
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const { data: board, refetch: refetchBoard } = useCachedQuery(api.endpoints.getFleetBoard, undefined);
  const vehicles = usePagedQuery(api.endpoints.listVehicles, {
    limit: PAGE_SIZE,
    status: filter === 'all' ? undefined : filter,
    search: useDebouncedValue(searchText.trim()) || undefined,
  });
  usePositionRefresh();

  const openVehicle = useCallback(({ id, openBreakdown }: Vehicle) => {
    if (openBreakdown) router.push(`/breakdowns/${openBreakdown.id}`);
    else setSelectedId(id);
  }, []);

  const selectedVehicle = vehicles.data?.find(({ id }) => id === selectedId);
  const vehicleCount = Object.values(board?.counts ?? {}).reduce((total: number, count) => total + count, 0);
  const statusOptions = VEHICLE_STATUSES.map((value) => ({
    value,
    label: t(`fleet.vehicleStatus.${value}`),
    count: board?.counts[value],
  }));
  const header = (
    <Header
      title={t('fleet.board.title')}
      subtitle={scopeName}
      action={
        <Row gap="none">
          <LiveBadge />
          <IconButton
            icon={HistoryLine}
            color="onHeader"
            label={t('fleet.list.title')}
            onPress={() => router.push('/breakdowns')}
          />
        </Row>
      }
    >
      {vehicleCount >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('fleet.board.search')} value={searchText} onChange={setSearchText} />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={{ ...vehicles, refetch: () => Promise.all([vehicles.refetch(), refetchBoard()]) }}
        header={
          <Column gap="md">
            <OfflineBanner />
            <LastUpdated query={vehicles} isStaleOnly />
            {vehicleCount > 0 && (
              <FilterChips<typeof filter>
                label={t('common.filter')}
                options={[{ value: 'all', label: t('common.all'), count: vehicleCount }, ...statusOptions]}
                value={filter}
                onChange={setFilter}
              />
            )}
            <FleetMap vehicles={vehicles.data ?? []} landmarks={board?.landmarks ?? []} onSelect={openVehicle} />
            {vehicles.data?.length ? (
              <Section title={t('fleet.board.vehicles')} accessory={t('fleet.board.order')} />
            ) : null}
          </Column>
        }
        renderItem={(vehicle) => <VehicleRow vehicle={vehicle} onPress={openVehicle} />}
        emptyState={
          vehicleCount > 0 ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              {...MODULE_APPEARANCE}
              title={t('fleet.board.emptyTitle')}
              message={t('fleet.board.emptyMessage')}
            />
          )
        }
      />
      {selectedVehicle && <VehicleSheet vehicle={selectedVehicle} onClose={() => setSelectedId(undefined)} />}
    </Screen>
  );
}
