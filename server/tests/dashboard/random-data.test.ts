import { describe, expect, it } from 'vitest';
import { getDashboard } from '../support/dashboard.ts';
import { createRandomRecords } from './random-records.ts';
import { recountDashboard } from './recount.ts';

const RANGES = [{}, { from: '2026-12-09', to: '2026-12-31' }];

/** An office official, then statewide scope without and with an office, each for the default and a chosen range. */
function listViews({ server, official, statewideOfficial }) {
  return RANGES.flatMap((range) => [
    { user: official, query: range },
    { user: statewideOfficial, query: range },
    { user: statewideOfficial, query: { ...range, officeId: server.officeId } },
  ]);
}

async function countListItems(user, route: string, query: object) {
  let itemCount = 0;
  let cursor: string | undefined;
  do {
    const { body } = await user
      .get(route)
      .query({ ...query, cursor, limit: 7 })
      .expect(200);
    itemCount += body.items.length;
    cursor = body.nextCursor;
  } while (cursor);
  return itemCount;
}

/** Follows the link of each tile to the end of its list. */
async function countTileLists(user, officeId, { range, verificationRange, grievancesByDay, openGrievancesByStatus }) {
  const countList = (route, query) => countListItems(user, route, { ...query, officeId });
  const countStatus = async (status) => [status, await countList('/grievances', { status })];
  const countDay = async ({ date }) => ({ date, count: await countList('/grievances', { from: date, to: date }) });
  return {
    openGrievanceCount: await countList('/grievances', { status: 'Open' }),
    overdueGrievanceCount: await countList('/grievances', { status: 'Overdue' }),
    openGrievancesByStatus: Object.fromEntries(await Promise.all(Object.keys(openGrievancesByStatus).map(countStatus))),
    resolvedGrievanceCount: await countList('/grievances', { resolvedFrom: range.from, resolvedTo: range.to }),
    completedInspectionCount: await countList('/inspections', { view: 'all', status: 'Completed', ...range }),
    pendingLeaveCount: await countListItems(user, '/leave-approvals', {}),
    activeBreakdownCount: await countList('/breakdowns', { status: 'Open' }),
    validVerificationCount: await countList('/verifications', { verdict: 'Verified', ...verificationRange }),
    invalidVerificationCount: await countList('/verifications', { verdict: 'Invalid', ...verificationRange }),
    grievancesByDay: await Promise.all(grievancesByDay.map(countDay)),
  };
}

describe.each([1, 2])('random records of seed %i', (seed) => {
  it('gives figures that equal a recount', async () => {
    const directorate = await createRandomRecords(seed);

    for (const { user, query } of listViews(directorate)) {
      expect(await getDashboard(user, query)).toEqual(recountDashboard(directorate.records, user, query));
    }
  });

  it('gives counts that equal the lengths of their lists', async () => {
    const directorate = await createRandomRecords(seed);

    for (const { user, query } of listViews(directorate)) {
      const dashboard = await getDashboard(user, query);
      expect(dashboard).toMatchObject(await countTileLists(user, query.officeId, dashboard));
    }
  });
});

it('compares offices by figures that equal a recount', async () => {
  const { records, statewideOfficial } = await createRandomRecords(3);

  const { offices } = (await statewideOfficial.get('/dashboard/comparison').query(RANGES[1]).expect(200)).body;

  expect(offices).toHaveLength(2);
  for (const { id, name, ...figures } of offices) {
    expect(recountDashboard(records, statewideOfficial, { ...RANGES[1], officeId: id }), name).toMatchObject(figures);
  }
});
