import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/domain/time.ts';
import { listIds } from '../support/grievances.ts';
import {
  buildChecklist,
  buildFindings,
  buildInspection,
  recordFindings,
  scheduleInspection,
  startInspectionOffice,
} from '../support/inspections.ts';

describe('scope', () => {
  it("covers the official's office and the inspections assigned to them", async () => {
    const { inspector, otherOfficial, statewideOfficial } = await startInspectionOffice();
    const unassigned = await scheduleInspection(inspector);
    const assigned = await scheduleInspection(inspector, { inspectorId: otherOfficial.id });

    expect(await listIds(otherOfficial, '/inspections')).toEqual([assigned.id]);
    expect((await otherOfficial.get(`/inspections/${unassigned.id}`)).status).toBe(403);
    expect(await listIds(inspector, '/inspections?view=mine')).toEqual([unassigned.id]);
    expect(await listIds(statewideOfficial, '/inspections')).toEqual([assigned.id, unassigned.id]);
  });

  it('narrows to one office', async () => {
    const { inspector, otherOfficial, statewideOfficial, otherOfficeId } = await startInspectionOffice();
    await scheduleInspection(inspector);
    const { id } = await scheduleInspection(otherOfficial);

    expect(await listIds(statewideOfficial, `/inspections?officeId=${otherOfficeId}`)).toEqual([id]);
    expect(await listIds(inspector, `/inspections?officeId=${otherOfficeId}`)).toEqual([]);
  });

  it('names the office of each inspection', async () => {
    const { inspector, otherOfficial, statewideOfficial } = await startInspectionOffice();
    await scheduleInspection(inspector);
    await scheduleInspection(otherOfficial);

    expect((await statewideOfficial.get('/inspections')).body.items).toMatchObject([
      { officeName: 'Katni' },
      { officeName: 'Jabalpur' },
    ]);
  });

  it('refuses every route to a user who is not an official', async () => {
    const { server, inspector } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);
    const user = server.addUser(['employee', 'driver', 'checkpost', 'admin']);

    const responses = await Promise.all([
      ...['', '/schedule', '/inspectors', '/sites', `/${id}`].map((path) => user.get(`/inspections${path}`)),
      user.post('/inspections', buildInspection(inspector)),
      user.post(`/inspections/${id}/findings`, buildFindings()),
      user.post(`/inspections/${id}/cancel`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(403));
  });
});

describe('GET /inspections', () => {
  it('pages Scheduled inspections earliest first', async () => {
    const { inspector } = await startInspectionOffice();
    for (const day of [20, 12, 15]) await scheduleInspection(inspector, { scheduledDate: `2027-01-${day}` });

    const firstPage = (await inspector.get('/inspections?status=Scheduled&limit=2')).body;
    const secondPage = (await inspector.get(`/inspections?status=Scheduled&cursor=${firstPage.nextCursor}`)).body;

    const dates = [...firstPage.items, ...secondPage.items].map((item) => item.scheduledDate);
    expect(dates).toEqual(['2027-01-12', '2027-01-15', '2027-01-20']);
  });

  it('is overdue from the next local midnight', async () => {
    const { server, inspector } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);

    server.setTime('2027-01-10T18:29:00Z');
    expect(await listIds(inspector, '/inspections?status=Overdue')).toEqual([]);
    server.setTime('2027-01-10T18:30:00Z');
    expect(await listIds(inspector, '/inspections?status=Overdue')).toEqual([id]);
  });

  it('filters Completed inspections by their local completion date', async () => {
    const { server, inspector } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);
    server.setTime('2027-01-11T19:00:00Z');
    await recordFindings(inspector, id);

    expect(await listIds(inspector, '/inspections?status=Completed&from=2027-01-12&to=2027-01-12')).toEqual([id]);
    expect(await listIds(inspector, '/inspections?status=Completed&to=2027-01-11')).toEqual([]);
  });

  it.each(['sihora', 'si', 'खदान 12', '"B"'])('finds a site by %s', async (search) => {
    const { inspector } = await startInspectionOffice();
    await scheduleInspection(inspector);
    const { id } = await scheduleInspection(inspector, { siteName: 'Sihora खदान १२ "B"' });

    expect(await listIds(inspector, `/inspections?search=${encodeURIComponent(search)}`)).toEqual([id]);
  });

  it('refuses an unknown status', async () => {
    const { inspector } = await startInspectionOffice();

    expect((await inspector.get('/inspections?status=Open')).status).toBe(422);
  });
});

describe('earlier scores', () => {
  it('lists earlier inspections of the same name and office, newest first', async () => {
    const { server, inspector, otherOfficial } = await startInspectionOffice();
    const first = await recordFindings(inspector, (await scheduleInspection(inspector)).id);
    server.advanceTime(HOUR_MS);
    const second = await scheduleInspection(inspector, { siteName: 'bhedaghat  QUARRY' });
    await recordFindings(inspector, second.id, { checklist: buildChecklist({ pass: 1 }) });
    await recordFindings(inspector, (await scheduleInspection(inspector, { siteName: 'Another' })).id);
    await recordFindings(otherOfficial, (await scheduleInspection(otherOfficial)).id);

    const { earlierScores } = await scheduleInspection(inspector);

    expect(earlierScores.map((entry) => entry.complianceScore)).toEqual([100, 75]);
    expect((await inspector.get(`/inspections/${first.id}`)).body.earlierScores).toEqual([]);
  });

  it("omits inspections outside the caller's scope", async () => {
    const { inspector, otherOfficial } = await startInspectionOffice();
    await recordFindings(inspector, (await scheduleInspection(inspector)).id);
    const { id } = await scheduleInspection(inspector, { inspectorId: otherOfficial.id });

    expect((await otherOfficial.get(`/inspections/${id}`)).body.earlierScores).toEqual([]);
  });
});

describe('reference data', () => {
  it("holds only the caller's Scheduled inspections in the schedule", async () => {
    const { inspector, colleague } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);
    await scheduleInspection(colleague);
    await recordFindings(inspector, (await scheduleInspection(inspector)).id);

    expect(await listIds(inspector, '/inspections/schedule')).toEqual([id]);
  });

  it("lists each site of the caller's office once", async () => {
    const { inspector, otherOfficial } = await startInspectionOffice();
    await scheduleInspection(inspector, { siteName: 'bhedaghat quarry' });
    await scheduleInspection(inspector);
    await scheduleInspection(otherOfficial, { siteName: 'Kymore Mine' });

    const { items } = (await inspector.get('/inspections/sites')).body;

    expect(items).toEqual([{ siteName: 'Bhedaghat Quarry', siteType: 'quarry' }]);
  });

  it('searches inspectors by name', async () => {
    const { inspector, colleague } = await startInspectionOffice();

    expect(await listIds(inspector, '/inspections/inspectors?search=User 2')).toEqual([colleague.id]);
  });

  it("counts the caller's own work on Home", async () => {
    const { inspector, colleague } = await startInspectionOffice();
    for (const day of ['08', '09', '10', '11'])
      await scheduleInspection(inspector, { scheduledDate: `2027-01-${day}` });
    await scheduleInspection(colleague);

    expect((await inspector.get('/home')).body.inspections).toMatchObject({
      scheduledCount: 4,
      overdue: { count: 2, earliest: { scheduledDate: '2027-01-08' } },
      dueToday: { count: 1 },
    });
  });
});
