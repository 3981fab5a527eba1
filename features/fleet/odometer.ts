import type { TFunction } from 'i18next';
import { MAX_ODOMETER_KM } from '@domain/fleet';
import { normalizeCode } from '@domain/text';

/** Returns whole kilometres, or undefined for invalid text. Grouping commas and the tenths digit are accepted. */
export function parseOdometer(text: string): number | undefined {
  const match = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.\d)?$/.exec(normalizeCode(text));
  const distanceKm = Number(match?.[1]?.replaceAll(',', ''));
  return distanceKm <= MAX_ODOMETER_KM ? distanceKm : undefined;
}

export function formatOdometer(t: TFunction, distanceKm: number): string {
  return t('location.kilometres', { distance: distanceKm });
}
