import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DevServer } from './devServer';
import { clickButton, fillField, pickDate } from './fixtures';

/** Next year is always open for applications, and the demo data has no holiday or request in its March. */
export const LEAVE_YEAR =
  Number(new Date().toLocaleDateString('en', { year: 'numeric', timeZone: 'Asia/Kolkata' })) + 1;

export function getMarchDate(dayOfMonth: number) {
  return `${LEAVE_YEAR}-03-${String(dayOfMonth).padStart(2, '0')}`;
}

/** The day of the month of a Monday in March, from 2 to 8. */
export const MONDAY = 8 - new Date(getMarchDate(7)).getUTCDay();

/** Gives the employee without records a casual leave balance of 10. */
export async function prepareLeave(server: DevServer) {
  const [asAdmin, asEmployee, asApprover] = await Promise.all([
    server.signIn('admin'),
    server.signIn('newEmployee'),
    server.signIn('official'),
  ]);
  const { userId, leaveTypeId } = (await asEmployee('GET', '/leave-balances')).body.items[0];
  await asAdmin('PUT', '/admin/leave-balances', { userId, leaveTypeId, year: LEAVE_YEAR, quota: 10 });

  async function applyForLeave(firstDay: number, lastDay: number): Promise<string> {
    const dates = { startDate: getMarchDate(firstDay), endDate: getMarchDate(lastDay) };
    const body = { clientId: randomUUID(), leaveTypeId, ...dates, reason: 'Family function' };
    return (await asEmployee('POST', '/leave-requests', body)).body.id;
  }

  return {
    applyForLeave,
    async takeLeave(firstDay: number, lastDay: number) {
      await asApprover('POST', `/leave-requests/${await applyForLeave(firstDay, lastDay)}/approve`);
    },
    addHoliday: (dayOfMonth: number) =>
      asAdmin('POST', '/admin/holidays', { clientId: randomUUID(), date: getMarchDate(dayOfMonth), name: 'Holi' }),
    listRequests: async () => (await asEmployee('GET', '/leave-requests')).body.items,
  };
}

export function openLeave(page: Page) {
  return clickButton(page, /Casual leave: /);
}

export async function fillLeaveForm(page: Page, firstDay: number, lastDay: number) {
  await page.getByRole('combobox', { name: 'Leave type' }).selectOption({ label: 'Casual leave' });
  await pickDate(page, 'From', getMarchDate(firstDay));
  await pickDate(page, 'To', getMarchDate(lastDay));
  await fillField(page, 'Reason', 'Attending my sister’s wedding in Sagar.');
}
