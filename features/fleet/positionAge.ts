import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormatter } from '@/hooks/useDateFormatter';

export const POSITION_INTERVAL_MS = 2 * MINUTE_MS;
const STALE_AGE_MS = 15 * MINUTE_MS;

export interface PositionAge {
  text: string;
  isStale: boolean;
}

function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs < MINUTE_MS) return t('fleet.age.now');
  if (ageMs < HOUR_MS) return t('fleet.age.minutes', { amount: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('fleet.age.hours', { amount: Math.floor(ageMs / HOUR_MS) });
  return t('fleet.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** Returns a function that gives the age of an instant, and renders again as the ages grow. */
export function usePositionAge(): (instant: string) => PositionAge {
  const { t } = useTranslation();
  const { getNow } = useDateFormatter();
  useCurrentTime(30 * SECOND_MS);
  return (instant) => {
    const ageMs = Date.parse(getNow()) - Date.parse(instant);
    return { text: formatAge(t, ageMs), isStale: ageMs > STALE_AGE_MS };
  };
}
