import { clickButton, expect, findText, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { fillLeaveForm, MONDAY, openLeave, prepareLeave } from './support/leave';

test('leave screens of an employee', async ({ openApp, server }) => {
  await (await prepareLeave(server)).addHoliday(MONDAY + 2);
  const page = await openApp('employee');
  await openLeave(page);
  await expect(findText(page, 'With Anjali Verma')).toBeVisible();
  await inspectScreen(page, 'leave-home');
  await clickButton(page, 'Next holiday');
  await expect(findText(page, 'Independence Day').first()).toBeVisible();
  await inspectScreen(page, 'leave-holidays');
  await clickButton(page, 'Back');
  await clickButton(page, /Rejected/);
  await expect(findText(page, 'Rejected by Anjali Verma')).toBeVisible();
  await inspectScreen(page, 'leave-detail');
  await clickButton(page, 'Back');
  await clickButton(page, 'Apply for leave');
  await fillLeaveForm(page, MONDAY, MONDAY + 4);
  await inspectScreen(page, 'leave-apply');
});

test('leave screens without a signal', async ({ openApp, server }) => {
  const leave = await prepareLeave(server);
  const page = await openApp('newEmployee');
  await openLeave(page);
  await expect(findText(page, 'No leave requests yet')).toBeVisible();
  await inspectScreen(page, 'leave-home-empty');
  await page.context().setOffline(true);
  await leave.takeLeave(MONDAY, MONDAY + 2);
  await clickButton(page, 'Apply for leave');
  await fillLeaveForm(page, MONDAY + 2, MONDAY + 7);
  await clickButton(page, 'Submit request');
  await expect(findText(page, 'Queued')).toBeVisible();
  await clickButton(page, 'Back');
  await inspectScreen(page, 'leave-home-queued');
  await page.context().setOffline(false);
  await clickButton(page, /Refused/);
  await inspectScreen(page, 'leave-refused');
});

test('leave screens of an approver', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Approvals/);
  await expect(findText(page, 'Meena Gond')).toBeVisible();
  await inspectScreen(page, 'leave-approvals');
  await clickButton(page, /^Reject$/);
  await clickButton(page, 'Reject request');
  await inspectScreen(page, 'leave-reject');
  await clickButton(page, 'Go back');
  await page.getByRole('radio', { name: 'Past decisions' }).click();
  await expect(findText(page, 'Moving house')).toBeVisible();
  await inspectScreen(page, 'leave-decisions');
});
