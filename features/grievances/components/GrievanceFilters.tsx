import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/forms/FilterChips';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column, Row } from '@/components/layout/Stack';
import { useHasPermission } from '@/features/auth/useProfile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type {
  GrievanceCategory,
  GrievanceCounts,
  GrievanceStatusFilter,
  GrievanceView,
} from '@/services/api/generated';
import { spacing } from '@/theme/dimensions';
import { getCategoryOptions } from '../appearances';

const VIEWS: GrievanceView[] = ['all', 'assigned', 'mine'];
const STATUS_FILTERS: GrievanceStatusFilter[] = [
  'Open',
  'Overdue',
  'Submitted',
  'Assigned',
  'InProgress',
  'Reopened',
  'Resolved',
  'Closed',
];

export interface GrievanceFilter {
  view: GrievanceView;
  status: GrievanceStatusFilter | 'all';
  category: GrievanceCategory | 'all';
}

interface GrievanceFiltersProps {
  filter: GrievanceFilter;
  counts: GrievanceCounts | undefined;
  onChange(filter: GrievanceFilter): void;
  /** Shown before the category menu. */
  children: ReactNode;
}

export function GrievanceFilters({ filter, counts, onChange, children }: GrievanceFiltersProps): ReactNode {
  const { t } = useTranslation();
  const isHandler = useHasPermission('grievances.handle');
  const isLargeText = useIsLargeText();
  // Only Home links to `Unassigned`, so its chip appears only while it applies.
  const statuses = filter.status === 'Unassigned' ? [filter.status, ...STATUS_FILTERS] : STATUS_FILTERS;
  const statusOptions = statuses.map((value) => ({
    value,
    label: t(`grievances.statuses.${value}`),
    count: counts && value in counts ? Number(counts[value as keyof GrievanceCounts]) : undefined,
  }));
  const allOption = { value: 'all' as const, label: t('common.all') };
  return (
    <Column gap="md">
      {isHandler && (
        <SegmentedControl
          label={t('grievances.view')}
          options={VIEWS.map((value) => ({ value, label: t(`grievances.views.${value}`) }))}
          value={filter.view}
          onChange={(view) => onChange({ ...filter, view })}
        />
      )}
      <FilterChips<GrievanceFilter['status']>
        label={t('grievances.status')}
        options={[allOption, ...statusOptions]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <Row gap="xxs" justify="space-between" isWrapping style={!isLargeText && { marginVertical: -spacing.sm }}>
        <Row>{children}</Row>
        <FilterMenu<GrievanceFilter['category']>
          label={t('grievances.category')}
          options={[{ value: 'all', label: t('grievances.allCategories') }, ...getCategoryOptions(t)]}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
      </Row>
    </Column>
  );
}
