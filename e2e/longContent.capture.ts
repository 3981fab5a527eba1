import type { TestLoginName } from '../dev/server/testLogins';
import { signIn, test } from './support/fixtures';
import { captureScreen } from './support/inspectScreen';

const PATHS_BY_LOGIN: [TestLoginName, string[]][] = [
  ['official', ['/', '/updates', '/profile', '/grievances', '/inspections', '/leave', '/leave/approvals']],
  ['statewideOfficial', ['/fleet', '/breakdowns', '/verifications', '/dashboard', '/dashboard/offices']],
  ['admin', ['/admin', '/admin/users', '/admin/vehicles', '/admin/audit']],
];

/** A `JSON.stringify` replacer that lengthens every name and raises every count to five digits. */
function enlargeValue(key: string, value: unknown) {
  // A `name` that starts in lower case is an enum value.
  if (typeof value === 'string' && /(^name|Name|^subject)$/.test(key) && !/^[a-z]/.test(value))
    return `Venkatanarasimha ${value} Chandrashekhar Raghuvanshi`;
  if (typeof value === 'number' && /(^count|Count|^total|^[A-Z]\w+)$/.test(key)) return value + 23_450;
  return value;
}

for (const [loginName, paths] of PATHS_BY_LOGIN) {
  test(`long names and large counts as ${loginName}`, async ({ openApp, server }) => {
    const page = await openApp(undefined, { viewport: { width: 320, height: 844 } });
    await page.route(`${server.url}/**`, async (route) => {
      if (route.request().method() !== 'GET') return route.continue();
      const response = await route.fetch();
      return route.fulfill({ response, body: JSON.stringify(await response.json(), enlargeValue) });
    });
    await signIn(page, loginName);
    for (const path of paths) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await captureScreen(page, `${path.slice(1).replaceAll('/', '-') || 'home'}.long-content`);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
