import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Verification } from '@/services/api/generated';

/** Returns a function that gives the heading under which a list shows a verification. */
export function useDayTitle(): (verification: Verification) => string {
  const { t } = useTranslation();
  const { countDaysSince, formatDate, toDate } = useDateFormatter();
  return ({ at }) => (countDaysSince(at) === 0 ? t('common.today') : formatDate(toDate(at)));
}
