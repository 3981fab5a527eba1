import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { useRecordAction } from '@/hooks/useRecordAction';
import { api, type LeaveBalance } from '@/services/api/generated';
import type { RequestResult } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { DayCountField, parseOptionalNumber } from '../fields/textFields';

export function BalanceSheet({ balance, onClose }: { balance: LeaveBalance; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { sendAction } = useRecordAction();
  const { userId, leaveTypeId, year } = balance;
  const { control, trigger, getValues } = useForm({
    mode: 'onTouched',
    defaultValues: {
      quota: balance.hasIndividualQuota ? `${balance.quota}` : '',
      openingUsedDays: `${balance.openingUsedDays || ''}`,
    },
  });

  async function saveBalance(): Promise<RequestResult<LeaveBalance> | false> {
    if (!(await trigger())) return false;
    const values = getValues();
    const quota = parseOptionalNumber(values.quota);
    const openingUsedDays = parseOptionalNumber(values.openingUsedDays) ?? 0;
    const body = { userId, leaveTypeId, year, quota, openingUsedDays };
    return sendAction(api.endpoints.setLeaveBalance, { body });
  }

  return (
    <ConfirmSheet
      title={joinDetails(balance.leaveTypeName, `${year}`)}
      confirmLabel={t('admin.save')}
      onConfirm={saveBalance}
      onClose={onClose}
    >
      <DayCountField
        control={control}
        name="quota"
        label={t('admin.fields.quota')}
        hint={t('admin.balances.quotaHint')}
        placeholder={balance.hasIndividualQuota ? undefined : `${balance.quota}`}
        isOptional
      />
      <DayCountField
        control={control}
        name="openingUsedDays"
        label={t('admin.fields.openingUsedDays')}
        hint={t('admin.balances.openingHint')}
        placeholder="0"
        isOptional
      />
    </ConfirmSheet>
  );
}
