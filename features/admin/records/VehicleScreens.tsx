import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Steering2Line from 'react-native-remix-icon/src/icons/Steering2Line';
import { CODE_LENGTH } from '@domain/limits';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { DestinationRow } from '@/features/modules/DestinationRow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type AdminVehicle } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { OfficeField, toOfficeValues } from '../fields/OfficeField';
import { getNextFieldProps, NameField } from '../fields/textFields';
import { ActivationRow } from '../frames/ActivationRow';
import { NoRecordsState } from '../frames/NoRecordsState';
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
      emptyState={<NoRecordsState kind="vehicles" />}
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

/** A vehicle is given to a driver in the user form, so the row leads there. */
function DriverRow({ vehicle: { driverId, driverName } }: { vehicle: AdminVehicle }): ReactNode {
  const { t } = useTranslation();
  return (
    <DestinationRow
      destination={{
        icon: Steering2Line,
        tone: 'primary',
        title: driverName ?? t('admin.vehicles.noDriver'),
        subtitle: t(driverId ? 'roles.driver' : 'admin.vehicles.assignHint'),
        href: driverId ? `/admin/users/${driverId}` : '/admin/users?role=driver',
      }}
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
  const { form } = recordForm;
  const { control } = form;
  return (
    <RecordFormScreen recordForm={recordForm}>
      <NameField
        control={control}
        name="regNo"
        label={t('admin.fields.regNo')}
        limit={CODE_LENGTH}
        autoCapitalize="characters"
        {...getNextFieldProps(form, 'type')}
      />
      <NameField
        control={control}
        name="type"
        label={t('admin.fields.type')}
        placeholder={t('admin.vehicles.typePlaceholder')}
      />
      <OfficeField control={control} />
      {record ? (
        <Card>
          {record.active && <DriverRow vehicle={record} />}
          <ActivationRow kind="vehicles" record={record} name={record.regNo} endpoint={api.endpoints.updateVehicle} />
        </Card>
      ) : (
        <Banner message={t('admin.vehicles.driverHint')} />
      )}
    </RecordFormScreen>
  );
}

export function VehicleFormScreen(): ReactNode {
  return <RecordLoader kind="vehicles" endpoint={api.endpoints.getAdminVehicle} Form={VehicleForm} />;
}
