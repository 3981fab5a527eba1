import type { Page } from '@playwright/test';
import { addPhoto, clickButton, expect, fillField, findText, test } from './support/fixtures';
import { fillReportForm, GPS_OPTIONS, postReport, reportBreakdown } from './support/fleet';

function findVehicleRow(page: Page, regNo = 'MP 20 HB 4821') {
  return page.getByRole('button', { name: new RegExp(`^${regNo}`) });
}

async function openFleetBoard(page: Page) {
  await clickButton(page, /Fleet/);
  await expect(findText(page, 'Live', { exact: true })).toBeVisible();
}

test('acceptance 6: a report shows as Broken down on the fleet board, and a second one is blocked', async ({
  openApp,
}) => {
  const officialPage = await openApp('official');
  await openFleetBoard(officialPage);
  await expect(findVehicleRow(officialPage)).toContainText('Available');
  const driverPage = await openApp('driver', GPS_OPTIONS);

  await reportBreakdown(driverPage);

  await expect(findVehicleRow(officialPage).filter({ hasText: 'Tyre problem' })).toContainText('Broken down');
  await expect(findText(officialPage, 'MP 20 HB 4821 has broken down')).toBeVisible();
  await driverPage.goto('/breakdowns/new');
  await fillReportForm(driverPage);
  await clickButton(driverPage, 'Send report');
  await expect(findText(driverPage, 'This vehicle already has an open breakdown report.')).toBeVisible();
});

test('acceptance 7: with location denied, a report needs location text', async ({ openApp }) => {
  const officialPage = await openApp('official');
  const page = await openApp('driver', { permissions: [] });
  await reportBreakdown(page);
  await expect(findText(page, 'not allowed to use your location')).toBeVisible();
  await expect(findText(page, 'Type where you are, so that help can find you')).toBeVisible();

  await fillField(page, 'Road or landmark', 'Panagar toll plaza');
  await clickButton(page, 'Send report');

  await expect(findText(page, 'Your office has the report')).toBeVisible();
  await clickButton(officialPage, 'MP 20 HB 4821 has broken down');
  await expect(findText(officialPage, 'Panagar toll plaza')).toBeVisible();
});

test('the driver follows the help live, from acknowledgement to release', async ({ openApp, server }) => {
  const { id } = await postReport(server);
  const driverPage = await openApp('driver');
  await clickButton(driverPage, 'View the open report');
  const officialPage = await openApp('official');
  await officialPage.goto(`/breakdowns/${id}`);

  await clickButton(officialPage, 'Acknowledge');
  await expect(findText(driverPage, 'An official has seen your report')).toBeVisible();

  await clickButton(officialPage, 'Dispatch help');
  await fillField(officialPage, 'Helper’s name', 'Sanjay Rai');
  await fillField(officialPage, 'Expected arrival', 'In 25 minutes');
  await clickButton(officialPage, 'Tell the driver');
  await expect(findText(driverPage, 'In 25 minutes', { exact: true })).toBeVisible();

  await fillField(driverPage, 'Message the office', 'I can see the van.');
  await clickButton(driverPage, /^Send$/);
  await expect(findText(officialPage, 'I can see the van.')).toBeVisible();

  await clickButton(officialPage, 'Mark resolved');
  await officialPage.getByRole('radio', { name: 'Under repair' }).click();
  await officialPage.getByRole('dialog').getByRole('button', { name: 'Mark resolved' }).click();
  await clickButton(officialPage, 'Close report');
  await expect(driverPage.getByRole('textbox', { name: 'Message the office' })).toBeHidden();
  await clickButton(driverPage, 'Back');
  await expect(findText(driverPage, 'Under repair')).toBeVisible();

  await officialPage.goto('/fleet');
  await findVehicleRow(officialPage).click();
  await clickButton(officialPage, 'Release from repair');
  await expect(driverPage.getByRole('radio', { name: 'Available' })).toBeChecked();
});

test('going on duty shows on the board with a fresh position', async ({ openApp }) => {
  const officialPage = await openApp('official');
  await openFleetBoard(officialPage);
  const driverPage = await openApp('driver', GPS_OPTIONS);

  await driverPage.getByRole('radio', { name: 'On duty' }).click();

  await expect(findVehicleRow(officialPage)).toContainText(/On duty.*just now/);
});

test('a withdrawn report frees the vehicle', async ({ openApp }) => {
  const page = await openApp('driver', GPS_OPTIONS);
  await reportBreakdown(page);

  await clickButton(page, 'Withdraw report');
  await clickButton(page, /^Withdraw$/);

  await expect(findText(page, 'Withdrawn').first()).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'Available' })).toBeChecked();
});

test('an offline report says that nobody has been told, and is sent when the signal returns', async ({ openApp }) => {
  const page = await openApp('driver', GPS_OPTIONS);
  await page.context().setOffline(true);

  await reportBreakdown(page);

  await expect(findText(page, 'Nobody has been told yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call office' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(findText(page, 'Your office has the report')).toBeVisible();
});

test('a refused second report joins the open one, with its photo and its message', async ({ openApp, server }) => {
  const page = await openApp('driver', GPS_OPTIONS);
  await page.context().setOffline(true);
  await clickButton(page, /^Report breakdown/);
  await fillReportForm(page, 'Burst tyre');
  await addPhoto(page);
  await clickButton(page, 'Send report');
  await fillField(page, 'Message the office', 'No spare');
  await clickButton(page, /^Send$/);
  const { id, sendRequest } = await postReport(server);
  await page.context().setOffline(false);

  await clickButton(page, 'Add to the open report');

  await expect
    .poll(async () => (await sendRequest('GET', `/breakdowns/${id}`)).body)
    .toMatchObject({
      messages: [{ text: 'No spare' }, { text: 'Tyre problem\n23.34000, 80.04000\nBurst tyre' }],
      photoUrls: [expect.any(String)],
    });
});
