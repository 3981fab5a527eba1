import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { Button, ButtonRow } from '@/components/forms/Button';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type Inspection } from '@/services/api/generated';
import { MODULE_APPEARANCE } from '../appearances';

interface InspectionActionsProps {
  inspection: Inspection;
  hasDraft: boolean;
  onChange(inspection: Inspection): void;
}

export function InspectionActions({ inspection, hasDraft, onChange }: InspectionActionsProps): ReactNode {
  const { id, siteName, allowedActions } = inspection;
  const { t } = useTranslation();
  const { sendAction, checkConnection } = useRecordAction(onChange);
  const [isConfirming, setIsConfirming] = useState(false);
  const canRecord = hasDraft || allowedActions.includes('recordFindings');
  return (
    <>
      <ButtonRow>
        {allowedActions.includes('cancel') && (
          <Button
            variant="outline"
            tone="danger"
            label={t(canRecord ? 'inspections.cancelVisit' : 'inspections.cancel')}
            onPress={() => checkConnection() && setIsConfirming(true)}
          />
        )}
        {canRecord && (
          <Button
            icon={MODULE_APPEARANCE.icon}
            label={t(hasDraft ? 'inspections.continueFindings' : 'inspections.recordFindings')}
            onPress={() => router.push(`/inspections/${id}/findings`)}
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={t('inspections.cancelTitle')}
          message={t('inspections.cancelMessage', { siteName })}
          confirmLabel={t('inspections.cancel')}
          tone="danger"
          onConfirm={() => sendAction(api.endpoints.cancelInspection, { id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
