import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import UserSettingsLine from 'react-native-remix-icon/src/icons/UserSettingsLine';
import { EmptyState } from '@/components/feedback/EmptyState';
import { showErrorToast } from '@/components/feedback/toast';
import { Button, ButtonRow } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { api } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startQuery } from '@/store/requests';
import { signOut } from './sessionThunks';

export function AccountNotSetUpScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isChecking, setIsChecking] = useState(false);

  async function checkProfile(): Promise<void> {
    setIsChecking(true);
    const { error } = await dispatch(startQuery(api.endpoints.getProfile, undefined));
    setIsChecking(false);
    if (error) showErrorToast(error);
  }

  const footer = (
    <ButtonRow>
      <Button variant="outline" label={t('auth.signOut')} onPress={() => dispatch(signOut())} />
      <Button label={t('auth.checkAgain')} isBusy={isChecking} onPress={checkProfile} />
    </ButtonRow>
  );
  return (
    <Screen header={<Header navigation="none" title="Kshetra" />} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon={UserSettingsLine}
          tone="warning"
          title={t('errors.PROFILE_NOT_FOUND')}
          message={t('auth.notSetUpMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}
