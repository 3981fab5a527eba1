import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Fault } from '../../dev/server/faults';
import type { ServerCommand } from '../../dev/server/serverCommand';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../../dev/server/testLogins';

function createClient(url: string) {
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
  };
}

/** Forks a process that runs one dev server at a time. Each server has its own port, services and database. */
export function forkServerProcess() {
  const child = fork('dev/server/testProcess.ts', { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function sendCommand(command: ServerCommand): Promise<{ port?: number }> {
    child.send(command);
    const [reply] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected) throw new Error(`The server process exited during the ${command.type} command.`);
    return reply;
  }

  return {
    /** Starts the server on new demo data, or on the database in `dataDirectory`. */
    async startServer(dataDirectory?: string) {
      const { port } = await sendCommand({ type: 'start', dataDirectory });
      return createClient(`http://127.0.0.1:${port}`);
    },
    stopServer: () => sendCommand({ type: 'stop' }),
    /** Stops the running server, if any, and waits for the process to exit. */
    async close() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}

export type ServerProcess = ReturnType<typeof forkServerProcess>;
export type DevServer = ReturnType<typeof createClient>;
