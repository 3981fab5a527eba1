import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Dashboard3Line from 'react-native-remix-icon/src/icons/Dashboard3Line';
import { BREAKDOWN_DESCRIPTION_LENGTH, LOCATION_TEXT_LENGTH } from '@domain/fleet';
import { Banner, ErrorBanner, OfflineBanner } from '@/components/feedback/Banner';
import { Button } from '@/components/forms/Button';
import { Field } from '@/components/forms/Field';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Header } from '@/components/layout/Header';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { useProfile } from '@/features/auth/useProfile';
import { DraftNotice } from '@/features/drafts/DraftNotice';
import { LocationStatus } from '@/features/location/LocationStatus';
import { selectOwnItems } from '@/features/outbox/outboxSlice';
import { PhotoField } from '@/features/photos/PhotoField';
import { useAppSelector } from '@/store/hooks';
import { ISSUE_ICONS, ISSUE_TYPES, VEHICLE_APPEARANCES } from '../appearances';
import { BreakdownMap } from '../components/BreakdownMap';
import { AddAsMessageButton } from '../components/UnsentReport';
import { NoVehicleState } from '../driver/NoVehicleState';
import { AccidentNotice, OpenReportNotice } from '../driver/ReportNotices';
import { useReportForm } from '../driver/useReportForm';
import { findOpenReportId } from '../duplicateReports';
import { formatOdometer, parseOdometer } from '../odometer';
import { breakdownKind } from '../outboxKinds';
import { useOwnVehicle } from '../useOwnVehicle';

function ReportForm({ vehicleId, regNo }: { vehicleId: string; regNo: string }): ReactNode {
  const { t } = useTranslation();
  const vehicle = useOwnVehicle().data;
  const reportForm = useReportForm(vehicleId, regNo);
  const { form, clientId, location, submitError, isSubmitting } = reportForm;
  const { control } = form;
  const [vehicleRegNo, issueType, odometer] = useWatch({ control, name: ['vehicleRegNo', 'issueType', 'odometer'] });
  const isLocationTextOptional = location.status === 'found' || location.status === 'locating';
  const lastOdometer = vehicle?.lastOdometer ?? 0;
  const lastReading = formatOdometer(t, lastOdometer);
  const blockingReportId = findOpenReportId(submitError);
  const pendingReport = useAppSelector(selectOwnItems).find(
    ({ id, kind, status }) => kind === breakdownKind.name && id !== clientId && status !== 'refused',
  );
  const activeReport = pendingReport ?? vehicle?.openBreakdown;

  const footer = (
    <>
      <ErrorBanner error={submitError} />
      {blockingReportId && (
        <AddAsMessageButton reportId={clientId} openReportId={blockingReportId} getValues={() => form.getValues()} />
      )}
      {(!blockingReportId || !vehicle?.openBreakdown) && (
        <Button
          tone="danger"
          icon={VEHICLE_APPEARANCES.BrokenDown.icon}
          label={t(isSubmitting && location.status === 'locating' ? 'location.locating' : 'fleet.report.submit')}
          isBusy={isSubmitting}
          onPress={reportForm.submitForm}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<Header navigation="close" title={t('fleet.report.title')} subtitle={vehicleRegNo} />}
      footer={footer}
    >
      <ScrollBody gap="xl">
        <OfflineBanner message={t('fleet.report.offlineMessage')} />
        {activeReport && !isSubmitting && <OpenReportNotice reportId={activeReport.id} />}
        <DraftNotice draft={reportForm} />
        <SelectField
          control={control}
          name="issueType"
          label={t('fleet.report.issueType')}
          options={ISSUE_TYPES.map((value) => ({ value, label: t(`fleet.issues.${value}`), icon: ISSUE_ICONS[value] }))}
          requiredMessage={t('fleet.report.issueTypeRequired')}
        />
        {issueType === 'accident' && <AccidentNotice />}
        <TextField
          control={control}
          name="description"
          label={t('fleet.report.description')}
          placeholder={t('fleet.report.descriptionPlaceholder')}
          requiredMessage={t('fleet.report.descriptionRequired')}
          limit={BREAKDOWN_DESCRIPTION_LENGTH}
          multiline
        />
        <Column gap="sm">
          <TextField
            control={control}
            name="odometer"
            label={t('fleet.report.odometer')}
            note={lastOdometer > 0 ? t('fleet.report.lastOdometer', { reading: lastReading }) : undefined}
            requiredMessage={t('fleet.report.odometerInvalid')}
            icon={Dashboard3Line}
            inputMode="numeric"
            returnKeyType="done"
            validate={(text) => (parseOdometer(text) === undefined ? t('fleet.report.odometerInvalid') : undefined)}
          />
          {(parseOdometer(odometer) ?? Infinity) < lastOdometer && (
            <Banner tone="warning" message={t('fleet.report.odometerLow', { reading: lastReading })} />
          )}
        </Column>
        <Field label={t('fleet.report.location')}>
          <Column gap="sm">
            <LocationStatus request={location} />
            {location.fix && (
              <BreakdownMap
                position={location.fix}
                regNo={vehicleRegNo}
                caption={t('fleet.report.youAreHere')}
                office={vehicle}
              />
            )}
          </Column>
        </Field>
        <TextField
          control={control}
          name="locationText"
          label={t('fleet.report.locationText')}
          note={t(isLocationTextOptional ? 'fleet.optional' : 'common.required')}
          placeholder={t('fleet.report.locationPlaceholder')}
          isOptional={isLocationTextOptional}
          requiredMessage={t('fleet.report.locationRequired')}
          limit={LOCATION_TEXT_LENGTH}
          returnKeyType="done"
        />
        <PhotoField control={control} draftKey={reportForm.draftKey} />
      </ScrollBody>
    </Screen>
  );
}

export function ReportBreakdownScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, vehicleRegNo } = useProfile();
  if (vehicleId && vehicleRegNo) return <ReportForm key={vehicleId} vehicleId={vehicleId} regNo={vehicleRegNo} />;
  return (
    <Screen header={<Header navigation="close" title={t('fleet.report.title')} />}>
      <ScrollBody>
        <NoVehicleState />
      </ScrollBody>
    </Screen>
  );
}
