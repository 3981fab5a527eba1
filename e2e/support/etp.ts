import type { Page } from '@playwright/test';
import { clickButton, fillField } from './fixtures';

export async function enterTruck(page: Page, passNo: string, registration: string) {
  await fillField(page, 'Pass number', passNo);
  await fillField(page, 'Vehicle number seen', registration);
}

export async function scanCode(page: Page, text: string) {
  await clickButton(page, /^Scan$/);
  await fillField(page, 'Scanned text', text);
  await page.keyboard.press('Enter');
}

export function findVerdict(page: Page, verdict: string) {
  return page.getByRole('heading', { name: verdict, exact: true });
}
