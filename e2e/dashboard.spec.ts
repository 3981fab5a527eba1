import { TEST_LOGINS, TEST_PASSWORD } from '../dev/server/testLogins';
import { clickButton, expect, findText, pickDate, test } from './support/fixtures';
import { openGrievanceForm, submitGrievance } from './support/grievances';

test('acceptance 11: a driver has no Dashboard or Approvals tile, and the server refuses both', async ({
  openApp,
  request,
  server,
}) => {
  const page = await openApp('driver');
  await expect(findText(page, /रमेश/).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Dashboard|Approvals/ })).toHaveCount(0);
  await page.goto('/dashboard');
  await expect(findText(page, 'You do not have access')).toBeVisible();

  const data = { login: TEST_LOGINS.driver.code, password: TEST_PASSWORD };
  const { accessToken } = await (await request.post(`${server.url}/auth/login`, { data })).json();
  const headers = { Authorization: `Bearer ${accessToken}` };
  for (const route of ['/dashboard', '/leave-approvals']) {
    expect((await request.get(server.url + route, { headers })).status()).toBe(403);
  }
});

test('a new grievance reaches the open dashboard, and its tile opens the list', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await expect(page.getByRole('button', { name: 'Submitted · 2' })).toBeVisible();

  const employeePage = await openApp('newEmployee');
  await openGrievanceForm(employeePage);
  await submitGrievance(employeePage, 'Leak in the store room');
  await clickButton(page, 'Submitted · 3');

  await expect(page.getByRole('button', { name: /^GRV-/ })).toHaveCount(3);
});

test('a range applies to the resolution tile and to the list that it opens', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await page.getByRole('radio', { name: '30 days' }).click();

  await clickButton(page, 'Average resolution · Last 30 days · 5 resolved');

  await expect(page.getByRole('button', { name: /^GRV-/ })).toHaveCount(5);
});

test('a custom range labels the figures and names the export', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickDate(page, 'From', '2020-03-01');
  await pickDate(page, 'To', '2020-03-31');
  await clickButton(page, 'Show figures');
  await expect(page.getByRole('button', { name: 'eTP checks · 1–31 Mar 2020 · 0' })).toBeVisible();

  const download = page.waitForEvent('download');
  await clickButton(page, 'Grievance register');

  expect((await download).suggestedFilename()).toBe('grievances_2020-03-01_2020-03-31.xlsx');
});

test('a statewide official sorts the offices and opens one', async ({ openApp }) => {
  const page = await openApp('statewideOfficial');
  await clickButton(page, /Dashboard/);
  await clickButton(page, 'Compare');
  const officeRows = page.getByRole('button', { name: /Overdue.*Invalid/ });
  await expect(officeRows).toContainText(['Jabalpur', 'Katni', 'Bhopal']);

  await clickButton(page, 'Highest first');
  await expect(officeRows).toContainText(['Bhopal', 'Katni', 'Jabalpur']);
  await officeRows.nth(1).click();
  await clickButton(page, 'Open grievances · 1');

  await expect(page.getByRole('button', { name: /^GRV-/ })).toContainText(['No shade at the weighbridge cabin']);
});

test('the dashboard keeps its figures without a signal, and an export asks for one', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await expect(findText(page, 'Open grievances')).toBeVisible();

  await page.context().setOffline(true);
  await expect(findText(page, /^Last updated/)).toBeVisible();
  await clickButton(page, 'Grievance register');

  await expect(findText(page, 'Connection required')).toBeVisible();
});

test("the tiles of other modules open those modules' lists with their filters", async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);

  for (const [tileName, urlPattern] of [
    [/^Inspections · /, /\/inspections\?view=all&status=Completed&from=.+&to=/],
    [/^Leave requests · /, /\/leave\/approvals$/],
    [/^Breakdowns · /, /\/breakdowns\?status=Open$/],
    [/ invalid$/, /\/verifications\?verdict=Invalid&from=.+&to=/],
  ]) {
    await clickButton(page, tileName);
    await expect(page).toHaveURL(urlPattern);
    await expect(findText(page, /^Last updated/)).toBeVisible();
    await clickButton(page, 'Back');
  }
});
