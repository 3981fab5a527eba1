import type { Page } from '@playwright/test';
import { clickButton, fillField } from './fixtures';

export async function openGrievanceForm(page: Page) {
  await clickButton(page, /Grievances/);
  await clickButton(page, 'New grievance');
}

export async function fillGrievanceForm(page: Page, subject: string) {
  await page.getByRole('combobox', { name: 'Category' }).selectOption('facilities');
  await fillField(page, 'Subject', subject);
  await fillField(page, 'Description', 'Water from the overhead tank is seeping through the store room wall.');
}

export async function submitGrievance(page: Page, subject: string) {
  await fillGrievanceForm(page, subject);
  await clickButton(page, 'Submit grievance');
}
