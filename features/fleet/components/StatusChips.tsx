import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/display/StatusChip';
import type { BreakdownSummary, OpenBreakdown, VehicleStatus } from '@/services/api/generated';
import { BREAKDOWN_APPEARANCES, VEHICLE_APPEARANCES } from '../appearances';

/** Says how far the help for an open report has come. */
export function describeProgress(t: TFunction, { status, etaNote }: OpenBreakdown): string {
  if (status === 'Dispatched') return t('fleet.progress.dispatched', { etaNote });
  return t(status === 'Acknowledged' ? 'fleet.progress.acknowledged' : 'fleet.progress.reported');
}

export function isWithdrawn({ status, resolvedAt }: BreakdownSummary): boolean {
  return status === 'Closed' && resolvedAt === null;
}

export function VehicleStatusChip({ status }: { status: VehicleStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`fleet.vehicleStatus.${status}`)} {...VEHICLE_APPEARANCES[status]} />;
}

export function BreakdownStatusChip({ breakdown: { status } }: { breakdown: BreakdownSummary }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`fleet.breakdownStatus.${status}`)} {...BREAKDOWN_APPEARANCES[status]} />;
}
