import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEAVE_REASON_LENGTH } from '@domain/leave';
import { Banner, ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryPlaceholder } from '@/components/feedback/QueryView';
import { Button } from '@/components/forms/Button';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { useProfile } from '@/features/auth/useProfile';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { useQueuedForm } from '@/features/outbox/useQueuedForm';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type LeaveType } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { CountCard } from '../components/CountCard';
import { PeriodFields } from '../components/PeriodFields';
import { describeDays } from '../descriptions';
import { leaveRequestKind, type LeaveValues } from '../outboxKinds';
import { useLeavePreview } from '../useLeavePreview';

const DEFAULT_VALUES: LeaveValues = {
  leaveTypeId: '',
  startDate: '',
  endDate: '',
  halfDay: false,
  reason: '',
  leaveTypeName: '',
  days: null,
};

function LeaveForm({ header, leaveTypes }: { header: ReactNode; leaveTypes: LeaveType[] }): ReactNode {
  const { t } = useTranslation();
  const { approverId } = useProfile();
  const queuedForm = useQueuedForm({
    kind: leaveRequestKind,
    defaultValues: DEFAULT_VALUES,
    onAccepted: ({ id }) => router.replace(`/leave/requests/${id}`),
  });
  const { control, setValue } = queuedForm.form;
  const [leaveTypeId, startDate, endDate, halfDay] = useWatch({
    control,
    name: ['leaveTypeId', 'startDate', 'endDate', 'halfDay'],
  });
  const leaveType = leaveTypes.find(({ id }) => id === leaveTypeId);
  const { hasValidDates, balance, count } = useLeavePreview({ leaveTypeId, startDate, endDate, halfDay });

  function submitRequest(): Promise<void> {
    setValue('leaveTypeName', leaveType?.name ?? '');
    setValue('days', count?.days ?? null);
    return queuedForm.submitForm();
  }

  const footer = (
    <>
      <ErrorBanner error={queuedForm.submitError} />
      <Button
        label={joinDetails(t('leave.submit'), count?.days ? describeDays(t, count.days) : undefined)}
        isBusy={queuedForm.isSubmitting}
        onPress={submitRequest}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody gap="lg">
        <OfflineBanner message={t('leave.offlineMessage')} />
        {!approverId && queuedForm.submitError?.code !== 'NO_APPROVER' && (
          <Banner tone="warning" message={t('errors.NO_APPROVER')} />
        )}
        <DraftNotice draft={queuedForm} />
        <SelectField
          control={control}
          name="leaveTypeId"
          label={t('leave.type')}
          options={leaveTypes.map(({ id, name }) => ({ value: id, label: name }))}
          detail={balance && t('leave.availableCount', { count: Math.max(balance.available, 0) })}
          requiredMessage={t('leave.typeRequired')}
          validate={(id) => (leaveTypes.some((type) => type.id === id) ? undefined : t('leave.typeRequired'))}
        />
        <PeriodFields form={queuedForm.form} leaveType={leaveType} />
        {count && <CountCard count={count} />}
        {hasValidDates && !count && <Banner message={t('leave.countUnavailable')} />}
        <TextField
          control={control}
          name="reason"
          label={t('leave.reason')}
          placeholder={t('leave.reasonPlaceholder')}
          requiredMessage={t('leave.reasonRequired')}
          limit={LEAVE_REASON_LENGTH}
          hasCounter
          multiline
        />
      </ScrollBody>
    </Screen>
  );
}

export function ApplyLeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const { approverName } = useProfile();
  const leaveTypes = useCachedQuery(api.endpoints.listLeaveTypes, undefined);
  const subtitle = approverName ? t('leave.goesTo', { name: approverName }) : undefined;
  const header = <Header navigation="close" title={t('leave.apply')} subtitle={subtitle} />;
  if (leaveTypes.data?.items.length) return <LeaveForm header={header} leaveTypes={leaveTypes.data.items} />;
  return (
    <Screen header={header}>
      <ScrollBody onRefresh={leaveTypes.refetch}>
        {leaveTypes.data ? (
          <EmptyState title={t('leave.noTypesTitle')} message={t('leave.noTypesMessage')} />
        ) : (
          <QueryPlaceholder query={leaveTypes} />
        )}
      </ScrollBody>
    </Screen>
  );
}
