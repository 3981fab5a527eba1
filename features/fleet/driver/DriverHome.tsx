import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { Card } from '@/components/layout/Card';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useProfile } from '@/features/auth/useProfile';
import { useMarkRead } from '@/features/live-updates/useMarkRead';
import { DestinationRow } from '@/features/modules/DestinationRow';
import { useQueuedItems } from '@/features/outbox/useQueuedItems';
import { useSyncSummary } from '@/features/outbox/useSyncSummary';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';
import { VEHICLE_APPEARANCES } from '../appearances';
import { BreakdownRow, QueuedBreakdownRow } from '../components/BreakdownRow';
import { UnsentReportNotice } from '../components/UnsentReport';
import { breakdownKind } from '../outboxKinds';
import { useOwnVehicle } from '../useOwnVehicle';
import { EmergencyButton } from './EmergencyButton';
import { NoVehicleState } from './NoVehicleState';
import { VehicleCard } from './VehicleCard';

const RECENT_REPORT_COUNT = 3;

function ReportButton({ activeReportId }: { activeReportId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return activeReportId ? (
    <Button label={t('fleet.driver.viewReport')} onPress={() => router.push(`/breakdowns/${activeReportId}`)} />
  ) : (
    <EmergencyButton
      title={t('fleet.report.title')}
      subtitle={t('fleet.driver.reportHint')}
      onPress={() => router.push('/breakdowns/new')}
    />
  );
}

interface DriverHomeProps {
  header: ReactNode;
  /** False where `header` already says "My vehicle". */
  hasVehicleHeading?: boolean;
}

/** Home itself for a driver-only account, and the My vehicle screen for a driver with more roles. */
export function DriverHome({ header, hasVehicleHeading = true }: DriverHomeProps): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useProfile();
  const profile = useCachedQuery(api.endpoints.getProfile, undefined);
  const vehicle = useOwnVehicle();
  const reports = useCachedQuery(api.endpoints.listBreakdowns, { view: 'mine', limit: RECENT_REPORT_COUNT });
  const queuedReports = useQueuedItems(breakdownKind, { data: reports.data?.items, fetchedAt: reports.fetchedAt });
  const syncSummary = useSyncSummary();
  useMarkRead(vehicle.data);

  const recentReports = reports.data?.items ?? [];
  const unsentReports = queuedReports.filter(({ status }) => status !== 'sent');
  const pendingReport = queuedReports.find(({ status }) => status !== 'refused');
  const activeReportId = pendingReport?.id ?? vehicle.data?.openBreakdown?.id;
  const isClear = vehicle.data !== undefined && !activeReportId && queuedReports.length === 0;
  const vehicleCard = (
    <QueryView query={vehicle}>{(data) => <VehicleCard vehicle={data} onChange={vehicle.setData} />}</QueryView>
  );
  return (
    <Screen header={header} footer={vehicleId && <ReportButton activeReportId={activeReportId} />}>
      <ScrollBody gap="lg" onRefresh={() => Promise.all([profile.refetch(), vehicle.refetch(), reports.refetch()])}>
        {unsentReports[0] ? <UnsentReportNotice item={unsentReports[0]} /> : <OfflineBanner />}
        <LastUpdated query={vehicle} isStaleOnly />
        {!vehicleId && <NoVehicleState />}
        {vehicleId &&
          (hasVehicleHeading ? <Section title={t('fleet.driver.title')}>{vehicleCard}</Section> : vehicleCard)}
        {(isClear || queuedReports.length + recentReports.length > 0) && (
          <Section title={t('fleet.driver.reports')}>
            <Card>
              {isClear && (
                <ListRow
                  leading={<IconBadge {...VEHICLE_APPEARANCES.Available} />}
                  title={t('fleet.driver.noOpenReport')}
                  subtitle={vehicle.data?.status === 'UnderRepair' ? undefined : t('fleet.driver.ready')}
                />
              )}
              {queuedReports.map((item) => (
                <QueuedBreakdownRow key={item.id} item={item} />
              ))}
              {recentReports.map((report) => (
                <BreakdownRow key={report.id} breakdown={report} />
              ))}
              {reports.data?.nextCursor && (
                <TextButton label={t('fleet.driver.allReports')} onPress={() => router.push('/breakdowns?view=mine')} />
              )}
            </Card>
          </Section>
        )}
        {syncSummary.itemCount > unsentReports.length && (
          <Card>
            <DestinationRow destination={syncSummary} />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
