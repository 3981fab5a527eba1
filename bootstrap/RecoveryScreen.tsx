import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';

export function RecoveryScreen({ cause, onRetry }: { cause: 'storage' | 'render'; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header navigation="none" title="Kshetra" />}
      footer={<Button icon={RefreshLine} label={t('common.retry')} onPress={onRetry} />}
    >
      <StatusBar style="light" />
      <ScrollBody>
        <EmptyState
          icon={ErrorWarningLine}
          tone="danger"
          title={t(`recovery.${cause}Title`)}
          message={t(`recovery.${cause}Message`)}
        />
      </ScrollBody>
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: { retry(): void }): ReactNode {
  return <RecoveryScreen cause="render" onRetry={retry} />;
}
