import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@domain/text';
import { useLocationFix, type LocationRequest } from '@/features/location/useLocationFix';
import { useQueuedForm, type QueuedForm } from '@/features/outbox/useQueuedForm';
import type { Breakdown, IssueType } from '@/services/api/generated';
import { breakdownKind, type BreakdownValues } from '../outboxKinds';

interface ReportForm extends QueuedForm<BreakdownValues> {
  location: LocationRequest;
}

/** The breakdown form, which needs a GPS fix or a typed location. */
export function useReportForm(vehicleId: string, vehicleRegNo: string): ReportForm {
  const { t } = useTranslation();
  const location = useLocationFix({ isAutomatic: true });
  const queuedForm = useQueuedForm<BreakdownValues, Breakdown>({
    kind: breakdownKind,
    draftScope: vehicleId,
    defaultValues: {
      vehicleId,
      vehicleRegNo,
      issueType: '' as IssueType,
      description: '',
      odometer: '',
      position: null,
      locationText: '',
      photoIds: [],
    },
    onAccepted: ({ id }) => router.replace(`/breakdowns/${id}`),
  });
  const { form } = queuedForm;

  const hasLocationText = (): boolean => countCharacters(form.getValues('locationText')) > 0;

  async function submitWithPosition(): Promise<void> {
    // A typed location is enough, so only a report without one waits for a pending fix.
    const fix = location.status === 'locating' && !hasLocationText() ? await location.requestFix() : location.fix;
    // The driver can type a location during the wait.
    if (!fix && !hasLocationText()) {
      return form.setError('locationText', { message: t('fleet.report.locationRequired') }, { shouldFocus: true });
    }
    form.setValue('position', fix ? { lat: fix.lat, lng: fix.lng } : null);
    await queuedForm.submitForm();
  }

  return { ...queuedForm, location, submitForm: () => form.handleSubmit(submitWithPosition)() };
}
