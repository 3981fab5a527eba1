import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/display/IconBadge';
import { ListRow } from '@/components/display/ListRow';
import { Text } from '@/components/display/Text';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type ApiKey } from '@/services/api/generated';
import { ActionRow } from '../frames/ActionRow';
import { InactiveChip } from '../frames/RecordRow';
import { RECORD_KINDS } from '../recordKinds';

export function ApiKeyRow({ apiKey: { id, name, keyPrefix, lastUsedAt, active } }: { apiKey: ApiKey }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { sendAction } = useRecordAction();
  const { icon, tone } = RECORD_KINDS.apiKeys;
  const usage = lastUsedAt
    ? t('admin.apiKeys.lastUsed', { time: formatDateTime(lastUsedAt) })
    : t('admin.apiKeys.neverUsed');
  const texts = { title: name, subtitle: `${keyPrefix}…\n${usage}` };
  if (!active) {
    return (
      <ListRow
        {...texts}
        leading={<IconBadge icon={icon} tone="neutral" />}
        trailing={<InactiveChip label={t('admin.apiKeys.revoked')} />}
      />
    );
  }
  return (
    <ActionRow
      {...texts}
      icon={icon}
      tone={tone}
      trailing={
        <Text variant="label" color="danger">
          {t('admin.apiKeys.revoke')}
        </Text>
      }
      renderSheet={(onClose) => (
        <ConfirmSheet
          title={t('admin.apiKeys.revokeTitle', { name })}
          message={t('admin.apiKeys.revokeMessage')}
          confirmLabel={t('admin.apiKeys.revokeConfirm')}
          tone="danger"
          onConfirm={() => sendAction(api.endpoints.updateApiKey, { id, body: { active: false } })}
          onClose={onClose}
        />
      )}
    />
  );
}
