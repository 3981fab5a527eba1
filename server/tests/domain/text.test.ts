import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCharacters, normalizeCode, normalizeText } from '../../src/domain/text.ts';

it('trims and composes text', () => {
  expect(normalizeText('  cafe\u0301 \n')).toBe('café');
});

it('counts code points, not UTF-16 units', () => {
  expect(countCharacters('पानी 💧')).toBe(6);
});

it('reads Devanagari digits in a code', () => {
  expect(normalizeCode('१२३४५')).toBe('12345');
});

it('ignores letter case and zero-width characters in a code', () => {
  expect(normalizeCode('\uFEFFdgm\u200B-007')).toBe('DGM-007');
});

it('leaves normalized text unchanged', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (text) => void expect(normalizeText(normalizeText(text))).toBe(normalizeText(text)),
    ),
    { seed: 1 },
  );
});
