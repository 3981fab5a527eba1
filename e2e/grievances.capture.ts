import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { fillGrievanceForm, openGrievanceForm } from './support/grievances';
import { inspectScreen } from './support/inspectScreen';

defineStateCaptures('official', ['/grievances', '/grievances/:id']);
defineLongContentCaptures('official', ['/grievances', ['/grievances/:id', '/grievances']]);

test('grievance drafts and photos', async ({ openApp }) => {
  const page = await openApp('employee');
  await openGrievanceForm(page);
  await fillGrievanceForm(page, 'Water seepage in the store room');
  await clickButton(page, 'Close');
  await clickButton(page, 'New grievance');
  await inspectScreen(page, 'grievance-draft');
  await clickButton(page, 'Add photo');
  await inspectScreen(page, 'photo-source');
});

test('closing a grievance', async ({ openApp }) => {
  const page = await openApp('employee');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Printer in the lease section');
  await expect(findText(page, 'Is the problem solved?')).toBeVisible();
  await clickButton(page, 'Yes, close it');
  await inspectScreen(page, 'grievance-close');
});

test('a refused comment and a long draft', async ({ openApp, server }) => {
  const page = await openApp('official');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Washroom light');
  await server.setFaults([{ pattern: 'POST /grievances/.*/comments', delayMs: 500, status: 403 }]);
  await fillField(page, 'Add a comment', 'The electrician comes on Tuesday.');
  await clickButton(page, /^Send$/);
  await expect(findText(page, 'See unsent items')).toBeVisible();
  await fillField(page, 'Add a comment', 'The fitting is cracked too, so the store will issue a new one this week.');
  await inspectScreen(page, 'grievance-comment-refused');
});

test('a photo that cannot be loaded', async ({ openApp, server }) => {
  const page = await openApp('official');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Water seepage');
  await expect(findText(page, 'Timeline')).toBeVisible();
  await server.setFaults([{ pattern: '^GET ', drop: 'request' }]);
  await clickButton(page, 'Photo 1 of 2');
  await expect(findText(page, 'Could not load this photo')).toBeVisible();
  await inspectScreen(page, 'photo-viewer-error');
});
