import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addPhoto, clickButton, expect, fillField, findText, pickDate, test } from './support/fixtures';
import {
  answerChecklist,
  completeInspection,
  openInspectionList,
  scheduleQuarryInspection,
  waitUntilCached,
} from './support/inspections';

const SITE_NAME = 'Lamheta Granite Quarry';
const LOCATION_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 23.11, longitude: 79.83, accuracy: 12 },
};

test('acceptance 12: a checklist of 3 pass, 1 fail and 2 NA shows a score of 75', async ({ openApp, server }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await scheduleQuarryInspection(page, SITE_NAME);
  await clickButton(page, 'Record findings');

  await answerChecklist(page);

  await expect(page.getByRole('img', { name: 'Score 75' })).toBeVisible();
  await completeInspection(page);
  await expect(page.getByRole('button', { name: 'Share as PDF' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 75' })).toBeVisible();
  const sendRequest = await server.signIn('official');
  expect((await sendRequest('GET', '/inspections?search=Lamheta')).body.items).toMatchObject([{ complianceScore: 75 }]);
});

test('an inspection created and completed offline arrives once, with its photo', async ({ openApp, server }) => {
  const page = await openApp('official', LOCATION_OPTIONS);
  await waitUntilCached(page, 'Boundary pillars', 'getInspectionSchedule');
  await page.context().setOffline(true);
  await openInspectionList(page);
  await scheduleQuarryInspection(page, SITE_NAME);
  await clickButton(page, 'Record findings');
  await answerChecklist(page);
  await addPhoto(page);
  await expect(findText(page, 'within 12 m')).toBeVisible();
  await completeInspection(page);
  await expect(findText(page, '1 photo waiting to upload')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Share as PDF' })).toBeVisible();
  await expect(findText(page, 'waiting to upload')).toBeHidden();
  const sendRequest = await server.signIn('official');
  const { items } = (await sendRequest('GET', '/inspections?search=Lamheta')).body;
  expect(items).toHaveLength(1);
  expect((await sendRequest('GET', `/inspections/${items[0].id}`)).body).toMatchObject({
    status: 'Completed',
    complianceScore: 75,
    findingsPosition: { lat: 23.11, lng: 79.83, accuracyMetres: 12 },
    photoUrls: [expect.any(String)],
  });
});

test('an inspection assigned after sign-in is completed offline, despite a cancellation', async ({
  openApp,
  server,
}) => {
  const page = await openApp('official');
  await waitUntilCached(page, 'Boundary pillars', 'getInspectionSchedule');
  const { body: inspector } = await (await server.signIn('official'))('GET', '/me');
  const sendRequest = await server.signIn('statewideOfficial');
  const id = randomUUID();
  const fields = { siteName: SITE_NAME, siteType: 'quarry', scheduledDate: '2099-01-05', inspectorId: inspector.id };
  await sendRequest('POST', '/inspections', { ...fields, clientId: id });
  await waitUntilCached(page, SITE_NAME);
  await page.context().setOffline(true);
  await sendRequest('POST', `/inspections/${id}/cancel`);
  await openInspectionList(page);
  await clickButton(page, SITE_NAME);
  await clickButton(page, 'Record findings');
  await answerChecklist(page);
  await completeInspection(page);
  await expect(findText(page, 'Queued')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(async () => (await sendRequest('GET', `/inspections/${id}`)).body.status).toBe('Completed');
});

test('a follow-up date schedules an inspection that shows the earlier score', async ({ openApp }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await scheduleQuarryInspection(page, SITE_NAME);
  await clickButton(page, 'Record findings');
  await answerChecklist(page);
  await pickDate(page, 'Follow-up \\(optional\\)', '2099-01-05');
  await completeInspection(page);

  await clickButton(page, 'Open follow-up');

  await expect(findText(page, 'Earlier scores at this site')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Score 75/ })).toBeVisible();
});

test('findings are restored after a restart, with an added item', async ({ openApp }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await clickButton(page, 'Bhedaghat');
  await clickButton(page, 'Record findings');
  await answerChecklist(page);
  await clickButton(page, 'Add an item');
  await fillField(page, 'What did you check?', 'Pit is fenced');
  await clickButton(page, 'Add to checklist');
  await waitUntilCached(page, 'Pit is fenced');

  await page.reload();

  await page.getByRole('radiogroup', { name: 'Pit is fenced' }).getByRole('radio', { name: 'Pass' }).click();
  await expect(page.getByRole('img', { name: 'Score 80' })).toBeVisible();
});

test('a cancelled inspection leaves the schedule', async ({ openApp }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await clickButton(page, 'Bhedaghat');
  await clickButton(page, 'Cancel inspection');

  await clickButton(page, 'Yes, cancel it');

  await expect(findText(page, 'Cancelled by')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(findText(page, 'Manegaon')).toBeVisible();
  await expect(findText(page, 'Bhedaghat')).toBeHidden();
});

test('the shared report holds the findings and a photo that loads', async ({ openApp }) => {
  const page = await openApp('official');
  await openInspectionList(page);
  await page.getByRole('radio', { name: 'Completed' }).click();
  await clickButton(page, /Completed.*Manegaon/);
  const download = page.waitForEvent('download');

  await clickButton(page, 'Share as PDF');

  const report = await page.context().newPage();
  await report.setContent(await readFile(await (await download).path(), 'utf8'));
  await expect(report.getByRole('row', { name: 'Water sprinklers work' })).toContainText('Fail');
  await expect(report.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
