import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxCircleLine from 'react-native-remix-icon/src/icons/CheckboxCircleLine';
import { Avatar } from '@/components/display/Avatar';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FilterChips } from '@/components/forms/FilterChips';
import { FilterMenu } from '@/components/forms/FilterMenu';
import { Row } from '@/components/layout/Stack';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type ListUsersApiArg, type Role } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { LookupFilter } from '../fields/LookupFilter';
import { OFFICE_LOOKUP, type LookupOption } from '../fields/lookups';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordRow } from '../frames/RecordRow';
import { useListSearch } from '../frames/useListSearch';
import { MissingPartNotice } from './MissingPartNotice';
import { ROLES } from './roles';

const FILTER_BY_STATUS = {
  all: {},
  active: { active: true },
  inactive: { active: false },
  noApprover: { missing: 'approver' },
  noPassword: { missing: 'password' },
} satisfies Record<string, ListUsersApiArg>;

type UserStatus = keyof typeof FILTER_BY_STATUS;

const STATUSES = Object.keys(FILTER_BY_STATUS) as UserStatus[];

export function UserListScreen(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ status?: UserStatus; role?: Role }>();
  const { search, searchField } = useListSearch();
  const [status, setStatus] = useState(parameters.status ?? 'all');
  const [role, setRole] = useState<Role | 'all'>(parameters.role ?? 'all');
  const [office, setOffice] = useState<LookupOption>();
  const statusFilter: ListUsersApiArg = FILTER_BY_STATUS[status];
  const missingPart = statusFilter.missing;
  const users = usePagedQuery(api.endpoints.listUsers, {
    ...statusFilter,
    search,
    role: role === 'all' ? undefined : role,
    officeId: office?.id,
  });

  const filters = (
    <>
      <FilterChips<Role | 'all'>
        label={t('admin.fields.roles')}
        options={[
          { value: 'all', label: t('common.all') },
          ...ROLES.map((value) => ({ value, label: t(`roles.${value}`) })),
        ]}
        value={role}
        onChange={setRole}
      />
      <Row justify="space-between" gap="none" isWrapping>
        <LookupFilter
          title={t('admin.fields.officeId')}
          emptyLabel={t('common.allOffices')}
          lookup={OFFICE_LOOKUP}
          value={office}
          onChange={setOffice}
        />
        <FilterMenu<UserStatus>
          label={t('admin.fields.status')}
          options={STATUSES.map((value) => ({ value, label: t(`admin.users.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </Row>
      {missingPart && (
        <MissingPartNotice missingPart={missingPart} office={office} hasUsers={Boolean(users.data?.length)} />
      )}
    </>
  );
  return (
    <RecordListScreen
      kind="users"
      query={users}
      searchField={{ ...searchField, label: t('common.searchPeople') }}
      header={filters}
      emptyState={
        missingPart && (
          <EmptyState
            icon={CheckboxCircleLine}
            tone="success"
            title={t('admin.users.missing.doneTitle')}
            message={t(`admin.users.missing.${missingPart}.done`)}
          />
        )
      }
      newRecordParameters={office && { officeId: office.id, officeName: office.name }}
      renderItem={(user) => (
        <RecordRow
          kind="users"
          record={user}
          title={user.fullName}
          href={missingPart === 'approver' ? `/admin/users/${user.id}/edit` : undefined}
          // The last role is the most specific one.
          subtitle={`${joinDetails(user.employeeCode, t(`roles.${user.roles.at(-1) ?? 'employee'}`))}\n${user.officeName}`}
          leading={<Avatar name={user.fullName} tone={user.active ? 'primary' : 'neutral'} />}
        />
      )}
    />
  );
}
