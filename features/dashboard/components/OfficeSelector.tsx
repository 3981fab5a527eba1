import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Building4Line from 'react-native-remix-icon/src/icons/Building4Line';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';
import type { OfficeFilter } from '../openList';

const ALL_OFFICES = 'all';

interface OfficeSelectorProps {
  office: OfficeFilter;
  onChange(office: OfficeFilter): void;
}

export function OfficeSelector({ office, onChange }: OfficeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const offices = useCachedQuery(api.endpoints.listDashboardOffices, undefined).data?.items ?? [];

  function selectOffice(officeId: string): void {
    const selectedOffice = offices.find(({ id }) => id === officeId);
    onChange(selectedOffice ? { officeId, officeName: selectedOffice.name } : {});
  }

  const options = [{ id: ALL_OFFICES, name: t('common.allOffices') }, ...offices];
  return (
    <FilterMenu
      label={t('dashboard.office')}
      options={options.map(({ id, name }) => ({ value: id, label: name, icon: Building4Line }))}
      value={office.officeId ?? ALL_OFFICES}
      onChange={selectOffice}
    />
  );
}
