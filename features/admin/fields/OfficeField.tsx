import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LookupField } from './LookupField';
import { OFFICE_LOOKUP } from './lookups';

interface OfficeValues {
  officeId: string;
  officeName: string;
}

interface OfficeFieldProps<Values extends OfficeValues> {
  control: Control<Values>;
  /** Makes the field optional, and says what choosing no office means. */
  emptyLabel?: string;
}

export function toOfficeValues(
  record: { officeId: string | null; officeName: string | null } | undefined,
): OfficeValues {
  return { officeId: record?.officeId ?? '', officeName: record?.officeName ?? '' };
}

export function OfficeField<Values extends OfficeValues>({ control, emptyLabel }: OfficeFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <LookupField
      control={control}
      name={'officeId' as Path<Values>}
      captionName={'officeName' as Path<Values>}
      label={t('admin.fields.officeId')}
      lookup={OFFICE_LOOKUP}
      isOptional={emptyLabel !== undefined}
      emptyLabel={emptyLabel}
      requiredMessage={t('admin.offices.required')}
    />
  );
}
