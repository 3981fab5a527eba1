import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Calendar2Line from 'react-native-remix-icon/src/icons/Calendar2Line';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { IconText } from '@/components/display/IconText';
import { IconButton } from '@/components/forms/IconButton';
import { Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { spacing } from '@/theme/dimensions';

/** The dashboard links to the grievances that were received, or resolved, between two dates. */
export type DateFilter = { from?: string; to?: string; resolvedFrom?: string; resolvedTo?: string };

export function DateFilterNotice({ filter, onClear }: { filter: DateFilter; onClear(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter();
  const { resolvedFrom, resolvedTo, from = resolvedFrom, to = resolvedTo } = filter;
  if (!from || !to) return null;
  return (
    <Row justify="space-between" style={{ marginVertical: -spacing.sm }}>
      <IconText icon={Calendar2Line} color="textPrimary" weight="semibold">
        {t(filter.from ? 'grievances.receivedIn' : 'grievances.resolvedIn', { range: formatDateRange(from, to) })}
      </IconText>
      <IconButton icon={CloseLine} size="control" color="primary" label={t('grievances.anyDate')} onPress={onClear} />
    </Row>
  );
}
