import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@/components/forms/SwitchField';
import { Card } from '@/components/layout/Card';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api, type LeaveType } from '@/services/api/generated';
import { startMutation } from '@/store/requests';
import { joinDetails } from '@/utils/text';
import { DayCountField, getNextFieldProps, NameField, parseNumber } from '../fields/textFields';
import { ActivationRow } from '../frames/ActivationRow';
import { NoRecordsState } from '../frames/NoRecordsState';
import { RecordFormScreen } from '../frames/RecordFormScreen';
import { RecordListScreen } from '../frames/RecordListScreen';
import { RecordLoader } from '../frames/RecordLoader';
import { RecordRow } from '../frames/RecordRow';
import { useRecordForm } from '../frames/useRecordForm';

export function LeaveTypeListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listAllLeaveTypes, undefined);
  return (
    <RecordListScreen
      kind="leaveTypes"
      query={{ ...query, data: query.data?.items }}
      emptyState={<NoRecordsState kind="leaveTypes" />}
      renderItem={(leaveType) => (
        <RecordRow
          kind="leaveTypes"
          record={leaveType}
          title={leaveType.name}
          subtitle={joinDetails(
            t('admin.leaveTypes.quota', { count: leaveType.annualQuota }),
            leaveType.allowHalfDay && t('admin.fields.allowHalfDay'),
          )}
        />
      )}
    />
  );
}

function LeaveTypeForm({ record }: { record?: LeaveType }): ReactNode {
  const { t } = useTranslation();
  const recordForm = useRecordForm({
    kind: 'leaveTypes',
    recordId: record?.id,
    initialValues: {
      name: record?.name ?? '',
      annualQuota: `${record?.annualQuota ?? ''}`,
      allowHalfDay: record?.allowHalfDay ?? false,
    },
    toFields: ({ name, annualQuota, allowHalfDay }) => ({ name, annualQuota: parseNumber(annualQuota), allowHalfDay }),
    create: (body) => startMutation(api.endpoints.createLeaveType, { body }),
    update: (id, body) => startMutation(api.endpoints.updateLeaveType, { id, body }),
  });
  const { form } = recordForm;
  const { control } = form;
  return (
    <RecordFormScreen recordForm={recordForm}>
      <NameField
        control={control}
        name="name"
        label={t('admin.fields.name')}
        {...getNextFieldProps(form, 'annualQuota')}
      />
      <DayCountField
        control={control}
        name="annualQuota"
        label={t('admin.fields.annualQuota')}
        hint={t('admin.leaveTypes.quotaHint')}
      />
      <SwitchField control={control} name="allowHalfDay" label={t('admin.fields.allowHalfDay')} />
      {record && (
        <Card>
          <ActivationRow
            kind="leaveTypes"
            record={record}
            name={record.name}
            endpoint={api.endpoints.updateLeaveType}
          />
        </Card>
      )}
    </RecordFormScreen>
  );
}

export function LeaveTypeFormScreen(): ReactNode {
  return <RecordLoader kind="leaveTypes" endpoint={api.endpoints.getLeaveType} Form={LeaveTypeForm} />;
}
