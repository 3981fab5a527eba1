import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCoordinates, type Coordinates } from '@domain/geography';
import { PositionMap } from '@/features/location/PositionMap';
import type { Vehicle } from '@/services/api/generated';
import { LANDMARK_ICONS, VEHICLE_APPEARANCES } from '../appearances';

const MAP_HEIGHT = 170;

interface BreakdownMapProps {
  position: Coordinates;
  regNo: string;
  caption: string;
  office: Pick<Vehicle, 'officeLat' | 'officeLng'> | undefined;
}

/** One vehicle, in relation to its office. */
export function BreakdownMap({ position: { lat, lng }, regNo, caption, office }: BreakdownMapProps): ReactNode {
  const { t } = useTranslation();
  const officePosition = toCoordinates({ lat: office?.officeLat, lng: office?.officeLng });
  const landmark = { id: 'office', name: t('fleet.office'), icon: LANDMARK_ICONS.office, isOrigin: true };
  return (
    <PositionMap
      label={t('fleet.report.map')}
      height={MAP_HEIGHT}
      markers={[{ ...VEHICLE_APPEARANCES.BrokenDown, id: `${lat},${lng}`, lat, lng, title: regNo, caption }]}
      landmarks={officePosition ? [{ ...landmark, ...officePosition }] : []}
    />
  );
}
