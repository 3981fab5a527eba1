import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildGrievance, resolveGrievance } from './support/grievances.ts';
import { uploadPhoto } from './support/photos.ts';
import { runCli, spawnServer } from './support/processes.ts';
import { createClient, createTemporaryDirectory } from './support/test-server.ts';

const ADMIN_OPTIONS = [
  '--employee-code',
  'adm-1',
  '--full-name',
  'Neha Saxena',
  '--office-name',
  'Headquarters',
  '--district',
  'Bhopal',
];

async function activateAccount(url: string, login: string, temporaryPassword: string) {
  let accessToken = '';
  const client = createClient(url, () => accessToken);
  ({ accessToken } = (await client.post('/auth/login', { login, password: temporaryPassword }).expect(200)).body);
  ({ accessToken } = (
    await client
      .post('/auth/password', { currentPassword: temporaryPassword, newPassword: 'river sand quarry' })
      .expect(200)
  ).body);
  return { ...(await client.get('/me')).body, ...client };
}

async function startInstallation() {
  const dataDirectory = createTemporaryDirectory();
  const { lastLine } = await runCli(dataDirectory, 'create-admin', ...ADMIN_OPTIONS);
  const server = await spawnServer(dataDirectory);
  return { ...server, dataDirectory, admin: await activateAccount(server.url, 'ADM-1', lastLine) };
}

it('takes a Hindi grievance with a photo to Closed, from an empty data directory', async () => {
  const { url, admin } = await startInstallation();
  const office = (
    await admin.post('/admin/offices', { clientId: randomUUID(), name: 'जिला खनिज कार्यालय', district: 'जबलपुर' })
  ).body;
  const [employee, official] = await Promise.all(
    ['employee', 'official'].map(async (role) => {
      const { body } = await admin.post('/admin/users', {
        clientId: randomUUID(),
        employeeCode: role,
        fullName: role,
        roles: [role],
        officeId: office.id,
      });
      return activateAccount(url, role, body.temporaryPassword);
    }),
  );

  const { id } = (await employee.post('/grievances', buildGrievance({ subject: 'पीने का पानी नहीं है' }))).body;
  const photo = (await uploadPhoto(employee, { recordType: 'grievance', recordId: id })).body;
  await resolveGrievance(official, id);
  await employee.post(`/grievances/${id}/close`);

  expect((await official.get(`/grievances/${id}`)).body).toMatchObject({
    status: 'Closed',
    subject: 'पीने का पानी नहीं है',
    photoUrls: [photo.url],
  });
});

it('revokes tokens with reset-password while the server runs', async () => {
  const { url, admin, dataDirectory } = await startInstallation();

  const { lastLine } = await runCli(dataDirectory, 'reset-password', '--employee-code', 'ADM-1');

  expect((await admin.get('/me')).status).toBe(401);
  expect((await activateAccount(url, 'ADM-1', lastLine)).roles).toEqual(['official', 'admin']);
});

it('exits with 0 on SIGTERM while a socket is open', async () => {
  const { admin, child, exitCode } = await startInstallation();
  await admin.openSocket();

  child.kill('SIGTERM');

  expect(await exitCode).toBe(0);
});

it('fails create-account for a login that exists', async () => {
  const dataDirectory = createTemporaryDirectory();
  await runCli(dataDirectory, 'create-account', '--employee-code', 'DGM-1');

  await expect(runCli(dataDirectory, 'create-account', '--employee-code', 'dgm-1')).rejects.toMatchObject({
    code: 1,
    stderr: 'Account DGM-1 already exists.\n',
  });
});
