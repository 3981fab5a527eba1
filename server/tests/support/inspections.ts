import { randomUUID } from 'node:crypto';
import { startTestServer, type TestUser } from './test-server.ts';

export function buildInspection(inspector: TestUser, fields = {}) {
  return {
    clientId: randomUUID(),
    siteName: 'Bhedaghat Quarry',
    siteType: 'quarry',
    scheduledDate: '2027-01-10',
    inspectorId: inspector.id,
    ...fields,
  };
}

export function buildChecklist({ pass = 0, fail = 0, na = 0 }) {
  const results = [...Array(pass).fill('pass'), ...Array(fail).fill('fail'), ...Array(na).fill('na')];
  return results.map((result, index) => ({ item: `Item ${index + 1}`, result }));
}

export function buildFindings(fields = {}) {
  return { clientId: randomUUID(), checklist: buildChecklist({ pass: 3, fail: 1, na: 2 }), remarks: '', ...fields };
}

export async function scheduleInspection(user: TestUser, fields = {}) {
  return (await user.post('/inspections', buildInspection(user, fields)).expect(201)).body;
}

export async function recordFindings(inspector: TestUser, id: string, fields = {}) {
  return (await inspector.post(`/inspections/${id}/findings`, buildFindings(fields)).expect(200)).body;
}

export async function startInspectionOffice() {
  const server = await startTestServer();
  const otherOfficeId = server.addOffice('Katni');
  return {
    server,
    otherOfficeId,
    inspector: server.addUser(['official']),
    colleague: server.addUser(['official']),
    otherOfficial: server.addUser(['official'], { officeId: otherOfficeId }),
    statewideOfficial: server.addUser(['official'], { officeId: otherOfficeId, hasStatewideScope: true }),
  };
}
