import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EditLine from 'react-native-remix-icon/src/icons/EditLine';
import { OfflineBanner } from '@/components/feedback/Banner';
import { LastUpdated } from '@/components/feedback/LastUpdated';
import { QueryPlaceholder } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/api/generated';
import { TemporaryPasswordScreen } from './TemporaryPasswordScreen';
import { UserActions } from './UserActions';
import { UserCard } from './UserCard';

export function UserDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery(api.endpoints.getUser, { id });
  const [password, setPassword] = useState<string>();
  const user = query.data;

  if (user && password) {
    return <TemporaryPasswordScreen user={user} password={password} onDone={() => setPassword(undefined)} />;
  }
  return (
    <Screen
      header={<Header title={t('admin.users.detailTitle')} />}
      footer={
        user && (
          <Button
            icon={EditLine}
            label={t('admin.users.edit')}
            onPress={() => router.push(`/admin/users/${id}/edit`)}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <OfflineBanner />
        <LastUpdated query={query} isStaleOnly />
        {user ? (
          <>
            <UserCard user={user} />
            <UserActions user={user} onPasswordReset={({ temporaryPassword }) => setPassword(temporaryPassword)} />
          </>
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
