import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Fault } from '../../dev/server/faults';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../../dev/server/testLogins';

/** Starts the real server with demo data, on an in-memory database unless `options` names a directory. */
export async function startDevServer(options = ['--memory']) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts', '--port', '0', ...options], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  const port = /port (\d+)/.exec(line)?.[1];
  if (!port) throw new Error(`The dev server did not start: ${line}`);
  const url = `http://127.0.0.1:${port}`;

  async function sendRequest(method: string, path: string, body?: object, accessToken = '') {
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` };
    const response = await fetch(url + path, { method, headers, body: body && JSON.stringify(body) });
    return { status: response.status, body: await response.json().catch(() => undefined) };
  }

  return {
    url,
    setFaults: (faults: Fault[]) => sendRequest('PUT', '/dev/faults', faults),
    /** Returns a function that sends API requests as the test login. */
    async signIn(loginName: TestLoginName) {
      const { body: tokens } = await sendRequest('POST', '/auth/login', {
        login: TEST_LOGINS[loginName].code,
        password: TEST_PASSWORD,
      });
      return (method: string, path: string, body?: object) => sendRequest(method, path, body, tokens.accessToken);
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
