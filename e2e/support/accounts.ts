import type { Page } from '@playwright/test';
import { clickButton, fillField } from './fixtures';

export async function signInForTheFirstTime(page: Page, employeeCode: string, temporaryPassword: string) {
  await fillField(page, 'Employee code', employeeCode);
  await fillField(page, 'Password', temporaryPassword);
  await clickButton(page, 'Sign in');
  await fillField(page, 'Temporary password', temporaryPassword);
  await fillField(page, 'New password', 'river sand quarry');
  await fillField(page, 'Repeat new password', 'river sand quarry');
  await clickButton(page, 'Save password');
}
