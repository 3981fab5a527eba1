import { CODE_LENGTH } from '@domain/limits';
import { normalizeCode } from '@domain/text';

const URL_ORIGIN_PATTERN = /^[a-z][a-z\d+.-]*:\/\/[^/?#]*/i;
const LABELLED_NUMBER_PATTERN = /(?:e-?tp|pass|permit)[\s_.-]*(?:no|number|id)?["'.\s]*[:=]["'\s]*([^\s"'&#,;|}]+)/i;
const URL_SEPARATOR_PATTERN = /[/?&=#]/;
const FIELD_SEPARATOR_PATTERN = /[\r\n\t,;|:="{}]/;
// Shorter parts of a longer text are version numbers, years and the like.
const MIN_PART_LENGTH = 5;
const MAX_CANDIDATE_COUNT = 5;

function decodeUrlPart(part: string): string {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

/**
 * Returns the possible pass numbers in the text of a QR code or barcode, which may be the bare number, a URL or a
 * list of fields. A URL is only ever parsed as text.
 */
export function findPassNumbers(scannedText: string): string[] {
  const isUrl = URL_ORIGIN_PATTERN.test(scannedText.trim());
  const text = scannedText.trim().replace(URL_ORIGIN_PATTERN, '');
  const labelledNumber = LABELLED_NUMBER_PATTERN.exec(text)?.[1];
  const parts = labelledNumber ? [labelledNumber] : text.split(isUrl ? URL_SEPARATOR_PATTERN : FIELD_SEPARATOR_PATTERN);
  const minLength = parts.length === 1 ? CODE_LENGTH.min : MIN_PART_LENGTH;
  const candidates = parts
    .map((part) => normalizeCode(isUrl ? decodeUrlPart(part) : part))
    .filter((code) => /\d/.test(code) && code.length >= minLength && code.length <= CODE_LENGTH.max);
  return [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT);
}
