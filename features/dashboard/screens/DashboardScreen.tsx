import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import BarChartHorizontalLine from 'react-native-remix-icon/src/icons/BarChartHorizontalLine';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { IconButton } from '@/components/forms/IconButton';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { useScopeName } from '@/features/auth/useScopeName';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type DateRange } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { joinDetails } from '@/utils/text';
import { ExportSection } from '../components/ExportSection';
import { FigureTiles } from '../components/FigureTiles';
import { FilterBar } from '../components/FilterBar';
import { OfficeSelector } from '../components/OfficeSelector';
import { OpenGrievancesCard } from '../components/OpenGrievancesCard';
import { PeriodFilter } from '../components/PeriodFilter';
import { ReceivedGrievancesCard } from '../components/ReceivedGrievancesCard';
import { VerificationsCard } from '../components/VerificationsCard';
import type { OfficeFilter } from '../openList';
import { getPeriodRange, parsePeriod } from '../period';

/** The comparison opens the dashboard of one office with these. */
type DashboardParameters = OfficeFilter & Partial<DateRange> & { period?: string };

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasStatewideScope } = useProfile();
  const scopeName = useScopeName();
  const { getToday, formatTimeOrDate } = useDateFormatter();
  const clockOffsetMs = useAppSelector((state) => state.clock.offsetMs);
  const { officeId, officeName, ...periodParameters } = useLocalSearchParams<DashboardParameters>();
  const [period, setPeriod] = useState(parsePeriod(periodParameters));
  const [office, setOffice] = useState<OfficeFilter>(officeId ? { officeId, officeName } : {});
  const query = useCachedQuery(api.endpoints.getDashboard, {
    ...getPeriodRange(period, getToday()),
    officeId: office.officeId,
  });

  const time = query.fetchedAt && formatTimeOrDate(new Date(query.fetchedAt + clockOffsetMs).toISOString());
  const header = (
    <Header
      title={t('dashboard.title')}
      subtitle={joinDetails(office.officeName ?? scopeName, time ? t('dashboard.updatedAt', { time }) : undefined)}
      action={<IconButton icon={RefreshLine} label={t('dashboard.refresh')} color="onHeader" onPress={query.refetch} />}
    />
  );
  return (
    <Screen header={header}>
      <ScrollBody onRefresh={query.refetch}>
        <OfflineBanner />
        <PeriodFilter period={period} onChange={setPeriod} />
        {hasStatewideScope && (
          <FilterBar
            menu={<OfficeSelector office={office} onChange={setOffice} />}
            action={{
              icon: BarChartHorizontalLine,
              label: t('dashboard.compare'),
              onPress: () => router.push({ pathname: '/dashboard/offices', params: period }),
            }}
          />
        )}
        <LastUpdated query={query} isStaleOnly />
        <QueryView query={query}>
          {(dashboard) => (
            <>
              <OpenGrievancesCard dashboard={dashboard} office={office} />
              <FigureTiles dashboard={dashboard} office={office} />
              <VerificationsCard dashboard={dashboard} office={office} />
              <ReceivedGrievancesCard days={dashboard.grievancesByDay} office={office} />
              <ExportSection range={dashboard.range} officeId={office.officeId} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
