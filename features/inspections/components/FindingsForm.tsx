import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INSPECTION_REMARKS_LENGTH } from '@domain/inspections';
import { addDays } from '@domain/time';
import { ErrorBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { DateField } from '@/components/forms/DateField';
import { Field, FieldError } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { LocationStatus } from '@/features/location/LocationStatus';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { PhotoField } from '@/features/photos/PhotoField';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { ChecklistTemplate, Inspection } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { findingsKind, type FindingsValues } from '../outboxKinds';
import { useDayOffHint } from '../useDayOffHint';
import { useFindingsLocation } from '../useFindingsLocation';
import { ChecklistField } from './ChecklistField';
import { CompletionSheet } from './CompletionSheet';

interface FindingsFormProps {
  inspection: Inspection;
  template: ChecklistTemplate;
}

function createDefaultValues({ inspection, template }: FindingsFormProps): FindingsValues {
  return {
    inspectionId: inspection.id,
    siteName: inspection.siteName,
    checklist: template.items.map((item) => ({ ...item, result: '' })),
    remarks: '',
    followUpDate: '',
    position: null,
    photoIds: [],
  };
}

export function FindingsForm(props: FindingsFormProps): ReactNode {
  const { id, siteName, scheduledDate } = props.inspection;
  const { t } = useTranslation();
  const { formatDate, getToday } = useDateFormatter();
  // Refused findings keep the position of the visit, wherever they are corrected.
  const isCorrection = useLocalSearchParams<{ edit?: string }>().edit !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const [defaultValues] = useState(() => createDefaultValues(props));
  const queuedForm = useQueuedForm({
    kind: findingsKind,
    draftScope: id,
    defaultValues,
    onAccepted: () => router.dismissTo(`/inspections/${id}`),
  });
  const { control, getValues, setValue, handleSubmit, formState } = queuedForm.form;
  const location = useFindingsLocation(queuedForm.form, !isCorrection);
  const dayOffHint = useDayOffHint(useWatch({ control, name: 'followUpDate' }));

  function submitFindings(): void {
    if (location.fix) setValue('position', location.fix);
    void queuedForm.submitForm();
  }

  const { checklist, remarks, followUpDate } = formState.errors;
  const header = (
    <Header title={t('inspections.recordFindings')} subtitle={joinDetails(siteName, formatDate(scheduledDate))} />
  );
  // The invalid field is usually scrolled out of view, so its message is repeated above the button.
  const footer = (
    <>
      <ErrorBanner error={queuedForm.submitError} />
      <FieldError message={(checklist ?? remarks ?? followUpDate)?.message} />
      <Button
        label={t('inspections.complete')}
        isBusy={queuedForm.isSubmitting}
        onPress={handleSubmit(() => setIsConfirming(true))}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody gap="xl">
        <DraftNotice draft={queuedForm} />
        <ChecklistField control={control} />
        <TextField
          control={control}
          name="remarks"
          label={t('inspections.remarksLabel')}
          placeholder={t('inspections.remarksPlaceholder')}
          limit={INSPECTION_REMARKS_LENGTH}
          isOptional
          hasCounter
          multiline
        />
        <PhotoField control={control} draftKey={queuedForm.draftKey} />
        <DateField
          control={control}
          name="followUpDate"
          label={t('inspections.followUpLabel')}
          hint={dayOffHint ?? t('inspections.followUpHint')}
          minDate={addDays(getToday(), 1)}
          validate={(date) => (date < getToday() ? t('inspections.followUpInPast') : undefined)}
          isOptional
        />
        {!isCorrection && (
          <Field label={t('inspections.positionLabel')}>
            <LocationStatus request={location} />
          </Field>
        )}
      </ScrollBody>
      {isConfirming && (
        <CompletionSheet
          values={{ ...getValues(), position: location.fix ?? getValues('position') }}
          onConfirm={submitFindings}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
