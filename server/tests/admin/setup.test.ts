import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listIds } from '../support/grievances.ts';
import { startTestServer } from '../support/test-server.ts';

async function startInstallation() {
  const server = await startTestServer();
  const admin = server.addUser(['official', 'admin']);
  async function listDoneSteps() {
    const { setupSteps } = (await admin.get('/admin/overview').expect(200)).body;
    return setupSteps.filter((step) => step.isDone).map((step) => step.name);
  }
  return { server, admin, listDoneSteps };
}

it('starts with no step done', async () => {
  const { listDoneSteps } = await startInstallation();

  expect(await listDoneSteps()).toEqual([]);
});

it('keeps approvers and passwords open for an imported user', async () => {
  const { server, listDoneSteps } = await startInstallation();

  server.addUser(['employee']);

  expect(await listDoneSteps()).toEqual(['offices', 'users']);
});

it('asks for holidays again in a new year', async () => {
  const { server, admin, listDoneSteps } = await startInstallation();
  await admin.post('/admin/holidays', { clientId: randomUUID(), date: '2027-01-26', name: 'Republic Day' });
  expect(await listDoneSteps()).toEqual(['holidays']);

  server.setTime('2027-12-31T18:30:00.000Z');

  expect(await listDoneSteps()).toEqual([]);
});

it('lists employees without an approver, except statewide officials', async () => {
  const { server, admin } = await startInstallation();
  const employee = server.addUser(['employee']);
  server.addUser(['employee'], { approverId: admin.id });
  server.addUser(['employee', 'official'], { hasStatewideScope: true });

  expect(await listIds(admin, '/admin/users?missing=approver')).toEqual([employee.id]);
});

it('lists users without a password', async () => {
  const { server, admin } = await startInstallation();
  await admin.post(`/admin/users/${server.addUser(['employee']).id}/password-reset`);

  expect(await listIds(admin, '/admin/users?missing=password')).toEqual([admin.id]);
});

it('shows an official nothing', async () => {
  const official = (await startTestServer()).addUser(['official']);

  expect([(await official.get('/admin/overview')).status, (await official.get('/home')).body.admin]).toEqual([
    403,
    null,
  ]);
});
