import { signInForTheFirstTime } from './support/accounts';
import { openPath } from './support/admin';
import { test } from './support/emptyInstallation';
import { clickButton } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

const EMPTY_PATHS = ['checkposts', 'vehicles', 'leave-types', 'holidays', 'api-keys', 'users?status=noApprover'];

test('an empty installation', async ({ openApp, installation }) => {
  const page = await openApp();
  await signInForTheFirstTime(page, 'ADM-1', installation.adminPassword);
  await clickButton(page, '10 setup steps left');
  await inspectScreen(page, 'admin-hub-empty');
  for (const path of EMPTY_PATHS) {
    await openPath(page, `/admin/${path}`);
    await inspectScreen(page, `admin-${path.split('?')[0]}-empty`);
  }
  await page.goto('/admin/users/new');
  await clickButton(page, /^Leave approver: /);
  await inspectScreen(page, 'admin-lookup-of-one');
  await page.goto('/admin/users/new');
  await page.getByRole('checkbox', { name: 'Driver' }).click();
  await clickButton(page, /^Vehicle: /);
  await inspectScreen(page, 'admin-lookup-empty');
});
