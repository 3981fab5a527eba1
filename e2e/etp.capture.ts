import type { Page } from '@playwright/test';
import { updateAccount } from './support/accounts';
import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { enterTruck, findVerdict, scanCode } from './support/etp';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

defineStateCaptures('statewideOfficial', ['/verifications', '/verifications/review', '/verifications/:id']);
defineLongContentCaptures('statewideOfficial', [
  '/verifications',
  ['/verifications/:id', '/verifications?reviewStatus=Closed'],
]);

async function readPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Read number from a photo');
  await (await fileChooser).setFiles('dev/server/demo/photos/damp-wall.png');
}

test('the scanner with the camera denied', async ({ openApp }) => {
  const page = await openApp('operator', { permissions: [] });
  await clickButton(page, /Verify eTP/);
  await clickButton(page, /^Scan$/);
  await expect(findText(page, 'not allowed to use the camera')).toBeVisible();
  await inspectScreen(page, 'etp-scanner-denied');
});

test('the scanner after each failed reading', async ({ openApp, server }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await scanCode(page, 'Welcome');
  await expect(findText(page, 'This code holds no pass number')).toBeVisible();
  await inspectScreen(page, 'etp-scanner-no-number-in-code');
  await readPhoto(page);
  await expect(findText(page, 'No pass number was found')).toBeVisible({ timeout: 30_000 });
  await inspectScreen(page, 'etp-scanner-no-number-in-photo');
  await server.setFaults([{ pattern: '^POST .*/etp/ocr', status: 500 }]);
  await readPhoto(page);
  await expect(findText(page, 'The photo could not be read')).toBeVisible();
  await inspectScreen(page, 'etp-scanner-photo-failed');
  await page.context().setOffline(true);
  await clickButton(page, 'Read number from a photo');
  await inspectScreen(page, 'etp-scanner-offline');
});

test('an operator with no checkpost', async ({ openApp, server }) => {
  await updateAccount(server, 'operator', { checkpostId: null });
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await expect(findText(page, 'No checkpost assigned')).toBeVisible();
  await inspectScreen(page, 'etp-no-checkpost');
  await clickButton(page, 'Back');
  await clickButton(page, /Verification history/);
  await inspectScreen(page, 'etp-history-no-checkpost');
});

test('the history with a period from its menu and from the dashboard', async ({ openApp }) => {
  const page = await openApp('statewideOfficial');
  await page.goto('/verifications?from=2025-12-28&to=2026-01-26');
  await expect(findText(page, '28 Dec')).toBeVisible();
  await inspectScreen(page, 'etp-history-custom-period');
  await page.getByRole('combobox', { name: 'Period' }).selectOption({ label: 'Last 30 days' });
  await inspectScreen(page, 'etp-history-30-days');
});

test('the verify form before a verdict', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await inspectScreen(page, 'etp-blank');
  await fillField(page, 'Pass number', 'ETP-2027-018452');
  await fillField(page, 'Quantity seen', '0');
  await expect(findText(page, 'Dolomite')).toBeVisible();
  await clickButton(page, 'Record check');
  await inspectScreen(page, 'etp-invalid');
  await fillField(page, 'Quantity seen', '');
  await scanCode(page, 'ETP-2027-018201|MP51HA2204|18');
  await inspectScreen(page, 'etp-scanner-candidates');
  await clickButton(page, 'ETP-2027-018201');
  await expect(findText(page, 'River sand')).toBeVisible();
  await inspectScreen(page, 'etp-incomplete');
});

test('the verify form with an overloaded truck that was flagged earlier', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await enterTruck(page, 'ETP-2027-018201', 'MP 21 HA 8458');
  await fillField(page, 'Quantity seen', '31.25');
  await expect(findVerdict(page, 'Flagged')).toBeVisible();
  await fillField(page, 'Remark', 'The driver has no other papers.');
  await inspectScreen(page, 'etp-flagged-end');
});

test('the history with another period and with no match', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verification history/);
  await page.getByLabel('Search pass or vehicle number').fill('017400');
  await expect(findText(page, 'Search all dates')).toBeVisible();
  await inspectScreen(page, 'etp-history-no-match');
  await clickButton(page, 'Search all dates');
  await expect(findText(page, 'ETP-2027-017400')).toBeVisible();
  await inspectScreen(page, 'etp-history-all-dates');
});

test('closing a review', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /eTP review/);
  await clickButton(page, 'ETP-2027-081406');
  await clickButton(page, 'Close review');
  await clickButton(page, 'Save and close');
  await inspectScreen(page, 'etp-review-note');
  await fillField(page, 'Closing note', 'Two digits were swapped. The pass itself is in order.');
  await clickButton(page, 'Save and close');
  await expect(findText(page, 'Review closed')).toBeVisible();
  await inspectScreen(page, 'etp-detail-reviewed');
});

test('the lists of an office with no checkpost', async ({ openApp }) => {
  const page = await openApp('otherOfficial');
  await clickButton(page, /eTP review/);
  await inspectScreen(page, 'etp-review-empty');
  await clickButton(page, 'All verifications');
  await inspectScreen(page, 'etp-history-empty');
});
