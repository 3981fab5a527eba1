import { randomUUID } from 'node:crypto';
import { signInForTheFirstTime } from './support/accounts';
import { clickButton, expect, findText, test } from './support/fixtures';

test('a new user changes the temporary password and reaches Home', async ({ openApp, server }) => {
  const sendRequest = await server.signIn('admin');
  const { officeId } = (await sendRequest('GET', '/me')).body;
  const user = {
    clientId: randomUUID(),
    employeeCode: 'DGM-777',
    fullName: 'Asha Uikey',
    roles: ['employee'],
    officeId,
  };
  const { temporaryPassword } = (await sendRequest('POST', '/admin/users', user)).body;
  const page = await openApp();

  await signInForTheFirstTime(page, 'dgm-७७७', temporaryPassword);

  await expect(page.getByRole('heading', { name: /Asha/ })).toBeVisible();
});

test('a deactivated user returns to Sign-in without a tap', async ({ openApp, server }) => {
  const page = await openApp('employee');
  const { id } = (await (await server.signIn('employee'))('GET', '/me')).body;

  await (
    await server.signIn('admin')
  )('PATCH', `/admin/users/${id}`, { active: false });

  await expect(findText(page, 'Your session has ended')).toBeVisible();
});

test('the app opens from its cache while the server is unreachable', async ({ openApp, server }) => {
  const page = await openApp('employee');
  await clickButton(page, /Grievances/);
  await page.waitForFunction(() => localStorage.getItem('persist:cache')?.includes('listGrievances'));
  await server.setFaults([{ pattern: '.', drop: 'request' }]);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Water seepage' })).toBeVisible();
  await expect(findText(page, /Last updated \d\d:\d\d/)).toBeVisible();
});

test('the language switch applies at once', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('radio', { name: 'हिन्दी' }).click();

  await expect(page.getByRole('button', { name: 'साइन इन करें' })).toBeVisible();
});
