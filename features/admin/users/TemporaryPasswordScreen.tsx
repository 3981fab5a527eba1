import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/services/api/generated';
import { SecretScreen } from '../frames/SecretScreen';

interface TemporaryPasswordScreenProps {
  user: User;
  password: string;
  onDone(): void;
}

export function TemporaryPasswordScreen({ user, password, onDone }: TemporaryPasswordScreenProps): ReactNode {
  const { t } = useTranslation();
  const { fullName, employeeCode } = user;
  return (
    <SecretScreen
      title={t('admin.users.temporaryPassword')}
      ownerName={fullName}
      secret={password}
      instructions={t('admin.users.passwordInstructions', { employeeCode })}
      shareMessage={t('admin.users.passwordMessage', { employeeCode, password })}
      onDone={onDone}
    />
  );
}
