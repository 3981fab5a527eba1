import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { navigateBack } from '@/components/layout/Header';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { api, type CreatedApiKey } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { NameField } from '../fields/textFields';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { SecretScreen } from '../frames/SecretScreen';
import { useRecordForm } from '../frames/useRecordForm';
import { ApiKeyRow } from './ApiKeyRow';

export function ApiKeyListScreen(): ReactNode {
  const query = usePagedQuery(api.endpoints.listApiKeys, {});
  // The key stops a recycled row from showing the previous row's confirmation.
  return (
    <RecordListScreen
      kind="apiKeys"
      query={query}
      renderItem={(apiKey) => <ApiKeyRow key={apiKey.id} apiKey={apiKey} />}
    />
  );
}

export function ApiKeyFormScreen(): ReactNode {
  const { t } = useTranslation();
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();

  function showCreatedKey(apiKey: CreatedApiKey): void {
    if (apiKey.key) return setCreatedKey(apiKey);
    showToast({ tone: 'warning', icon: ErrorWarningLine, message: t('admin.apiKeys.keyLost'), durationMs: 8000 });
    navigateBack();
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
