import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildPass, recordTruck, startCheckposts } from '../support/etp.ts';

describe('pass intake', () => {
  it('counts created, updated and unchanged passes', async () => {
    const { putPasses } = await startCheckposts();
    await putPasses({ passNo: 'ETP-2' });

    const counts = await putPasses({}, { passNo: 'etp-2', quantityTonnes: 21 }, { passNo: 'ETP-3' });

    expect(counts).toEqual({ createdCount: 1, updatedCount: 1, unchangedCount: 1 });
  });

  it.each([
    ['extends', { validUntil: '2027-01-12T00:00:00.000Z' }],
    ['cancels', { status: 'Cancelled' }],
  ])('%s a pass', async (_title, changes) => {
    const { putPasses, operator } = await startCheckposts();

    await putPasses(changes);

    expect((await operator.get('/etp/passes/ETP-1')).body).toMatchObject(changes);
  });

  it('never makes a used pass active again', async () => {
    const { putPasses, operator } = await startCheckposts();
    await recordTruck(operator);

    await putPasses({ status: 'Active' });

    expect((await operator.get('/etp/passes/ETP-1')).body.status).toBe('Used');
  });

  it('never makes a cancelled pass active again', async () => {
    const { putPasses, operator } = await startCheckposts();
    await putPasses({ status: 'Cancelled' });

    await putPasses({ status: 'Active' });

    expect((await operator.get('/etp/passes/ETP-1')).body.status).toBe('Cancelled');
  });

  it.each([
    [{ quantityTonnes: 0 }, 'passes.1.quantityTonnes'],
    [{ validUntil: '2027-01-09T00:00:00Z' }, 'passes.1.validUntil'],
    [{ passNo: 12345 }, 'passes.1.passNo'],
  ])('writes nothing from a batch that has %o', async (fields, field) => {
    const { admin } = await startCheckposts();

    const response = await admin.put('/etp/passes', { passes: [buildPass({ passNo: 'ETP-2' }), buildPass(fields)] });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
    expect((await admin.get('/etp/passes/ETP-2')).status).toBe(404);
  });

  it('refuses more than 1,000 passes', async () => {
    const { admin } = await startCheckposts();

    const response = await admin.put('/etp/passes', { passes: Array(1001).fill(buildPass()) });

    expect(response.body.errors).toEqual([{ field: 'passes', code: 'TOO_LARGE', limit: 1000 }]);
  });

  it('is forbidden to an operator', async () => {
    const { operator } = await startCheckposts();

    expect((await operator.put('/etp/passes', { passes: [] })).status).toBe(403);
  });
});

describe('pass lookup', () => {
  it('finds a number with slashes, typed in lower case with Devanagari digits', async () => {
    const { putPasses, operator } = await startCheckposts();
    await putPasses({ passNo: 'MP/27/012' });

    const response = await operator.get(`/etp/passes/${encodeURIComponent('mp/२७/०१२')}`);

    expect(response.body).toMatchObject({ passNo: 'MP/27/012', quantityTonnes: 20.4, status: 'Active' });
  });

  it('says when passes were last received if the number is unknown', async () => {
    const { operator } = await startCheckposts();

    const response = await operator.get('/etp/passes/ETP-9');

    expect(response.body).toMatchObject({
      status: 404,
      parameters: { passesLastReceivedAt: '2027-01-10T04:30:00.000Z' },
    });
  });

  it('is forbidden to an employee', async () => {
    const { server } = await startCheckposts();

    expect((await server.addUser(['employee']).get('/etp/passes/ETP-1')).status).toBe(403);
  });
});

describe('API keys', () => {
  async function startWithApiKey() {
    const { server, admin, official } = await startCheckposts();
    const body = { clientId: randomUUID(), name: 'Issuing system' };
    const apiKey = (await admin.post('/admin/api-keys', body).expect(201)).body;
    const sendPasses = (key = apiKey.key) =>
      server.anonymous.put('/etp/passes', { passes: [buildPass()] }).set('X-Api-Key', key);
    return { server, admin, official, body, apiKey, sendPasses };
  }

  it('accepts passes with a key and records its use', async () => {
    const { admin, sendPasses } = await startWithApiKey();

    await sendPasses().expect(200);

    expect((await admin.get('/admin/api-keys')).body.items).toMatchObject([{ lastUsedAt: '2027-01-10T04:30:00.000Z' }]);
  });

  it('refuses an unknown key', async () => {
    const { sendPasses } = await startWithApiKey();

    expect((await sendPasses('kshetra_unknown')).status).toBe(401);
  });

  it('refuses a revoked key', async () => {
    const { admin, apiKey, sendPasses } = await startWithApiKey();

    await admin.patch(`/admin/api-keys/${apiKey.id}`, { active: false }).expect(200);

    expect((await sendPasses()).status).toBe(401);
  });

  it('cannot reactivate a key', async () => {
    const { admin, apiKey } = await startWithApiKey();

    expect((await admin.patch(`/admin/api-keys/${apiKey.id}`, { active: true })).status).toBe(422);
  });

  it('opens no other route', async () => {
    const { server, apiKey } = await startWithApiKey();

    expect((await server.anonymous.get('/etp/passes/ETP-1').set('X-Api-Key', apiKey.key)).status).toBe(401);
  });

  it('does not store the key', async () => {
    const { server, apiKey } = await startWithApiKey();

    expect(server.services.database.connection.serialize().includes(apiKey.key)).toBe(false);
  });

  it('does not return the key in a replay', async () => {
    const { admin, body } = await startWithApiKey();

    expect((await admin.post('/admin/api-keys', body).expect(200)).body.key).toBeNull();
  });

  it('is managed by administrators only', async () => {
    const { official, body, apiKey } = await startWithApiKey();

    expect([
      (await official.get('/admin/api-keys')).status,
      (await official.post('/admin/api-keys', body)).status,
      (await official.patch(`/admin/api-keys/${apiKey.id}`, { active: false })).status,
    ]).toEqual([403, 403, 403]);
  });
});
