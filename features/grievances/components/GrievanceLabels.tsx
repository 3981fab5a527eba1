import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import { IconText } from '@/components/display/IconText';
import { StatusChip } from '@/components/display/StatusChip';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { GrievanceStatus } from '@/services/api/generated';
import { OVERDUE_APPEARANCE, STATUS_APPEARANCES } from '../appearances';

export function GrievanceStatusChip({ status }: { status: GrievanceStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`grievances.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function OverdueLabel({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation();
  const dayCount = useDateFormatter().countDaysSince(dueAt);
  return (
    <IconText icon={OVERDUE_APPEARANCE.icon} color="danger" weight="semibold">
      {dayCount > 0 ? t('grievances.overdueDays', { count: dayCount }) : t('grievances.statuses.Overdue')}
    </IconText>
  );
}

export function ConfidentialLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconText icon={EyeOffLine} color="accent" weight="medium">
      {t('grievances.confidential')}
    </IconText>
  );
}
