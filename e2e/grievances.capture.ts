import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, findText, test } from './support/fixtures';
import { fillGrievanceForm, openGrievanceForm } from './support/grievances';
import { captureVariants } from './support/inspectScreen';

defineStateCaptures('official', ['/grievances', '/grievances/:id']);
defineLongContentCaptures('official', ['/grievances', ['/grievances/:id', '/grievances']]);

test('grievance drafts and photos', async ({ openApp }) => {
  const page = await openApp('employee');
  await openGrievanceForm(page);
  await fillGrievanceForm(page, 'Water seepage in the store room');
  await clickButton(page, 'Close');
  await clickButton(page, 'New grievance');
  await captureVariants(page, 'grievance-draft');
  await clickButton(page, 'Add photo');
  await captureVariants(page, 'photo-source');
});

test('grievance timeline and confirmation', async ({ openApp }) => {
  const page = await openApp('employee');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Printer in the lease section');
  await expect(findText(page, 'Is the problem solved?')).toBeVisible();
  await findText(page, 'Submitted by you').scrollIntoViewIfNeeded();
  await captureVariants(page, 'grievance-timeline');
  await clickButton(page, 'Yes, close it');
  await captureVariants(page, 'grievance-close');
});
