import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { loadConfig } from '../../src/config.ts';
import { createOperationContext } from '../../src/context.ts';
import { runJobs } from '../../src/jobs/scheduler.ts';
import type { Role } from '../../src/modules/auth/permissions.ts';
import { issueTokens } from '../../src/modules/auth/session-service.ts';
import { ensureOffice } from '../../src/modules/offices/service.ts';
import type { UserFields } from '../../src/modules/users/schemas.ts';
import { addUser, getUser } from '../../src/modules/users/service.ts';
import { startServer } from '../../src/server.ts';
import { openServices } from '../../src/services.ts';
import { createFakeOcrEngine } from './ocr.ts';

/** Sunday 10 January 2027, 10:00 in Asia/Kolkata. */
export const START_TIME = '2027-01-10T04:30:00.000Z';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'kshetra-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function openSocket(url: string, accessToken: string) {
  const socket = new WebSocket(`${url}/live`, ['bearer', accessToken]);
  const messages: string[] = [];
  socket.on('message', (data) => messages.push(data.toString()));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    closeCode,
    /** Returns the events so far. The server answers in order, so its pong proves that no earlier event is in flight. */
    async readEvents() {
      socket.send('ping');
      while (messages.at(-1) !== 'pong') await once(socket, 'message');
      return messages
        .splice(0)
        .slice(0, -1)
        .map((message) => JSON.parse(message));
    },
  };
}

export function createClient(url: string, getAccessToken: () => string) {
  const createRequest = (method: 'get' | 'post' | 'put' | 'patch') => (route: string, body?: object) =>
    supertest(url)[method](route).auth(getAccessToken(), { type: 'bearer' }).send(body);
  return {
    get: createRequest('get'),
    post: createRequest('post'),
    put: createRequest('put'),
    patch: createRequest('patch'),
    openSocket: () => openSocket(url, getAccessToken()),
  };
}

/** Starts a server with its own data directory, a clock that only the test moves, and one office. */
export async function startTestServer(environment: Record<string, string> = {}, ocrEngine = createFakeOcrEngine()) {
  let timeMs = Date.parse(START_TIME);
  const logLines: string[] = [];
  const config = loadConfig({ PORT: '0', DATA_DIRECTORY: createTemporaryDirectory(), ...environment });
  const services = openServices({
    config,
    ocrEngine,
    clock: () => timeMs,
    logger: pino({}, { write: (line) => logLines.push(line) }),
  });
  // A sync only guards against a power cut, and would take about a third of each test's time.
  services.database.connection.pragma('synchronous = OFF');
  const server = await startServer(services);
  onTestFinished(server.stop);

  const url = `http://127.0.0.1:${server.port}`;
  const getContext = () => createOperationContext(services);
  const addOffice = (name: string) => ensureOffice(getContext(), { name, district: name });
  const officeId = addOffice('Jabalpur');
  let userCount = 0;

  return {
    url,
    services,
    officeId,
    logLines,
    getContext,
    addOffice,
    anonymous: createClient(url, () => ''),
    setTime: (instant: string) => void (timeMs = Date.parse(instant)),
    advanceTime: (durationMs: number) => void (timeMs += durationMs),
    runJobs: () => runJobs(services),

    /** Returns a signed-in user whose access token is always fresh, however far the clock moves. */
    addUser(roles: Role[], fields: Partial<UserFields> = {}) {
      const id = randomUUID();
      const sessionId = randomUUID();
      userCount += 1;
      addUser(getContext(), id, {
        employeeCode: `DGM-${userCount}`,
        fullName: `User ${userCount}`,
        roles,
        officeId,
        ...fields,
      });
      const user = getUser(getContext(), id);
      issueTokens({ ...getContext(), now: '2100-01-01T00:00:00.000Z' }, user.authSubject, sessionId);
      function signToken() {
        const iat = Math.floor(timeMs / 1000);
        return services.accessTokens.sign({ sub: user.authSubject, sid: sessionId, roles, iat, exp: iat + 900 });
      }
      return { ...user, ...createClient(url, signToken) };
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = ReturnType<TestServer['addUser']>;
