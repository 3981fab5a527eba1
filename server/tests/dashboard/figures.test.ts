import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/time.ts';
import { completeInspection, getDashboard, startDirectorate } from '../support/dashboard.ts';
import { listIds, lodgeGrievance, resolveGrievance } from '../support/grievances.ts';

describe('resolution days', () => {
  it('averages 2 and 5 days to 3.5', async () => {
    const { server, employee, official } = await startDirectorate();
    const [first, second] = [await lodgeGrievance(employee), await lodgeGrievance(employee)];
    server.advanceTime(2 * DAY_MS);
    await resolveGrievance(official, first.id);
    server.advanceTime(3 * DAY_MS);
    await resolveGrievance(official, second.id);

    expect(await getDashboard(official)).toMatchObject({ resolvedGrievanceCount: 2, averageResolutionDays: 3.5 });
  });

  it('is null when nothing was resolved', async () => {
    const { official } = await startDirectorate();

    expect((await getDashboard(official)).averageResolutionDays).toBeNull();
  });

  it('runs to the latest resolution', async () => {
    const { server, employee, official } = await startDirectorate();
    const { id } = await lodgeGrievance(employee);
    server.advanceTime(DAY_MS);
    await resolveGrievance(official, id);
    await employee.post(`/grievances/${id}/reopen`, { reason: 'Still leaking' }).expect(200);
    server.advanceTime(3 * DAY_MS);
    await resolveGrievance(official, id);

    expect(await getDashboard(official)).toMatchObject({ resolvedGrievanceCount: 1, averageResolutionDays: 4 });
  });

  it('lists the resolved grievances by descending resolution time', async () => {
    const { server, employee, official } = await startDirectorate();
    const [first, second] = [await lodgeGrievance(employee), await lodgeGrievance(employee)];
    await resolveGrievance(official, second.id);
    server.advanceTime(DAY_MS);
    await resolveGrievance(official, first.id);

    expect(await listIds(official, '/grievances?resolvedFrom=2027-01-10')).toEqual([first.id, second.id]);
  });
});

it('counts scores of 75, 100 and null as 3 done and 88%', async () => {
  const { official } = await startDirectorate();
  for (const results of [{ pass: 3, fail: 1 }, { pass: 2 }, { na: 2 }]) await completeInspection(official, results);

  expect(await getDashboard(official)).toMatchObject({ completedInspectionCount: 3, complianceRate: 88 });
});

describe('verifications', () => {
  it('counts Flagged and NotFound as invalid', async () => {
    const { official, operator, recordVerdict } = await startDirectorate();
    for (const verdict of ['Verified', 'Flagged', 'NotFound']) await recordVerdict(operator, verdict);

    expect(await getDashboard(official)).toMatchObject({ validVerificationCount: 1, invalidVerificationCount: 2 });
  });

  it('dates a check by its capture time in the directorate time zone', async () => {
    const { official, operator, recordVerdict } = await startDirectorate();
    await recordVerdict(operator, 'NotFound', { capturedAt: '2027-01-09T18:29:59Z' });
    await recordVerdict(operator, 'NotFound', { capturedAt: '2027-01-09T18:30:00Z' });

    expect((await getDashboard(official)).invalidVerificationCount).toBe(1);
  });
});

describe('ranges', () => {
  it('defaults to this month, and to today for verifications', async () => {
    const { official } = await startDirectorate();

    expect(await getDashboard(official)).toMatchObject({
      range: { from: '2027-01-01', to: '2027-01-10' },
      verificationRange: { from: '2027-01-10', to: '2027-01-10' },
    });
  });

  it('does not apply to current counts', async () => {
    const { official, employee, driver } = await startDirectorate();
    await lodgeGrievance(employee);
    await driver.reportBreakdown();

    const dashboard = await getDashboard(official, { from: '2026-03-01', to: '2026-03-31' });

    expect(dashboard).toMatchObject({ openGrievanceCount: 1, activeBreakdownCount: 1 });
  });

  it.each(['from=2027-01-10&to=2027-01-09', 'from=2027-02-30', 'to=tomorrow', 'officeId=1'])(
    'refuses %s',
    async (query) => {
      const { official } = await startDirectorate();

      expect((await official.get(`/dashboard?${query}`).expect(422)).body.code).toBe('VALIDATION_FAILED');
    },
  );
});

it('charts the last 30 days, zeros included', async () => {
  const { official, employee } = await startDirectorate();
  await lodgeGrievance(employee);

  const { grievancesByDay } = await getDashboard(official);

  expect(grievancesByDay).toHaveLength(30);
  expect([grievancesByDay[0], grievancesByDay[29]]).toEqual([
    { date: '2026-12-12', count: 0 },
    { date: '2027-01-10', count: 1 },
  ]);
});

describe('access', () => {
  it.each(['/dashboard', '/dashboard/offices', '/dashboard/comparison', '/exports/breakdowns'])(
    'acceptance 11: refuses %s to a driver',
    async (route) => {
      const { driver } = await startDirectorate();

      expect((await driver.get(route).expect(403)).body.code).toBe('FORBIDDEN');
    },
  );

  it.each(['/dashboard/offices', '/dashboard/comparison'])('refuses %s without statewide scope', async (route) => {
    const { official } = await startDirectorate();

    expect((await official.get(route).expect(403)).body.code).toBe('FORBIDDEN');
  });

  it("refuses another office's figures", async () => {
    const { official, otherOfficeId } = await startDirectorate();

    expect((await official.get(`/dashboard?officeId=${otherOfficeId}`).expect(403)).body.code).toBe('FORBIDDEN');
  });

  it('reports an unknown office', async () => {
    const { statewideOfficial, employee } = await startDirectorate();

    expect((await statewideOfficial.get(`/dashboard?officeId=${employee.id}`).expect(404)).body.code).toBe('NOT_FOUND');
  });
});

describe('offices', () => {
  it('lists them by name', async () => {
    const { statewideOfficial } = await startDirectorate();

    const { body } = await statewideOfficial.get('/dashboard/offices').expect(200);

    expect(body.items.map(({ name }) => name)).toEqual(['Jabalpur', 'Katni']);
  });

  it('leaves a deactivated office without figures out of the comparison', async () => {
    const { server, admin, statewideOfficial } = await startDirectorate();
    await admin.patch(`/admin/offices/${server.addOffice('Mandla')}`, { active: false }).expect(200);

    const { body } = await statewideOfficial.get('/dashboard/comparison').expect(200);

    expect(body.offices.map(({ name }) => name)).toEqual(['Jabalpur', 'Katni']);
  });
});
