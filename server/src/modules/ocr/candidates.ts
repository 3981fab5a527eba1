import { CODE_LENGTH } from '../../domain/limits.ts';
import { normalizeCode } from '../../domain/text.ts';

const MAX_CANDIDATE_COUNT = 5;
const MIN_DIGIT_COUNT = 5;
const LABEL_PATTERN = /\b(PASS|E-?TP|E-?MM-?11|RAWANNA|PERMIT)\W*(NO|NUMBER)\b\W*/;
const TOKEN_PATTERN = /[A-Z0-9]+([-/][A-Z0-9]+)*/g;
/** A prefix, year and serial number (ETP-2027-018452, UP/2027/0418452), or 19 digits. */
const FORMAT_PATTERNS = [/^[A-Z]{2,5}([-/])20\d\d(\1[A-Z0-9]+)*\1\d{4,}$/, /^\d{19}$/];
/** A prefix, year and serial number whose separators may be misread or missing, as in UPI2027/0418452. */
const MISREAD_SEPARATORS_PATTERN = /^([A-Z]{2,5}?)([-/IL17]?)(20\d\d)([-/IL17]?)(\d{4,})$/;
const DATE_PATTERN = /^(\d\d?[-/]\w{1,3}[-/]\d{2,4}|\d{4}[-/]\d\d[-/]\d\d)$/;
const REGISTRATION_PATTERN = /^[A-Z]{2}-?\d\d-?[A-Z]{1,3}-?\d{4}$/;
const DIGITS_BY_LOOKALIKE: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };

const BASE_SCORE = 1;
const LABEL_SCORE = 3;
/** One reading in a known format outranks a labelled fragment that all three readings agree on. */
const FORMAT_SCORE = 6;

interface Candidate {
  passNo: string;
  score: number;
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Replaces letters that resemble digits, in each segment that is mostly digits. */
function repairDigits(token: string): string {
  return token.replace(/[A-Z0-9]+/g, (segment) =>
    countDigits(segment) > segment.length / 2
      ? segment.replace(/[A-Z]/g, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter)
      : segment,
  );
}

/** Restores one misread separator from the other. A token with no separator is left as it is. */
function repairSeparators(token: string): string {
  const separator = /[-/]/.exec(token)?.[0];
  return separator ? token.replace(MISREAD_SEPARATORS_PATTERN, `$1${separator}$3${separator}$5`) : token;
}

function hasKnownFormat(token: string): boolean {
  return FORMAT_PATTERNS.some((pattern) => pattern.test(token));
}

function isPlausible(token: string): boolean {
  if (DATE_PATTERN.test(token) || REGISTRATION_PATTERN.test(token)) return false;
  return countDigits(token) >= MIN_DIGIT_COUNT && token.length <= CODE_LENGTH.max;
}

function listTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** Returns the tokens as they were read, and each repair of them that has a known format. */
function listPassNumbers(line: string): string[] {
  const tokens = listTokens(line);
  if (tokens.some(hasKnownFormat)) return tokens;
  // Tesseract can split a long number with spaces.
  const joinedTokens = listTokens(line.replace(/(?<=\d) (?=\d)/g, ''));
  const repairedTokens = [...tokens, ...joinedTokens].map(repairSeparators).map(repairDigits).filter(hasKnownFormat);
  return [...new Set([...repairedTokens, ...tokens])];
}

/** Returns each token of `text` that could be a pass number, with its score. */
export function findCandidates(text: string): Candidate[] {
  const lines = normalizeCode(text)
    .replace(/[‐-―~]/g, '-')
    .replace(/ ?([-/])+ ?/g, '$1')
    // A label's value may be on the next line, and the label's last word must not become part of the value.
    .replace(new RegExp(LABEL_PATTERN, 'g'), 'PASS NO ')
    .split('\n');
  return lines.flatMap((line) => {
    const labelScore = LABEL_PATTERN.test(line) ? LABEL_SCORE : 0;
    return listPassNumbers(line)
      .filter(isPlausible)
      .map((passNo) => ({ passNo, score: BASE_SCORE + labelScore + (hasKnownFormat(passNo) ? FORMAT_SCORE : 0) }));
  });
}

/** A strong candidate has a known format or follows a label such as "Pass No". */
export function hasStrongCandidate(text: string): boolean {
  return findCandidates(text).some(({ score }) => score > BASE_SCORE);
}

/** Returns the likely pass numbers, best first. A number scores again for each reading that contains it. */
export function rankPassNumbers(readings: string[]): string[] {
  const scores = new Map<string, number>();
  for (const { passNo, score } of readings.flatMap(findCandidates)) {
    scores.set(passNo, (scores.get(passNo) ?? 0) + score);
  }
  return [...scores]
    .sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(([passNo]) => passNo);
}
