import { CODE_LENGTH } from '../../domain/limits.ts';
import { normalizeCode } from '../../domain/text.ts';

const MAX_CANDIDATE_COUNT = 5;
const MIN_DIGIT_COUNT = 5;
const LABEL_PATTERN = /\b(PASS|E-?TP|E-?MM-?11|RAWANNA|PERMIT)\W*(NO|NUMBER|ID)\b\W*/;
const TOKEN_PATTERN = /[A-Z0-9]+([-/][A-Z0-9]+)*/g;
/** ETP-2027-018452, UP/2027/0418452, and 19 digits. */
const FORMAT_PATTERNS = [/^[A-Z]{2,5}([-/])20\d\d(\1[A-Z0-9]+)*\1\d{4,}$/, /^\d{19}$/];
const DATE_PATTERN = /^(\d\d?[-/]\w{1,3}[-/]\d{2,4}|\d{4}[-/]\d\d[-/]\d\d)$/;
const REGISTRATION_PATTERN = /^[A-Z]{2}-?\d\d-?[A-Z]{1,3}-?\d{4}$/;
const DIGITS_BY_LOOKALIKE: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', B: '8' };

const BASE_SCORE = 1;
const LABEL_SCORE = 3;
const FORMAT_SCORE = 4;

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

function hasKnownFormat(token: string): boolean {
  return FORMAT_PATTERNS.some((pattern) => pattern.test(token));
}

function isPlausible(token: string): boolean {
  if (DATE_PATTERN.test(token) || REGISTRATION_PATTERN.test(token)) return false;
  return countDigits(token) >= MIN_DIGIT_COUNT && token.length <= CODE_LENGTH.max;
}

/** Returns the tokens of one line of text that could be a pass number. */
export function findLineCandidates(line: string): Candidate[] {
  const text = normalizeCode(line)
    .replace(/[‐-―~]/g, '-')
    .replace(/ ?([-/])+ ?/g, '$1');
  const label = LABEL_PATTERN.exec(text);
  const valueText = label ? text.slice(label.index + label[0].length) : text;
  // Tesseract splits long numbers with spaces, so the joined digits count if they have a known format.
  const joinedTokens = (valueText.replace(/(?<=\d) (?=\d)/g, '').match(TOKEN_PATTERN) ?? []).map(repairDigits);
  const tokens = (valueText.match(TOKEN_PATTERN) ?? []).filter(isPlausible);
  const formattedTokens = [...tokens.map(repairDigits), ...joinedTokens].filter(hasKnownFormat);
  return [...new Set(formattedTokens.length > 0 ? formattedTokens : tokens)].filter(isPlausible).map((passNo) => ({
    passNo,
    score: BASE_SCORE + (label ? LABEL_SCORE : 0) + (hasKnownFormat(passNo) ? FORMAT_SCORE : 0),
  }));
}

/** Returns the likely pass numbers, best first. A number scores again for each reading that contains it. */
export function rankPassNumbers(readings: string[]): string[] {
  const scores = new Map<string, number>();
  for (const { passNo, score } of readings.flatMap((text) => text.split('\n')).flatMap(findLineCandidates)) {
    scores.set(passNo, (scores.get(passNo) ?? 0) + score);
  }
  return [...scores]
    .sort(([, leftScore], [, rightScore]) => rightScore - leftScore)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(([passNo]) => passNo);
}
