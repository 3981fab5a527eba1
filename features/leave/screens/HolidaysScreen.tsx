import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getYear } from '@domain/leave';
import { ListRow } from '@/components/display/ListRow';
import { StatusChip } from '@/components/display/StatusChip';
import { OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type Holiday } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { HOLIDAY_APPEARANCE } from '../appearances';
import { DateBadge } from '../components/DateBadge';
import { YearMenu } from '../components/YearMenu';

function HolidayRow({ holiday: { date, name, officeId } }: { holiday: Holiday }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate, getToday } = useDateFormatter();
  return (
    <ListRow
      leading={<DateBadge date={date} />}
      title={name}
      subtitle={joinDetails(formatWeekdayDate(date), officeId && t('holidays.officeOnly'))}
      trailing={date === getToday() && <StatusChip {...HOLIDAY_APPEARANCE} label={t('common.today')} />}
    />
  );
}

export function HolidaysScreen(): ReactNode {
  const { t } = useTranslation();
  const { officeName } = useProfile();
  const today = useDateFormatter().getToday();
  const [year, setYear] = useState(Number(useLocalSearchParams<{ year?: string }>().year) || getYear(today));
  const holidays = useCachedQuery(api.endpoints.listHolidays, { year });
  return (
    <Screen header={<Header title={t('holidays.title')} subtitle={officeName} />}>
      <PagedList
        query={{ ...holidays, data: holidays.data?.items }}
        header={
          <>
            <OfflineBanner />
            <Row justify="space-between" isWrapping>
              <YearMenu year={year} onChange={setYear} />
              <LastUpdated query={holidays} />
            </Row>
          </>
        }
        getSectionTitle={({ date }) => t(date < today ? 'holidays.past' : 'holidays.upcoming')}
        renderItem={(holiday) => <HolidayRow holiday={holiday} />}
        emptyState={
          <EmptyState
            {...HOLIDAY_APPEARANCE}
            title={t('holidays.emptyTitle', { year })}
            message={t('holidays.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
