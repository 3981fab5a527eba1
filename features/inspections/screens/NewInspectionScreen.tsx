import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SITE_TYPES } from '@domain/inspections';
import { NAME_LENGTH } from '@domain/limits';
import { ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { InspectionSite, SiteType } from '@/services/api/generated';
import { InspectorField } from '../components/InspectorField';
import { SitePositionField } from '../components/SitePositionField';
import { SiteSuggestions } from '../components/SiteSuggestions';
import { inspectionKind, type InspectionValues } from '../outboxKinds';
import { useDayOffHint } from '../useDayOffHint';

export function NewInspectionScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useDateFormatter().getToday();
  const defaultValues: InspectionValues = {
    siteName: '',
    siteType: '' as SiteType,
    scheduledDate: today,
    inspector: { id: profile.id, fullName: profile.fullName },
    position: null,
  };
  const queuedForm = useQueuedForm({
    kind: inspectionKind,
    defaultValues,
    onAccepted: ({ id }) => router.replace(`/inspections/${id}`),
  });
  const { control, setValue } = queuedForm.form;
  const [siteName, scheduledDate] = useWatch({ control, name: ['siteName', 'scheduledDate'] });
  const dayOffHint = useDayOffHint(scheduledDate);

  function selectSite(site: InspectionSite): void {
    setValue('siteName', site.siteName, { shouldValidate: true });
    setValue('siteType', site.siteType, { shouldValidate: true });
  }

  const footer = (
    <>
      <ErrorBanner error={queuedForm.submitError} />
      <Button label={t('inspections.schedule')} isBusy={queuedForm.isSubmitting} onPress={queuedForm.submitForm} />
    </>
  );
  return (
    <Screen header={<Header navigation="close" title={t('inspections.new')} />} footer={footer}>
      <ScrollBody gap="xl">
        <OfflineBanner message={t('inspections.offlineMessage')} />
        <DraftNotice draft={queuedForm} />
        <Column gap="sm">
          <TextField
            control={control}
            name="siteName"
            label={t('inspections.siteName')}
            placeholder={t('inspections.siteNamePlaceholder')}
            requiredMessage={t('inspections.siteNameRequired')}
            limit={NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <SiteSuggestions text={siteName} onSelect={selectSite} />
        </Column>
        <SelectField
          control={control}
          name="siteType"
          label={t('inspections.siteType')}
          hint={t('inspections.siteTypeHint')}
          options={SITE_TYPES.map((value) => ({ value, label: t(`inspections.siteTypes.${value}`) }))}
          requiredMessage={t('inspections.siteTypeRequired')}
        />
        <DateField
          control={control}
          name="scheduledDate"
          label={t('inspections.date')}
          hint={dayOffHint}
          minDate={today}
        />
        <InspectorField control={control} />
        <SitePositionField control={control} />
      </ScrollBody>
    </Screen>
  );
}
