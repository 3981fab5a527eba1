import type { Page } from '@playwright/test';
import { signInForTheFirstTime } from './support/accounts';
import { chooseRecord } from './support/admin';
import { test } from './support/emptyInstallation';
import { clickButton, expect, fillField, findText } from './support/fixtures';

/** Starts and ends on the administration hub. */
async function addRecord(page: Page, kind: string, fields: Record<string, string>, officeName?: string) {
  await clickButton(page, new RegExp(`^${kind}s `, 'i'));
  await clickButton(page, new RegExp(`^Add ${kind}$`));
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  if (officeName) await chooseRecord(page, 'Office', officeName);
  await clickButton(page, /^Save$/);
  await expect(page.getByRole('button', { name: Object.values(fields)[0] })).toBeVisible();
  await clickButton(page, 'Back');
}

async function fillUserForm(page: Page, fullName: string, employeeCode: string, role: string) {
  await clickButton(page, 'Add user');
  await fillField(page, 'Full name', fullName);
  await fillField(page, 'Employee code', employeeCode);
  await chooseRecord(page, 'Office', 'Katni office');
  await page.getByRole('checkbox', { name: role }).click();
}

/** Returns the temporary password. */
async function saveNewUser(page: Page) {
  await clickButton(page, /^Save$/);
  const password = await page.getByTestId('secret').innerText();
  await clickButton(page, 'Done');
  return password;
}

test('an empty server becomes a working directorate through the screens', async ({ openApp, installation }) => {
  test.slow();
  const page = await openApp();
  await signInForTheFirstTime(page, 'ADM-1', installation.adminPassword);
  await clickButton(page, '10 setup steps left');

  await addRecord(page, 'office', { Name: 'Katni office', District: 'Katni' });
  await addRecord(page, 'checkpost', { Name: 'Sleemanabad', District: 'Katni' }, 'Katni office');
  await addRecord(page, 'vehicle', { 'Registration number': 'MP 21 CA 1234', Type: 'Jeep' }, 'Katni office');
  await addRecord(page, 'leave type', { Name: 'Casual leave', 'Days a year': '१३' });
  await clickButton(page, /^Users /);
  await fillUserForm(page, 'Farah Qureshi', 'DGM-2', 'Checkpost operator');
  await page.getByRole('switch', { name: 'Sees all offices' }).click();
  await chooseRecord(page, 'Checkpost', 'Sleemanabad');
  await saveNewUser(page);
  await fillUserForm(page, 'Asha Uikey', 'DGM-3', 'Driver');
  await chooseRecord(page, 'Vehicle', 'MP 21 CA 1234');
  await chooseRecord(page, 'Leave approver', 'Farah Qureshi');
  const temporaryPassword = await saveNewUser(page);
  await clickButton(page, 'Back');
  await expect(findText(page, '8 of 10 done')).toBeVisible();

  const staffPage = await openApp();
  await signInForTheFirstTime(staffPage, 'DGM-3', temporaryPassword);
  await staffPage.getByRole('tab', { name: 'Profile' }).click();

  await expect(findText(staffPage, 'Farah Qureshi')).toBeVisible();
  await expect(findText(staffPage, 'MP 21 CA 1234').first()).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(temporaryPassword);
});
