import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toCoordinates } from '@domain/geography';
import { useProfile } from '@/features/auth/useProfile';
import { PositionMap } from '@/features/location/PositionMap';
import type { Landmark, Vehicle } from '@/services/api/generated';
import type { MapLandmark, MapMarker } from '@/services/device/types';
import { joinDetails } from '@/utils/text';
import { LANDMARK_ICONS, VEHICLE_APPEARANCES } from '../appearances';
import { usePositionAge } from '../positionAge';
import { shortenRegistration } from './shortenRegistration';

const MAP_HEIGHT = 290;
// The icon already identifies a checkpost, and a shorter name fits more often.
const CHECKPOST_SUFFIX = /\s+(check ?post|चेक ?पोस्ट)$/i;

interface FleetMapProps {
  vehicles: Vehicle[];
  landmarks: Landmark[];
  onSelect(vehicle: Vehicle): void;
}

export function FleetMap({ vehicles, landmarks, onSelect }: FleetMapProps): ReactNode {
  const { t } = useTranslation();
  const { hasStatewideScope } = useProfile();
  const getAge = usePositionAge();

  function toMarkers(vehicle: Vehicle): MapMarker[] {
    const position = toCoordinates({ lat: vehicle.lastLat, lng: vehicle.lastLng });
    if (!position || !vehicle.positionAt) return [];
    const age = getAge(vehicle.positionAt);
    const status = t(`fleet.vehicleStatus.${vehicle.status}`);
    return [
      {
        ...position,
        ...VEHICLE_APPEARANCES[vehicle.status],
        id: vehicle.id,
        title: shortenRegistration(vehicle.regNo),
        caption: status,
        description: joinDetails(vehicle.regNo, status, age.text),
        isStale: age.isStale,
        onPress: () => onSelect(vehicle),
      },
    ];
  }

  function toMapLandmark({ kind, name, ...landmark }: Landmark): MapLandmark {
    const isOrigin = kind === 'office' && !hasStatewideScope;
    return {
      ...landmark,
      isOrigin,
      icon: LANDMARK_ICONS[kind],
      name: isOrigin ? t('fleet.office') : name.replace(CHECKPOST_SUFFIX, ''),
    };
  }

  return (
    <PositionMap
      isInteractive
      label={t('fleet.board.map')}
      height={MAP_HEIGHT}
      markers={vehicles.flatMap(toMarkers)}
      landmarks={landmarks.map(toMapLandmark)}
    />
  );
}
