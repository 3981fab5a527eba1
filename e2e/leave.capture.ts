import { updateAccount } from './support/accounts';
import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, findText, pickDate, signIn, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';
import { fillLeaveForm, LEAVE_YEAR, MONDAY, openLeave, prepareLeave } from './support/leave';

defineStateCaptures('official', ['/leave', '/leave/holidays', '/leave/approvals', '/leave/requests/:id']);
defineStateCaptures('admin', ['/leave/apply']);
defineLongContentCaptures('employee', ['/leave', '/leave/holidays', '/leave/apply']);
defineLongContentCaptures('official', ['/leave/approvals', ['/leave/requests/:id', '/leave-approvals']]);

test('the leave form with errors, across two years and without a signal', async ({ openApp, server }) => {
  await prepareLeave(server);
  const page = await openApp('newEmployee');
  await openLeave(page);
  await clickButton(page, 'Apply for leave');
  await clickButton(page, 'Submit request');
  await inspectScreen(page, 'leave-apply-invalid');

  await fillLeaveForm(page, MONDAY, MONDAY);
  await pickDate(page, 'From', `${LEAVE_YEAR - 1}-12-28`);
  await pickDate(page, 'To', `${LEAVE_YEAR}-01-18`);
  await clickButton(page, 'Submit request');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen(page, 'leave-apply-shortage');

  await page.context().setOffline(true);
  await clickButton(page, 'Submit request');
  await expect(findText(page, 'Queued')).toBeVisible();
  await inspectScreen(page, 'leave-detail-queued');
});

test('a pending request, its cancellation and a year without holidays', async ({ openApp }) => {
  const page = await openApp('employee');
  await openLeave(page);
  await clickButton(page, /Pending/);
  await inspectScreen(page, 'leave-detail-pending');
  await clickButton(page, 'Cancel request');
  await inspectScreen(page, 'leave-cancel');

  await page.goto(`/leave/holidays?year=${LEAVE_YEAR - 4}`);
  await expect(findText(page, 'No holidays for')).toBeVisible();
  await inspectScreen(page, 'leave-holidays-empty');
  await page.goto('/leave/approvals');
  await expect(findText(page, 'You do not have access')).toBeVisible();
  await inspectScreen(page, 'leave-approvals-no-access');
});

test('approvals that are empty, being revoked and offline', async ({ openApp }) => {
  const emptyPage = await openApp('statewideOfficial');
  await clickButton(emptyPage, /Approvals/);
  await expect(findText(emptyPage, 'Nothing to decide')).toBeVisible();
  await inspectScreen(emptyPage, 'leave-approvals-empty');

  const page = await openApp('official');
  await clickButton(page, /Approvals/);
  await page.getByRole('radio', { name: 'Past decisions' }).click();
  await clickButton(page, /^Revoke$/);
  await inspectScreen(page, 'leave-revoke');
  await clickButton(page, 'Go back');
  await page.getByRole('radio', { name: 'To decide' }).click();
  await page.context().setOffline(true);
  await inspectScreen(page, 'leave-approvals-offline');
});

test('leave with no leave types', async ({ openApp }) => {
  const page = await openApp();
  await page.route(/\/leave-(types|balances)/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [] } }),
  );
  await signIn(page, 'newEmployee');
  await page.goto('/leave');
  await expect(findText(page, 'There are no leave types yet')).toBeVisible();
  await inspectScreen(page, 'leave-no-types');
  await page.goto('/leave/apply');
  await expect(findText(page, 'Leave is not set up')).toBeVisible();
  await inspectScreen(page, 'leave-apply-no-types');
});

test('the leave form with no approver', async ({ openApp, server }) => {
  await updateAccount(server, 'newEmployee', { approverId: null });
  const page = await openApp('newEmployee');
  await openLeave(page);
  await clickButton(page, 'Apply for leave');
  await inspectScreen(page, 'leave-apply-no-approver');
  await fillLeaveForm(page, MONDAY, MONDAY);
  await clickButton(page, 'Submit request');
  await inspectScreen(page, 'leave-apply-no-approver-refused');
});
