import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import LockPasswordLine from 'react-native-remix-icon/src/icons/LockPasswordLine';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { shareApiFile, XLSX_MIME_TYPE } from '@/features/files/fileThunks';
import type { ApiError } from '@/services/api/errors';
import { api } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { ActionRow } from '../frames/ActionRow';

export function IssuePasswordsRow({ office }: { office: { id: string; name: string } }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function issuePasswords(): Promise<{ error?: ApiError }> {
    const error = await dispatch(
      shareApiFile({
        method: 'POST',
        url: `/admin/offices/${office.id}/temporary-passwords`,
        fileName: `passwords-${office.name}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
      }),
    );
    dispatch(api.util.invalidateTags(['Users']));
    return { error };
  }

  return (
    <ActionRow
      icon={LockPasswordLine}
      tone="warning"
      title={t('admin.offices.issuePasswords')}
      subtitle={t('admin.offices.issueHint')}
      renderSheet={(onClose) => (
        <ConfirmSheet
          title={t('admin.offices.issueTitle', { name: office.name })}
          message={t('admin.offices.issueMessage')}
          confirmLabel={t('admin.offices.issueConfirm')}
          onConfirm={issuePasswords}
          onClose={onClose}
        />
      )}
    />
  );
}
