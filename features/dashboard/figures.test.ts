import { i18n } from '@/i18n';
import { createDateFormatter } from '@/i18n/dateFormatter';
import { formatDays, sortOffices } from './figures';
import { describeRange, getPeriodRange } from './period';

it('shows a dash when no grievance was resolved', () => {
  expect(formatDays(null)).toBe('—');
});

it.each([
  [true, [0, 88, null]],
  [false, [88, 0, null]],
])('puts an office without a score last when isAscending is %s', (isAscending, expected) => {
  const offices = [{ complianceRate: null }, { complianceRate: 88 }, { complianceRate: 0 }];

  expect(sortOffices(offices, 'complianceRate', isAscending).map((office) => office.complianceRate)).toEqual(expected);
});

it('counts today among the last 7 days', () => {
  expect(getPeriodRange({ period: 'last7Days' }, '2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

it.each([
  ['2027-01-10', '2027-01-10', 'Today'],
  ['2027-01-01', '2027-01-10', 'This month'],
  ['2026-12-12', '2027-01-10', 'Last 30 days'],
  ['2027-01-09', '2027-01-09', '9 Jan'],
])('names %s to %s as %s on 10 January', (from, to, expected) => {
  const getTime = () => Date.parse('2027-01-10T04:30:00Z');
  const dates = createDateFormatter({ t: i18n.t, language: 'en', utcOffsetMinutes: 330, getTime });

  expect(describeRange({ from, to }, { t: i18n.t, dates })).toBe(expected);
});
