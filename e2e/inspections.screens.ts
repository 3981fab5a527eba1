import { addPhoto, clickButton, expect, fillField, findText, test } from './support/fixtures';
import {
  answerChecklist,
  completeInspection,
  openInspectionList,
  scheduleQuarryInspection,
  waitUntilCached,
} from './support/inspections';
import { inspectScreen } from './support/inspectScreen';

test('inspection screens', async ({ openApp }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await page.getByRole('radio', { name: 'All inspections' }).click();
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(findText(page, 'Sihora').first()).toBeVisible();
  await inspectScreen(page, 'inspection-list');
  await clickButton(page, /Completed.*Manegaon/);
  await expect(findText(page, 'Checklist')).toBeVisible();
  await inspectScreen(page, 'inspection-completed');
  await clickButton(page, 'Back');
  await clickButton(page, /Scheduled.*Bhedaghat/);
  await inspectScreen(page, 'inspection-scheduled');

  await clickButton(page, 'Record findings');
  await answerChecklist(page, ['Pass', 'Pass', 'Pass', 'Fail', 'NA']);
  await clickButton(page, 'Complete inspection');
  await inspectScreen(page, 'inspection-findings');
  await answerChecklist(page);
  await fillField(page, 'Remarks (optional)', 'Water sprinkler is out of order.');
  await addPhoto(page);
  await findText(page, 'Your location (optional)').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'inspection-findings-remarks');
  await clickButton(page, 'Complete inspection');
  await inspectScreen(page, 'inspection-completion');
});

test('inspection screens without a signal', async ({ openApp }) => {
  const page = await openApp('official');
  await waitUntilCached(page, 'Boundary pillars', 'getInspectionSchedule', 'listInspectionSites', 'listInspectors');
  await page.context().setOffline(true);
  await openInspectionList(page);
  await clickButton(page, 'New inspection');
  await fillField(page, 'Site name', 'Sih');
  await inspectScreen(page, 'inspection-new');
  await clickButton(page, /^Inspector: /);
  await inspectScreen(page, 'inspection-inspector');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await clickButton(page, 'Close');

  await scheduleQuarryInspection(page, 'Lamheta Granite Quarry');
  await clickButton(page, 'Record findings');
  await answerChecklist(page);
  await completeInspection(page);
  await expect(findText(page, 'No remarks')).toBeAttached();
  await inspectScreen(page, 'inspection-queued');
  await clickButton(page, 'Back');
  await inspectScreen(page, 'inspection-list-queued');
});
