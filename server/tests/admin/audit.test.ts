import { expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/time.ts';
import { lodgeGrievance, resolveGrievance } from '../support/grievances.ts';
import { startTestServer } from '../support/test-server.ts';

async function startAudit() {
  const server = await startTestServer();
  const admin = server.addUser(['admin']);
  const employee = server.addUser(['employee']);
  const listEvents = async (query = '') => (await admin.get(`/admin/audit-events?${query}`).expect(200)).body.items;
  const listActions = async (query = '') => (await listEvents(query)).map((event) => event.action);
  return { server, admin, employee, listEvents, listActions };
}

it('names the records that a change refers to', async () => {
  const { server, admin, employee, listEvents } = await startAudit();

  await admin.patch(`/admin/users/${employee.id}`, { officeId: server.addOffice('Katni') });

  expect((await listEvents())[0]).toMatchObject({
    action: 'user.updated',
    actorName: 'User 1',
    targetLabel: 'User 2',
    details: [{ field: 'officeId', previousValue: 'Jabalpur', value: 'Katni' }],
  });
});

it('gives checklist items as text', async () => {
  const { admin, listEvents } = await startAudit();

  await admin.patch('/admin/checklist-templates/other', { items: [{ item: 'Fenced', hindiItem: 'बाड़ है' }] });

  expect((await listEvents())[0].details[0].value).toEqual(['Fenced / बाड़ है']);
});

it('pages through events of the same instant without a gap', async () => {
  const { admin, listActions } = await startAudit();

  const { nextCursor } = (await admin.get('/admin/audit-events?limit=2')).body;

  expect(await listActions(`cursor=${nextCursor}`)).toEqual(['office.created']);
});

it('filters by action', async () => {
  const { listActions } = await startAudit();

  expect(await listActions('action=user.created')).toEqual(['user.created', 'user.created']);
});

it("filters by a user's profile and account", async () => {
  const { server, admin, employee, listActions } = await startAudit();
  await admin.post(`/admin/users/${employee.id}/password-reset`);
  await server.anonymous.post('/auth/login', { login: employee.employeeCode, password: 'not the password' });

  expect(await listActions(`userId=${employee.id}`)).toEqual([
    'auth.signInFailed',
    'auth.passwordReset',
    'user.created',
  ]);
});

it('ends at a local date', async () => {
  const { server, listActions } = await startAudit();
  server.advanceTime(DAY_MS);
  server.addUser(['driver']);

  expect(await listActions('to=2027-01-10')).toEqual(['user.created', 'user.created', 'office.created']);
});

it('holds nothing about a grievance', async () => {
  const { server, employee, listEvents } = await startAudit();
  const official = server.addUser(['official']);
  const earlierEvents = await listEvents();

  await resolveGrievance(official, (await lodgeGrievance(employee)).id);

  expect(await listEvents()).toEqual(earlierEvents);
});

it('refuses an unknown action', async () => {
  const { admin } = await startAudit();

  expect((await admin.get('/admin/audit-events?action=x')).body.errors).toEqual([{ field: 'action', code: 'INVALID' }]);
});

it('is refused to an official', async () => {
  const { server } = await startAudit();

  expect((await server.addUser(['official']).get('/admin/audit-events')).status).toBe(403);
});
