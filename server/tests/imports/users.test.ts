import { describe, expect, it } from 'vitest';
import { readSheetRows, startImportServer } from '../support/imports.ts';

const HEADER = 'Employee code,Full name,Roles,Office';

describe('approvers', () => {
  const APPROVER_HEADER = `${HEADER},Approver code`;

  it('links later rows and mutual approvers, and changes nothing in a second run', async () => {
    const { importLines, listItems } = await startImportServer();
    const lines = [APPROVER_HEADER, 'E1,Asha,official,Jabalpur,E2', 'E2,Bina,official,Jabalpur,E1'];

    expect(await importLines('users', ...lines)).toEqual([2, 0, 0]);
    expect((await listItems('/admin/users')).map((user) => user.approverName)).toEqual(['Bina', 'Asha', null]);
    expect(await importLines('users', ...lines)).toEqual([0, 0, 2]);
  });

  it('refuses an unknown approver, a non-official and the user themselves', async () => {
    const { listRowErrors } = await startImportServer();
    const rows = ['E1,Asha,employee,Jabalpur,E9', 'E2,Bina,employee,Jabalpur,E1', 'E3,Chetan,official,Jabalpur,E3'];

    expect(await listRowErrors('users', APPROVER_HEADER, ...rows)).toEqual([
      { row: 2, column: 'Approver code', cause: 'NOT_FOUND', value: 'E9' },
      { row: 3, column: 'Approver code', cause: 'INVALID_APPROVER', value: 'E1' },
      { row: 4, column: 'Approver code', cause: 'INVALID_APPROVER', value: 'E3' },
    ]);
  });

  it('refuses to demote an official who needs a successor', async () => {
    const { server, listRowErrors } = await startImportServer();
    server.addUser(['employee'], { approverId: server.addUser(['official'], { employeeCode: 'E1' }).id });

    expect(await listRowErrors('users', HEADER, 'E1,Asha,employee,Jabalpur')).toEqual([
      { row: 2, cause: 'REFUSED', problemCode: 'SUCCESSOR_REQUIRED' },
    ]);
  });
});

describe('vehicles', () => {
  const VEHICLE_HEADER = `${HEADER},Vehicle`;

  async function startWithDrivers() {
    const importServer = await startImportServer();
    await importServer.importLines('vehicles', 'Reg no,Type,Office', 'V1,Jeep,Jabalpur', 'V2,Jeep,Jabalpur');
    await importServer.importLines('users', VEHICLE_HEADER, 'E1,Asha,driver,Jabalpur,V1', 'E2,Bina,driver,Jabalpur,V2');
    return importServer;
  }

  it('swaps the vehicles of two drivers', async () => {
    const { importLines, listItems } = await startWithDrivers();

    const counts = await importLines(
      'users',
      VEHICLE_HEADER,
      'E1,Asha,driver,Jabalpur,V2',
      'E2,Bina,driver,Jabalpur,V1',
    );

    expect(counts).toEqual([0, 2, 0]);
    expect((await listItems('/admin/users')).map((user) => user.vehicleRegNo)).toEqual(['V2', 'V1', null]);
  });

  it('refuses a vehicle that a driver outside the file has, or that two rows name', async () => {
    const { listRowErrors } = await startWithDrivers();
    const rows = ['E3,Chetan,driver,Jabalpur,V1', 'E2,Bina,driver,Jabalpur,V2', 'E4,Dev,driver,Jabalpur,v-2'];

    const rowErrors = await listRowErrors('users', VEHICLE_HEADER, ...rows);

    expect(rowErrors.map(({ cause }) => cause)).toEqual(['VEHICLE_TAKEN', 'VEHICLE_TAKEN', 'VEHICLE_TAKEN']);
  });
});

it('refuses a file that demotes every administrator', async () => {
  const { server, listRowErrors } = await startImportServer();
  server.addUser(['admin'], { employeeCode: 'E1' });

  const rowErrors = await listRowErrors('users', HEADER, 'ADMIN,Asha,official,Jabalpur', 'E1,Bina,official,Jabalpur');

  expect(rowErrors.map(({ problemCode }) => problemCode)).toEqual(['LAST_ADMIN', 'LAST_ADMIN']);
});

describe('POST /admin/offices/{id}/temporary-passwords', () => {
  async function startWithImportedUser() {
    const { server, admin, importLines } = await startImportServer();
    const route = `/admin/offices/${server.addOffice('Katni')}/temporary-passwords`;
    await importLines('users', HEADER, '007,आशा वर्मा,employee,Katni');
    const signIn = (password) => server.anonymous.post('/auth/login', { login: '007', password });
    return {
      server,
      admin,
      route,
      signIn,
      issuePasswords: async () => (await readSheetRows(admin.post(route))).slice(1),
    };
  }

  it("lists the office's users with a password that signs in", async () => {
    const { issuePasswords, signIn } = await startWithImportedUser();

    const rows = await issuePasswords();

    expect(rows).toEqual([['007', 'आशा वर्मा', null, expect.any(String), new Date('2027-01-17')]]);
    await signIn(rows[0][3]).expect(200);
  });

  it('replaces an unused password when repeated', async () => {
    const { issuePasswords, signIn } = await startWithImportedUser();
    const [firstRow] = await issuePasswords();

    const [secondRow] = await issuePasswords();

    await signIn(firstRow[3]).expect(401);
    await signIn(secondRow[3]).expect(200);
  });

  it('leaves a user who has signed in alone', async () => {
    const { admin, route, issuePasswords, signIn } = await startWithImportedUser();
    const [row] = await issuePasswords();
    await signIn(row[3]).expect(200);

    expect((await admin.post(route).expect(409)).body.code).toBe('NO_PASSWORDS_TO_ISSUE');
    await signIn(row[3]).expect(200);
  });

  it('refuses an unknown office and an official', async () => {
    const { server, admin } = await startImportServer();

    await admin.post(`/admin/offices/${admin.id}/temporary-passwords`).expect(404);
    await server.addUser(['official']).post(`/admin/offices/${server.officeId}/temporary-passwords`).expect(403);
  });
});
