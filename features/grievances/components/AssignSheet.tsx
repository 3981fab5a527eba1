import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import { Avatar } from '@/components/display/Avatar';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { ErrorBanner } from '@/components/feedback/Banner';
import { Spinner } from '@/components/feedback/Spinner';
import { SearchSheet } from '@/components/forms/SearchSheet';
import { useProfile } from '@/features/auth/useProfile';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ApiError } from '@/services/api/errors';
import { api, type Grievance, type Official } from '@/services/api/generated';
import type { RequestResult } from '@/store/requests';
import { joinDetails } from '@/utils/text';

interface AssignSheetProps {
  grievance: Grievance;
  onAssign(officialId: string): Promise<RequestResult<Grievance>>;
  onClose(): void;
}

export function AssignSheet({ grievance, onAssign, onClose }: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const [searchText, setSearchText] = useState('');
  const [error, setError] = useState<ApiError>();
  const [pendingOfficialId, setPendingOfficialId] = useState<string>();
  const officials = useCachedQuery(api.endpoints.listGrievanceAssignees, {
    id: grievance.id,
    search: useDebouncedValue(searchText.trim()) || undefined,
  });

  async function assignOfficial(officialId: string): Promise<void> {
    if (pendingOfficialId) return;
    if (officialId === grievance.assignedTo) return onClose();
    setPendingOfficialId(officialId);
    const result = await onAssign(officialId);
    setPendingOfficialId(undefined);
    setError(result.error);
    if (!result.error) onClose();
  }

  function renderMarker(officialId: string): ReactNode {
    if (officialId === pendingOfficialId) return <Spinner />;
    return officialId === grievance.assignedTo ? <Icon icon={CheckLine} color="primary" /> : undefined;
  }

  const renderOfficial = ({ id, fullName, employeeCode, officeName }: Official): ReactNode => (
    <ListRow
      key={id}
      title={id === profile.id ? t('common.nameAndYou', { name: fullName }) : fullName}
      subtitle={joinDetails(employeeCode, officeName)}
      leading={<Avatar name={fullName} />}
      trailing={renderMarker(id)}
      onPress={() => assignOfficial(id)}
    />
  );
  return (
    <SearchSheet
      title={t('grievances.assignTitle')}
      searchLabel={t('common.searchPeople')}
      search={searchText}
      onSearchChange={setSearchText}
      query={officials}
      renderItem={renderOfficial}
      onClose={onClose}
    >
      <ErrorBanner error={error} />
    </SearchSheet>
  );
}
