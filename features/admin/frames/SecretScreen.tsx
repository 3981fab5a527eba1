import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import Key2Line from 'react-native-remix-icon/src/icons/Key2Line';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import { IconBadge } from '@/components/display/IconBadge';
import { Text } from '@/components/display/Text';
import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { Button, ButtonRow } from '@/components/forms/Button';
import { Card, CardSection } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';

interface SecretScreenProps {
  title: string;
  ownerName: string;
  secret: string;
  instructions: string;
  shareMessage: string;
  onDone(): void;
}

/** Shows a password or a key that the server returns once. It is held only in the caller's state, never stored. */
export function SecretScreen({
  title,
  ownerName,
  secret,
  instructions,
  shareMessage,
  onDone,
}: SecretScreenProps): ReactNode {
  const { t } = useTranslation();

  function shareSecret(): void {
    Share.share({ message: shareMessage }).catch(() =>
      showToast({ tone: 'danger', icon: ShareLine, message: t('admin.secret.shareFailed') }),
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="outline" icon={ShareLine} label={t('admin.secret.share')} onPress={shareSecret} />
      <Button label={t('common.done')} onPress={onDone} />
    </ButtonRow>
  );
  return (
    <Screen header={<Header navigation="close" title={title} />} footer={footer}>
      <ScrollBody gap="lg">
        <Column align="center">
          <IconBadge icon={Key2Line} tone="success" size="hero" />
          <Text variant="titleLarge" align="center">
            {ownerName}
          </Text>
        </Column>
        <Card>
          <CardSection>
            <Text testID="secret" variant="headline" color="primary" align="center" selectable>
              {secret}
            </Text>
          </CardSection>
          <CardSection>
            <Text color="textSecondary">{instructions}</Text>
          </CardSection>
        </Card>
        <Banner
          tone="warning"
          icon={EyeOffLine}
          title={t('admin.secret.onceTitle')}
          message={t('admin.secret.onceMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}
