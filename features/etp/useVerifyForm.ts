import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PENDING_CHECK_DELAY_MS } from '@domain/etp';
import { countCharacters } from '@domain/text';
import { useQueuedForm, type QueuedForm } from '../outbox/useQueuedForm';
import { verificationKind, type VerificationValues } from './outboxKinds';
import { useFailedCheckAlerts } from './useFailedCheckAlerts';
import { useVerdictPreview, type PreviewState } from './useVerdictPreview';

const DEFAULT_VALUES: VerificationValues = {
  passNo: '',
  seenVehicleRegNo: '',
  observedQuantityTonnes: '',
  remark: '',
  isFlaggedByOperator: false,
  isPendingCheck: false,
};

export interface RecordedCheck {
  id: string;
  values: VerificationValues;
}

interface VerifyForm extends Omit<QueuedForm<VerificationValues>, 'submitForm'> {
  previewState: PreviewState;
  /** The truck that was recorded last, until the next pass number is entered. */
  lastCheck: RecordedCheck | undefined;
  recordCheck(options: { isFlaggedByOperator: boolean }): Promise<void>;
}

/** The form for one truck after another, with the preview of its verdict. */
export function useVerifyForm(): VerifyForm {
  const { t } = useTranslation();
  const [recordedCheck, setRecordedCheck] = useState<RecordedCheck>();
  const { submitForm, ...queuedForm } = useQueuedForm({
    kind: verificationKind,
    defaultValues: DEFAULT_VALUES,
    outcomeTimeoutMs: PENDING_CHECK_DELAY_MS,
    onAccepted({ id }, values) {
      Keyboard.dismiss();
      setRecordedCheck({ id, values });
    },
  });
  const { form, clientId } = queuedForm;
  const previewState = useVerdictPreview(form.control);
  const lastCheck = previewState.status === 'blank' ? recordedCheck : undefined;
  useFailedCheckAlerts([clientId, lastCheck?.id]);

  async function submitValidCheck({ remark }: VerificationValues, isFlaggedByOperator: boolean): Promise<void> {
    if (isFlaggedByOperator && countCharacters(remark) === 0) {
      return form.setError('remark', { message: t('etp.remarkRequired') }, { shouldFocus: true });
    }
    form.setValue('isFlaggedByOperator', isFlaggedByOperator);
    form.setValue('isPendingCheck', previewState.preview === undefined);
    await submitForm();
  }

  return {
    ...queuedForm,
    previewState,
    lastCheck,
    recordCheck: ({ isFlaggedByOperator }) =>
      form.handleSubmit((values) => submitValidCheck(values, isFlaggedByOperator))(),
  };
}
