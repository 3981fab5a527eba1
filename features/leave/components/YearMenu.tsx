import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '@domain/leave';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { LEAVE_APPEARANCE } from '../appearances';

const YEAR_OFFSETS = [1, 0, -1, -2, -3];

export function YearMenu({ year, onChange }: { year: number; onChange(year: number): void }): ReactNode {
  const { t } = useTranslation();
  const currentYear = getYear(useDateFormatter().getToday());
  const options = YEAR_OFFSETS.map((offset) => String(currentYear + offset)).map((value) => ({
    value,
    label: value,
    icon: LEAVE_APPEARANCE.icon,
  }));
  return (
    <FilterMenu
      label={t('leave.year')}
      options={options}
      value={String(year)}
      onChange={(value) => onChange(Number(value))}
    />
  );
}
