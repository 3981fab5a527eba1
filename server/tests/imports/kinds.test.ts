import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getPass } from '../../src/modules/etp/pass-service.ts';
import { PASS_HEADER, startImportServer } from '../support/imports.ts';

const PASS_ROW = '1912027011000012345,10/01/2027 09:30,10/01/2027,Sand,"13,75",mp 20 hb 3456,Barhi,कटनी';

it('imports a checkpost under its office', async () => {
  const { importLines, listItems } = await startImportServer();

  await importLines('checkposts', 'Name;District;Office;Lat', 'बरगी नाका;Jabalpur;JABALPUR;22,99');

  expect(await listItems('/admin/checkposts')).toMatchObject([
    { name: 'बरगी नाका', officeName: 'Jabalpur', lat: 22.99 },
  ]);
});

it('matches a vehicle whatever the spaces in its registration', async () => {
  const { importLines, listItems } = await startImportServer();
  await importLines('vehicles', 'Reg no,Type,Office', 'MP 20 CA 7315,Jeep,Jabalpur');

  expect(await importLines('vehicles', 'Reg no,Type,Office', 'mp20ca-7315,Truck,Jabalpur')).toEqual([0, 1, 0]);
  expect(await listItems('/admin/vehicles')).toMatchObject([{ regNo: 'MP 20 CA 7315', type: 'Truck' }]);
});

it('keys a holiday by date, name and office', async () => {
  const { importLines } = await startImportServer();
  const lines = ['Date,Name,Office', '26/01/2027,Republic Day,', '26/01/2027,Republic Day,Jabalpur'];

  expect(await importLines('holidays', ...lines)).toEqual([2, 0, 0]);
  expect(await importLines('holidays', ...lines)).toEqual([0, 0, 2]);
});

it('stores used leave as opening days, and keeps them when the column is absent', async () => {
  const { server, admin, importLines } = await startImportServer();
  const employee = server.addUser(['employee'], { employeeCode: 'E1' });
  const leaveType = { clientId: randomUUID(), name: 'Study leave', annualQuota: 10, allowHalfDay: true };
  await admin.post('/admin/leave-types', leaveType).expect(201);

  await importLines('leave-balances', 'Employee code,Leave type,Year,Quota,Used', 'e1,study leave,2027,12,2.5');
  await importLines('leave-balances', 'Employee code,Leave type,Year,Quota', 'E1,Study leave,2027,13');

  const { items } = (await employee.get('/leave-balances?year=2027')).body;
  expect(items.at(-1)).toMatchObject({ quota: 13, openingUsedDays: 2.5, balance: 10.5 });
});

it('imports a pass that is valid until the end of a day', async () => {
  const { server, importLines } = await startImportServer();

  await importLines('passes', PASS_HEADER, PASS_ROW);

  expect(getPass(server.getContext(), '1912027011000012345')).toMatchObject({
    issuedAt: '2027-01-10T04:00:00.000Z',
    validUntil: '2027-01-10T18:29:59.999Z',
    quantityTonnes: 13.75,
    vehicleRegNo: 'MP 20 HB 3456',
    destination: 'कटनी',
    status: 'Active',
  });
});

it('does not reactivate a cancelled pass', async () => {
  const { importLines } = await startImportServer();
  await importLines('passes', `${PASS_HEADER},Status`, `${PASS_ROW},cancelled`);

  expect(await importLines('passes', `${PASS_HEADER},Status`, `${PASS_ROW},Active`)).toEqual([0, 0, 1]);
});

it('refuses a pass that ends before it is issued', async () => {
  const { listRowErrors } = await startImportServer();

  const rowErrors = await listRowErrors('passes', PASS_HEADER, 'P1,10/01/2027,09/01/2027,Sand,9,MP20,Barhi,Katni');

  expect(rowErrors).toEqual([{ row: 2, column: 'Valid until', cause: 'ENDS_BEFORE_START' }]);
});
