import { addDays } from '@domain/time';
import type { DateRange } from '@/services/api/generated';
import type { TextContext } from '../modules/types';

export const PRESETS = ['today', 'last7Days', 'last30Days'] as const;

export type Preset = (typeof PRESETS)[number];

/** Also used as route parameters, which carry the period between the dashboard's screens. */
export type Period = { period: Preset | 'default' } | ({ period: 'custom' } & DateRange);

/** The server chooses the range of each figure. */
export const DEFAULT_PERIOD: Period = { period: 'default' };

const PRESET_DAY_COUNTS = { today: 1, last7Days: 7, last30Days: 30 };

export function parsePeriod({ period, from, to }: { period?: string } & Partial<DateRange>): Period {
  if (from && to) return { period: 'custom', from, to };
  return { period: PRESETS.find((preset) => preset === period) ?? 'default' };
}

export function getPeriodRange(period: Period, today: string): DateRange | undefined {
  if (period.period === 'default') return undefined;
  if (period.period === 'custom') return { from: period.from, to: period.to };
  return { from: addDays(today, 1 - PRESET_DAY_COUNTS[period.period]), to: today };
}

/** Names the range that a response covers, so that figures cached yesterday are not labelled as today's. */
export function describeRange({ from, to }: DateRange, { t, dates }: TextContext): string {
  const today = dates.getToday();
  if (to !== today) return dates.formatDateRange(from, to);
  if (from === today) return t('common.today');
  if (from === addDays(today, 1 - PRESET_DAY_COUNTS.last7Days)) return t('dashboard.ranges.last7Days');
  if (from === addDays(today, 1 - PRESET_DAY_COUNTS.last30Days)) return t('dashboard.ranges.last30Days');
  return from === `${today.slice(0, 8)}01` ? t('dashboard.ranges.thisMonth') : dates.formatDateRange(from, to);
}
