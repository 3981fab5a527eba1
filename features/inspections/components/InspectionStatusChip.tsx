import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/display/StatusChip';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { InspectionSummary } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';
import { getDisplayedStatus } from '../presentation';

export function InspectionStatusChip({ inspection }: { inspection: InspectionSummary }): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayedStatus(inspection, useDateFormatter().getToday());
  return <StatusChip label={t(`inspections.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
