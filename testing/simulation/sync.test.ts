import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/server/testLogins';
import { forkServerProcess } from '@/e2e/support/devServer';
import { signIn, signOut } from '@/features/auth/sessionThunks';
import { commentKind, grievanceKind } from '@/features/grievances/outboxKinds';
import { retryRequested, selectOwnItems } from '@/features/outbox/outboxSlice';
import { enqueueItem } from '@/features/outbox/outboxThunks';
import { addCleanup } from '../cleanup';
import { createFaultyNetwork, sendRequest } from './faultyNetwork';
import { createSimulatedPhone } from './simulatedPhone';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATIONS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const LOGINS = [TEST_LOGINS.newEmployee.code, TEST_LOGINS.operator.code];
const MARKER = 'Simulated';

/** The seed fixes the sequence of draws. Which request meets which draw also depends on timing. */
function createRandomSource(seed: number) {
  let state = seed;
  return (probability: number) => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647 < probability;
}

/** Lists what the server holds for one login, as `<login> <text>` lines. */
async function listStoredEntries(serverUrl: string, login: string) {
  const credentials = JSON.stringify({ login, password: TEST_PASSWORD });
  const { accessToken } = (await sendRequest(`${serverUrl}/auth/login`, { method: 'POST', data: credentials })).data;
  const get = async (path: string) =>
    (await sendRequest(serverUrl + path, { authorization: `Bearer ${accessToken}` })).data;
  const entries = [];
  let page = { nextCursor: '' };
  while (page.nextCursor !== null) {
    page = await get(`/grievances?search=${MARKER}${page.nextCursor && `&cursor=${page.nextCursor}`}`);
    for (const { id } of page.items) {
      const { subject, events, photoUrls, raisedBy } = await get(`/grievances/${id}`);
      const comments = events
        .filter(({ type, actorId }) => type === 'comment' && actorId === raisedBy)
        .map(({ text }) => text);
      entries.push(subject, ...comments, ...photoUrls);
    }
  }
  return entries.map((text) => `${login} ${text}`);
}

it(
  `loses, doubles and misattributes none of ${OPERATION_COUNT} operations under faults`,
  async () => {
    jest.useRealTimers();
    // redux-persist logs each simulated storage failure.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const serverProcess = forkServerProcess();
    addCleanup(serverProcess.close);
    const server = await serverProcess.startServer();
    const isChosen = createRandomSource(SEED);
    const network = createFaultyNetwork(server.url, isChosen);
    axios.defaults.adapter = network.adapter;
    const phone = createSimulatedPhone(network, isChosen);
    addCleanup(phone.stop);

    const dispatch = (action) => phone.runtime.store.dispatch(action);
    const getState = () => phone.runtime.store.getState();
    const expectedEntries = [];
    const latestGrievanceIds = {};

    async function switchUser(login: string) {
      while (getState().session.profile?.employeeCode !== login) {
        phone.device.network.setOnline(true);
        await dispatch(signOut());
        await dispatch(signIn({ login, password: TEST_PASSWORD }));
      }
    }

    /** Like a user, it submits the same form again after a storage error. */
    async function enterRecord(login: string, text: string) {
      const id = randomUUID();
      const grievanceId = isChosen(0.5) && latestGrievanceIds[login];
      const photoIds = !grievanceId && isChosen(0.1) ? [phone.device.photos.addPhoto()] : [];
      const grievance = {
        category: 'other',
        subject: text,
        description: 'Entered during the simulation',
        isConfidential: false,
        photoIds,
      };
      do await switchUser(login);
      while (
        await dispatch(
          grievanceId ? enqueueItem(commentKind, id, { grievanceId, text }) : enqueueItem(grievanceKind, id, grievance),
        )
      );
      if (!grievanceId) latestGrievanceIds[login] = id;
      expectedEntries.push(`${login} ${text}`, ...photoIds.map((photoId) => `${login} /uploads/${photoId}`));
    }

    await phone.restart();
    network.faultRate = 0.3;
    let loginIndex = 0;
    for (let index = 0; index < OPERATION_COUNT; index += 1) {
      await enterRecord(LOGINS[loginIndex], `${MARKER} ${index}`);
      if (isChosen(0.5)) await sleep(10);
      if (isChosen(0.1)) phone.device.network.setOnline(isChosen(0.8));
      if (isChosen(0.1)) dispatch(retryRequested());
      if (isChosen(0.04)) await phone.restart();
      if (isChosen(0.04)) loginIndex = 1 - loginIndex;
    }

    network.faultRate = 0;
    phone.device.network.setOnline(true);
    for (const login of LOGINS) {
      await switchUser(login);
      while (
        selectOwnItems(getState()).length > 0 &&
        !selectOwnItems(getState()).some(({ status }) => status === 'refused')
      ) {
        dispatch(retryRequested());
        await sleep(50);
      }
    }

    const storedEntries = (await Promise.all(LOGINS.map((login) => listStoredEntries(server.url, login)))).flat();
    expect(getState().outbox.items).toEqual([]);
    expect(storedEntries.sort()).toEqual(expectedEntries.sort());
    expect(network.faultCount).toBeGreaterThan(OPERATION_COUNT / 10);
  },
  60_000 + OPERATION_COUNT * 300,
);
