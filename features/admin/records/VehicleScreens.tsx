import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '@domain/limits';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type AdminVehicle } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { OfficeField, toOfficeValues } from '../fields/OfficeField';
import { NameField } from '../fields/textFields';
import { ActivationRow } from '../frames/ActivationRow';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { RecordRow } from '../frames/RecordRow';
import { useListSearch } from '../frames/useListSearch';
import { useRecordForm } from '../frames/useRecordForm';

export function VehicleListScreen(): ReactNode {
  const { t } = useTranslation();
  const { search, searchField } = useListSearch();
  return (
    <RecordListScreen
      kind="vehicles"
      query={usePagedQuery(api.endpoints.listAdminVehicles, { search })}
      searchField={searchField}
      renderItem={(vehicle) => (
        <RecordRow
          kind="vehicles"
          record={vehicle}
          title={vehicle.regNo}
          subtitle={`${joinDetails(vehicle.type, vehicle.driverName ?? t('admin.vehicles.noDriver'))}\n${vehicle.officeName}`}
        />
      )}
    />
  );
}

function VehicleForm({ record }: { record?: AdminVehicle }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm({
    kind: 'vehicles',
    recordId: record?.id,
    initialValues: { regNo: record?.regNo ?? '', type: record?.type ?? '', ...toOfficeValues(record) },
    toFields: ({ regNo, type, officeId }) => ({ regNo, type, officeId }),
    create: (body) => startMutation(api.endpoints.createVehicle, { body }),
    update: (id, body) => startMutation(api.endpoints.updateVehicle, { id, body }),
  });
  const { control } = recordForm.form;
  return (
    <RecordFormScreen recordForm={recordForm} subtitle={record?.driverName ?? undefined}>
      <NameField
        control={control}
        name="regNo"
        label={t('admin.fields.regNo')}
        limit={CODE_LENGTH}
        autoCapitalize="characters"
      />
      <NameField
        control={control}
        name="type"
        label={t('admin.fields.type')}
        placeholder={t('admin.vehicles.typePlaceholder')}
      />
      <OfficeField control={control} />
      <Banner message={t('admin.vehicles.driverHint')} />
      {record && (
        <Card>
          <ActivationRow kind="vehicles" record={record} name={record.regNo} endpoint={api.endpoints.updateVehicle} />
        </Card>
      )}
    </RecordFormScreen>
  );
}

export function VehicleFormScreen(): ReactNode {
  return <RecordLoader kind="vehicles" endpoint={api.endpoints.getAdminVehicle} Form={VehicleForm} />;
}
