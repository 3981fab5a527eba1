import type { Page } from '@playwright/test';
import type { Fault } from '../../dev/server/faults';
import type { TestLoginName } from '../../dev/server/testLogins';
import type { DevServer } from './devServer';
import { signIn, test } from './fixtures';
import { inspectScreen } from './inspectScreen';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const FAULTS_BY_STATE: Record<string, Omit<Fault, 'pattern'>> = {
  loading: { delayMs: 60_000, drop: 'request' },
  error: { status: 500 },
  unreachable: { drop: 'request' },
};

function getCaptureName(path: string) {
  return path.slice(1).replace(':id', 'detail').replaceAll('/', '-') || 'home';
}

/** Defines a test for each of `paths` that captures it while the server is slow, failing and unreachable. */
export function defineStateCaptures(loginName: TestLoginName, paths: string[]) {
  for (const path of paths) {
    test(`states of ${path} as ${loginName}`, async ({ openApp, server }) => {
      // The phone has no cache, apart from what sign-in fetches.
      const page = await openApp(loginName);
      for (const [state, fault] of Object.entries(FAULTS_BY_STATE)) {
        await server.setFaults([{ pattern: '^GET ', ...fault }]);
        await page.goto(path.replace(':id', UNKNOWN_ID));
        await page.getByRole('heading', { level: 1 }).first().waitFor();
        await inspectScreen(page, `${getCaptureName(path)}-${state}`);
      }
    });
  }
}

/** A `JSON.stringify` replacer that lengthens every name and raises every count to five digits. */
function enlargeValue(key: string, value: unknown) {
  // A `name` that starts in lower case is an enum value.
  if (typeof value === 'string' && /(^name|Name|^subject)$/.test(key) && !/^[a-z]/.test(value))
    return `Venkatanarasimha ${value} Chandrashekhar Raghuvanshi`;
  if (typeof value === 'number' && /(^count|Count|^total|^[A-Z]\w+)$/.test(key)) return value + 23_450;
  return value;
}

function enlargeResponses(page: Page, server: DevServer) {
  return page.route(`${server.url}/**`, async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    return route.fulfill({ response, body: JSON.stringify(await response.json(), enlargeValue) });
  });
}

/**
 * Defines a test for each of `paths` that captures it with long names and large counts. A path with `:id` comes with
 * the API path of a list, whose first item supplies the id.
 */
export function defineLongContentCaptures(loginName: TestLoginName, paths: (string | [string, string])[]) {
  for (const [path, listPath] of paths.map((entry) => (typeof entry === 'string' ? [entry] : entry))) {
    test(`long content on ${path} as ${loginName}`, async ({ openApp, server }) => {
      const sendRequest = await server.signIn(loginName);
      const id = listPath && (await sendRequest('GET', listPath)).body.items[0].id;
      const page = await openApp();
      await enlargeResponses(page, server);
      await signIn(page, loginName);
      await page.goto(path.replace(':id', id), { waitUntil: 'networkidle' });
      await page.getByRole('heading', { level: 1 }).first().waitFor();
      await inspectScreen(page, `${getCaptureName(path)}-long-content`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }
}
