import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { fillReportForm, GPS_OPTIONS } from './support/fleet';
import { inspectScreen } from './support/inspectScreen';

test('fleet screens of an official', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Fleet/);
  await expect(findText(page, 'MP 20 BA 5508')).toBeVisible();
  await inspectScreen(page, 'fleet-board');
  await clickButton(page, /^MP 20 BA 5508/);
  await inspectScreen(page, 'fleet-vehicle');
  await clickButton(page, 'Close');
  await clickButton(page, 'Breakdown reports');
  await expect(findText(page, 'Electrical fault')).toBeVisible();
  await inspectScreen(page, 'breakdown-list');
  await clickButton(page, /^Engine trouble/);
  await expect(findText(page, 'Help is on the way')).toBeVisible();
  await inspectScreen(page, 'breakdown-detail');
  await clickButton(page, 'Change helper');
  await inspectScreen(page, 'breakdown-helper');
  await clickButton(page, 'Go back');
  await clickButton(page, 'Mark resolved');
  await inspectScreen(page, 'breakdown-resolve');
});

test('fleet screens of a driver', async ({ openApp }) => {
  const officialPage = await openApp('official');
  const page = await openApp('driver', GPS_OPTIONS);
  await expect(findText(page, 'No open report')).toBeVisible();
  await inspectScreen(page, 'driver-home');
  await clickButton(page, /^Report breakdown/);
  await fillReportForm(page);
  await expect(findText(page, 'You are here')).toBeVisible();
  await inspectScreen(page, 'breakdown-new');

  await page.context().setOffline(true);
  await clickButton(page, 'Send report');
  await fillField(page, 'Message the office', 'I have no spare.');
  await clickButton(page, /^Send$/);
  await inspectScreen(page, 'breakdown-unsent');
  await page.context().setOffline(false);
  await clickButton(officialPage, 'has broken down');
  await expect(findText(officialPage, 'I have no spare.')).toBeVisible();
  await inspectScreen(officialPage, 'breakdown-reported-official');
  await inspectScreen(page, 'breakdown-reported-driver');
  await clickButton(page, 'Back');
  await inspectScreen(page, 'driver-home-broken-down');
});

test('the breakdown form with location denied', async ({ openApp }) => {
  const page = await openApp('driver', { permissions: [] });
  await clickButton(page, /^Report breakdown/);
  await fillReportForm(page);
  await fillField(page, 'Odometer (km)', '6241');
  await clickButton(page, 'Send report');
  await expect(findText(page, 'Type where you are')).toBeVisible();
  await inspectScreen(page, 'breakdown-new-denied');
});
