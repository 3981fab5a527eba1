import { api } from '@/services/api/generated';
import { createProblem } from '@/testing/fakeServer';
import { advanceTime, startTestRuntime } from '@/testing/testRuntime';
import { prefetchReferenceData } from './referenceData';
import { startQuery } from './requests';

it('stores about 1 MB: the newest entries and the pinned ones', async () => {
  const app = await startTestRuntime();
  app.server.respond('GET /grievances', { body: { items: ['x'.repeat(300_000)] } });
  await app.dispatch(prefetchReferenceData(api.endpoints.listGrievances, { search: 'pinned' }));
  for (const search of ['a', 'b', 'c', 'd']) {
    await advanceTime(1);
    await app.dispatch(startQuery(api.endpoints.listGrievances, { search }));
  }

  await app.restart();

  expect(Object.keys(app.getState().cache.entries).map((key) => /"(\w+)"}/.exec(key)?.[1])).toEqual([
    'pinned',
    'd',
    'c',
  ]);
});

it('forgets a record to which the user has lost access', async () => {
  const app = await startTestRuntime();
  app.server.respond('GET /grievances/1', { body: { id: '1' } });
  await app.dispatch(startQuery(api.endpoints.getGrievance, { id: '1' }));
  app.server.respond('GET /grievances/1', createProblem(403, 'FORBIDDEN'));

  await app.dispatch(startQuery(api.endpoints.getGrievance, { id: '1' }));

  expect(Object.keys(app.getState().cache.entries)).toEqual(['getProfile(undefined)']);
});
