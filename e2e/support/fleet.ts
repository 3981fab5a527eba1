import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DevServer } from './devServer';
import { clickButton, fillField } from './fixtures';

export const GPS_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 23.34, longitude: 80.04, accuracy: 9 },
};

export async function fillReportForm(page: Page, description = 'The front left tyre has burst.') {
  await page.getByRole('combobox', { name: 'What is wrong?' }).selectOption('tyre');
  await fillField(page, 'What happened?', description);
  await fillField(page, 'Odometer (km)', '६२४१०');
}

export async function reportBreakdown(page: Page, description?: string) {
  await clickButton(page, /^Report breakdown/);
  await fillReportForm(page, description);
  await clickButton(page, 'Send report');
}

export async function postReport(server: DevServer) {
  const sendRequest = await server.signIn('driver');
  const { vehicleId } = (await sendRequest('GET', '/me')).body;
  const report = { issueType: 'engine', description: 'No power', odometer: 62400, locationText: 'Panagar' };
  const { body } = await sendRequest('POST', '/breakdowns', { ...report, vehicleId, clientId: randomUUID() });
  return { id: body.id, sendRequest };
}
