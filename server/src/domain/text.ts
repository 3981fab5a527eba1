const DEVANAGARI_DIGIT_PATTERN = /[०-९]/g;
const DEVANAGARI_ZERO_CODE = 0x0966;
const ZERO_WIDTH_PATTERN = /[\u200B-\u200F\u2060\uFEFF]/g;

/** Trims and NFC-normalizes user text. NUL is removed because SQLite's text functions stop at it. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').trim().normalize('NFC');
}

/** Returns the length of the normalized text in code points. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

export function normalizeDigits(text: string): string {
  return text.replace(DEVANAGARI_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE));
}

/** Returns the canonical form of an employee code, pass number or registration. */
export function normalizeCode(code: string): string {
  return normalizeDigits(normalizeText(code.replace(ZERO_WIDTH_PATTERN, ''))).toUpperCase();
}

/** Returns the uniqueness key of a name: letter case, repeated white space and autocorrected punctuation are ignored. */
export function toNameKey(name: string): string {
  return normalizeCode(name).replace(/\s+/g, ' ').replace(/[‘’]/g, "'").replace(/[–—]/g, '-');
}
