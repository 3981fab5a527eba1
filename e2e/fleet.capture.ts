import { subHours } from 'date-fns/subHours';
import { updateAccount } from './support/accounts';
import { defineLongContentCaptures, defineStateCaptures } from './support/captures';
import { addPhoto, clickButton, expect, fillField, findText, signIn, test } from './support/fixtures';
import { fillReportForm, GPS_OPTIONS, postReport, reportBreakdown } from './support/fleet';
import { inspectScreen } from './support/inspectScreen';

defineStateCaptures('statewideOfficial', ['/fleet', '/breakdowns', '/breakdowns/:id']);
defineStateCaptures('driver', ['/vehicle']);
defineLongContentCaptures('statewideOfficial', ['/fleet', '/breakdowns', ['/breakdowns/:id', '/breakdowns']]);

test('My vehicle of a driver with more roles', async ({ openApp, server }) => {
  await updateAccount(server, 'driver', { roles: ['employee', 'driver'] });
  const page = await openApp('driver', { permissions: [] });
  await inspectScreen(page, 'vehicle-tile');
  await clickButton(page, /^My vehicle/);
  await page.getByRole('radio', { name: 'On duty' }).click();
  await expect(findText(page, 'not allowed to use your location')).toBeVisible();
  await inspectScreen(page, 'vehicle-location-denied');
  await page.context().setOffline(true);
  await inspectScreen(page, 'vehicle-offline');
});

test('a driver on duty whose position is overdue', async ({ openApp }) => {
  const page = await openApp(undefined, { permissions: [] });
  await page.route('**/vehicles/*', async (route) => {
    const response = await route.fetch();
    const replacements: Record<string, string> = { status: 'OnDuty', positionAt: subHours(Date.now(), 3).toJSON() };
    const body = JSON.stringify(await response.json(), (key, value) => replacements[key] ?? value);
    await route.fulfill({ response, body });
  });
  await signIn(page, 'driver');
  await findText(page, 'Send my location').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'driver-home-position-overdue');
  await clickButton(page, 'Send my location');
  await expect(findText(page, 'not allowed to use your location')).toBeVisible();
  await inspectScreen(page, 'driver-home-position-denied');
});

test('a driver with no vehicle', async ({ openApp, server }) => {
  await updateAccount(server, 'driver', { vehicleId: null });
  const page = await openApp('driver');
  await expect(findText(page, 'No vehicle assigned')).toBeVisible();
  await inspectScreen(page, 'driver-home-no-vehicle');
  await page.goto('/fleet');
  await expect(findText(page, 'You do not have access')).toBeVisible();
  await inspectScreen(page, 'fleet-no-access');
});

test('the breakdown form, from its errors to its end', async ({ openApp }) => {
  const page = await openApp('driver', GPS_OPTIONS);
  await clickButton(page, /^Report breakdown/);
  await clickButton(page, 'Send report');
  await inspectScreen(page, 'breakdown-new-invalid');
  await fillReportForm(page);
  await page.getByRole('combobox', { name: 'What is wrong?' }).selectOption('accident');
  await page.context().setOffline(true);
  await findText(page, 'You are offline').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'breakdown-new-accident-offline');
  await addPhoto(page);
  await inspectScreen(page, 'breakdown-new-end');
});

test('an unsent report that the server refuses', async ({ openApp, server }) => {
  const page = await openApp('driver', GPS_OPTIONS);
  await expect(findText(page, 'No open report')).toBeVisible();
  await page.context().setOffline(true);
  await reportBreakdown(page);
  await expect(findText(page, 'Nobody has been told yet')).toBeVisible();
  await clickButton(page, 'Back');
  await inspectScreen(page, 'driver-home-unsent');
  await postReport(server);
  await page.context().setOffline(false);
  await expect(findText(page, 'Add to the open report')).toBeVisible();
  await inspectScreen(page, 'driver-home-refused');
});

test("a report on the driver's phone, from dispatch to repair", async ({ openApp, server }) => {
  const { id } = await postReport(server);
  const sendRequest = await server.signIn('official');
  const page = await openApp('driver');
  await clickButton(page, 'View the open report');
  await clickButton(page, 'Withdraw report');
  await inspectScreen(page, 'breakdown-withdraw');
  await clickButton(page, 'Go back');
  const helper = { helperName: 'Manoj Kushwaha', helperPhone: '00000 40112', etaNote: 'In 40 minutes, from Sihora' };
  await sendRequest('POST', `/breakdowns/${id}/dispatch`, helper);
  await expect(findText(page, helper.helperName)).toBeVisible();
  await inspectScreen(page, 'breakdown-dispatched-driver');
  await sendRequest('POST', `/breakdowns/${id}/resolve`, { vehicleStatus: 'UnderRepair' });
  await expect(findText(page, helper.etaNote)).toBeHidden();
  await inspectScreen(page, 'breakdown-resolved-driver');
  await clickButton(page, 'Back');
  await expect(findText(page, 'Under repair')).toBeVisible();
  await inspectScreen(page, 'driver-home-under-repair');
});

test('the fleet of an official, below the fold and offline', async ({ openApp }) => {
  const page = await openApp('official');
  await clickButton(page, /Fleet/);
  await clickButton(page, /^MP 20 CA 7315/);
  await fillField(page, 'Message the driver', 'Stay with the vehicle until Manoj has checked the hose.');
  await page.context().setOffline(true);
  await clickButton(page, /^Send$/);
  await inspectScreen(page, 'breakdown-messages');
  await clickButton(page, 'Back');
  await inspectScreen(page, 'fleet-offline');
});

test('the fleet of a state, and of an office with no vehicle', async ({ openApp }) => {
  const statewidePage = await openApp('statewideOfficial');
  await clickButton(statewidePage, /Fleet/);
  await expect(findText(statewidePage, 'MP 20 CA 7315')).toBeVisible();
  await inspectScreen(statewidePage, 'fleet-statewide');
  const page = await openApp('admin');
  await clickButton(page, /Fleet/);
  await expect(findText(page, 'No vehicles yet')).toBeVisible();
  await inspectScreen(page, 'fleet-empty');
  await clickButton(page, 'Breakdown reports');
  await inspectScreen(page, 'breakdowns-empty');
});
