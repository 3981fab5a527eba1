import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PENDING_CHECK_DELAY_MS } from '@domain/etp';
import { NOTE_LENGTH } from '@domain/limits';
import { countCharacters } from '@domain/text';
import { ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/forms/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { HISTORY_APPEARANCE, MODULE_APPEARANCE } from '../appearances';
import { LastResult, type RecordedCheck } from '../components/LastResult';
import { ObservationFields } from '../components/ObservationFields';
import { PassCard } from '../components/PassCard';
import { PassNumberBar } from '../components/PassNumberBar';
import { PassScanner } from '../components/PassScanner';
import { PreviewPanel } from '../components/PreviewPanel';
import { RecordButtons } from '../components/RecordButtons';
import { verificationKind, type VerificationValues } from '../outboxKinds';
import { useVerdictPreview } from '../useVerdictPreview';

const DEFAULT_VALUES: VerificationValues = {
  passNo: '',
  seenVehicleRegNo: '',
  observedQuantityTonnes: '',
  remark: '',
  isFlaggedByOperator: false,
  isPendingCheck: false,
};

function VerifyForm({ checkpostName }: { checkpostName: string }): ReactNode {
  const { t } = useTranslation();
  const { getNow } = useDateFormatter();
  const [isScanning, setIsScanning] = useState(false);
  const [lastCheck, setLastCheck] = useState<RecordedCheck>();
  const queuedForm = useQueuedForm({
    kind: verificationKind,
    defaultValues: DEFAULT_VALUES,
    outcomeTimeoutMs: PENDING_CHECK_DELAY_MS,
    onAccepted({ id }, values) {
      Keyboard.dismiss();
      setLastCheck({ id, values });
    },
  });
  const { form } = queuedForm;
  const previewState = useVerdictPreview(form.control);
  const { status, pass, preview } = previewState;

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function focusRegistration(): void {
    setIsScanning(false);
    form.setFocus('seenVehicleRegNo');
  }

  function acceptPassNumber(passNo: string): void {
    form.setValue('passNo', passNo, { shouldValidate: true });
    focusRegistration();
  }

  function recordCheck(isFlaggedByOperator: boolean): void {
    if (isFlaggedByOperator && countCharacters(form.getValues('remark')) === 0) {
      return form.setError('remark', { message: t('etp.remarkRequired') }, { shouldFocus: true });
    }
    form.setValue('isFlaggedByOperator', isFlaggedByOperator);
    form.setValue('isPendingCheck', preview === undefined);
    void queuedForm.submitForm();
  }

  const historyButton = (
    <IconButton
      icon={HISTORY_APPEARANCE.icon}
      label={t('etp.history.title')}
      color="onHeader"
      onPress={() => router.navigate('/verifications?view=checkpost')}
    />
  );
  const header = (
    <Header title={t('etp.title')} subtitle={checkpostName} action={historyButton}>
      <PassNumberBar
        control={form.control}
        isScanning={isScanning}
        onToggleScanner={toggleScanner}
        onSubmit={focusRegistration}
      />
    </Header>
  );
  const footer = (
    <>
      <ErrorBanner error={queuedForm.submitError} />
      <RecordButtons
        previewState={previewState}
        isBusy={queuedForm.isSubmitting}
        onRecord={() => recordCheck(false)}
        onFlag={() => recordCheck(true)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {/* The key scrolls back to the top for the next truck. */}
      <ScrollBody key={queuedForm.clientId}>
        {isScanning && <PassScanner onPassNumber={acceptPassNumber} onClose={() => setIsScanning(false)} />}
        <DraftNotice draft={queuedForm} />
        {status === 'blank' && lastCheck && <LastResult {...lastCheck} />}
        {status === 'blank' && !lastCheck && <OfflineBanner message={t('etp.offlineMessage')} />}
        {pass && <PassCard pass={pass} at={preview?.at ?? getNow()} />}
        <ObservationFields form={form} preview={preview} />
        <PreviewPanel {...previewState} />
        <TextField
          control={form.control}
          name="remark"
          label={t('etp.remark')}
          note={preview && preview.verdict !== 'Verified' ? undefined : t('etp.remarkNote')}
          placeholder={t('etp.remarkPlaceholder')}
          limit={NOTE_LENGTH}
          isOptional
          returnKeyType="done"
        />
      </ScrollBody>
    </Screen>
  );
}

export function VerifyScreen(): ReactNode {
  const { t } = useTranslation();
  const { checkpostName } = useProfile();
  if (checkpostName) return <VerifyForm checkpostName={checkpostName} />;
  return (
    <Screen header={<Header title={t('etp.title')} />}>
      <ScrollBody>
        <EmptyState {...MODULE_APPEARANCE} title={t('etp.noCheckpost')} message={t('errors.NO_CHECKPOST')} />
      </ScrollBody>
    </Screen>
  );
}
