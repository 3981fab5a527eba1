import { clickButton, expect, findText, test } from './support/fixtures';
import { chooseImportFile, openImports } from './support/imports';

test('an administrator corrects a file, previews it and imports it', async ({ openApp }) => {
  const page = await openApp('admin');
  await openImports(page);
  await clickButton(page, 'Holidays');

  await chooseImportFile(page, 'Choose file', ['Date,Name', '01/26/2040,गणतंत्र दिवस']);
  await expect(findText(page, 'Row 2 · Date')).toBeVisible();
  await expect(findText(page, 'The month comes first here')).toBeVisible();

  const lines = ['Date,Name', '26/01/2040,गणतंत्र दिवस'];
  await chooseImportFile(page, 'Choose the corrected file', lines);
  await clickButton(page, 'Import 1 row');
  await expect(findText(page, 'Import complete')).toBeVisible();

  await chooseImportFile(page, 'Staff list.csv', lines);
  await expect(findText(page, 'Already up to date')).toBeVisible();
});

test('an administrator shares a template', async ({ openApp }) => {
  const page = await openApp('admin');
  await openImports(page);
  await clickButton(page, 'Users');

  const download = page.waitForEvent('download');
  await clickButton(page, 'Share a blank template');

  expect((await download).suggestedFilename()).toBe('users-template.xlsx');
});
