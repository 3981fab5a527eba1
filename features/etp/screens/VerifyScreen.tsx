import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { NOTE_LENGTH } from '@domain/limits';
import { Banner, ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { HISTORY_APPEARANCE, MODULE_APPEARANCE } from '../appearances';
import { LastResult } from '../components/LastResult';
import { NoCheckpostState } from '../components/NoCheckpostState';
import { ObservationFields } from '../components/ObservationFields';
import { PassCard } from '../components/PassCard';
import { PassNumberBar } from '../components/PassNumberBar';
import { PassScanner } from '../components/PassScanner';
import { NotFoundPanel, PreviewPanel } from '../components/PreviewPanel';
import { canFlag, RecordButtons } from '../components/RecordButtons';
import { useVerifyForm } from '../useVerifyForm';

function VerifyForm({ checkpostName }: { checkpostName: string }): ReactNode {
  const { t } = useTranslation();
  const { getNow } = useDateFormatter();
  const [isScanning, setIsScanning] = useState(false);
  const verifyForm = useVerifyForm();
  const { form, previewState, lastCheck, recordCheck } = verifyForm;
  const { status, pass, preview } = previewState;
  const hasPassNumber = useWatch({ control: form.control, name: 'passNo' }) !== '';
  const scrollRef = useRef<ScrollView>(null);
  const passCardBottom = useRef(0);

  // On a small phone, or with the keyboard open, the verdict is visible only once the pass card is scrolled away.
  useEffect(() => {
    if (status === 'ready') scrollRef.current?.scrollTo({ y: passCardBottom.current });
  }, [status]);

  function toggleScanner(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setIsScanning(!isScanning);
  }

  async function flagTruck(): Promise<void> {
    await recordCheck({ isFlaggedByOperator: true });
    // The error is under the last field, and has no size until the next frame.
    if (form.getFieldState('remark').invalid) requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  function focusRegistration(): void {
    setIsScanning(false);
    form.setFocus('seenVehicleRegNo');
  }

  function acceptPassNumber(passNo: string): void {
    form.setValue('passNo', passNo, { shouldValidate: true });
    focusRegistration();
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
  const footer = hasPassNumber ? (
    <>
      <ErrorBanner error={verifyForm.submitError} />
      <RecordButtons
        previewState={previewState}
        isBusy={verifyForm.isSubmitting}
        onRecord={() => recordCheck({ isFlaggedByOperator: false })}
        onFlag={flagTruck}
      />
    </>
  ) : (
    !isScanning && (
      <Button
        icon={MODULE_APPEARANCE.icon}
        label={t(lastCheck ? 'etp.scanNextPass' : 'etp.scanPass')}
        onPress={toggleScanner}
      />
    )
  );
  return (
    <Screen header={header} footer={footer}>
      {/* The key scrolls back to the top for the next truck. */}
      <ScrollBody key={verifyForm.clientId} ref={scrollRef}>
        {isScanning && <PassScanner onPassNumber={acceptPassNumber} onClose={() => setIsScanning(false)} />}
        <DraftNotice draft={verifyForm} />
        {lastCheck && <LastResult {...lastCheck} />}
        {status === 'blank' && !lastCheck && !isScanning && (
          <>
            <OfflineBanner message={t('etp.offlineMessage')} />
            <Banner message={t('etp.blankHint')} />
          </>
        )}
        {status === 'notFound' && <NotFoundPanel passesLastReceivedAt={previewState.passesLastReceivedAt} />}
        {pass && (
          <View onLayout={({ nativeEvent: { layout } }) => (passCardBottom.current = layout.y + layout.height)}>
            <PassCard pass={pass} at={preview?.at ?? getNow()} />
          </View>
        )}
        <ObservationFields form={form} preview={preview} />
        <PreviewPanel {...previewState} />
        <TextField
          control={form.control}
          name="remark"
          label={t('etp.remark')}
          note={canFlag(previewState) ? t('etp.remarkNote') : undefined}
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
        <NoCheckpostState />
      </ScrollBody>
    </Screen>
  );
}
