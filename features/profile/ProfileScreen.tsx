import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import LockPasswordLine from 'react-native-remix-icon/src/icons/LockPasswordLine';
import LogoutBoxRLine from 'react-native-remix-icon/src/icons/LogoutBoxRLine';
import { Avatar } from '@/components/display/Avatar';
import { DetailRow } from '@/components/display/DetailRow';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { Field } from '@/components/forms/Field';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Card, CardSection } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/services/api/generated';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { LanguageControl } from '../auth/LanguageControl';
import { signOut } from '../auth/sessionThunks';
import { useProfile } from '../auth/useProfile';
import { DestinationRow } from '../modules/DestinationRow';
import { SYNC_APPEARANCES } from '../outbox/SyncChip';
import { useSyncSummary } from '../outbox/useSyncSummary';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

function IdentityCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <CardSection>
        <Row gap="md">
          {!isLargeText && <Avatar name={profile.fullName} size="large" />}
          <Column gap="none" isFlexible>
            <Text variant="titleLarge">{profile.fullName}</Text>
            <Text color="textTertiary">{profile.employeeCode}</Text>
          </Column>
        </Row>
      </CardSection>
      <CardSection>
        <DetailRow label={t('profile.roles')} value={profile.roles.map((role) => t(`roles.${role}`)).join(', ')} />
        <DetailRow label={t('profile.office')} value={profile.officeName} />
        {profile.hasStatewideScope && <DetailRow label={t('profile.scope')} value={t('common.allOffices')} />}
        {profile.checkpostName && <DetailRow label={t('profile.checkpost')} value={profile.checkpostName} />}
        {profile.vehicleRegNo && <DetailRow label={t('profile.vehicle')} value={profile.vehicleRegNo} />}
        {profile.approverName && <DetailRow label={t('profile.approver')} value={profile.approverName} />}
      </CardSection>
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const syncSummary = useSyncSummary();
  const { version } = useServices().config;
  const theme = useAppSelector((state) => state.preferences.theme);
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const themeOptions = THEME_PREFERENCES.map((value) => ({ value, label: t(`profile.themes.${value}`) }));

  return (
    <Screen header={<Header navigation="none" title={t('tabs.profile')} />}>
      <ScrollBody>
        <IdentityCard profile={profile} />
        <Section title={t('profile.sync')} accessory={t(isOnline ? 'profile.online' : 'profile.offline')}>
          <Card>
            <DestinationRow destination={syncSummary} />
          </Card>
        </Section>
        <Section title={t('profile.settings')}>
          <Card>
            <CardSection>
              <Field label={t('profile.language')}>
                <LanguageControl />
              </Field>
              <Field label={t('profile.theme')}>
                <SegmentedControl
                  label={t('profile.theme')}
                  options={themeOptions}
                  value={theme}
                  onChange={(value) => dispatch(preferencesChanged({ theme: value }))}
                />
              </Field>
            </CardSection>
            <ListRow
              title={t('auth.changePassword')}
              leading={<IconBadge icon={LockPasswordLine} tone="neutral" />}
              onPress={() => router.push('/change-password')}
            />
            <ListRow
              title={t('auth.signOut')}
              leading={<IconBadge icon={LogoutBoxRLine} tone="danger" />}
              onPress={() => setIsConfirmingSignOut(true)}
            />
          </Card>
        </Section>
        <Text variant="caption" color="textTertiary" align="center">
          {t('common.version', { version })}
        </Text>
      </ScrollBody>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('auth.signOut')}
          tone="danger"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirmingSignOut(false)}
        >
          {syncSummary.itemCount > 0 && (
            <Banner
              {...SYNC_APPEARANCES.queued}
              message={t('profile.unsentWarning', { count: syncSummary.itemCount })}
            />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
