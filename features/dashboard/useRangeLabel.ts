import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DateRange } from '@/services/api/generated';
import { describeRange } from './period';

export function useRangeLabel(range: DateRange): string {
  const { t } = useTranslation();
  return describeRange(range, { t, dates: useDateFormatter() });
}
