import { formatCount } from './text';

it.each([
  [999, '999'],
  [1000, '1,000'],
  [1234567, '12,34,567'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
