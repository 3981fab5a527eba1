import type { Page } from '@playwright/test';
import { clickButton, expect } from './fixtures';

/** Opens a row of the administration hub from Home. */
export async function openAdminList(page: Page, title: string) {
  await clickButton(page, /^Administration/);
  await clickButton(page, new RegExp(`^${title}`));
}

/** Loads `path` and waits for its content. */
export async function openPath(page: Page, path: string) {
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function openUser(page: Page, name: string) {
  await openAdminList(page, 'Users');
  await page.getByRole('searchbox').fill(name);
  await clickButton(page, name);
}

export function clickSheetButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').last().getByRole('button', { name }).click();
}

export async function chooseRecord(page: Page, label: string, name: string) {
  await clickButton(page, new RegExp(`^${label}: `));
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('searchbox').fill(name);
  await sheet.getByRole('button', { name }).click();
  await expect(sheet).toBeHidden();
}
