import { signInForTheFirstTime } from './support/accounts';
import { openPath } from './support/admin';
import { test } from './support/emptyInstallation';
import { clickButton } from './support/fixtures';
import { captureVariants } from './support/inspectScreen';

const EMPTY_PATHS = ['checkposts', 'vehicles', 'leave-types', 'holidays', 'api-keys', 'users?status=noApprover'];

test('an empty installation', async ({ openApp, installation }) => {
  const page = await openApp();
  await signInForTheFirstTime(page, 'ADM-1', installation.adminPassword);
  await clickButton(page, '10 setup steps left');
  await captureVariants(page, 'admin-hub-empty');
  for (const path of EMPTY_PATHS) {
    await openPath(page, `/admin/${path}`);
    await captureVariants(page, `admin-${path.split('?')[0]}-empty`);
  }
  await page.goto('/admin/users/new');
  await clickButton(page, /^Leave approver: /);
  await captureVariants(page, 'admin-lookup-of-one');
  await page.goto('/admin/users/new');
  await page.getByRole('checkbox', { name: 'Driver' }).click();
  await clickButton(page, /^Vehicle: /);
  await captureVariants(page, 'admin-lookup-empty');
});
