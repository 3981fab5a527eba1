import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GRIEVANCE_DESCRIPTION_LENGTH, GRIEVANCE_SUBJECT_LENGTH } from '@domain/grievances';
import { Banner, ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { SelectField } from '@/components/forms/SelectField';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { PhotoField } from '@/features/photos/PhotoField';
import type { GrievanceCategory } from '@/services/api/generated';
import { getCategoryOptions } from '../appearances';
import { grievanceKind, type GrievanceValues } from '../outboxKinds';

const DEFAULT_VALUES: GrievanceValues = {
  category: '' as GrievanceCategory,
  subject: '',
  description: '',
  isConfidential: false,
  photoIds: [],
};

export function NewGrievanceScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const queuedForm = useQueuedForm({
    kind: grievanceKind,
    defaultValues: DEFAULT_VALUES,
    onAccepted: ({ id }) => router.replace(`/grievances/${id}`),
  });
  const { control, setFocus } = queuedForm.form;
  const isConfidential = useWatch({ control, name: 'isConfidential' });

  const footer = (
    <>
      <ErrorBanner error={queuedForm.submitError} />
      <Button label={t('grievances.submit')} isBusy={queuedForm.isSubmitting} onPress={queuedForm.submitForm} />
    </>
  );
  return (
    <Screen header={<Header navigation="close" title={t('grievances.new')} />} footer={footer}>
      <ScrollBody gap="xl">
        <OfflineBanner message={t('grievances.offlineMessage')} />
        <DraftNotice draft={queuedForm} />
        <SelectField
          control={control}
          name="category"
          label={t('grievances.category')}
          options={getCategoryOptions(t)}
          requiredMessage={t('grievances.categoryRequired')}
        />
        <TextField
          control={control}
          name="subject"
          label={t('grievances.subject')}
          placeholder={t('grievances.subjectPlaceholder')}
          limit={GRIEVANCE_SUBJECT_LENGTH}
          hasCounter
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
        <TextField
          control={control}
          name="description"
          label={t('grievances.description')}
          placeholder={t('grievances.descriptionPlaceholder')}
          limit={GRIEVANCE_DESCRIPTION_LENGTH}
          hasCounter
          multiline
        />
        <PhotoField control={control} draftKey={queuedForm.draftKey} />
        {(profile.canRaiseConfidentialGrievance || isConfidential) && (
          <SwitchField
            control={control}
            name="isConfidential"
            label={t('grievances.confidential')}
            hint={t('grievances.confidentialHint')}
          />
        )}
        <Banner
          message={
            isConfidential
              ? t('grievances.confidentialDestination')
              : t('grievances.destination', { district: profile.officeDistrict })
          }
        />
      </ScrollBody>
    </Screen>
  );
}
