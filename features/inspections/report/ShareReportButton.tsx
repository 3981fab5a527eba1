import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ShareLine from 'react-native-remix-icon/src/icons/ShareLine';
import { showErrorToast, showToast } from '@/components/feedback/toast';
import { Button } from '@/components/forms/Button';
import { selectOwnItems } from '@/features/outbox/outboxSlice';
import { photoKind, type PhotoPayload } from '@/features/outbox/photoKind';
import { SYNC_APPEARANCES } from '@/features/outbox/SyncChip';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Language } from '@/i18n';
import type { Inspection } from '@/services/api/generated';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { shareReport } from './shareReport';

export function ShareReportButton({ inspection }: { inspection: Inspection }): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const dates = useDateFormatter();
  const language = i18n.language as Language;
  const organisationName = useServices().config.organisationName[language];
  const [isBusy, setIsBusy] = useState(false);
  const hasQueuedPhotos = useAppSelector(selectOwnItems).some(
    ({ kind, payload }) => kind === photoKind.name && (payload as PhotoPayload).recordId === inspection.id,
  );

  async function sharePdf(): Promise<void> {
    if (hasQueuedPhotos) {
      const message = t('inspections.photosPending');
      return showToast({ ...SYNC_APPEARANCES.queued, message, onPress: () => router.navigate('/outbox') });
    }
    setIsBusy(true);
    const context = { t, dates, language, organisationName };
    const error = await dispatch(shareReport(inspection, context, () => setIsBusy(false)));
    if (!error) return;
    setIsBusy(false);
    showErrorToast(error);
  }

  return <Button icon={ShareLine} label={t('inspections.sharePdf')} isBusy={isBusy} onPress={sharePdf} />;
}
