import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import PhoneLine from 'react-native-remix-icon/src/icons/PhoneLine';
import { toCoordinates } from '@domain/geography';
import { DetailRow } from '@/components/display/DetailRow';
import { ErrorBanner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/forms/Button';
import { TextButton } from '@/components/forms/TextButton';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { OpenInMapsButton } from '@/features/location/OpenInMapsButton';
import { useRecordAction } from '@/hooks/useRecordAction';
import type { ApiError } from '@/services/api/errors';
import { api, type Vehicle } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';
import { VEHICLE_APPEARANCES } from '../appearances';
import { VehicleStatusChip } from '../components/StatusChips';
import { callPhone } from '../contactLinks';
import { formatOdometer } from '../odometer';
import { usePositionAge } from '../positionAge';

export function VehicleSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { id, regNo, driverName, driverPhone, lastOdometer, positionAt } = vehicle;
  const getAge = usePositionAge();
  const { sendAction, isSending } = useRecordAction();
  const [error, setError] = useState<ApiError>();
  const position = toCoordinates({ lat: vehicle.lastLat, lng: vehicle.lastLng });

  async function releaseVehicle(): Promise<void> {
    const result = await sendAction(api.endpoints.releaseVehicle, { id });
    setError(result.error);
    if (result.error) return;
    onClose();
    showToast({ message: t('fleet.board.released', { regNo }) });
  }

  function openReports(): void {
    onClose();
    router.push({ pathname: '/breakdowns', params: { vehicleId: id, regNo } });
  }

  const footer = vehicle.allowedActions.includes('release') && (
    <>
      <ErrorBanner error={error} />
      <Button
        icon={VEHICLE_APPEARANCES.Available.icon}
        label={t('fleet.board.release')}
        isBusy={isSending}
        onPress={releaseVehicle}
      />
    </>
  );
  return (
    <BottomSheet
      title={regNo}
      message={joinDetails(vehicle.type, vehicle.officeName)}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="sm">
        <Row>
          <VehicleStatusChip status={vehicle.status} />
        </Row>
        <DetailRow label={t('roles.driver')} value={driverName ?? t('fleet.noDriver')} />
        <DetailRow
          label={t('fleet.board.lastPosition')}
          value={positionAt ? getAge(positionAt).text : t('fleet.noPosition')}
        />
        {lastOdometer !== null && (
          <DetailRow label={t('fleet.board.lastOdometer')} value={formatOdometer(t, lastOdometer)} />
        )}
      </Column>
      <Card>
        {driverPhone && (
          <TextButton icon={PhoneLine} label={t('fleet.callDriver')} onPress={() => callPhone(driverPhone)} />
        )}
        {position && <OpenInMapsButton position={position} label={regNo} />}
        <TextButton icon={HistoryLine} label={t('fleet.list.title')} onPress={openReports} />
      </Card>
    </BottomSheet>
  );
}
