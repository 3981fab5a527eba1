import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH } from '@domain/limits';
import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/forms/Button';
import { PasswordField } from '@/components/forms/PasswordField';
import { TextButton } from '@/components/forms/TextButton';
import { Header, navigateBack } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useServerErrors } from '@/hooks/useServerErrors';
import { useAppDispatch } from '@/store/hooks';
import { changePassword, signOut } from './sessionThunks';
import { useProfile } from './useProfile';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mustChangePassword } = useProfile();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '', confirmation: '' } });
  const showServerErrors = useServerErrors(form);

  const submitForm = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    const error = await dispatch(changePassword({ currentPassword, newPassword }));
    if (error) return showServerErrors(error);
    showToast({ message: t('auth.passwordChanged') });
    if (!mustChangePassword) navigateBack();
  });

  const header = mustChangePassword ? (
    <Header
      navigation="none"
      title={t('auth.choosePassword')}
      action={<TextButton color="onHeader" label={t('auth.signOut')} onPress={() => dispatch(signOut())} />}
    />
  ) : (
    <Header navigation="close" title={t('auth.changePassword')} />
  );
  return (
    <Screen
      header={header}
      footer={<Button label={t('auth.savePassword')} isBusy={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollBody gap="xl">
        <Banner message={t(mustChangePassword ? 'auth.temporaryPasswordNotice' : 'auth.otherPhonesNotice')} />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t(mustChangePassword ? 'auth.temporaryPassword' : 'auth.currentPassword')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.newPasswordHint', { limit: PASSWORD_LENGTH.min })}
          limit={PASSWORD_LENGTH}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <PasswordField
          control={form.control}
          name="confirmation"
          label={t('auth.confirmPassword')}
          validate={(text, { newPassword }) =>
            text.trim() === newPassword.trim() ? undefined : t('auth.passwordMismatch')
          }
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollBody>
    </Screen>
  );
}
