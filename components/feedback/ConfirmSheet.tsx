import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/services/api/errors';
import type { Tone } from '@/theme/colors';
import { Button, ButtonRow } from '../forms/Button';
import { BottomSheet, type BottomSheetProps } from '../layout/BottomSheet';
import { ErrorBanner } from './Banner';

export interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  confirmLabel: string;
  tone?: Tone;
  /** The sheet closes on success, shows `error` if there is one, and stays open if the result is false. */
  onConfirm(): Promise<{ error?: ApiError } | false | void> | void;
}

export function ConfirmSheet({ confirmLabel, tone, onConfirm, children, ...sheetProps }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ApiError>();

  async function confirmAction(): Promise<void> {
    setIsBusy(true);
    const result = await onConfirm();
    setIsBusy(false);
    if (result === false) return;
    setError(result?.error);
    if (!result?.error) sheetProps.onClose();
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button variant="outline" label={t('common.goBack')} onPress={sheetProps.onClose} />
        <Button tone={tone} label={confirmLabel} isBusy={isBusy} onPress={confirmAction} />
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      {children}
    </BottomSheet>
  );
}
