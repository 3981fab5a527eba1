import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { TextButton } from '@/components/forms/TextButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type ApiKey } from '@/services/api/generated';
import { InactiveChip } from '../frames/RecordRow';
import { RECORD_KINDS } from '../recordKinds';

export function ApiKeyRow({ apiKey: { id, name, keyPrefix, lastUsedAt, active } }: { apiKey: ApiKey }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { sendAction } = useRecordAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, tone } = RECORD_KINDS.apiKeys;
  const usage = lastUsedAt
    ? t('admin.apiKeys.lastUsed', { time: formatDateTime(lastUsedAt) })
    : t('admin.apiKeys.neverUsed');
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${keyPrefix}…\n${usage}`}
        leading={<IconBadge icon={icon} tone={active ? tone : 'neutral'} />}
        trailing={
          active ? (
            <TextButton color="danger" label={t('admin.apiKeys.revoke')} onPress={() => setIsConfirming(true)} />
          ) : (
            <InactiveChip label={t('admin.apiKeys.revoked')} />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('admin.apiKeys.revokeTitle', { name })}
          message={t('admin.apiKeys.revokeMessage')}
          confirmLabel={t('admin.apiKeys.revokeConfirm')}
          tone="danger"
          onConfirm={() => sendAction(api.endpoints.updateApiKey, { id, body: { active: false } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
