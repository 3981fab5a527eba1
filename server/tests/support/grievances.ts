import { randomUUID } from 'node:crypto';
import { startTestServer, type TestUser } from './test-server.ts';

export function buildGrievance(fields = {}) {
  return {
    clientId: randomUUID(),
    category: 'facilities',
    subject: 'Leaking roof',
    description: 'Rain comes through the record room roof.',
    ...fields,
  };
}

export async function lodgeGrievance(user: TestUser, fields = {}) {
  return (await user.post('/grievances', buildGrievance(fields)).expect(201)).body;
}

export async function resolveGrievance(official: TestUser, id: string) {
  await official.post(`/grievances/${id}/assign`, { assignedTo: official.id }).expect(200);
  await official.post(`/grievances/${id}/start`).expect(200);
  await official.post(`/grievances/${id}/resolve`, { resolutionNote: 'Roof repaired' }).expect(200);
}

export async function listIds(user: TestUser, route: string): Promise<string[]> {
  return (await user.get(route).expect(200)).body.items.map((item) => item.id);
}

export async function listNotificationTypes(user: TestUser): Promise<string[]> {
  return (await user.get('/notifications').expect(200)).body.items.map((item) => item.type);
}

export async function startGrievanceOffice() {
  const server = await startTestServer();
  const otherOfficeId = server.addOffice('Katni');
  return {
    server,
    otherOfficeId,
    employee: server.addUser(['employee']),
    official: server.addUser(['official']),
    otherOfficial: server.addUser(['official'], { officeId: otherOfficeId }),
    statewideOfficial: server.addUser(['official'], { officeId: otherOfficeId, hasStatewideScope: true }),
  };
}
