import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import serveStatic from 'serve-static';
import { TEST_LOGINS, type TestLoginName } from '../../dev/server/testLogins';
import { forkServerProcess, type DevServer, type ServerProcess } from './devServer';

const PREVIEW_DIRECTORY = 'build/preview';

interface TestFixtures {
  server: DevServer;
  /** Opens the app on a phone of its own: at Home as `loginName`, or at Sign-in without one. */
  openApp(loginName?: TestLoginName, options?: BrowserContextOptions): Promise<Page>;
}

interface WorkerFixtures {
  previewUrl: string;
  serverProcess: ServerProcess;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const serveFile = serveStatic(PREVIEW_DIRECTORY);
      const server = createServer((request, response) =>
        serveFile(request, response, () =>
          createReadStream(`${PREVIEW_DIRECTORY}/index.html`).pipe(response.setHeader('Content-Type', 'text/html')),
        ),
      );
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  serverProcess: [
    async ({}, provide) => {
      const serverProcess = forkServerProcess();
      await provide(serverProcess);
      await serverProcess.close();
    },
    { scope: 'worker' },
  ],

  async server({ serverProcess }, provide) {
    await provide(await serverProcess.startServer());
    await serverProcess.stopServer();
  },

  // Depends on `server`, so the pages close before it stops.
  async openApp({ browser, previewUrl, server }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (loginName, options) => {
      const context = await browser.newContext({ baseURL: previewUrl, ...options });
      contexts.push(context);
      context.setDefaultTimeout(20_000);
      await context.addInitScript((apiUrl) => localStorage.setItem('preview.apiUrl', apiUrl), server.url);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      if (loginName) await signIn(page, loginName);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export async function signIn(page: Page, loginName: TestLoginName) {
  await page.getByLabel('Test login').selectOption(TEST_LOGINS[loginName].code);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Screens behind the current one stay in the page, so a text query must leave them out. */
export function findText(page: Page, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).filter({ visible: true });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDate(page: Page, label: string, date: string) {
  await clickButton(page, new RegExp(`^${label}: `));
  await page.locator('input[type=date]').fill(date);
  await clickButton(page, /^Done$/);
}

export async function addPhoto(page: Page) {
  await clickButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles('dev/server/demo/photos/damp-wall.png');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export { expect };
