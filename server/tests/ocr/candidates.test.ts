import { expect, it } from 'vitest';
import { rankPassNumbers } from '../../src/modules/ocr/candidates.ts';

it.each([
  ['eTP No: ETP-2027-018452', 'ETP-2027-018452'],
  ['up/2027/0418452', 'UP/2027/0418452'],
  ['UP/2027/MZP/004512', 'UP/2027/MZP/004512'],
  ['1913377721209469142', '1913377721209469142'],
  ['ETP - 2027 — 018452', 'ETP-2027-018452'],
  ['ETP-2O27-O184S2', 'ETP-2027-018452'],
  ['UPI2027/0418452', 'UP/2027/0418452'],
  ['19133777 21209469142', '1913377721209469142'],
  ['ETP-2027-018452 10/01/2027', 'ETP-2027-018452'],
  ['Pass No.-RJ45B00917', 'RJ45B00917'],
  ['Pass Number\nRJ45B00917', 'RJ45B00917'],
])('ranks the number in %j above a phone number', (text, expectedPassNo) => {
  expect(rankPassNumbers([`Mobile 9876543210\n${text}`])[0]).toBe(expectedPassNo);
});

it('offers the unrepaired token after its repair', () => {
  expect(rankPassNumbers(['ETP-2027-B18452'])).toEqual(['ETP-2027-818452', 'ETP-2027-B18452']);
});

it('omits dates, registrations and quantities', () => {
  expect(rankPassNumbers(['10/01/2027 2027-01-11 11-Jan-2027\nMP20HB1234 MP-20-HB-1234\n21.40 MT'])).toEqual([]);
});

it('prefers the number that most readings agree on', () => {
  const readings = ['ETP-2027-018462', 'ETP-2027-018452', 'ETP-2027-018452'];

  expect(rankPassNumbers(readings)).toEqual(['ETP-2027-018452', 'ETP-2027-018462']);
});

it('returns at most five candidates', () => {
  expect(rankPassNumbers(['100001 100002 100003 100004 100005 100006'])).toHaveLength(5);
});
