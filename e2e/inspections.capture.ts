import { readFile } from 'node:fs/promises';
import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { openInspectionList } from './support/inspections';
import { inspectScreen } from './support/inspectScreen';

const COMPLETED_LIST = '/inspections?status=Completed';

defineStateCaptures('official', ['/inspections', '/inspections/:id', '/inspections/:id/findings']);
defineLongContentCaptures('official', [
  '/inspections',
  ['/inspections/:id', COMPLETED_LIST],
  ['/inspections/:id/findings', '/inspections?view=mine&status=Scheduled'],
]);

test('inspection lists without rows, and a form with errors', async ({ openApp }) => {
  const page = await openApp('statewideOfficial');
  await openInspectionList(page);
  await expect(findText(page, 'Nothing is scheduled')).toBeVisible();
  await inspectScreen(page, 'inspection-list-empty');
  await page.getByLabel('Search site name').fill('Zinc');
  await inspectScreen(page, 'inspection-list-no-matches');
  await clickButton(page, 'New inspection');
  await clickButton(page, 'Schedule inspection');
  await inspectScreen(page, 'inspection-new-invalid');
});

test('the sheets of a scheduled inspection', async ({ openApp }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await clickButton(page, 'Bhedaghat');
  await clickButton(page, 'Record findings');
  await clickButton(page, 'Add an item');
  await fillField(page, 'What did you check?', 'Pit is fenced');
  await inspectScreen(page, 'inspection-add-item');
  await clickButton(page, 'Add to checklist');
  await clickButton(page, 'Back');
  await clickButton(page, 'Cancel inspection');
  await inspectScreen(page, 'inspection-cancel');
  await clickButton(page, 'Yes, cancel it');
  await expect(findText(page, 'Cancelled by')).toBeVisible();
  await inspectScreen(page, 'inspection-cancelled');
  await clickButton(page, 'Continue findings');
  await inspectScreen(page, 'inspection-findings-restored');
});

for (const [language, buttonName] of Object.entries({ en: 'Share as PDF', hi: 'PDF साझा करें' })) {
  test(`the inspection report in ${language}`, async ({ openApp }) => {
    const page = await openApp('official');
    await page.goto(COMPLETED_LIST);
    await clickButton(page, /Completed.*Manegaon/);
    await page.evaluate(`setPreviewPreferences({ language: '${language}', theme: 'light' })`);
    const download = page.waitForEvent('download');
    await clickButton(page, buttonName);

    const report = await page.context().newPage();
    await report.setContent(await readFile(await (await download).path(), 'utf8'));
    await report.pdf({ path: `screenshots/inspection-report.${language}.pdf`, preferCSSPageSize: true });
  });
}

test('the list of a statewide official', async ({ openApp }) => {
  const page = await openApp('statewideOfficial');
  await page.goto('/inspections?view=all&status=Completed', { waitUntil: 'networkidle' });
  await inspectScreen(page, 'inspections-statewide');
});
