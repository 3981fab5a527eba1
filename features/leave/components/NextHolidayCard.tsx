import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '@domain/leave';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Card } from '@/components/layout/Card';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { HOLIDAY_APPEARANCE } from '../appearances';
import { useYearlyItems } from '../useYearlyItems';

export function NextHolidayCard(): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatWeekdayDate } = useDateFormatter();
  const today = getToday();
  const holidays = useYearlyItems(api.endpoints.listHolidays, [getYear(today), getYear(today) + 1]);
  const holiday = holidays?.find(({ date }) => date >= today);
  return (
    <Card>
      <ListRow
        leading={<Icon icon={HOLIDAY_APPEARANCE.icon} size="row" color={HOLIDAY_APPEARANCE.tone} />}
        title={holiday?.name ?? t('holidays.title')}
        subtitle={holiday && joinDetails(t('holidays.next'), formatWeekdayDate(holiday.date))}
        onPress={() => router.push({ pathname: '/leave/holidays', params: { year: getYear(holiday?.date ?? today) } })}
      />
    </Card>
  );
}
