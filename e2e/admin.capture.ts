import type { Page } from '@playwright/test';
import { clickSheetButton, chooseRecord, openAdminList, openPath, openUser } from './support/admin';
import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { chooseImportFile } from './support/imports';
import { inspectScreen } from './support/inspectScreen';

defineStateCaptures('admin', [
  '/admin',
  '/admin/users',
  '/admin/users/:id',
  '/admin/users/:id/leave-balances',
  '/admin/offices/:id',
  '/admin/holidays',
  '/admin/audit',
]);
defineLongContentCaptures('admin', [
  '/admin',
  '/admin/users',
  ['/admin/users/:id', '/admin/users?role=checkpost'],
  ['/admin/users/:id/leave-balances', '/admin/users?role=employee'],
  '/admin/vehicles',
  ['/admin/checkposts/:id', '/admin/checkposts'],
  '/admin/holidays',
  '/admin/api-keys',
  '/admin/audit',
]);

async function saveForm(page: Page) {
  await clickButton(page, /^Save$/);
}

test('no access', async ({ openApp }) => {
  const page = await openApp('employee');
  await openPath(page, '/admin/users');
  await inspectScreen(page, 'admin-no-access');
});

test('offline', async ({ openApp }) => {
  const page = await openApp('admin');
  await openAdminList(page, 'Offices');
  await expect(findText(page, 'District Mining Office, Katni')).toBeVisible();
  await page.context().setOffline(true);
  await inspectScreen(page, 'admin-offices-offline');
  await clickButton(page, /^Add office$/);
  await fillField(page, 'Name', 'District Mining Office, Satna');
  await fillField(page, 'District', 'Satna');
  await saveForm(page);
  await inspectScreen(page, 'admin-offices-form-offline');
  await clickButton(page, 'Close');
  await page.context().setOffline(false);
  await clickButton(page, /^Add office$/);
  await inspectScreen(page, 'admin-offices-form-draft');
});

test('user form and sheets', async ({ openApp }) => {
  const page = await openApp('admin');
  await openUser(page, 'Pooja Tiwari');
  await clickButton(page, /^Leave balances/);
  await clickButton(page, /^Casual/);
  await inspectScreen(page, 'admin-balance-sheet');
  await clickSheetButton(page, 'Go back');
  await clickButton(page, 'Back');
  await clickButton(page, /^Deactivate/);
  await inspectScreen(page, 'admin-deactivate');
  await clickSheetButton(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspectScreen(page, 'admin-user-inactive');
  await openPath(page, '/admin/users?status=inactive');
  await inspectScreen(page, 'admin-users-inactive');
  await clickButton(page, 'Add user');
  await saveForm(page);
  await inspectScreen(page, 'admin-user-form-invalid');
});

test('edit forms', async ({ openApp }) => {
  const page = await openApp('admin');
  await openAdminList(page, 'Offices');
  await clickButton(page, 'Katni');
  await clickButton(page, /^Issue temporary passwords/);
  await inspectScreen(page, 'admin-issue-passwords');
  await page.goto('/admin/vehicles');
  await clickButton(page, /^MP /);
  await inspectScreen(page, 'admin-vehicles-edit');
  await page.goto('/admin/api-keys/new');
  await fillField(page, 'Name', 'District eTP portal');
  await saveForm(page);
  await inspectScreen(page, 'admin-api-key');
  await clickButton(page, 'Done');
  await page.goto('/admin/api-keys');
  await clickButton(page, 'Revoke');
  await inspectScreen(page, 'admin-api-key-revoke');
  await clickSheetButton(page, 'Revoke key');
  await expect(findText(page, 'Revoked')).toBeVisible();
  await inspectScreen(page, 'admin-api-keys-revoked');
});

test('imported users without a password', async ({ openApp }) => {
  const page = await openApp('admin');
  await page.goto('/admin/imports?kind=users');
  const row = 'DGM-1,आशा वर्मा,employee,"District Mining Office, Katni"';
  await chooseImportFile(page, 'Choose file', ['Employee code,Full name,Roles,Office', row]);
  await clickButton(page, 'Import 1 row');
  await expect(findText(page, 'Import complete')).toBeVisible();
  await clickButton(page, 'Issue temporary passwords');
  await inspectScreen(page, 'admin-users-no-password');
  await clickButton(page, 'All offices');
  await clickSheetButton(page, 'Katni');
  await inspectScreen(page, 'admin-users-no-password-office');
});

test('employees without an approver', async ({ openApp, server }) => {
  const sendRequest = await server.signIn('admin');
  const [{ id }] = (await sendRequest('GET', '/admin/users?search=Pooja')).body.items;
  await sendRequest('PATCH', `/admin/users/${id}`, { approverId: null });
  const page = await openApp('admin');
  await openPath(page, '/admin/users?status=noApprover');
  await inspectScreen(page, 'admin-users-no-approver');
});

test('import with an unknown office', async ({ openApp }) => {
  const page = await openApp('admin');
  await openPath(page, '/admin/imports?kind=vehicles');
  await chooseImportFile(page, 'Choose file', ['Reg no,Type,Office', 'MP 19 CA 1,Jeep,Satna']);
  await expect(findText(page, 'Row 2 · Office')).toBeVisible();
  await inspectScreen(page, 'import-unknown-record');
});

test('transfer', async ({ openApp }) => {
  const page = await openApp('admin');
  await openUser(page, 'Anjali Verma');
  await clickButton(page, 'Edit user');
  await chooseRecord(page, 'Office', 'Katni');
  await saveForm(page);
  await inspectScreen(page, 'admin-transfer');
});
