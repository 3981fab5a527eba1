import type { OfficeFigures } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

const NO_VALUE = '—';

export function formatDays(dayCount: number | null): string {
  return dayCount === null ? NO_VALUE : dayCount.toFixed(1);
}

export function formatPercentage(rate: number | null): string {
  return rate === null ? NO_VALUE : `${rate}%`;
}

export const MEASURES = [
  'openGrievanceCount',
  'overdueGrievanceCount',
  'averageResolutionDays',
  'complianceRate',
  'invalidVerificationCount',
] as const;

export type Measure = (typeof MEASURES)[number];

export function formatMeasure(office: OfficeFigures, measure: Measure): string {
  if (measure === 'averageResolutionDays') return formatDays(office[measure]);
  return measure === 'complianceRate' ? formatPercentage(office[measure]) : formatCount(office[measure]);
}

/** Offices without a value come last in either direction. Ties keep the order of `offices`. */
export function sortOffices(offices: OfficeFigures[], measure: Measure, isAscending: boolean): OfficeFigures[] {
  const direction = isAscending ? 1 : -1;
  const measuredOffices = offices
    .filter((office) => office[measure] !== null)
    .sort((first, second) => direction * (Number(first[measure]) - Number(second[measure])));
  return [...measuredOffices, ...offices.filter((office) => office[measure] === null)];
}
