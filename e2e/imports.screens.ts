import { clickButton, expect, findText, test } from './support/fixtures';
import { chooseImportFile, openImports } from './support/imports';
import { inspectScreen } from './support/inspectScreen';

const HEADER = 'Employee code,Full name,Roles,Office,Designation';

test('import screens', async ({ openApp }) => {
  const page = await openApp('admin');
  await openImports(page);
  await expect(findText(page, 'Transit passes')).toBeVisible();
  await inspectScreen(page, 'import-kinds');
  await clickButton(page, 'Users');
  await inspectScreen(page, 'import-columns');

  await chooseImportFile(page, 'Choose file', [HEADER, 'DGM-1,???? ?????,clerk,Katni', '1.91E+18,,employee,Katni']);
  await expect(findText(page, '4 errors')).toBeVisible();
  await inspectScreen(page, 'import-errors');

  const row = 'DGM-1,आशा वर्मा,employee,"District Mining Office, Katni",Clerk';
  await chooseImportFile(page, 'Choose the corrected file', [HEADER, row]);
  await expect(findText(page, 'Ready to import')).toBeVisible();
  await inspectScreen(page, 'import-preview');
  await clickButton(page, 'Import 1 row');
  await expect(findText(page, 'Import complete')).toBeVisible();
  await inspectScreen(page, 'import-complete');
});
