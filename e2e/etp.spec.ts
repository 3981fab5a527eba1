import { enterTruck, findVerdict, scanCode } from './support/etp';
import { clickButton, expect, fillField, findText, signIn, test } from './support/fixtures';

/** The demo pass of vehicle "AB 12 CD 3456". */
const PASS_NO = 'ETP-2027-018460';

test('acceptance 8: a registration matches without its spaces, and another one is flagged', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);

  await enterTruck(page, PASS_NO, 'ab12cd3456');
  await expect(findVerdict(page, 'Verified')).toBeVisible();
  await fillField(page, 'Vehicle number seen', 'AB12CD9999');

  await expect(findVerdict(page, 'Flagged')).toBeVisible();
  await expect(findText(page, 'Vehicle does not match the pass')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark verified' })).toBeHidden();
});

test('acceptance 9: a scanned pass is verified in two taps and is then already used', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await scanCode(page, `https://permits.example/verify?lang=en&passNo=${PASS_NO}`);
  await expect(page.getByRole('textbox', { name: 'Vehicle number seen' })).toBeFocused();
  await page.keyboard.type('ab12cd3456');
  await clickButton(page, 'Mark verified');
  await expect(findText(page, 'Recorded as Verified')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Pass number' })).toHaveValue('');

  await enterTruck(page, PASS_NO, 'ab12cd3456');

  await expect(findVerdict(page, 'Flagged')).toBeVisible();
  await expect(findText(page, 'Already used at Bargi checkpost')).toBeVisible();
});

test('a pass number read from a photo is used only after confirmation', async ({ openApp }) => {
  const page = await openApp('operator');
  const paper = await page.context().newPage();
  await paper.setContent(`<body style="font: 22px/2 sans-serif; padding: 16px">Transit pass<br>Pass No: ${PASS_NO}`);
  const photo = { name: 'pass.png', mimeType: 'image/png', buffer: await paper.screenshot() };
  await paper.close();
  await clickButton(page, /Verify eTP/);
  await clickButton(page, /^Scan$/);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Read number from a photo');
  await (await fileChooser).setFiles(photo);
  await expect(findText(page, 'Which is the pass number?')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Pass number' })).toHaveValue('');

  await clickButton(page, PASS_NO);

  await expect(findText(page, 'Iron ore · 28.5 tonnes')).toBeVisible();
});

test('40 checks queued offline arrive once each, under the operator who made them', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await page.context().setOffline(true);
  for (let index = 0; index < 40; index += 1) {
    await enterTruck(page, `QUEUED-${index}`, 'MP20GA1000');
    await clickButton(page, 'Save check');
    await expect(findText(page, `QUEUED-${index} · MP20GA1000`)).toBeVisible();
  }
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.context().setOffline(false);
  await signIn(page, 'official');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, 'operator');

  const sendRequest = await server.signIn('official');
  const listOperatorNames = async () =>
    (await sendRequest('GET', '/verifications?search=QUEUED&limit=100')).body.items.map(
      ({ operatorName }: { operatorName: string }) => operatorName,
    );
  await expect.poll(listOperatorNames, { timeout: 60_000 }).toEqual(Array(40).fill('Sunil Markam'));
});

test('a pending check that turns out flagged notifies its operator', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verify eTP/);
  await page.context().setOffline(true);
  await enterTruck(page, PASS_NO, 'AB12CD9999');
  await clickButton(page, 'Save check');
  await expect(findText(page, 'Saved as Pending check')).toBeVisible();

  await page.context().setOffline(false);

  await expect(findText(page, 'Recorded as Flagged')).toBeVisible();
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: /Updates/ }).click();
  await expect(findText(page, 'Pending check of AB12CD9999: Flagged')).toBeVisible();
});

test('the history filters by a total and searches by part of a number', async ({ openApp }) => {
  const page = await openApp('operator');
  await clickButton(page, /Verification history/);
  await expect(findText(page, 'Quantity 20% over the pass')).toBeVisible();

  await page.getByRole('checkbox', { name: /Not found/ }).click();
  await expect(page.getByRole('button', { name: /ETP-2027/ })).toHaveText([/ETP-2027-081406/]);
  await page.getByRole('checkbox', { name: /Not found/ }).click();
  await page.getByLabel('Search pass or vehicle number').fill('017400');
  await clickButton(page, 'Search all dates');

  await expect(page.getByRole('button', { name: /ETP-2027/ })).toHaveText([/ETP-2027-017400/]);
});

test('an official closes a review entry with a note', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /eTP review/);
  await clickButton(page, 'MP 21 HA 8458');
  await clickButton(page, 'Close review');
  await fillField(page, 'Closing note', 'Transfer papers checked.');

  await clickButton(page, 'Save and close');

  await expect(findText(page, 'Review closed')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(findText(page, 'ETP-2027-081406')).toBeVisible();
  await expect(findText(page, 'MP 21 HA 8458')).toBeHidden();
});
