import { expect, it } from 'vitest';
import { createVerification } from '../../src/modules/etp/service.ts';
import { buildVerification, recordTruck, startCheckposts } from '../support/etp.ts';
import { listIds } from '../support/grievances.ts';
import type { TestUser } from '../support/test-server.ts';

async function listPassNumbers(user: TestUser, query = '') {
  return (await user.get(`/verifications?${query}`).expect(200)).body.items.map((item) => item.passNo);
}

async function startWithHistory() {
  const setup = await startCheckposts();
  await recordTruck(setup.operator, { passNo: 'YESTERDAY', capturedAt: '2027-01-09T23:59:00+05:30' });
  await recordTruck(setup.operator, { passNo: 'MIDNIGHT', capturedAt: '2027-01-10T00:00:00+05:30' });
  await recordTruck(setup.operator);
  await recordTruck(setup.secondOperator, { passNo: 'SIHORA', seenVehicleRegNo: 'MP 20 GA 6157' });
  await recordTruck(setup.otherOperator, { passNo: 'KYMORE' });
  return setup;
}

it.each([
  ['operator', ['ETP-1', 'MIDNIGHT', 'YESTERDAY']],
  ['official', ['SIHORA', 'ETP-1', 'MIDNIGHT', 'YESTERDAY']],
  ['otherOfficial', ['KYMORE']],
  ['statewideOfficial', ['KYMORE', 'SIHORA', 'ETP-1', 'MIDNIGHT', 'YESTERDAY']],
] as const)('lists the scope of the %s', async (name, passNumbers) => {
  expect(await listPassNumbers((await startWithHistory())[name])).toEqual(passNumbers);
});

it.each([
  ['from=2027-01-10&to=2027-01-10', ['SIHORA', 'ETP-1', 'MIDNIGHT']],
  ['to=2027-01-09', ['YESTERDAY']],
  ['verdict=Verified', ['ETP-1']],
  ['verdict=Flagged', []],
  ['verdict=Invalid', ['SIHORA', 'MIDNIGHT', 'YESTERDAY']],
  ['search=ga-61', ['SIHORA']],
  ['search=etp%201', ['ETP-1']],
  ['search=ni', ['MIDNIGHT']],
  ['search=kymore', []],
  ['search=%22%25%20OR%20*', []],
])('filters by %s', async (query, passNumbers) => {
  expect(await listPassNumbers((await startWithHistory()).official, query)).toEqual(passNumbers);
});

it('finds the newest rows for a search with over 1,000 matches', async () => {
  const { server, operator } = await startCheckposts();
  const context = { ...server.getContext(), user: { ...operator, permissions: ['etp.verify' as const] } };
  for (let index = 0; index <= 1100; index += 1)
    createVerification(context, buildVerification({ passNo: `BULK-${index}` }));
  await recordTruck(operator);

  expect(await listPassNumbers(operator, 'search=bulk&limit=2')).toEqual(['BULK-1100', 'BULK-1099']);
});

it('continues a list from its cursor', async () => {
  const { official } = await startWithHistory();
  const { nextCursor } = (await official.get('/verifications?from=2027-01-10&to=2027-01-10&limit=1')).body;

  expect(await listPassNumbers(official, `from=2027-01-10&to=2027-01-10&cursor=${nextCursor}`)).toEqual([
    'ETP-1',
    'MIDNIGHT',
  ]);
});

it('counts by the local date of the capture, today by default', async () => {
  const { official } = await startWithHistory();

  expect((await official.get('/verifications/counts')).body).toEqual({ Verified: 1, Flagged: 0, NotFound: 2 });
  expect((await official.get('/verifications/counts?from=2027-01-09')).body.NotFound).toBe(3);
});

it("counts all dates within the caller's scope", async () => {
  const { official } = await startWithHistory();

  const { body } = await official.get('/verifications/counts?from=1900-01-01');

  expect(body).toEqual({ Verified: 1, Flagged: 0, NotFound: 3 });
});

it('narrows to an office but never widens the scope', async () => {
  const { official, statewideOfficial, otherOfficeId } = await startWithHistory();

  expect(await listPassNumbers(statewideOfficial, `officeId=${otherOfficeId}`)).toEqual(['KYMORE']);
  expect(await listPassNumbers(official, `officeId=${otherOfficeId}`)).toEqual([]);
});

it.each(['secondOperator', 'otherOfficial', 'admin'] as const)('hides a verification from the %s', async (name) => {
  const setup = await startWithHistory();
  const [id] = await listIds(setup.operator, '/verifications');

  expect((await setup[name].get(`/verifications/${id}`)).status).toBe(403);
});

it.each([
  ['/verifications?view=scope', 403],
  ['/verifications?view=scope&search=ETP', 403],
  ['/verifications/counts?view=scope', 403],
  ['/verifications/counts?view=scope&from=1900-01-01', 403],
  ['/verifications?from=10-01-2027', 422],
])("answers an operator's %s with %i", async (route, status) => {
  expect((await (await startCheckposts()).operator.get(route)).status).toBe(status);
});
