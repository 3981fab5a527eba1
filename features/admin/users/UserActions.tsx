import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import LockPasswordLine from 'react-native-remix-icon/src/icons/LockPasswordLine';
import { getHandoverNeed } from '@domain/handover';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { Card } from '@/components/layout/Card';
import { useProfile } from '@/features/auth/useProfile';
import { DestinationRow } from '@/features/modules/DestinationRow';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type User } from '@/services/api/generated';
import { ActionRow } from '../frames/ActionRow';
import { ActivationRow } from '../frames/ActivationRow';
import { RECORD_KINDS } from '../recordKinds';
import { HandoverSheet } from './HandoverSheet';

interface UserActionsProps {
  user: User;
  onPasswordReset(response: { temporaryPassword: string }): void;
}

export function UserActions({ user, onPasswordReset }: UserActionsProps): ReactNode {
  const { t } = useTranslation();
  const { sendAction } = useRecordAction(onPasswordReset);
  const { id, fullName: name } = user;
  // A reset ends the session at once, so an administrator would never see their own new password.
  const canResetPassword = useProfile().id !== id && user.active;
  const needsHandover = getHandoverNeed(user, { ...user, active: false }) === 'required';
  return (
    <Card>
      {user.roles.includes('employee') && (
        <DestinationRow
          destination={{
            ...RECORD_KINDS.leaveTypes,
            title: t('admin.balances.title'),
            subtitle: t('admin.balances.hint'),
            href: `/admin/users/${id}/leave-balances`,
          }}
        />
      )}
      <DestinationRow
        destination={{
          icon: HistoryLine,
          tone: 'neutral',
          title: t('audit.title'),
          subtitle: t('admin.users.auditHint'),
          href: { pathname: '/admin/audit', params: { userId: id, userName: name } },
        }}
      />
      {canResetPassword && (
        <ActionRow
          icon={LockPasswordLine}
          tone="warning"
          title={t('admin.users.resetPassword')}
          subtitle={t('admin.users.resetHint')}
          renderSheet={(onClose) => (
            <ConfirmSheet
              title={t('admin.users.resetTitle', { name })}
              message={t('admin.users.resetMessage')}
              confirmLabel={t('admin.users.resetPassword')}
              onConfirm={() => sendAction(api.endpoints.resetUserPassword, { id })}
              onClose={onClose}
            />
          )}
        />
      )}
      <ActivationRow
        kind="users"
        record={user}
        name={name}
        endpoint={api.endpoints.updateUser}
        renderSheet={needsHandover ? (props) => <HandoverSheet official={user} {...props} /> : undefined}
      />
    </Card>
  );
}
