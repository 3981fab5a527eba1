import { describe, expect, it } from 'vitest';
import { listIds, listNotificationTypes } from '../support/grievances.ts';
import {
  buildChecklist,
  buildFindings,
  recordFindings,
  scheduleInspection,
  startInspectionOffice,
} from '../support/inspections.ts';
import { uploadPhoto } from '../support/photos.ts';

async function startScheduledInspection() {
  const office = await startInspectionOffice();
  const { id } = await scheduleInspection(office.colleague, { inspectorId: office.inspector.id });
  return { ...office, id, route: `/inspections/${id}/findings` };
}

describe('POST /inspections/{id}/findings', () => {
  it('computes the score and ignores a typed one', async () => {
    const { inspector, id } = await startScheduledInspection();

    const inspection = await recordFindings(inspector, id, { complianceScore: 100 });

    expect(inspection).toMatchObject({ status: 'Completed', complianceScore: 75, allowedActions: [] });
  });

  it('stores a null score when every item is NA', async () => {
    const { inspector, id } = await startScheduledInspection();

    expect((await recordFindings(inspector, id, { checklist: buildChecklist({ na: 2 }) })).complianceScore).toBeNull();
  });

  it('notifies the official who scheduled it', async () => {
    const { inspector, colleague, id } = await startScheduledInspection();

    await recordFindings(inspector, id);

    expect(await listNotificationTypes(colleague)).toEqual(['inspectionCompleted']);
  });

  it('refuses anyone but the inspector', async () => {
    const { colleague, statewideOfficial, route } = await startScheduledInspection();

    expect((await colleague.post(route, buildFindings())).status).toBe(403);
    expect((await statewideOfficial.post(route, buildFindings())).status).toBe(403);
  });

  it('refuses a second set of findings', async () => {
    const { inspector, id, route } = await startScheduledInspection();
    await recordFindings(inspector, id);

    expect((await inspector.post(route, buildFindings())).body.code).toBe('INVALID_STATE');
  });

  it('completes an inspection that was cancelled meanwhile', async () => {
    const { inspector, colleague, id } = await startScheduledInspection();
    await colleague.post(`/inspections/${id}/cancel`).expect(200);

    expect(await recordFindings(inspector, id)).toMatchObject({ status: 'Completed', cancelledByName: null });
  });

  it('stores the position with its accuracy', async () => {
    const { inspector, id } = await startScheduledInspection();
    const position = { lat: 23.13, lng: 79.8, accuracyMetres: 12 };

    expect(await recordFindings(inspector, id, position)).toMatchObject({ findingsPosition: position, lat: 23.13 });
  });

  it('keeps the capture time of queued findings, and checks the follow-up date against it', async () => {
    const { inspector, id } = await startScheduledInspection();

    const inspection = await recordFindings(inspector, id, {
      capturedAt: '2027-01-05T06:00:00Z',
      followUpDate: '2027-01-07',
    });

    expect(inspection).toMatchObject({ completedAt: '2027-01-05T06:00:00.000Z', followUpDate: '2027-01-07' });
  });

  it('schedules one linked follow-up, also after a replay', async () => {
    const { inspector, id, route } = await startScheduledInspection();
    const findings = buildFindings({ followUpDate: '2027-01-25' });
    await inspector.post(route, findings).expect(200);

    const { followUpId } = (await inspector.post(route, findings).expect(200)).body;

    expect(await listIds(inspector, '/inspections?status=Scheduled')).toEqual([followUpId]);
    expect((await inspector.get(`/inspections/${followUpId}`)).body).toMatchObject({
      followUpOf: id,
      siteName: 'Bhedaghat Quarry',
      scheduledDate: '2027-01-25',
      inspectorId: inspector.id,
      checklist: [],
    });
  });

  it.each([
    [{ checklist: [] }, 'checklist'],
    [{ checklist: buildChecklist({ pass: 61 }) }, 'checklist'],
    [{ checklist: [{ item: 'Fence', result: 'maybe' }] }, 'checklist.0.result'],
    [{ remarks: 'a'.repeat(2001) }, 'remarks'],
    [{ followUpDate: '2027-01-09' }, 'followUpDate'],
    [{ lng: 79.8 }, 'lat'],
  ])('refuses invalid input %#', async (fields, field) => {
    const { inspector, route } = await startScheduledInspection();

    expect((await inspector.post(route, buildFindings(fields))).body).toMatchObject({
      status: 422,
      errors: [{ field }],
    });
  });
});

describe('photos', () => {
  it('attaches up to 3 from the inspector after completion', async () => {
    const { inspector, id } = await startScheduledInspection();
    await recordFindings(inspector, id);

    const uploads = Array.from({ length: 4 }, () => uploadPhoto(inspector, { recordType: 'inspection', recordId: id }));

    expect((await Promise.all(uploads)).map(({ status }) => status).sort()).toEqual([201, 201, 201, 409]);
    expect((await inspector.get(`/inspections/${id}`)).body.photoUrls).toHaveLength(3);
  });

  it('refuses a photo from a colleague', async () => {
    const { colleague, id } = await startScheduledInspection();

    expect((await uploadPhoto(colleague, { recordType: 'inspection', recordId: id })).status).toBe(403);
  });

  it('shows a photo in scope only', async () => {
    const { inspector, colleague, otherOfficial, id } = await startScheduledInspection();
    const { url } = (await uploadPhoto(inspector, { recordType: 'inspection', recordId: id })).body;

    expect([(await colleague.get(url)).status, (await otherOfficial.get(url)).status]).toEqual([200, 403]);
  });
});
