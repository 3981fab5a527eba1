import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH } from '@domain/limits';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { LookupField } from '../fields/LookupField';
import { CHECKPOST_LOOKUP, OFFICIAL_LOOKUP, VEHICLE_LOOKUP } from '../fields/lookups';
import { OfficeField } from '../fields/OfficeField';
import { getNextFieldProps, NameField, PhoneField } from '../fields/textFields';
import { RolesField } from './RolesField';
import type { UserValues } from './userValues';

interface UserFieldsProps {
  form: UseFormReturn<UserValues>;
  userId: string | undefined;
}

export function UserFields({ form, userId }: UserFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const roles = useWatch({ control, name: 'roles' });
  return (
    <>
      <NameField
        control={control}
        name="fullName"
        label={t('admin.fields.fullName')}
        {...getNextFieldProps(form, 'employeeCode')}
      />
      <TextField
        control={control}
        name="employeeCode"
        label={t('admin.fields.employeeCode')}
        hint={t('admin.users.employeeCodeHint')}
        limit={CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps(form, 'phone')}
      />
      <PhoneField control={control} name="phone" />
      <OfficeField control={control} />
      <RolesField control={control} />
      {roles.includes('official') && (
        <SwitchField
          control={control}
          name="hasStatewideScope"
          label={t('admin.fields.hasStatewideScope')}
          hint={t('admin.users.statewideHint')}
        />
      )}
      {roles.includes('checkpost') && (
        <LookupField
          control={control}
          name="checkpostId"
          captionName="checkpostName"
          label={t('admin.fields.checkpostId')}
          hint={t('admin.users.checkpostHint')}
          lookup={CHECKPOST_LOOKUP}
          isOptional
        />
      )}
      {roles.includes('driver') && (
        <LookupField
          control={control}
          name="vehicleId"
          captionName="vehicleRegNo"
          label={t('admin.fields.vehicleId')}
          hint={t('admin.users.vehicleHint')}
          lookup={VEHICLE_LOOKUP}
          isOptional
        />
      )}
      {roles.includes('employee') && (
        <LookupField
          control={control}
          name="approverId"
          captionName="approverName"
          label={t('admin.fields.approverId')}
          hint={t('admin.users.approverHint')}
          lookup={OFFICIAL_LOOKUP}
          excludedId={userId}
          isOptional
        />
      )}
    </>
  );
}
