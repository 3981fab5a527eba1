import type { Page } from '@playwright/test';
import { clickButton, expect, fillField, findText, pickDate, signIn, test } from './support/fixtures';
import { fillLeaveForm, getMarchDate, LEAVE_YEAR, MONDAY, openLeave, prepareLeave } from './support/leave';

function findCard(page: Page) {
  return page.getByRole('article').filter({ hasText: 'Pooja Tiwari', visible: true });
}

async function openCasualBalance(page: Page) {
  await page.getByRole('combobox', { name: 'Year' }).selectOption(String(LEAVE_YEAR));
  return page.getByRole('listitem').filter({ hasText: 'Casual leave' });
}

test('acceptance 3: a week with a holiday counts 4 days and leaves a balance of 6', async ({ openApp, server }) => {
  await (await prepareLeave(server)).addHoliday(MONDAY + 2);
  const page = await openApp('newEmployee', { timezoneId: 'America/Los_Angeles' });
  await openLeave(page);
  await clickButton(page, 'Apply for leave');
  await fillLeaveForm(page, MONDAY, MONDAY + 4);
  await expect(findText(page, /^Wed .* is Holi and is not counted/)).toBeVisible();
  await clickButton(page, 'Submit request · 4 days');
  await expect(findText(page, 'Applied for 4 days')).toBeVisible();
  await clickButton(page, 'Back');
  const balance = await openCasualBalance(page);
  await expect(balance).toContainText('6of 104 pending');

  const approverPage = await openApp('official');
  await clickButton(approverPage, /Approvals/);
  await expect(findCard(approverPage)).toContainText('Balance after106 days');
  await findCard(approverPage).getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(balance).toContainText('6of 104 used');
});

test('acceptance 4: the 12th to 14th overlaps approved leave on the 10th to 12th', async ({ openApp, server }) => {
  const leave = await prepareLeave(server);
  await leave.takeLeave(10, 12);
  const page = await openApp('newEmployee');
  await openLeave(page);
  await clickButton(page, 'Apply for leave');
  await fillLeaveForm(page, 12, 14);

  await clickButton(page, 'Submit request');

  await expect(findText(page, `Dates overlap. You already have leave on 10–12 Mar ${LEAVE_YEAR}.`)).toBeVisible();
  expect(await leave.listRequests()).toHaveLength(1);
});

test('acceptance 5: a rejection needs a remark', async ({ openApp, server }) => {
  const leave = await prepareLeave(server);
  await leave.applyForLeave(10, 12);
  const page = await openApp('official');
  await clickButton(page, /Approvals/);
  await findCard(page).getByRole('button', { name: 'Reject', exact: true }).click();

  await clickButton(page, 'Reject request');
  await expect(findText(page, 'Add a remark to reject this request')).toBeVisible();
  expect(await leave.listRequests()).toMatchObject([{ status: 'Pending' }]);

  await fillField(page, 'Remark', 'Audit that week');
  await clickButton(page, 'Reject request');
  await expect(findCard(page)).toBeHidden();
  expect(await leave.listRequests()).toMatchObject([{ status: 'Rejected', approverRemark: 'Audit that week' }]);
});

test('a request that is counted offline and then refused can be corrected', async ({ openApp, server }) => {
  const leave = await prepareLeave(server);
  await leave.addHoliday(MONDAY + 2);
  await leave.takeLeave(MONDAY, MONDAY);
  const page = await openApp();
  const prefetches = ['/home', '/leave-types', `/holidays?year=${LEAVE_YEAR}`].map((path) =>
    page.waitForEvent('requestfinished', (request) => request.method() === 'GET' && request.url().endsWith(path)),
  );
  await Promise.all([signIn(page, 'newEmployee'), ...prefetches]);
  await page.context().setOffline(true);
  await openLeave(page);
  await clickButton(page, 'Apply for leave');
  await fillLeaveForm(page, MONDAY, MONDAY + 4);
  await clickButton(page, 'Submit request · 4 days');
  await expect(findText(page, 'Queued')).toBeVisible();
  await clickButton(page, 'Back');

  await page.context().setOffline(false);
  await clickButton(page, /Refused.*Dates overlap/);
  await clickButton(page, 'Change dates');
  await pickDate(page, 'From', getMarchDate(MONDAY + 1));
  await clickButton(page, 'Submit request · 3 days');

  await expect(findText(page, 'Applied for 3 days')).toBeVisible();
  expect(await leave.listRequests()).toMatchObject([{ status: 'Pending' }, { status: 'Approved' }]);
});

test('an employee cancels a pending request', async ({ openApp, server }) => {
  await (await prepareLeave(server)).applyForLeave(MONDAY, MONDAY + 1);
  const page = await openApp('newEmployee');
  await openLeave(page);
  const balance = await openCasualBalance(page);

  await clickButton(page, 'Cancel request');
  await clickButton(page, 'Yes, cancel it');

  await expect(findText(page, 'Cancelled')).toBeVisible();
  await expect(balance).toContainText('10of 10None used');
});

test('a revocation needs a connection and keeps its remark', async ({ openApp, server }) => {
  const leave = await prepareLeave(server);
  await leave.takeLeave(MONDAY, MONDAY + 1);
  const page = await openApp('official');
  await clickButton(page, /Approvals/);
  await page.getByRole('radio', { name: 'Past decisions' }).click();
  await findCard(page).getByRole('button', { name: 'Revoke', exact: true }).click();
  await fillField(page, 'Remark', 'Election duty');
  await page.context().setOffline(true);

  await clickButton(page, 'Revoke leave');
  await expect(findText(page, 'Connection required')).toBeVisible();
  await page.context().setOffline(false);
  await expect(findText(page, 'You are offline')).toBeHidden();
  await clickButton(page, 'Revoke leave');

  await expect(findCard(page)).toContainText('Cancelled');
  expect(await leave.listRequests()).toMatchObject([{ status: 'Cancelled', approverRemark: 'Election duty' }]);
});
