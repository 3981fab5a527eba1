import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildGrievance, listIds, lodgeGrievance, startGrievanceOffice } from '../support/grievances.ts';

describe('references', () => {
  it("takes the year from the directorate's time zone", async () => {
    const { server, employee } = await startGrievanceOffice();
    server.setTime('2026-12-31T18:00:00Z');
    await lodgeGrievance(employee);
    server.setTime('2026-12-31T19:00:00Z');

    expect(await lodgeGrievance(employee)).toMatchObject({ refNo: 'GRV-2027-00001', status: 'Submitted' });
  });

  it('leaves no gap after a refusal or a replay', async () => {
    const { employee, statewideOfficial } = await startGrievanceOffice();
    const grievance = buildGrievance();
    await employee.post('/grievances', grievance);
    await employee.post('/grievances', grievance);
    await statewideOfficial.post('/grievances', buildGrievance({ isConfidential: true })).expect(422);

    expect((await lodgeGrievance(employee)).refNo).toBe('GRV-2027-00002');
  });
});

describe('clientId', () => {
  it('creates one record from 10 simultaneous copies', async () => {
    const { employee } = await startGrievanceOffice();
    const grievance = buildGrievance();

    const responses = await Promise.all(Array.from({ length: 10 }, () => employee.post('/grievances', grievance)));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(await listIds(employee, '/grievances')).toEqual([grievance.clientId]);
  });

  it('conflicts for another body', async () => {
    const { employee } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee);

    const response = await employee.post('/grievances', buildGrievance({ clientId: id, subject: 'Another subject' }));

    expect(response.body).toMatchObject({ status: 409, code: 'CLIENT_ID_CONFLICT' });
  });

  it('conflicts for another user', async () => {
    const { employee, official } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee);

    expect((await official.post('/grievances', buildGrievance({ clientId: id }))).body.code).toBe('CLIENT_ID_CONFLICT');
  });

  it('replays before checking business rules', async () => {
    const { server, employee, statewideOfficial } = await startGrievanceOffice();
    const grievance = buildGrievance({ isConfidential: true });
    await employee.post('/grievances', grievance).expect(201);
    await server
      .addUser(['admin'])
      .patch(`/admin/users/${statewideOfficial.id}`, { hasStatewideScope: false })
      .expect(200);

    expect((await employee.post('/grievances', grievance)).status).toBe(200);
  });

  it('adds a replayed comment once', async () => {
    const { employee } = await startGrievanceOffice();
    const { id } = await lodgeGrievance(employee);
    const comment = { clientId: randomUUID(), text: 'Any news?' };

    await employee.post(`/grievances/${id}/comments`, comment).expect(201);
    await employee.post(`/grievances/${id}/comments`, comment).expect(200);

    expect((await employee.get(`/grievances/${id}/events`)).body.items.map(({ type }) => type)).toEqual([
      'comment',
      'status',
    ]);
  });
});

describe('input', () => {
  it('keeps the capture time of a queued grievance', async () => {
    const { employee } = await startGrievanceOffice();

    const grievance = await lodgeGrievance(employee, { capturedAt: '2027-01-09T10:00:00+05:30' });

    expect(grievance).toMatchObject({ createdAt: '2027-01-09T04:30:00.000Z', dueAt: '2027-01-30T04:30:00.000Z' });
  });

  it('accepts a subject of 120 code points outside the basic plane', async () => {
    const { employee } = await startGrievanceOffice();

    expect((await lodgeGrievance(employee, { subject: ` ${'💧'.repeat(120)} ` })).subject).toBe('💧'.repeat(120));
  });

  it.each([
    [{ subject: ' Leak  ' }, { field: 'subject', code: 'TOO_SHORT', limit: 5 }],
    [{ subject: undefined }, { field: 'subject', code: 'REQUIRED' }],
    [{ description: 'x'.repeat(2001) }, { field: 'description', code: 'TOO_LONG', limit: 2000 }],
    [{ category: 'weather' }, { field: 'category', code: 'INVALID' }],
    [{ capturedAt: '2027-02-30T00:00:00Z' }, { field: 'capturedAt', code: 'INVALID' }],
    [{ clientId: '42' }, { field: 'clientId', code: 'INVALID' }],
  ])('names the field for invalid input %#', async (fields, expectedError) => {
    const { employee } = await startGrievanceOffice();

    expect((await employee.post('/grievances', buildGrievance(fields))).body).toMatchObject({
      status: 422,
      errors: [expectedError],
    });
  });
});
