import { enterTruck, findVerdict } from './support/etp';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('eTP verdicts', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await clickButton(page, /^Scan$/);
  await inspectScreen(page, 'etp-scanner');
  await clickButton(page, 'Close');
  await enterTruck(page, 'ETP-2027-018452', 'MP 20 GA 6157');
  await fillField(page, 'Quantity seen', '24.6');
  await expect(findText(page, 'All 4 checks passed')).toBeVisible();
  await inspectScreen(page, 'etp-verified');
  await enterTruck(page, 'ETP-2027-018390', 'MP 21 HA 8458');
  await fillField(page, 'Quantity seen', '18.4');
  await expect(findText(page, '2 problems')).toBeVisible();
  await inspectScreen(page, 'etp-flagged');
  await clickButton(page, 'Record as flagged');
  await expect(findText(page, 'Recorded as Flagged')).toBeVisible();
  await inspectScreen(page, 'etp-recorded');
  await fillField(page, 'Pass number', 'ETP-2027-999999');
  await expect(findVerdict(page, 'Not found')).toBeVisible();
  await inspectScreen(page, 'etp-not-found');
});

test('eTP screens without a signal', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verification history/);
  await expect(findText(page, 'Quantity 20% over the pass')).toBeVisible();
  await clickButton(page, 'Verify a pass');
  await page.context().setOffline(true);
  await enterTruck(page, 'ETP-2027-018477', 'MP 22 KA 1190');
  await inspectScreen(page, 'etp-offline');
  await clickButton(page, 'Save check');
  await expect(findText(page, 'Saved as Pending check')).toBeVisible();
  await clickButton(page, 'Verification history');
  await inspectScreen(page, 'etp-history');
  await clickButton(page, 'MP 22 KA 1190');
  await inspectScreen(page, 'etp-detail-pending');
});

test('eTP screens of an official', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /eTP review/);
  await expect(findText(page, 'MP 21 HA 8458')).toBeVisible();
  await inspectScreen(page, 'etp-review');
  await clickButton(page, 'MP 21 HA 8458');
  await expect(findVerdict(page, 'Flagged')).toBeVisible();
  await inspectScreen(page, 'etp-detail');
  await clickButton(page, 'Back');
  await clickButton(page, 'All verifications');
  await expect(findText(page, 'Quantity 20% over the pass')).toBeVisible();
  await inspectScreen(page, 'etp-history-official');
});
