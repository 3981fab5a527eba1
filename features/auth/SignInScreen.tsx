import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import ProfileLine from 'react-native-remix-icon/src/icons/ProfileLine';
import { CODE_LENGTH, PASSWORD_LENGTH } from '@domain/limits';
import { IconText } from '@/components/display/IconText';
import { Text } from '@/components/display/Text';
import { Banner, ErrorBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { PasswordField } from '@/components/forms/PasswordField';
import { TextField } from '@/components/forms/TextField';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import type { ApiError } from '@/services/api/errors';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme/dimensions';
import { signIn } from './sessionThunks';
import { SignInHeader } from './SignInHeader';

export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { version } = useServices().config;
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  const [error, setError] = useState<ApiError>();
  const { control, handleSubmit, setFocus, clearErrors, formState } = useForm({
    defaultValues: { login: '', password: '' },
  });
  const submitForm = handleSubmit(async (credentials) => setError(await dispatch(signIn(credentials))));
  // A field error is stored as text, so it would stay in the previous language.
  useEffect(() => clearErrors(), [clearErrors, i18n.language]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('auth.signIn')} isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<SignInHeader />} footer={footer}>
      <ScrollBody>
        <Column gap="xl" style={styles.form}>
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="headline">
              {t('auth.signIn')}
            </Text>
            <Text color="textTertiary">{t('auth.signInHint')}</Text>
          </Column>
          {hasExpired && <Banner tone="warning" message={t('auth.sessionExpired')} />}
          <TextField
            control={control}
            name="login"
            label={t('auth.employeeCode')}
            limit={CODE_LENGTH}
            icon={ProfileLine}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('auth.password')}
            limit={{ ...PASSWORD_LENGTH, min: 1 }}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
          <IconText icon={InformationLine}>{t('auth.forgotPassword')}</IconText>
        </Column>
        <Text variant="caption" color="textTertiary" align="center">
          {t('common.version', { version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { flexGrow: 1, padding: spacing.sm } });
