import { MAX_QUANTITY_TONNES, MIN_QUANTITY_TONNES, toKilograms } from '@domain/etp';
import { normalizeCode } from '@domain/text';

// Some keypads offer only a decimal comma. With three digits after it, it could also separate thousands.
const QUANTITY_PATTERN = /^\d*(\.\d{0,3}|,\d{0,2})?$/;

/** Returns undefined for text that is blank or not a valid quantity in tonnes. */
export function parseQuantity(text: string): number | undefined {
  const normalizedText = normalizeCode(text);
  const tonnes = QUANTITY_PATTERN.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : NaN;
  return tonnes >= MIN_QUANTITY_TONNES && tonnes <= MAX_QUANTITY_TONNES ? tonnes : undefined;
}

/** `24.0`, `21.43` or `0.005`. */
export function formatQuantity(tonnes: number): string {
  return tonnes.toFixed(3).replace(/0{1,2}$/, '');
}

export function compareQuantities(
  observedTonnes: number,
  permittedTonnes: number,
): { difference: string; percent: number } {
  const differenceKg = toKilograms(observedTonnes) - toKilograms(permittedTonnes);
  return {
    difference: `${differenceKg < 0 ? '−' : '+'}${formatQuantity(Math.abs(differenceKg) / 1000)}`,
    // Rounded up, so that a load just over the tolerance never reads as exactly the tolerance.
    percent: Math.ceil((Math.abs(differenceKg) * 1000) / toKilograms(permittedTonnes)) / 10,
  };
}
