import { addPhoto, clickButton, expect, fillField, findText, test } from './support/fixtures';
import { fillGrievanceForm, submitGrievance } from './support/grievances';
import { inspectScreen } from './support/inspectScreen';

test('grievance screens of an official', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Grievances/);
  await expect(findText(page, 'Travel claim unpaid')).toBeVisible();
  await inspectScreen(page, 'grievance-list');
  await clickButton(page, 'Water seepage');
  await expect(findText(page, 'Timeline')).toBeVisible();
  await inspectScreen(page, 'grievance-detail');

  await clickButton(page, 'Photo 1 of 2');
  await inspectScreen(page, 'photo-viewer');
  await clickButton(page, 'Close');
  await clickButton(page, 'Reassign');
  await expect(findText(page, 'Vikram Thakur')).toBeVisible();
  await inspectScreen(page, 'grievance-assign');
  await clickButton(page, 'Close');
  await clickButton(page, /^Resolve$/);
  await clickButton(page, 'Mark resolved');
  await inspectScreen(page, 'grievance-resolve');
});

test('grievance screens of a complainant', async ({ openApp, server }) => {
  const page = await openApp('employee');
  await server.setFaults([{ pattern: 'GET /grievances', delayMs: 5000, status: 500 }]);
  await clickButton(page, /Grievances/);
  await inspectScreen(page, 'grievance-list-loading');
  await expect(findText(page, 'Could not load this')).toBeVisible();
  await inspectScreen(page, 'grievance-list-error');
  await server.setFaults([]);
  await clickButton(page, 'Try again');
  await clickButton(page, 'Printer in the lease section');
  await expect(findText(page, 'Is the problem solved?')).toBeVisible();
  await inspectScreen(page, 'grievance-resolved');
});

test('grievance screens without a signal', async ({ openApp }) => {
  const page = await openApp('newEmployee');
  await clickButton(page, /Grievances/);
  await expect(findText(page, 'No grievances yet')).toBeVisible();
  await clickButton(page, 'New grievance');
  await fillGrievanceForm(page, 'Leak');
  await addPhoto(page);
  await clickButton(page, 'Submit grievance');
  await inspectScreen(page, 'grievance-new');
  await clickButton(page, 'Close');
  await page.context().setOffline(true);
  await inspectScreen(page, 'grievance-list-empty-offline');

  await clickButton(page, 'New grievance');
  await submitGrievance(page, 'Weighbridge display not working');
  await fillField(page, 'Add a comment', 'It shows only dashes.');
  await clickButton(page, /^Send$/);
  await inspectScreen(page, 'grievance-queued');
  await clickButton(page, 'Back');
  await inspectScreen(page, 'grievance-list-queued');
});
