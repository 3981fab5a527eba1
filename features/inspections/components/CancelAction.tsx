import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { TextButton } from '@/components/forms/TextButton';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type Inspection } from '@/services/api/generated';
import { STATUS_APPEARANCES } from '../appearances';

interface CancelActionProps {
  inspection: Inspection;
  onChange(inspection: Inspection): void;
}

export function CancelAction({ inspection: { id, siteName }, onChange }: CancelActionProps): ReactNode {
  const { t } = useTranslation();
  const { sendAction, checkConnection } = useRecordAction(onChange);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        icon={STATUS_APPEARANCES.Cancelled.icon}
        color="danger"
        label={t('inspections.cancel')}
        onPress={() => setIsConfirming(checkConnection())}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('inspections.cancelTitle')}
          message={t('inspections.cancelMessage', { siteName })}
          confirmLabel={t('inspections.confirmCancel')}
          tone="danger"
          onConfirm={() => sendAction(api.endpoints.cancelInspection, { id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
