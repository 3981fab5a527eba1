import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { TextButton } from '@/components/forms/TextButton';
import { LocationStatus } from '@/features/location/LocationStatus';
import { useLocationFix, type LocationRequest } from '@/features/location/useLocationFix';
import type { InspectionValues } from '../outboxKinds';

/** The fix is taken only on request, because most inspections are scheduled at the office. */
export function SitePositionField({ control }: { control: Control<InspectionValues> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'position' });
  const location = useLocationFix();

  const requestFix: LocationRequest['requestFix'] = async () => {
    field.onChange(null);
    const fix = await location.requestFix();
    field.onChange(fix ?? null);
    return fix;
  };
  // The form holds the fix, so that a draft restores it and the user can remove it.
  const statusWithoutFix = location.status === 'found' ? 'idle' : location.status;
  const request: LocationRequest = field.value
    ? { status: 'found', fix: field.value, requestFix }
    : { status: statusWithoutFix, requestFix };

  return (
    <Field
      label={t('inspections.siteLocationLabel')}
      hint={field.value ? undefined : t('inspections.siteLocationHint')}
    >
      <LocationStatus request={request} />
      {field.value && <TextButton label={t('inspections.removeLocation')} onPress={() => field.onChange(null)} />}
    </Field>
  );
}
