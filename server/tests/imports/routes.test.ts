import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { readSheetRows, startImportServer } from '../support/imports.ts';
import { runCli } from '../support/processes.ts';
import { createTemporaryDirectory } from '../support/test-server.ts';

const OFFICES = ['Name,District,Phone', 'Katni,Katni,07622 220145'];

describe('POST /admin/imports/{kind}', () => {
  it('changes nothing in a second run', async () => {
    const { importLines } = await startImportServer();

    expect(await importLines('offices', ...OFFICES)).toEqual([1, 0, 0]);
    expect(await importLines('offices', ...OFFICES)).toEqual([0, 0, 1]);
  });

  it('creates a record once for two simultaneous imports', async () => {
    const { importLines } = await startImportServer();

    const results = await Promise.all([importLines('offices', ...OFFICES), importLines('offices', ...OFFICES)]);

    expect(results.map(([createdCount]) => createdCount).sort()).toEqual([0, 1]);
  });

  it('only counts in a dry run', async () => {
    const { uploadLines, listItems } = await startImportServer();
    const auditEvents = await listItems('/admin/audit-events');

    const { body } = await uploadLines('offices?dryRun', 'Name,District', 'Katni,Katni', 'jabalpur,Sihora');

    expect(body).toEqual({ createdCount: 1, updatedCount: 1, unchangedCount: 0, ignoredColumns: [] });
    expect(await listItems('/admin/offices')).toMatchObject([{ name: 'Jabalpur', district: 'Jabalpur' }]);
    expect(await listItems('/admin/audit-events')).toEqual(auditEvents);
  });

  it('names the ignored columns', async () => {
    const { uploadLines } = await startImportServer();

    const { body } = await uploadLines('offices', 'Name,District,Remarks', 'Katni,Katni,');

    expect(body.ignoredColumns).toEqual(['Remarks']);
  });

  it.each([
    ['keeps a value whose column is absent', ['Name,District', 'Jabalpur,Sihora'], 23.18],
    ['clears a value whose cell is blank', ['Name,District,Lat', 'Jabalpur,Sihora,'], null],
  ])('%s', async (_description, lines, expectedLat) => {
    const { server, admin, importLines, listItems } = await startImportServer();
    await admin.patch(`/admin/offices/${server.officeId}`, { lat: 23.18 }).expect(200);

    await importLines('offices', ...lines);

    expect(await listItems('/admin/offices')).toMatchObject([{ lat: expectedLat }]);
  });

  it('reports cell and reference errors together, and writes nothing', async () => {
    const { listRowErrors, listItems } = await startImportServer();

    const lines = ['Name,District,Office', 'Bargi,Jabalpur,Jabalpur', 'Barhi,Katni,Katni', 'Patan,,Jabalpur'];

    expect(await listRowErrors('checkposts', ...lines)).toEqual([
      { row: 3, column: 'Office', cause: 'NOT_FOUND', value: 'Katni' },
      { row: 4, column: 'District', cause: 'REQUIRED' },
    ]);
    expect(await listItems('/admin/checkposts')).toEqual([]);
  });

  it("records one audit event for the import, under the file name that a phone's upload encodes", async () => {
    const { admin, listItems } = await startImportServer();

    await admin.post('/admin/imports/offices').attach('file', Buffer.from(OFFICES.join('\n')), 'Office%20list.csv');

    const events = (await listItems('/admin/audit-events')).filter(({ action }) => action.startsWith('import.'));
    expect(events).toMatchObject([{ action: 'import.completed', targetLabel: 'Office list.csv' }]);
  });

  it('says so when saving fails after validation', async () => {
    const { server, uploadLines } = await startImportServer();
    let insertCount = 0;
    const { connection } = server.services.database;
    connection.function('count_insert', () => (insertCount += 1));
    connection.exec(`CREATE TRIGGER fail_second_insert BEFORE INSERT ON offices WHEN count_insert() = 2
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    expect((await uploadLines('offices', ...OFFICES)).body.code).toBe('IMPORT_INTERRUPTED');
  });

  it('says that rows were saved when a full disk also refuses the audit event', async () => {
    const { server, uploadLines } = await startImportServer();
    server.services.database.connection.exec(`CREATE TRIGGER fail_audit BEFORE INSERT ON audit_events
      WHEN new.action LIKE 'import.%' BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

    expect((await uploadLines('offices', ...OFFICES)).body.code).toBe('IMPORT_INTERRUPTED');
  });

  it('refuses a file over 20 MB', async () => {
    const { uploadLines } = await startImportServer();

    await uploadLines('offices', 'a'.repeat(20 * 1024 * 1024 + 1)).expect(413);
  });

  it("passes on the parser's refusal of a whole file", async () => {
    const { uploadLines } = await startImportServer();

    expect((await uploadLines('offices', 'Name,District').expect(422)).body.code).toBe('IMPORT_EMPTY');
  });

  it('refuses an unknown kind', async () => {
    const { uploadLines } = await startImportServer();

    await uploadLines('grievances', ...OFFICES).expect(422);
  });

  it('is forbidden to an official, as is the template', async () => {
    const official = (await startImportServer()).server.addUser(['official']);

    await official.post('/admin/imports/offices').expect(403);
    await official.get('/admin/imports/offices/template').expect(403);
  });
});

it('serves a template with the headings of the kind', async () => {
  const { admin } = await startImportServer();

  expect(await readSheetRows(admin.get('/admin/imports/holidays/template'))).toEqual([['Date', 'Name', 'Office']]);
});

describe('the import command', () => {
  function writeFile(...lines: string[]) {
    const directory = createTemporaryDirectory();
    const filePath = path.join(directory, 'offices.csv');
    writeFileSync(filePath, lines.join('\n'));
    return { directory, filePath };
  }

  it('saves only without --dry-run', async () => {
    const { directory, filePath } = writeFile(...OFFICES);

    const dryRun = await runCli(directory, 'import', 'offices', filePath, '--dry-run');
    const realRun = await runCli(directory, 'import', 'offices', filePath);

    expect(dryRun.lastLine).toBe('Dry run, nothing saved: 1 created, 0 updated, 0 unchanged');
    expect(realRun.lastLine).toBe('1 created, 0 updated, 0 unchanged');
  });

  it('fails with the row, the column and the cause', async () => {
    const { directory, filePath } = writeFile('Name,District', 'Katni,');

    await expect(runCli(directory, 'import', 'offices', filePath)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Row 2, column "District": the cell is empty'),
    });
  });
});
