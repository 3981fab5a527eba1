import { chooseRecord, clickSheetButton, openAdminList, openUser } from './support/admin';
import { clickButton, expect, findText, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('user screens', async ({ openApp }) => {
  const page = await openApp('admin');
  await clickButton(page, /^Administration/);
  await expect(findText(page, 'People and places')).toBeVisible();
  await inspectScreen(page, 'admin-hub');
  await clickButton(page, /^Users/);
  await expect(findText(page, 'Anjali Verma')).toBeVisible();
  await inspectScreen(page, 'admin-users');
  await clickButton(page, 'Anjali Verma');
  await inspectScreen(page, 'admin-user');
  await clickButton(page, 'Edit user');
  await inspectScreen(page, 'admin-user-form');
  await clickButton(page, /^Leave approver: /);
  await inspectScreen(page, 'admin-lookup');
  await clickSheetButton(page, 'Farah Qureshi');
  await inspectScreen(page, 'admin-user-roles');
  await clickButton(page, 'Close');
  await clickButton(page, /^Leave balances/);
  await inspectScreen(page, 'admin-balances');
  await clickButton(page, 'Back');
  await clickButton(page, /^Reset password/);
  await clickSheetButton(page, 'Reset password');
  await expect(findText(page, 'Shown only once')).toBeVisible();
  await inspectScreen(page, 'admin-temporary-password');
});

test('handover and audit log', async ({ openApp }) => {
  const page = await openApp('admin');
  await openUser(page, 'Anjali Verma');
  await clickButton(page, /^Deactivate/);
  await chooseRecord(page, 'Work goes to', 'Vikram Thakur');
  await inspectScreen(page, 'admin-handover');
  await clickSheetButton(page, 'Deactivate');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/admin/audit');
  await expect(findText(page, 'Work goes to: Vikram Thakur')).toBeVisible();
  await inspectScreen(page, 'admin-audit');
});

for (const [title, name, formButtonName] of [
  ['Offices', 'offices', 'Jabalpur'],
  ['Checkposts', 'checkposts', /^Add checkpost$/],
  ['Vehicles', 'vehicles', /^Add vehicle$/],
  ['Leave types', 'leave-types', /^Add leave type$/],
  ['Holidays', 'holidays', /^Add holiday$/],
  ['Inspection checklists', 'checklists', /^Quarry/],
  ['API keys', 'api-keys', 'Create key'],
] as const) {
  test(`${name} screens`, async ({ openApp }) => {
    const page = await openApp('admin');
    await openAdminList(page, title);
    await inspectScreen(page, `admin-${name}`);
    await clickButton(page, formButtonName);
    await inspectScreen(page, `admin-${name}-form`);
  });
}
