import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type Checkpost } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { OfficeField, toOfficeValues } from '../fields/OfficeField';
import { PositionFields, toPosition, toPositionValues } from '../fields/PositionFields';
import { getNextFieldProps, NameField } from '../fields/textFields';
import { ActivationRow } from '../frames/ActivationRow';
import { NoRecordsState } from '../frames/NoRecordsState';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { RecordRow } from '../frames/RecordRow';
import { useListSearch } from '../frames/useListSearch';
import { useRecordForm } from '../frames/useRecordForm';

export function CheckpostListScreen(): ReactNode {
  const { search, searchField } = useListSearch();
  return (
    <RecordListScreen
      kind="checkposts"
      query={usePagedQuery(api.endpoints.listCheckposts, { search })}
      searchField={searchField}
      emptyState={<NoRecordsState kind="checkposts" />}
      renderItem={(checkpost) => (
        <RecordRow kind="checkposts" record={checkpost} title={checkpost.name} subtitle={checkpost.officeName} />
      )}
    />
  );
}

function CheckpostForm({ record }: { record?: Checkpost }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm({
    kind: 'checkposts',
    recordId: record?.id,
    initialValues: {
      name: record?.name ?? '',
      district: record?.district ?? '',
      ...toOfficeValues(record),
      ...toPositionValues(record),
    },
    toFields: ({ name, district, officeId, lat, lng }) => ({ name, district, officeId, ...toPosition({ lat, lng }) }),
    create: (body) => startMutation(api.endpoints.createCheckpost, { body }),
    update: (id, body) => startMutation(api.endpoints.updateCheckpost, { id, body }),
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
      <NameField control={control} name="district" label={t('admin.fields.district')} />
      <OfficeField control={control} />
      <PositionFields control={control} />
      {record && (
        <Card>
          <ActivationRow
            kind="checkposts"
            record={record}
            name={record.name}
            endpoint={api.endpoints.updateCheckpost}
          />
        </Card>
      )}
    </RecordFormScreen>
  );
}

export function CheckpostFormScreen(): ReactNode {
  return <RecordLoader kind="checkposts" endpoint={api.endpoints.getCheckpost} Form={CheckpostForm} />;
}
