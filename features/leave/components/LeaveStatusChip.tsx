import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/display/StatusChip';
import type { LeaveStatus } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';

export function LeaveStatusChip({ status }: { status: LeaveStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`leave.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
