import { compareQuantities, formatQuantity, parseQuantity } from './quantity';
import { alignRegistrations } from './registrationDifference';
import { findPassNumbers } from './scannedText';

it.each([
  [' etp-2027-018452\n', ['ETP-2027-018452']],
  ['MP/27/0042', ['MP/27/0042']],
  ['1910000000000000001', ['1910000000000000001']],
  ['https://etp.example:8443/v2/verify/ETP-2027-018452', ['ETP-2027-018452']],
  ['https://permits.example/check?vehicle=MP20GA6157&pass_no=MP%2F27%2F0042', ['MP/27/0042']],
  ['https://permits.example/check?a=12345&b=67890', ['12345', '67890']],
  ['https://permits.example/100%25%/', ['100%25%']],
  ['Vehicle: MP20GA6157\neTP No.: 4711023\nQty: 24', ['4711023']],
  ['{"passNo":"ETP-1","vehicle":"MP20GA6157"}', ['ETP-1']],
  ['ETP-2027-018452|MP20GA6157|24', ['ETP-2027-018452', 'MP20GA6157']],
  ['https://permits.example/', []],
])('finds the pass numbers in %j', (text, passNumbers) => {
  expect(findPassNumbers(text)).toEqual(passNumbers);
});

it.each([
  ['21.42', 21.42],
  ['२१.४', 21.4],
  ['13,75', 13.75],
  ['1,375', undefined],
  ['', undefined],
  ['0', undefined],
  ['-1', undefined],
  ['1e3', undefined],
])('reads the quantity %j as %j', (text, tonnes) => {
  expect(parseQuantity(text)).toBe(tonnes);
});

it('shows one to three decimals', () => {
  expect([20, 21.43, 0.005].map(formatQuantity)).toEqual(['20.0', '21.43', '0.005']);
});

it('shows a load just over the tolerance as more than 5%', () => {
  expect(compareQuantities(21.43, 20.4)).toEqual({ difference: '+1.03', percent: 5.1 });
});

it.each([
  ['mp21ha8458', [6, 9]],
  ['MP21H3456', [5]],
  ['MP21HA34567', [10]],
])('marks where %s differs from MP 21 HA 3456', (registration, indexes) => {
  const pairs = alignRegistrations('MP 21 HA 3456', registration);

  expect(pairs.flatMap(({ onPass, seen }, index) => (onPass === seen ? [] : [index]))).toEqual(indexes);
});
