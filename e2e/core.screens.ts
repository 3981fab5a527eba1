import { clickButton, expect, fillField, findText, test } from './support/fixtures';
import { openGrievanceForm, submitGrievance } from './support/grievances';
import { inspectScreen } from './support/inspectScreen';

test('sign-in screens', async ({ openApp, server }) => {
  const page = await openApp();
  await fillField(page, 'Employee code', 'DGM-10427');
  await fillField(page, 'Password', 'wrong password');
  await inspectScreen(page, 'sign-in');
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen(page, 'sign-in-refused');

  const { id } = (await (await server.signIn('official'))('GET', '/me')).body;
  const { temporaryPassword } = (await (await server.signIn('admin'))('POST', `/admin/users/${id}/password-reset`))
    .body;
  await fillField(page, 'Password', temporaryPassword);
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Save password');
  await inspectScreen(page, 'choose-password');

  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
    'X-Server-Time': `${Date.now()}`,
  };
  await page.route('**/me', (route) => route.fulfill({ status: 404, headers, json: { code: 'PROFILE_NOT_FOUND' } }));
  await clickButton(page, 'Sign out');
  await page.getByLabel('Test login').selectOption({ index: 1 });
  await expect(findText(page, 'Account not set up, contact administrator')).toBeVisible();
  await inspectScreen(page, 'account-not-set-up');
});

test('tab screens', async ({ openApp }) => {
  const page = await openApp('official');
  await expect(findText(page, 'Needs your attention')).toBeVisible();
  await inspectScreen(page, 'home-official');
  await page.getByRole('tab', { name: 'Updates' }).click();
  await expect(findText(page, 'Earlier')).toBeVisible();
  await inspectScreen(page, 'updates');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await inspectScreen(page, 'profile');
  await page.goto('/no-such-page');
  await expect(findText(page, 'Page not found')).toBeVisible();
  await inspectScreen(page, 'not-found');
  await page.goto('/admin');
  await expect(findText(page, 'Ask your administrator')).toBeVisible();
  await inspectScreen(page, 'no-access');
  await page.goto('/outbox');
  await expect(findText(page, 'Everything is sent')).toBeVisible();
  await inspectScreen(page, 'outbox-empty');
});

test('Home of each role', async ({ openApp }) => {
  for (const loginName of ['employee', 'operator', 'statewideOfficial', 'admin'] as const) {
    const page = await openApp(loginName);
    await expect(findText(page, /^Casual leave: /)).toBeVisible();
    await inspectScreen(page, `home-${loginName}`);
    await page.close();
  }
});

test('outbox screens', async ({ openApp, server }) => {
  const page = await openApp('newEmployee');
  await openGrievanceForm(page);
  await page.context().setOffline(true);
  await submitGrievance(page, 'Weighbridge display not working');
  await expect(findText(page, 'Queued')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'New grievance');
  await submitGrievance(page, 'No drinking water at checkpost');
  await expect(findText(page, 'Saved on this phone', { exact: true })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await inspectScreen(page, 'home-offline');

  await server.setFaults([
    { pattern: 'POST /grievances', status: 403, count: 1 },
    { pattern: 'POST /grievances', drop: 'request' },
  ]);
  await page.context().setOffline(false);
  await clickButton(page, '1 item was not sent');
  await expect(findText(page, 'Will retry')).toBeVisible();
  await inspectScreen(page, 'outbox');
});
