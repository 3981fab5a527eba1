import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import { DateField } from '@/components/forms/DateField';
import { Card } from '@/components/layout/Card';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { api, type Holiday } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { OfficeField, toOfficeValues } from '../fields/OfficeField';
import { NameField } from '../fields/textFields';
import { YearStepper } from '../fields/YearStepper';
import { ActivationRow } from '../frames/ActivationRow';
import { NoRecordsState } from '../frames/NoRecordsState';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { RecordRow } from '../frames/RecordRow';
import { useRecordForm } from '../frames/useRecordForm';

export function HolidayListScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatPattern, formatWeekdayDate } = useDateFormatter();
  const year = Number(useLocalSearchParams<{ year?: string }>().year ?? getToday().slice(0, 4));
  const query = useCachedQuery(api.endpoints.listAllHolidays, { year });
  return (
    <RecordListScreen
      kind="holidays"
      query={{ ...query, data: query.data?.items }}
      header={<YearStepper year={year} onChange={(newYear) => router.setParams({ year: `${newYear}` })} />}
      emptyState={<NoRecordsState kind="holidays" />}
      getSectionTitle={({ date }) => formatPattern(date, 'MMMM')}
      renderItem={(holiday) => (
        <RecordRow
          kind="holidays"
          record={holiday}
          title={holiday.name}
          subtitle={joinDetails(formatWeekdayDate(holiday.date), holiday.officeName ?? t('common.allOffices'))}
        />
      )}
    />
  );
}

function HolidayForm({ record }: { record?: Holiday }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm({
    kind: 'holidays',
    recordId: record?.id,
    initialValues: { name: record?.name ?? '', date: record?.date ?? '', ...toOfficeValues(record) },
    toFields: ({ name, date, officeId }) => ({ name, date, officeId: officeId || null }),
    create: (body) => startMutation(api.endpoints.createHoliday, { body }),
    update: (id, body) => startMutation(api.endpoints.updateHoliday, { id, body }),
    conflictMessages: { name: t('admin.holidays.duplicate') },
    getListHref: ({ date }) => `/admin/holidays?year=${date.slice(0, 4)}`,
  });
  const { control } = recordForm.form;
  return (
    <RecordFormScreen recordForm={recordForm}>
      <NameField control={control} name="name" label={t('admin.fields.name')} />
      <DateField control={control} name="date" label={t('admin.fields.date')} />
      <OfficeField control={control} emptyLabel={t('common.allOffices')} />
      <Banner message={t('admin.holidays.recountHint')} />
      {record && (
        <Card>
          <ActivationRow kind="holidays" record={record} name={record.name} endpoint={api.endpoints.updateHoliday} />
        </Card>
      )}
    </RecordFormScreen>
  );
}

export function HolidayFormScreen(): ReactNode {
  return <RecordLoader kind="holidays" endpoint={api.endpoints.getHoliday} Form={HolidayForm} />;
}
