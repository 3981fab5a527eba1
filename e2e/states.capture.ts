import type { Fault } from '../dev/server/faults';
import type { TestLoginName } from '../dev/server/testLogins';
import { test } from './support/fixtures';
import { captureScreen } from './support/inspectScreen';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const DETAIL_PATHS = ['/grievances', '/inspections', '/leave/requests', '/breakdowns', '/verifications'].map(
  (path) => `${path}/${UNKNOWN_ID}`,
);

const PATHS_BY_LOGIN: [TestLoginName, string[]][] = [
  ['official', ['/updates', '/inspections', '/leave', '/leave/holidays', '/leave/approvals', ...DETAIL_PATHS]],
  [
    'statewideOfficial',
    ['/fleet', '/breakdowns', '/verifications', '/verifications/review', '/dashboard', '/dashboard/offices'],
  ],
  [
    'admin',
    ['/admin', '/admin/users', `/admin/users/${UNKNOWN_ID}`, '/admin/offices', '/admin/holidays', '/admin/audit'],
  ],
];

const FAULTS_BY_STATE: Record<string, Omit<Fault, 'pattern'>> = {
  loading: { delayMs: 3000, drop: 'request' },
  error: { status: 500 },
  unreachable: { drop: 'request' },
};

for (const [loginName, paths] of PATHS_BY_LOGIN) {
  for (const [state, fault] of Object.entries(FAULTS_BY_STATE)) {
    test(`${state} screens as ${loginName}`, async ({ openApp, server }) => {
      // Each phone starts without a cache, apart from what sign-in fetches.
      const page = await openApp(loginName, { viewport: { width: 320, height: 640 } });
      await server.setFaults([{ pattern: '^GET ', ...fault }]);
      for (const path of paths) {
        await page.goto(path);
        await page.getByRole('heading', { level: 1 }).first().waitFor();
        await captureScreen(page, `${path.slice(1).replace(UNKNOWN_ID, 'detail').replaceAll('/', '-')}.${state}`);
      }
    });
  }
}
