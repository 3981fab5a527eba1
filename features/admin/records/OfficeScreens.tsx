import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type Office } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { PositionFields, toPosition, toPositionValues } from '../fields/PositionFields';
import { getNextFieldProps, NameField, PhoneField } from '../fields/textFields';
import { ActivationRow } from '../frames/ActivationRow';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { RecordRow } from '../frames/RecordRow';
import { useListSearch } from '../frames/useListSearch';
import { useRecordForm } from '../frames/useRecordForm';
import { IssuePasswordsRow } from './IssuePasswordsRow';

export function OfficeListScreen(): ReactNode {
  const { search, searchField } = useListSearch();
  return (
    <RecordListScreen
      kind="offices"
      query={usePagedQuery(api.endpoints.listOffices, { search })}
      searchField={searchField}
      renderItem={(office) => (
        <RecordRow
          kind="offices"
          record={office}
          title={office.name}
          subtitle={joinDetails(office.district, office.phone)}
        />
      )}
    />
  );
}

function OfficeForm({ record }: { record?: Office }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm({
    kind: 'offices',
    recordId: record?.id,
    initialValues: {
      name: record?.name ?? '',
      district: record?.district ?? '',
      phone: record?.phone ?? '',
      ...toPositionValues(record),
    },
    toFields: ({ name, district, phone, lat, lng }) => ({
      name,
      district,
      phone: phone.trim() || null,
      ...toPosition({ lat, lng }),
    }),
    create: (body) => startMutation(api.endpoints.createOffice, { body }),
    update: (id, body) => startMutation(api.endpoints.updateOffice, { id, body }),
  });
  const { form } = recordForm;
  const { control } = form;
  return (
    <RecordFormScreen recordForm={recordForm}>
      <NameField
        control={control}
        name="name"
        label={t('admin.fields.name')}
        {...getNextFieldProps(form, 'district')}
      />
      <NameField
        control={control}
        name="district"
        label={t('admin.fields.district')}
        {...getNextFieldProps(form, 'phone')}
      />
      <PhoneField control={control} name="phone" hint={t('admin.offices.phoneHint')} />
      <PositionFields control={control} />
      {record && (
        <Card>
          <IssuePasswordsRow office={record} />
          <ActivationRow kind="offices" record={record} name={record.name} endpoint={api.endpoints.updateOffice} />
        </Card>
      )}
    </RecordFormScreen>
  );
}

export function OfficeFormScreen(): ReactNode {
  return <RecordLoader kind="offices" endpoint={api.endpoints.getOffice} Form={OfficeForm} />;
}
