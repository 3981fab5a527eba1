import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getHandoverNeed } from '@domain/handover';
import { showToast } from '@/components/feedback/toast';
import { navigateBack } from '@/components/layout/Header';
import { api, type CreatedUser, type User } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { useRecordForm } from '../frames/useRecordForm';
import { HandoverSheet } from './HandoverSheet';
import { TemporaryPasswordScreen } from './TemporaryPasswordScreen';
import { UserFields } from './UserFields';
import { toUserFields, toUserValues, type UserValues } from './userValues';

function UserForm({ record: user }: { record?: User }): ReactNode {
  const { t } = useTranslation();
  const { officeId = '', officeName = '' } = useLocalSearchParams<{ officeId?: string; officeName?: string }>();
  const [createdUser, setCreatedUser] = useState<CreatedUser>();
  const [handoverNeed, setHandoverNeed] = useState<ReturnType<typeof getHandoverNeed>>('none');

  function showCreatedUser(newUser: CreatedUser, isFormOpen: boolean): void {
    if (newUser.temporaryPassword && isFormOpen) return setCreatedUser(newUser);
    showToast({ message: t('admin.users.savedWithoutPassword'), durationMs: 8000 });
    if (isFormOpen) router.replace(`/admin/users/${newUser.id}`);
  }

  const recordForm = useRecordForm({
    kind: 'users',
    recordId: user?.id,
    initialValues: user ? toUserValues(user) : { ...toUserValues(undefined), officeId, officeName },
    toFields: toUserFields,
    create: (body) => startMutation(api.endpoints.createUser, { body }),
    update: (id, body) => startMutation(api.endpoints.updateUser, { id, body }),
    onCreated: showCreatedUser,
    conflictMessages: { vehicleId: t('admin.users.vehicleTaken') },
  });

  async function submitUser(values: UserValues): Promise<void> {
    const need = user ? getHandoverNeed(user, { ...user, ...values }) : 'none';
    setHandoverNeed(need);
    if (need === 'none') await recordForm.saveRecord();
  }

  if (createdUser?.temporaryPassword) {
    return (
      <TemporaryPasswordScreen user={createdUser} password={createdUser.temporaryPassword} onDone={navigateBack} />
    );
  }
  const isTransfer = handoverNeed === 'optional';
  return (
    <RecordFormScreen recordForm={recordForm} subtitle={user?.fullName} onSubmit={submitUser}>
      <UserFields form={recordForm.form} userId={user?.id} />
      {user && handoverNeed !== 'none' && (
        <HandoverSheet
          official={user}
          isOptional={isTransfer}
          title={t(isTransfer ? 'admin.handover.transferTitle' : 'admin.handover.roleTitle', { name: user.fullName })}
          confirmLabel={t('admin.handover.confirm')}
          onConfirm={recordForm.saveRecord}
          onClose={() => setHandoverNeed('none')}
        />
      )}
    </RecordFormScreen>
  );
}

export function UserFormScreen(): ReactNode {
  return <RecordLoader kind="users" endpoint={api.endpoints.getUser} Form={UserForm} />;
}
