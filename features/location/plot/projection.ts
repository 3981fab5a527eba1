import { findBounds, measureDistanceKm, measureOffsetKm, type Coordinates } from '@domain/geography';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  toPoint(position: Coordinates): Point;
  /** A round distance and its length on the plot. */
  scaleBar: { distanceKm: number; length: number };
}

const PADDING: Size = { width: 56, height: 36 };
const MIN_SPAN_KM = 2;
const MAX_SCALE_BAR_LENGTH = 90;

/** Returns the largest of 1, 2 or 5 times a power of ten that is at most `limit`. */
function roundDown(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1) * magnitude;
}

function findNearest(position: Coordinates, landmarks: Coordinates[]): Coordinates {
  return landmarks.reduce((nearest, landmark) =>
    measureDistanceKm(position, landmark) < measureDistanceKm(position, nearest) ? landmark : nearest,
  );
}

/** Returns what the plot must include. A distant landmark would squeeze all markers into one corner. */
export function listFramedPositions(
  markers: Coordinates[],
  landmarks: (Coordinates & { isOrigin?: boolean })[],
): Coordinates[] {
  if (landmarks.length === 0) return markers;
  const origins = landmarks.filter(({ isOrigin }) => isOrigin);
  return [...markers, ...origins, ...markers.map((marker) => findNearest(marker, landmarks))];
}

/** Fits `positions` into `size`, with north up and one scale on both axes. */
export function createProjection(positions: Coordinates[], { width, height }: Size): Projection {
  const { centre, northEast } = findBounds(positions);
  const halfSpan = measureOffsetKm(centre, northEast);
  const lengthPerKm = Math.min(
    (width - 2 * PADDING.width) / Math.max(MIN_SPAN_KM, 2 * halfSpan.eastKm),
    (height - 2 * PADDING.height) / Math.max(MIN_SPAN_KM, 2 * halfSpan.northKm),
  );
  const distanceKm = roundDown(MAX_SCALE_BAR_LENGTH / lengthPerKm);
  return {
    scaleBar: { distanceKm, length: distanceKm * lengthPerKm },
    toPoint(position) {
      const { eastKm, northKm } = measureOffsetKm(centre, position);
      return { x: width / 2 + eastKm * lengthPerKm, y: height / 2 - northKm * lengthPerKm };
    },
  };
}
