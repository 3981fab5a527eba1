import { clickButton, expect, findText, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

test('dashboard screens of an official', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await expect(findText(page, 'Open grievances')).toBeVisible();
  await inspectScreen(page, 'dashboard');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await clickButton(page, 'Show figures');
  await inspectScreen(page, 'dashboard-range');
  await clickButton(page, 'Close');

  await page.getByRole('img', { name: /Bar chart/ }).evaluate((chart) => chart.scrollIntoView({ block: 'start' }));
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, -70);
  await inspectScreen(page, 'dashboard-chart');

  await clickButton(page, /in 30 days/);
  await expect(findText(page, /^Received /)).toBeVisible();
  await inspectScreen(page, 'dashboard-grievance-list');
});

test('dashboard screens of a statewide official', async ({ openApp }) => {
  const page = await openApp('statewideOfficial');
  await clickButton(page, /Dashboard/);
  await page.getByLabel('Office', { exact: true }).selectOption({ label: 'District Mining Office, Jabalpur' });
  await expect(findText(page, 'Open grievances')).toBeVisible();
  await inspectScreen(page, 'dashboard-statewide');

  await clickButton(page, 'Compare');
  await expect(page.getByRole('button', { name: /Katni/ })).toBeVisible();
  await inspectScreen(page, 'dashboard-offices');
});
