import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/feedback/Banner';
import type { Breakdown } from '@/services/api/generated';
import { BREAKDOWN_APPEARANCES, VEHICLE_APPEARANCES } from '../appearances';
import { useOwnVehicle } from '../useOwnVehicle';

/** Tells the driver what to do before help is dispatched, and whether the vehicle can be used afterwards. */
export function DriverNotice({ breakdown: { status, vehicleId } }: { breakdown: Breakdown }): ReactNode {
  const { t } = useTranslation();
  const vehicle = useOwnVehicle().data;
  if (status === 'Reported' || status === 'Acknowledged') {
    return (
      <Banner
        icon={BREAKDOWN_APPEARANCES.Acknowledged.icon}
        title={t(`fleet.waiting.${status}.title`)}
        message={t(`fleet.waiting.${status}.message`)}
      />
    );
  }
  if (status !== 'Resolved' || vehicle?.id !== vehicleId || vehicle.status === 'BrokenDown') return null;
  return (
    <Banner
      {...VEHICLE_APPEARANCES[vehicle.status]}
      title={t(`fleet.vehicleStatus.${vehicle.status}`)}
      message={t(vehicle.status === 'UnderRepair' ? 'fleet.driver.underRepair' : 'fleet.driver.ready')}
    />
  );
}
