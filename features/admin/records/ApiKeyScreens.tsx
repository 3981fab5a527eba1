import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/forms/Button';
import { navigateBack } from '@/components/layout/Header';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type CreatedApiKey } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { NameField } from '../fields/textFields';
import { NoRecordsState } from '../frames/NoRecordsState';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { SecretScreen } from '../frames/SecretScreen';
import { useRecordForm } from '../frames/useRecordForm';
import { ApiKeyRow } from './ApiKeyRow';

export function ApiKeyListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listApiKeys, {});
  return (
    <RecordListScreen
      kind="apiKeys"
      query={query}
      emptyState={
        <NoRecordsState kind="apiKeys">
          <Button
            variant="outline"
            isCompact
            label={t('admin.apiKeys.importInstead')}
            onPress={() => router.push('/admin/imports?kind=passes')}
          />
        </NoRecordsState>
      }
      // `key` stops a recycled row from showing the previous row's confirmation.
      renderItem={(apiKey) => <ApiKeyRow key={apiKey.id} apiKey={apiKey} />}
    />
  );
}

export function ApiKeyFormScreen(): ReactNode {
  const { t } = useTranslation();
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();

  function showCreatedKey(apiKey: CreatedApiKey, isFormOpen: boolean): void {
    if (apiKey.key && isFormOpen) return setCreatedKey(apiKey);
    showToast({ tone: 'warning', icon: ErrorWarningLine, message: t('admin.apiKeys.keyLost'), durationMs: 8000 });
    if (isFormOpen) navigateBack();
  }

  const recordForm = useRecordForm({
    kind: 'apiKeys',
    recordId: undefined,
    initialValues: { name: '' },
    toFields: ({ name }) => ({ name }),
    create: (body) => startMutation(api.endpoints.createApiKey, { body }),
    onCreated: showCreatedKey,
  });

  if (createdKey?.key) {
    return (
      <SecretScreen
        title={t('admin.apiKeys.edit')}
        ownerName={createdKey.name}
        secret={createdKey.key}
        instructions={t('admin.apiKeys.instructions')}
        shareMessage={createdKey.key}
        onDone={navigateBack}
      />
    );
  }
  return (
    <RecordFormScreen recordForm={recordForm}>
      <NameField
        control={recordForm.form.control}
        name="name"
        label={t('admin.fields.name')}
        hint={t('admin.apiKeys.nameHint')}
      />
      <Banner message={t('admin.apiKeys.purpose')} />
    </RecordFormScreen>
  );
}
