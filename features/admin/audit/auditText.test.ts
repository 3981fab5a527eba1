import { i18n } from '@/i18n';
import { createDateFormatter } from '@/i18n/dateFormatter';
import type { AuditDetail } from '@/services/api/generated';
import { describeDetail } from './auditText';

const dates = createDateFormatter({ t: i18n.t, language: 'en', utcOffsetMinutes: 330, getTime: Date.now });

it.each<[AuditDetail, string]>([
  [{ field: 'active', previousValue: true, value: false }, 'Active: Yes → No'],
  [{ field: 'approverId', previousValue: null, value: 'Anjali Verma' }, 'Leave approver: None → Anjali Verma'],
  [{ field: 'roles', value: ['employee', 'admin'] }, 'Roles: Employee, Administrator'],
  [
    { field: 'roles', previousValue: ['employee', 'driver'], value: ['employee', 'official'] },
    'Roles: + Official; − Driver',
  ],
  [{ field: 'items', previousValue: ['A', 'B'], value: ['B', 'A'] }, 'Items: Order changed'],
  [{ field: 'date', value: '2025-01-26' }, 'Date: 26 Jan 2025'],
  [{ field: 'createdCount', value: 123456 }, 'Added: 1,23,456'],
  [{ field: 'year', value: 2027 }, 'Year: 2027'],
  [{ field: 'futureField', value: 3 }, 'futureField: 3'],
])('describes %j', (detail, expectedText) => {
  expect(describeDetail(detail, { t: i18n.t, dates })).toBe(expectedText);
});
