import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { clickButton, expect, findText, test } from './support/fixtures';
import { inspectScreen } from './support/inspectScreen';

defineStateCaptures('statewideOfficial', ['/dashboard', '/dashboard/offices']);
defineLongContentCaptures('statewideOfficial', ['/dashboard', '/dashboard/offices']);

test('the dashboard of an office without records, without a signal', async ({ openApp }) => {
  const page = await openApp('admin');
  await clickButton(page, /Dashboard/);
  await expect(findText(page, 'Open grievances')).toBeVisible();
  await page.context().setOffline(true);
  await inspectScreen(page, 'dashboard-empty-offline');
});

test('the exports, and the list that a tile opens', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await findText(page, 'eTP check register').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'dashboard-exports');
  await clickButton(page, /^Inspections · /);
  await inspectScreen(page, 'dashboard-inspection-list');
});

test('the chart and its text alternative', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Dashboard/);
  await clickButton(page, 'Show as list');
  await findText(page, 'Grievances received').evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
  await inspectScreen(page, 'dashboard-chart-list');
});

test('the comparison without statewide scope', async ({ openApp }) => {
  const page = await openApp('official');
  await page.goto('/dashboard/offices');
  await expect(findText(page, 'You do not have access')).toBeVisible();
  await inspectScreen(page, 'dashboard-offices-no-access');
});
