import { api } from '@/services/api/generated';
import { startQuery } from '@/store/requests';
import { createProblem, EMPTY_PAGE, NO_RESPONSE } from '@/testing/fakeServer';
import { advanceTime, startTestRuntime } from '@/testing/testRuntime';
import { selectSessionStage } from './sessionSlice';
import { signOut } from './sessionThunks';

const LIST = 'GET /grievances';
const REFRESH = 'POST /auth/refresh';

async function startSession() {
  const app = await startTestRuntime();
  app.server.respond(LIST, { body: EMPTY_PAGE });
  return {
    ...app,
    getStage: () => selectSessionStage(app.getState()),
    fetchList: (search = '') => app.dispatch(startQuery(api.endpoints.listGrievances, { search })),
  };
}

it('keeps the tokens in secure storage only', async () => {
  const app = await startSession();
  await app.stop();

  expect([...app.device.secureStorage.values.values()].join()).toContain('.signature');
  expect([...app.device.storage.values.values()].join()).not.toContain('.signature');
});

it('refreshes once for five parallel 401s', async () => {
  const app = await startSession();
  app.server.expireAccessTokens();

  const results = await Promise.all(['a', 'b', 'c', 'd', 'e'].map(app.fetchList));

  expect(results).toEqual(Array(5).fill({ data: EMPTY_PAGE }));
  expect(app.server.listRequests(REFRESH)).toHaveLength(1);
});

it.each([
  ['no response', NO_RESPONSE, 'ready'],
  ['a 500', createProblem(500, 'INTERNAL_ERROR'), 'ready'],
  ["a Wi-Fi gateway's 401", { status: 401, headers: {} }, 'ready'],
  ["the server's 401", createProblem(401, 'UNAUTHENTICATED'), 'signedOut'],
])('after %s to the refresh, the stage is as expected', async (_title, response, expectedStage) => {
  const app = await startSession();
  app.server.expireAccessTokens();
  app.server.respond(REFRESH, response);

  await app.fetchList();
  await advanceTime();

  expect(app.getStage()).toBe(expectedStage);
});

it('opens from the cached profile with no network and an expired token', async () => {
  const app = await startSession();
  app.device.network.setOnline(false);
  await advanceTime(86_400_000);

  await app.restart();

  expect(app.getStage()).toBe('ready');
});

it.each([
  ['PROFILE_NOT_FOUND', 'profileMissing'],
  ['NOT_FOUND', 'signedOut'],
])('after %s from /me, the stage is %s', async (code, expectedStage) => {
  const app = await startSession();
  await app.dispatch(signOut());
  app.server.respond('GET /me', createProblem(404, code));

  await app.signIn('meena');

  expect(app.getStage()).toBe(expectedStage);
});

it('clears tokens, cached data and downloads in an offline sign-out', async () => {
  const app = await startSession();
  await app.fetchList();
  await advanceTime(3000);
  app.device.network.setOnline(false);
  app.device.clearDownloads.mockClear();

  await app.dispatch(signOut());

  expect(app.device.secureStorage.values.size).toBe(0);
  expect(JSON.parse(app.device.storage.values.get('persist:cache')).entries).toBe('{}');
  expect(app.device.clearDownloads).toHaveBeenCalledTimes(1);
});

it('discards a response that arrives after sign-out', async () => {
  const app = await startSession();
  app.server.respond(LIST, () => new Promise((resolve) => setTimeout(resolve, 1000, { body: EMPTY_PAGE })));
  void app.fetchList();
  await advanceTime();

  await app.dispatch(signOut());
  await app.signIn('meena');
  await advanceTime(2000);

  expect(Object.keys(app.getState().cache.entries)).toEqual(['getProfile(undefined)']);
});
