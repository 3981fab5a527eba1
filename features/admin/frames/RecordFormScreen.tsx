import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { FieldError } from '@/components/forms/Field';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import type { RecordForm } from './useRecordForm';

interface RecordFormScreenProps<Values extends FieldValues> {
  recordForm: RecordForm<Values>;
  subtitle?: string;
  /** Runs instead of `saveRecord` once the values are valid. */
  onSubmit?(values: Values): unknown;
  children: ReactNode;
}

export function RecordFormScreen<Values extends FieldValues>({
  recordForm,
  subtitle,
  onSubmit = () => recordForm.saveRecord(),
  children,
}: RecordFormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { kind, isNew, form, saveError } = recordForm;
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const footer = (
    <>
      <ErrorBanner error={saveError} />
      {/* The invalid field may be scrolled out of view. */}
      <FieldError message={Object.keys(errors).length > 0 ? t('admin.checkFields') : undefined} />
      <Button label={t('admin.save')} isBusy={isSubmitting} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
  return (
    <Screen
      header={<Header navigation="close" title={t(`admin.${kind}.${isNew ? 'add' : 'edit'}`)} subtitle={subtitle} />}
      footer={footer}
    >
      <ScrollBody gap="xl">
        <OfflineBanner message={t('admin.offlineMessage')} />
        <DraftNotice draft={recordForm} />
        {children}
      </ScrollBody>
    </Screen>
  );
}
