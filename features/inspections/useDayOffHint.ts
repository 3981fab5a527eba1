import { skipToken } from '@reduxjs/toolkit/query';
import { isSunday } from 'date-fns/isSunday';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { getYear } from '@domain/leave';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';

/** Returns a note when `date` is a holiday or a Sunday. An inspection may still take place then. */
export function useDayOffHint(date: string): string | undefined {
  const { t } = useTranslation();
  const holidays = useCachedQuery(api.endpoints.listHolidays, date ? { year: getYear(date) } : skipToken);
  const holiday = holidays.data?.items.find((candidate) => candidate.date === date);
  if (holiday) return t('inspections.holidayHint', { name: holiday.name });
  return isSunday(parseISO(date)) ? t('inspections.sundayHint') : undefined;
}
