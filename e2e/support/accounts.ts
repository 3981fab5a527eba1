import type { Page } from '@playwright/test';
import type { TestLoginName } from '../../dev/server/testLogins';
import type { DevServer } from './devServer';
import { clickButton, expect, fillField } from './fixtures';

/** Applies `changes` to the account of `loginName` as the administrator. */
export async function updateAccount(server: DevServer, loginName: TestLoginName, changes: object) {
  const { id } = (await (await server.signIn(loginName))('GET', '/me')).body;
  const { status } = await (await server.signIn('admin'))('PATCH', `/admin/users/${id}`, changes);
  expect(status).toBe(200);
}

export async function signInForTheFirstTime(page: Page, employeeCode: string, temporaryPassword: string) {
  await fillField(page, 'Employee code', employeeCode);
  await fillField(page, 'Password', temporaryPassword);
  await clickButton(page, 'Sign in');
  await fillField(page, 'Temporary password', temporaryPassword);
  await fillField(page, 'New password', 'river sand quarry');
  await fillField(page, 'Repeat new password', 'river sand quarry');
  await clickButton(page, 'Save password');
}
