import { describe, expect, it } from 'vitest';
import { completeInspection, getDashboard, readExport, startDirectorate } from '../support/dashboard.ts';
import { lodgeGrievance } from '../support/grievances.ts';

// Spreadsheet dates have no zone, and the reader returns them as UTC.
const LOCAL_START_TIME = new Date('2027-01-10T10:00:00Z');

function roundToSecond(date: Date) {
  return new Date(Math.round(date.getTime() / 1000) * 1000);
}

function insertGrievances({ server, employee }, rowCount: number) {
  server.services.database.run(
    `WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers WHERE value < @rowCount)
     INSERT INTO grievances (id, ref_no, raised_by, office_id, category, status, is_confidential, created_at,
       updated_at, subject, description)
     SELECT value, value, @id, @officeId, 'pay', 'Submitted', 0, @now, @now, '', '' FROM numbers`,
    { ...employee, rowCount, now: server.getContext().now },
  );
}

describe('grievances', () => {
  it("keeps a user's text as text", async () => {
    const { employee, official } = await startDirectorate();
    const description = 'पिछले महीने का वेतन अब तक नहीं मिला है।';
    await lodgeGrievance(employee, { subject: '=1+1+1', description });

    expect(await readExport(official, 'grievances')).toMatchObject([
      { Reference: 'GRV-2027-00001', Office: 'Jabalpur', Subject: '=1+1+1', Description: description, Resolved: null },
    ]);
  });

  it("shows times in the directorate's time zone", async () => {
    const { employee, official } = await startDirectorate();
    await lodgeGrievance(employee);

    const [row] = await readExport(official, 'grievances');

    expect(roundToSecond(row.Received)).toEqual(LOCAL_START_TIME);
  });

  it('gives an office 3 of its 4 grievances when 1 is confidential', async () => {
    const { employee, official, statewideOfficial } = await startDirectorate();
    for (const isConfidential of [false, false, false, true]) await lodgeGrievance(employee, { isConfidential });

    expect((await getDashboard(official)).openGrievanceCount).toBe(3);
    expect(await readExport(official, 'grievances')).toHaveLength(3);
    expect(await readExport(statewideOfficial, 'grievances')).toHaveLength(4);
  });

  it('exports each row once across pages of equal timestamps', async () => {
    const directorate = await startDirectorate();
    insertGrievances(directorate, 600);

    const rows = await readExport(directorate.official, 'grievances', { from: '2027-01-10', to: '2027-01-10' });

    expect([rows.length, new Set(rows.map((row) => row.Reference)).size]).toEqual([600, 600]);
  });
});

it('keeps a 19-digit pass number', async () => {
  const { official, operator, recordVerdict } = await startDirectorate();
  await recordVerdict(operator, 'Flagged', { passNo: '1912345678901234567' });

  expect(await readExport(official, 'verifications')).toMatchObject([
    { 'Pass no': '1912345678901234567', Reasons: 'VEHICLE_MISMATCH', 'Tonnes on pass': 20.4 },
  ]);
});

it("lists an inspection's score and failed items", async () => {
  const { official } = await startDirectorate();
  await completeInspection(official, { pass: 3, fail: 1 });

  expect(await readExport(official, 'inspections')).toMatchObject([
    { Site: 'Bhedaghat Quarry', Scheduled: new Date('2027-01-10'), Score: 75, 'Failed items': 'Item 4' },
  ]);
});

describe.each(['grievances', 'inspections', 'breakdowns', 'verifications'])('%s', (kind) => {
  /** Adds one record of each kind to each office. */
  async function addRecords(directorate, label: string) {
    const { employee, otherEmployee, official, otherOfficial, operator, otherOperator } = directorate;
    for (const user of [employee, otherEmployee]) await lodgeGrievance(user);
    for (const user of [official, otherOfficial]) await completeInspection(user, { pass: 1 });
    for (const user of [operator, otherOperator]) await directorate.recordVerdict(user, 'NotFound');
    for (const { officeId } of [employee, otherEmployee]) {
      await directorate.addDriver(`${label} ${officeId.slice(0, 8)}`, officeId).reportBreakdown();
    }
  }

  it('follows the scope and the chosen office', async () => {
    const directorate = await startDirectorate();
    const { official, statewideOfficial, otherOfficeId } = directorate;
    await addRecords(directorate, 'MP');
    const listOffices = async (user, query) => (await readExport(user, kind, query)).map((row) => row.Office);

    expect(await listOffices(official)).toEqual(['Jabalpur']);
    expect(await listOffices(statewideOfficial, { officeId: otherOfficeId })).toEqual(['Katni']);
  });

  it('includes the whole local day and nothing around it', async () => {
    const directorate = await startDirectorate();
    const instants = ['2027-01-08T18:29:59Z', '2027-01-08T18:30:00Z', '2027-01-09T18:29:59Z', '2027-01-09T18:30:00Z'];
    for (const [index, instant] of instants.entries()) {
      directorate.server.setTime(instant);
      await addRecords(directorate, `MP ${index}`);
    }

    const rows = await readExport(directorate.statewideOfficial, kind, { from: '2027-01-09', to: '2027-01-09' });

    expect(rows).toHaveLength(4);
  });
});

it('refuses more than 200,000 rows', async () => {
  const directorate = await startDirectorate();
  insertGrievances(directorate, 200_001);

  const { body } = await directorate.official.get('/exports/grievances').expect(422);

  expect(body).toMatchObject({ code: 'EXPORT_TOO_LARGE', parameters: { rowCount: 200_001, limit: 200_000 } });
});

it.each(['/exports/users', '/exports/grievances?from=2027-01-10&to=2027-01-09'])('refuses %s', async (route) => {
  const { official } = await startDirectorate();

  expect((await official.get(route).expect(422)).body.code).toBe('VALIDATION_FAILED');
});

it("refuses another office's records", async () => {
  const { official, otherOfficeId } = await startDirectorate();

  expect((await official.get(`/exports/grievances?officeId=${otherOfficeId}`).expect(403)).body.code).toBe('FORBIDDEN');
});

it('audits who exported which range, and nothing about the rows', async () => {
  const { admin, employee, official } = await startDirectorate();
  await lodgeGrievance(employee);
  await readExport(official, 'grievances', { from: '2027-01-01' });

  const { body } = await admin.get('/admin/audit-events?action=export.created').expect(200);

  expect(body.items).toMatchObject([
    {
      actorId: official.id,
      targetId: null,
      targetLabel: 'grievances',
      details: [{ field: 'from', value: '2027-01-01' }],
    },
  ]);
});
