import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { openGrievanceForm, submitGrievance } from './support/grievances';
import { inspectScreen } from './support/inspectScreen';

defineStateCaptures('official', ['/', '/updates']);
defineLongContentCaptures('official', ['/', '/updates', '/profile']);

test('Change password', async ({ openApp }) => {
  const page = await openApp('employee');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Change password');
  await inspectScreen(page, 'change-password');

  await fillField(page, 'Current password', 'wrong password');
  await fillField(page, 'New password', 'granite quarry');
  await fillField(page, 'Repeat new password', 'granite quarry');
  await clickButton(page, 'Save password');
  await expect(findText(page, 'This password is wrong')).toBeVisible();
  await inspectScreen(page, 'change-password-refused');
});

test('tabs of a new employee without a signal', async ({ openApp }) => {
  const page = await openApp('newEmployee');
  await page.getByRole('tab', { name: 'Updates' }).click();
  await expect(findText(page, 'No updates yet')).toBeVisible();
  await page.context().setOffline(true);
  await inspectScreen(page, 'updates-empty-offline');

  await page.getByRole('tab', { name: 'Home' }).click();
  await openGrievanceForm(page);
  await submitGrievance(page, 'Weighbridge display not working');
  await expect(findText(page, 'Queued')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findText(page, /^Version/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'profile-offline');
  await clickButton(page, 'Sign out');
  await inspectScreen(page, 'sign-out');
  await clickButton(page, 'Go back');
  await clickButton(page, '1 item waiting to send');
  await inspectScreen(page, 'outbox-offline');
});

test('recovery from a render error', async ({ openApp, server }) => {
  const page = await openApp('employee');
  // React reports the caught error to the page, where the fixture would count it as a failure.
  page.removeAllListeners('pageerror');
  await page.route(`${server.url}/notifications*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null], nextCursor: null } }),
  );
  await page.getByRole('tab', { name: 'Updates' }).click();
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  await inspectScreen(page, 'recovery-render');
});

test('recovery from unreadable storage', async ({ openApp }) => {
  const page = await openApp(undefined, {
    locale: 'hi-IN',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key === 'persist:outbox') throw new Error(`Cannot read ${key}.`);
      return getItem(key);
    };
  });
  await page.reload();
  await page.getByRole('heading', { level: 2 }).waitFor();
  // Without the store there are no preferences to vary.
  await page.screenshot({ path: 'screenshots/recovery-storage.dark-hi-320.png' });
});
