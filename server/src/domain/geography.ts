export interface Coordinates {
  lat: number;
  lng: number;
}

const KILOMETRES_PER_DEGREE = 111.195;

/** An equirectangular projection around `origin`, which is accurate to about 1% across one state. */
export function measureOffsetKm(origin: Coordinates, point: Coordinates): { eastKm: number; northKm: number } {
  return {
    eastKm: (point.lng - origin.lng) * KILOMETRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    northKm: (point.lat - origin.lat) * KILOMETRES_PER_DEGREE,
  };
}

export function measureDistanceKm(origin: Coordinates, point: Coordinates): number {
  const { eastKm, northKm } = measureOffsetKm(origin, point);
  return Math.hypot(eastKm, northKm);
}

export function toCoordinates({ lat, lng }: { lat?: number | null; lng?: number | null }): Coordinates | undefined {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** Expects at least one position. */
export function findBounds(positions: Coordinates[]): Record<'southWest' | 'northEast' | 'centre', Coordinates> {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const southWest = { lat: Math.min(...lats), lng: Math.min(...lngs) };
  const northEast = { lat: Math.max(...lats), lng: Math.max(...lngs) };
  const centre = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
  return { southWest, northEast, centre };
}
