import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SortAsc from 'react-native-remix-icon/src/icons/SortAsc';
import SortDesc from 'react-native-remix-icon/src/icons/SortDesc';
import { Text } from '@/components/display/Text';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type DateRange, type OfficeComparison, type OfficeFigures } from '@/services/api/generated';
import { FilterBar } from '../components/FilterBar';
import { OfficeRow } from '../components/OfficeRow';
import { PeriodFilter } from '../components/PeriodFilter';
import { MEASURES, sortOffices, type Measure } from '../figures';
import { getPeriodRange, parsePeriod } from '../period';
import { useRangeLabel } from '../useRangeLabel';

function RangeNote({ comparison }: { comparison: OfficeComparison }): ReactNode {
  const { t } = useTranslation();
  const range = useRangeLabel(comparison.range);
  const verificationRange = useRangeLabel(comparison.verificationRange);
  return (
    <Text variant="bodySmall" color="textTertiary">
      {t('dashboard.comparisonNote', { range, verificationRange })}
    </Text>
  );
}

export function OfficeComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useDateFormatter();
  const parameters = useLocalSearchParams<Partial<DateRange> & { period?: string }>();
  const [period, setPeriod] = useState(parsePeriod(parameters));
  const [sort, setSort] = useState({ measure: 'openGrievanceCount' as Measure, isAscending: false });
  const query = useCachedQuery(api.endpoints.getOfficeComparison, { ...getPeriodRange(period, getToday()) });
  const maxValue = Math.max(0, ...(query.data?.offices ?? []).map((office) => office[sort.measure] ?? 0));

  function openOffice({ id, name }: OfficeFigures): void {
    router.push({ pathname: '/dashboard', params: { ...period, officeId: id, officeName: name } });
  }

  const sortMenu = (
    <FilterMenu
      label={t('dashboard.sortBy')}
      options={MEASURES.map((value) => ({ value, label: t(`dashboard.measures.${value}.name`) }))}
      value={sort.measure}
      // The office that needs attention comes first, which for compliance is the lowest.
      onChange={(measure) => setSort({ measure, isAscending: measure === 'complianceRate' })}
    />
  );
  return (
    <Screen header={<Header title={t('dashboard.compareOffices')} subtitle={t('common.allOffices')} />}>
      <ScrollBody onRefresh={query.refetch}>
        <OfflineBanner />
        <PeriodFilter period={period} onChange={setPeriod} />
        <FilterBar
          menu={sortMenu}
          action={{
            icon: sort.isAscending ? SortAsc : SortDesc,
            label: t(sort.isAscending ? 'dashboard.lowestFirst' : 'dashboard.highestFirst'),
            onPress: () => setSort({ ...sort, isAscending: !sort.isAscending }),
          }}
        />
        <QueryView query={query}>
          {(comparison) => (
            <>
              <RangeNote comparison={comparison} />
              <Card>
                {sortOffices(comparison.offices, sort.measure, sort.isAscending).map((office) => (
                  <OfficeRow
                    key={office.id}
                    office={office}
                    sortMeasure={sort.measure}
                    maxValue={maxValue}
                    onPress={() => openOffice(office)}
                  />
                ))}
              </Card>
            </>
          )}
        </QueryView>
        <LastUpdated query={query} />
      </ScrollBody>
    </Screen>
  );
}
