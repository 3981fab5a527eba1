import { chooseRecord, clickSheetButton, openAdminList, openUser } from './support/admin';
import { clickButton, expect, fillField, findText, test } from './support/fixtures';

test('deactivating an official asks who takes over, and the audit log shows it', async ({ openApp, server }) => {
  const page = await openApp('admin');
  await openUser(page, 'Anjali Verma');
  await clickButton(page, /^Deactivate/);
  await expect(findText(page, 'This official has open work')).toBeVisible();
  await clickSheetButton(page, 'Deactivate');
  await expect(findText(page, 'Choose who takes over')).toBeVisible();

  await chooseRecord(page, 'Work goes to', 'Vikram Thakur');
  await clickSheetButton(page, 'Deactivate');

  await expect(page.getByRole('button', { name: /^Reactivate/ })).toBeVisible();
  expect((await (await server.signIn('employee'))('GET', '/me')).body.approverName).toBe('Vikram Thakur');
  await clickButton(page, /^Audit log/);
  await expect(findText(page, 'Work goes to: Vikram Thakur')).toBeVisible();
});

test('a transferred official can keep their work', async ({ openApp }) => {
  const page = await openApp('admin');
  await openUser(page, 'Anjali Verma');
  await clickButton(page, 'Edit user');
  await chooseRecord(page, 'Office', 'Katni');
  await clickButton(page, /^Save$/);
  await expect(findText(page, 'Nobody: they keep their work')).toBeVisible();

  await clickSheetButton(page, 'Save changes');

  await clickButton(page, /^Audit log/);
  await expect(
    findText(page, 'Office: District Mining Office, Jabalpur → District Mining Office, Katni'),
  ).toBeVisible();
});

test("a restored draft keeps another administrator's change", async ({ openApp, server }) => {
  const sendRequest = await server.signIn('admin');
  const [{ id }] = (await sendRequest('GET', '/admin/offices?search=Katni')).body.items;
  const page = await openApp('admin');
  await openAdminList(page, 'Offices');
  await clickButton(page, 'Katni');
  await fillField(page, 'District', 'Murwara');
  await page.context().setOffline(true);
  await clickButton(page, /^Save$/);
  await expect(findText(page, 'Connection required')).toBeVisible();
  await clickButton(page, 'Close');
  await sendRequest('PATCH', `/admin/offices/${id}`, { phone: '07622 555 555' });
  await page.context().setOffline(false);

  await clickButton(page, 'Katni');
  await clickButton(page, /^Save$/);

  await expect(findText(page, 'Murwara · 07622 555 555')).toBeVisible();
});

test('an administrator sets a personal leave quota', async ({ openApp, server }) => {
  const leaveType = { clientId: crypto.randomUUID(), name: 'Study leave', annualQuota: 10, allowHalfDay: false };
  await (
    await server.signIn('admin')
  )('POST', '/admin/leave-types', leaveType);
  const page = await openApp('admin');
  await openUser(page, 'Pooja Tiwari');
  await clickButton(page, /^Leave balances/);
  await clickButton(page, 'Study leave');

  await fillField(page, 'Personal quota', '20');
  await fillField(page, 'Days taken outside Kshetra', '2.5');
  await clickSheetButton(page, 'Save');

  await expect(findText(page, '17.5 of 20 days left')).toBeVisible();
});

test("an office's temporary passwords are shared as a spreadsheet", async ({ openApp }) => {
  const page = await openApp('admin');
  await openAdminList(page, 'Offices');
  await clickButton(page, 'Katni');
  await clickButton(page, /^Issue temporary passwords/);
  const download = page.waitForEvent('download');

  await clickSheetButton(page, 'Issue and share');

  expect((await download).suggestedFilename()).toBe('passwords-District-Mining-Office,-Katni.xlsx');
});

test('a removed checklist item stays in the draft and is saved', async ({ openApp }) => {
  const page = await openApp('admin');
  await openAdminList(page, 'Inspection checklists');
  await clickButton(page, /^Mine/);
  await clickButton(page, 'Remove item 1');
  await clickButton(page, 'Close');

  await clickButton(page, /^Mine/);
  await clickButton(page, /^Save$/);

  await expect(page.getByRole('button', { name: /^Mine 7 items/ })).toBeVisible();
});

test('an API key is shown once and can be revoked', async ({ openApp, server }) => {
  const page = await openApp('admin');
  await openAdminList(page, 'API keys');
  await clickButton(page, 'Create key');
  await fillField(page, 'Name', 'Test portal');
  await clickButton(page, /^Save$/);
  const headers = { 'X-Api-Key': await page.getByTestId('secret').innerText(), 'Content-Type': 'application/json' };
  const sendBatch = async () =>
    (await fetch(`${server.url}/etp/passes`, { method: 'PUT', headers, body: '{}' })).status;
  expect(await sendBatch()).toBe(422);
  await clickButton(page, 'Done');

  await clickButton(page, /^Test portal/);
  await clickSheetButton(page, 'Revoke key');

  await expect(findText(page, 'Revoked')).toBeVisible();
  expect(await sendBatch()).toBe(401);
});
