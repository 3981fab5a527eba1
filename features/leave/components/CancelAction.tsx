import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { Button } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type LeaveRequest, type LeaveSummary } from '@/services/api/generated';
import { describeLeave } from '../descriptions';

interface CancelActionProps {
  request: LeaveSummary;
  /** For a list row. */
  isInline?: boolean;
  onChange(request: LeaveRequest): void;
}

export function CancelAction({ request, isInline = false, onChange }: CancelActionProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { sendAction, checkConnection } = useRecordAction(onChange);
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { label: t('leave.cancel'), onPress: () => setIsConfirming(checkConnection()) };
  return (
    <>
      {isInline ? (
        <TextButton {...buttonProps} color="danger" />
      ) : (
        <Button {...buttonProps} variant="outline" tone="danger" />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('leave.cancelTitle')}
          message={t('leave.cancelMessage', { leave: describeLeave(request, { t, dates }) })}
          confirmLabel={t('leave.confirmCancel')}
          tone="danger"
          onConfirm={() => sendAction(api.endpoints.cancelLeaveRequest, { id: request.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
