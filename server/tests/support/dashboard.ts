import { randomUUID } from 'node:crypto';
import { readSheet } from 'read-excel-file/node';
import { addCheckpost } from '../../src/modules/checkposts/service.ts';
import { startFleetOffice } from './fleet.ts';
import { buildChecklist, recordFindings, scheduleInspection } from './inspections.ts';
import type { TestUser } from './test-server.ts';

const REGISTRATION = 'MP 20 HB 1234';

export async function getDashboard(user: TestUser, query = {}) {
  return (await user.get('/dashboard').query(query).expect(200)).body;
}

/** Returns each row of an export as an object whose keys are the headers. */
export async function readExport(user: TestUser, kind: string, query = {}) {
  const response = await user.get(`/exports/${kind}`).query(query).responseType('blob').expect(200);
  const [headers, ...rows] = await readSheet(response.body);
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}

export async function completeInspection(inspector: TestUser, resultCounts: object) {
  const { id } = await scheduleInspection(inspector);
  return recordFindings(inspector, id, { checklist: buildChecklist(resultCounts) });
}

/** Two offices, each with an employee, an official, a driver and a checkpost operator. */
export async function startDirectorate() {
  const fleet = await startFleetOffice();
  const { server, otherOfficeId, admin, official, otherOfficial } = fleet;

  function addOperator(name: string, officeId: string) {
    const checkpostId = randomUUID();
    addCheckpost(server.getContext(), checkpostId, { name, district: name, officeId });
    return server.addUser(['checkpost'], { officeId, checkpostId });
  }

  async function recordVerdict(operator: TestUser, verdict: string, { passNo = randomUUID(), ...fields } = {}) {
    const pass = {
      passNo,
      issuedAt: '2026-01-01T00:00:00Z',
      validUntil: '2028-01-01T00:00:00Z',
      mineral: 'Sand',
      quantityTonnes: 20.4,
      vehicleRegNo: REGISTRATION,
      origin: 'Bargi',
      destination: 'Katni',
    };
    if (verdict !== 'NotFound') await admin.put('/etp/passes', { passes: [pass] }).expect(200);
    const seenVehicleRegNo = verdict === 'Flagged' ? 'MP 20 XX 0000' : REGISTRATION;
    const body = { clientId: randomUUID(), passNo, seenVehicleRegNo, ...fields };
    return (await operator.post('/verifications', body).expect(201)).body;
  }

  return {
    ...fleet,
    recordVerdict,
    employee: server.addUser(['employee'], { approverId: official.id }),
    otherEmployee: server.addUser(['employee'], { officeId: otherOfficeId, approverId: otherOfficial.id }),
    operator: addOperator('Bargi', server.officeId),
    otherOperator: addOperator('Sleemanabad', otherOfficeId),
  };
}
