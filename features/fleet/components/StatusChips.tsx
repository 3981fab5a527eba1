import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/display/StatusChip';
import type { BreakdownSummary, VehicleStatus } from '@/services/api/generated';
import { BREAKDOWN_APPEARANCES, VEHICLE_APPEARANCES } from '../appearances';
import { describeStatus } from '../progress';

export function VehicleStatusChip({ status }: { status: VehicleStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`fleet.vehicleStatus.${status}`)} {...VEHICLE_APPEARANCES[status]} />;
}

export function BreakdownStatusChip({ breakdown }: { breakdown: BreakdownSummary }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={describeStatus(t, breakdown)} {...BREAKDOWN_APPEARANCES[breakdown.status]} />;
}
