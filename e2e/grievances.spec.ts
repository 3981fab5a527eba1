import { addPhoto, clickButton, expect, fillField, findText, signIn, test } from './support/fixtures';
import { fillGrievanceForm, openGrievanceForm, submitGrievance } from './support/grievances';

const SUBJECT = 'Leak in the store room';
const REFERENCE_PATTERN = /^GRV-\d{4}-\d{5}$/;

test('acceptance 1: a new employee submits a grievance and sees its reference', async ({ openApp }) => {
  const page = await openApp('newEmployee');
  await clickButton(page, /Grievances/);
  await expect(findText(page, 'No grievances yet')).toBeVisible();

  await clickButton(page, 'New grievance');
  await submitGrievance(page, SUBJECT);
  await expect(page.getByRole('heading', { name: REFERENCE_PATTERN })).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: SUBJECT })).toContainText(/GRV-\d{4}-\d{5}Submitted/);
});

test('acceptance 2: an assignment reaches the open detail screen without a refresh', async ({ openApp }) => {
  const employeePage = await openApp('newEmployee');
  await openGrievanceForm(employeePage);
  await submitGrievance(employeePage, SUBJECT);
  await expect(findText(employeePage, 'Not assigned yet')).toBeVisible();

  const officialPage = await openApp('official');
  await clickButton(officialPage, /Grievances/);
  await clickButton(officialPage, SUBJECT);
  await clickButton(officialPage, /^Assign$/);
  await clickButton(officialPage, 'Vikram Thakur');

  await expect(employeePage.getByRole('listitem').filter({ hasText: 'Assigned to Vikram Thakur' })).toBeVisible();
  // The status chip and the step.
  await expect(findText(employeePage, 'Assigned', { exact: true })).toHaveCount(2);
});

test('acceptance 10: a grievance submitted offline is queued and arrives once', async ({ openApp, server }) => {
  const page = await openApp('newEmployee');
  await openGrievanceForm(page);
  await page.context().setOffline(true);
  await addPhoto(page);
  await submitGrievance(page, SUBJECT);
  await expect(findText(page, 'Queued')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: REFERENCE_PATTERN })).toBeVisible();
  const sendRequest = await server.signIn('newEmployee');
  const { items } = (await sendRequest('GET', '/grievances')).body;
  expect(items).toHaveLength(1);
  await expect
    .poll(async () => (await sendRequest('GET', `/grievances/${items[0].id}`)).body.photoUrls)
    .toHaveLength(1);
});

test('a grievance whose response was dropped is not doubled by the retry after a restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp('newEmployee');
  await openGrievanceForm(page);
  await server.setFaults([{ pattern: 'POST /grievances', drop: 'response' }]);
  await submitGrievance(page, SUBJECT);
  await expect(findText(page, 'Will retry')).toBeVisible();

  await server.setFaults([]);
  await page.reload();

  await expect(page.getByRole('heading', { name: REFERENCE_PATTERN })).toBeVisible();
  expect((await (await server.signIn('newEmployee'))('GET', '/grievances')).body.items).toHaveLength(1);
});

test('a draft and its photo survive a restart', async ({ openApp }) => {
  const page = await openApp('newEmployee');
  await openGrievanceForm(page);
  await addPhoto(page);
  await fillGrievanceForm(page, SUBJECT);
  await page.waitForFunction(() => localStorage.getItem('persist:drafts')?.includes('overhead tank'));

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue(SUBJECT);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a refused grievance is edited from the outbox and then accepted', async ({ openApp, server }) => {
  const page = await openApp('newEmployee');
  await openGrievanceForm(page);
  await server.setFaults([{ pattern: 'POST /grievances', status: 403, count: 1 }]);
  await page.context().setOffline(true);
  await submitGrievance(page, SUBJECT);
  await expect(findText(page, 'Queued')).toBeVisible();
  await page.context().setOffline(false);

  await clickButton(page, 'See unsent items');
  await clickButton(page, 'Edit');
  await fillField(page, 'Subject', 'Leak in the record room');
  await clickButton(page, 'Submit grievance');

  await expect(page.getByRole('heading', { name: REFERENCE_PATTERN })).toBeVisible();
  const { items } = (await (await server.signIn('newEmployee'))('GET', '/grievances')).body;
  expect(items).toMatchObject([{ subject: 'Leak in the record room' }]);
});

test("a second user on the same phone neither sees nor sends the first user's item", async ({ openApp, server }) => {
  const page = await openApp('newEmployee');
  await openGrievanceForm(page);
  await page.context().setOffline(true);
  await submitGrievance(page, SUBJECT);
  await expect(findText(page, 'Queued')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign out');
  await expect(findText(page, '1 item has not been sent')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.context().setOffline(false);

  await signIn(page, 'employee');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect((await (await server.signIn('official'))('GET', `/grievances?search=${SUBJECT}`)).body.items).toEqual([]);
});

test('a live update keeps the comment that is being typed', async ({ openApp, server }) => {
  const page = await openApp('employee');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Water seepage');
  await fillField(page, 'Add a comment', 'The smell is getting wor');

  const sendRequest = await server.signIn('official');
  await sendRequest('POST', `${new URL(page.url()).pathname}/resolve`, { resolutionNote: 'The tank is sealed.' });

  await expect(findText(page, 'The tank is sealed.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('The smell is getting wor');
});

test('resolving offline says "Connection required" and keeps the note', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Water seepage');
  await clickButton(page, /^Resolve$/);
  await fillField(page, 'Resolution note', 'The tank is sealed.');
  await page.context().setOffline(true);

  await clickButton(page, 'Mark resolved');

  await expect(findText(page, 'Connection required')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Resolution note' })).toHaveValue('The tank is sealed.');
});

test('a comment appears in the timeline and empties the field', async ({ openApp }) => {
  const page = await openApp('employee');
  await clickButton(page, /Grievances/);
  await clickButton(page, 'Water seepage');

  await fillField(page, 'Add a comment', 'दीवार अब भी गीली है');
  await clickButton(page, /^Send$/);

  await expect(page.getByRole('listitem').filter({ hasText: 'दीवार अब भी गीली है' })).toContainText('Today');
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('');
});

test('opening a record marks its notification read', async ({ openApp }) => {
  const page = await openApp('official');
  await page.getByRole('tab', { name: 'Updates' }).click();
  const row = page.getByRole('button', { name: /Safety boots not issued/ });
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible();

  await row.click();
  await clickButton(page, 'Back');

  await expect(row).toBeVisible();
  await expect(row.getByRole('img', { name: 'Unread' })).toBeHidden();
});

test('a driver-only account is refused grievances by the app and by the server', async ({ openApp, server }) => {
  const page = await openApp('driver');

  await page.goto('/grievances');

  await expect(findText(page, 'You do not have access')).toBeVisible();
  expect((await (await server.signIn('driver'))('GET', '/grievances')).status).toBe(403);
});
