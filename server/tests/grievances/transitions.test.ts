import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/time.ts';
import {
  listIds,
  listNotificationTypes,
  lodgeGrievance,
  resolveGrievance,
  startGrievanceOffice,
} from '../support/grievances.ts';

async function startWithGrievance() {
  const setup = await startGrievanceOffice();
  setup.server.setTime('2027-01-05T16:00:00+05:30');
  const { id } = await lodgeGrievance(setup.employee);
  return { ...setup, id, route: `/grievances/${id}` };
}

async function startWithResolution() {
  const setup = await startWithGrievance();
  await resolveGrievance(setup.official, setup.id);
  return setup;
}

describe('handling', () => {
  it('writes an event for each change up to Closed', async () => {
    const { employee, route } = await startWithResolution();

    const { events } = (await employee.post(`${route}/close`)).body;

    expect(events.map(({ toStatus }) => toStatus)).toEqual([
      'Closed',
      'Resolved',
      'InProgress',
      'Assigned',
      'Submitted',
    ]);
  });

  it.each(['start', 'resolve'])('refuses %s on a Submitted grievance', async (action) => {
    const { official, route } = await startWithGrievance();

    expect((await official.post(`${route}/${action}`, { resolutionNote: 'Done' })).body).toMatchObject({
      status: 409,
      code: 'INVALID_STATE',
    });
  });

  it('requires a resolution note', async () => {
    const { official, route } = await startWithGrievance();

    expect((await official.post(`${route}/resolve`, { resolutionNote: ' ' })).body.errors).toEqual([
      { field: 'resolutionNote', code: 'REQUIRED' },
    ]);
  });

  it('keeps InProgress on reassignment', async () => {
    const { official, otherOfficial, route } = await startWithGrievance();
    await official.post(`${route}/assign`, { assignedTo: official.id });
    await official.post(`${route}/start`);

    const response = await official.post(`${route}/assign`, { assignedTo: otherOfficial.id });

    expect(response.body).toMatchObject({ status: 'InProgress', assignedTo: otherOfficial.id });
  });

  it('does not let an official handle their own grievance', async () => {
    const { official, otherOfficial } = await startGrievanceOffice();
    const { id, allowedActions } = await lodgeGrievance(official);

    expect(allowedActions).toEqual(['comment']);
    expect((await official.post(`/grievances/${id}/assign`, { assignedTo: otherOfficial.id })).status).toBe(403);
  });

  it('does not assign a grievance to its complainant', async () => {
    const { official, statewideOfficial } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(official);

    expect((await statewideOfficial.post(`/grievances/${id}/assign`, { assignedTo: official.id })).status).toBe(422);
  });

  it('lets only the complainant close', async () => {
    const { official, route } = await startWithResolution();

    expect((await official.post(`${route}/close`)).status).toBe(403);
  });

  it('allows nothing after Closed', async () => {
    const { employee, route } = await startWithResolution();

    expect((await employee.post(`${route}/close`)).body.allowedActions).toEqual([]);
    expect((await employee.post(`${route}/comments`, { clientId: randomUUID(), text: 'Again' })).status).toBe(409);
  });
});

describe('reopening', () => {
  it.each([
    ['15:59', 200],
    ['16:01', 409],
  ])('at %s on the 15th day gives %i', async (time, status) => {
    const { server, employee, route } = await startWithResolution();
    server.setTime(`2027-01-20T${time}:00+05:30`);

    expect((await employee.post(`${route}/reopen`, { reason: 'Still leaks' })).status).toBe(status);
  });

  it('clears the resolution and keeps it in the timeline', async () => {
    const { employee, route } = await startWithResolution();

    const { body } = await employee.post(`${route}/reopen`, { reason: 'Still leaks' });

    expect(body).toMatchObject({ status: 'Reopened', assignedTo: null, resolvedAt: null, resolutionNote: null });
    expect(body.events.slice(0, 2).map(({ text }) => text)).toEqual(['Still leaks', 'Roof repaired']);
  });

  it('does not restart the due date', async () => {
    const { server, employee, route } = await startWithResolution();
    server.advanceTime(10 * DAY_MS);

    expect((await employee.post(`${route}/reopen`, { reason: 'Still leaks' })).body.dueAt).toBe(
      '2027-01-26T10:30:00.000Z',
    );
  });
});

describe('deadlines', () => {
  it('does not close within 15 days', async () => {
    const { server, employee, route } = await startWithResolution();
    server.advanceTime(15 * DAY_MS);

    await server.runJobs();

    expect((await employee.get(route)).body.status).toBe('Resolved');
  });

  it('closes after downtime, with an event at the end of the 15 days', async () => {
    const { server, employee, route } = await startWithResolution();
    server.advanceTime(40 * DAY_MS);

    await server.runJobs();

    expect((await employee.get(route)).body.events[0]).toMatchObject({
      toStatus: 'Closed',
      actorId: null,
      at: '2027-01-20T10:30:00.000Z',
    });
  });

  it('marks and filters a grievance that is open after 21 days', async () => {
    const { server, employee, official, id, route } = await startWithGrievance();
    server.advanceTime(21 * DAY_MS + 1);
    await lodgeGrievance(employee);

    expect((await official.get(route)).body.isOverdue).toBe(true);
    expect(await listIds(official, '/grievances?status=Overdue')).toEqual([id]);
  });

  it('notifies statewide officials of an overdue grievance once', async () => {
    const { server, statewideOfficial } = await startWithGrievance();
    server.advanceTime(22 * DAY_MS);

    await server.runJobs();
    await server.runJobs();

    expect(await listNotificationTypes(statewideOfficial)).toEqual(['grievanceOverdue']);
  });
});
