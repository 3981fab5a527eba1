import type { Page } from '@playwright/test';
import { clickButton, expect, fillField } from './fixtures';

/** The six items of the quarry checklist: 3 pass, 1 fail and 2 NA. */
const QUARRY_ANSWERS = ['Pass', 'Pass', 'Pass', 'Fail', 'NA', 'NA'];

export function openInspectionList(page: Page) {
  return clickButton(page, /Inspections/);
}

export async function scheduleQuarryInspection(page: Page, siteName: string) {
  await clickButton(page, 'New inspection');
  await fillField(page, 'Site name', siteName);
  await page.getByRole('combobox', { name: 'Site type' }).selectOption('quarry');
  await clickButton(page, 'Schedule inspection');
}

export async function answerChecklist(page: Page, answers = QUARRY_ANSWERS) {
  await expect(page.getByRole('button', { name: 'Complete inspection' })).toBeVisible();
  for (const [index, name] of answers.entries()) {
    await page.getByRole('radiogroup').nth(index).getByRole('radio', { name }).click();
  }
}

export async function completeInspection(page: Page) {
  await clickButton(page, 'Complete inspection');
  await clickButton(page, 'Yes, complete it');
}

/** Resolves once the offline cache on disk contains each text. */
export async function waitUntilCached(page: Page, ...texts: string[]) {
  await page.waitForFunction(
    (expectedTexts) => expectedTexts.every((text) => Object.values(localStorage).join().includes(text)),
    texts,
  );
}
