import { describe, expect, it } from 'vitest';
import { reassignScheduledInspections } from '../../src/modules/inspections/service.ts';
import { listIds, listNotificationTypes } from '../support/grievances.ts';
import { buildInspection, recordFindings, scheduleInspection, startInspectionOffice } from '../support/inspections.ts';

describe('POST /inspections', () => {
  it("schedules in the caller's office and notifies the inspector", async () => {
    const { server, inspector, colleague } = await startInspectionOffice();

    const inspection = await scheduleInspection(colleague, { inspectorId: inspector.id, lat: 23.13, lng: 79.8 });

    expect(inspection).toMatchObject({ status: 'Scheduled', officeId: server.officeId, lat: 23.13, checklist: [] });
    expect(inspection.allowedActions).toEqual(['cancel']);
    expect(await listNotificationTypes(inspector)).toEqual(['inspectionAssigned']);
  });

  it("uses the inspector's office when a statewide official schedules", async () => {
    const { server, inspector, statewideOfficial } = await startInspectionOffice();

    expect((await scheduleInspection(statewideOfficial, { inspectorId: inspector.id })).officeId).toBe(server.officeId);
  });

  it('creates one record from a replay', async () => {
    const { inspector } = await startInspectionOffice();
    const body = buildInspection(inspector);

    await inspector.post('/inspections', body).expect(201);
    await inspector.post('/inspections', body).expect(200);

    expect(await listIds(inspector, '/inspections')).toEqual([body.clientId]);
  });

  it.each([
    [{ siteName: '  ' }, 'siteName'],
    [{ siteType: 'factory' }, 'siteType'],
    [{ scheduledDate: '2027-02-30' }, 'scheduledDate'],
    [{ lat: 91, lng: 79.8 }, 'lat'],
    [{ lat: 23.1 }, 'lng'],
  ])('refuses %j', async (fields, field) => {
    const { inspector } = await startInspectionOffice();

    const response = await inspector.post('/inspections', buildInspection(inspector, fields));

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  });

  it('refuses an inspector who is not an official', async () => {
    const { server, colleague } = await startInspectionOffice();

    const response = await colleague.post('/inspections', buildInspection(server.addUser(['employee'])));

    expect(response.body.errors).toEqual([{ field: 'inspectorId', code: 'INVALID' }]);
  });

  it('publishes to the officials in scope only', async () => {
    const { inspector, colleague, otherOfficial } = await startInspectionOffice();
    const [colleagueSocket, otherSocket] = await Promise.all([colleague.openSocket(), otherOfficial.openSocket()]);

    const { id } = await scheduleInspection(inspector);

    expect(await colleagueSocket.readEvents()).toEqual([{ type: 'inspection.updated', id, status: 'Scheduled' }]);
    expect(await otherSocket.readEvents()).toEqual([]);
  });
});

describe('POST /inspections/{id}/cancel', () => {
  it('cancels and notifies the inspector', async () => {
    const { inspector, colleague } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);

    const { body } = await colleague.post(`/inspections/${id}/cancel`);

    expect(body).toMatchObject({ status: 'Cancelled', cancelledByName: 'User 2', allowedActions: [] });
    expect(await listNotificationTypes(inspector)).toEqual(['inspectionCancelled']);
  });

  it('refuses a Completed inspection', async () => {
    const { inspector } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);
    await recordFindings(inspector, id);

    expect((await inspector.post(`/inspections/${id}/cancel`)).body.code).toBe('INVALID_STATE');
  });

  it('refuses an official of another office', async () => {
    const { inspector, otherOfficial } = await startInspectionOffice();
    const { id } = await scheduleInspection(inspector);

    expect((await otherOfficial.post(`/inspections/${id}/cancel`)).status).toBe(403);
  });
});

describe('reassignScheduledInspections', () => {
  it('moves only the Scheduled inspections, and notifies the successor', async () => {
    const { server, inspector, colleague } = await startInspectionOffice();
    const scheduled = await scheduleInspection(inspector);
    const completed = await recordFindings(inspector, (await scheduleInspection(inspector)).id);

    reassignScheduledInspections(server.getContext(), inspector.id, colleague.id);

    expect(await listIds(colleague, '/inspections?view=mine')).toEqual([scheduled.id]);
    expect(await listIds(inspector, '/inspections?view=mine')).toEqual([completed.id]);
    expect(await listNotificationTypes(colleague)).toEqual(['inspectionAssigned']);
  });
});
