import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/domain/time.ts';
import { buildVerification, recordTruck, startCheckposts } from '../support/etp.ts';

describe('the preview', () => {
  it.each([
    [{ seenVehicleRegNo: 'ab-12 cd-३४५६' }, 'Verified', []],
    [{ seenVehicleRegNo: 'AB12CD9999' }, 'Flagged', ['VEHICLE_MISMATCH']],
    [{ observedQuantityTonnes: 21.42 }, 'Verified', []],
    [{ observedQuantityTonnes: 21.43 }, 'Flagged', ['QUANTITY_EXCEEDED']],
    [{ observedQuantityTonnes: null }, 'Verified', []],
    [{ passNo: 'ETP-9' }, 'NotFound', []],
  ])('judges %o as %s', async (fields, verdict, reasons) => {
    const { operator } = await startCheckposts();

    expect((await operator.post('/etp/verdicts', buildVerification(fields))).body).toMatchObject({ verdict, reasons });
  });

  it.each([
    [{ status: 'Cancelled' }, 'PASS_CANCELLED'],
    [{ status: 'Expired' }, 'PASS_EXPIRED'],
    [{ status: 'Used' }, 'ALREADY_USED'],
    [{ vehicleRegNo: 'AB 12 CD 345O' }, 'VEHICLE_MISMATCH'],
  ])('flags a pass with %o', async (fields, reason) => {
    const { operator, putPasses } = await startCheckposts();
    await putPasses({ vehicleRegNo: 'AB 12 CD 3450', ...fields });

    const response = await operator.post('/etp/verdicts', buildVerification({ seenVehicleRegNo: 'AB12CD3450' }));

    expect(response.body.reasons).toEqual([reason]);
  });

  it('changes nothing', async () => {
    const { operator } = await startCheckposts();

    await operator.post('/etp/verdicts', buildVerification()).expect(200);

    expect((await operator.get('/etp/passes/ETP-1')).body.status).toBe('Active');
    expect((await operator.get('/verifications')).body.items).toEqual([]);
  });

  it.each([
    [24, { checkpostName: 'Kymore', at: '2027-01-10T04:30:00.000Z' }],
    [24.1, null],
  ])('reports a flag on the same vehicle from %d hours ago as %o', async (hours, recentFlag) => {
    const { server, operator, otherOperator, putPasses } = await startCheckposts();
    await putPasses({ passNo: 'ETP-2', validUntil: '2027-01-20T00:00:00Z' });
    await recordTruck(otherOperator, { seenVehicleRegNo: 'AB 12 CD 3456', observedQuantityTonnes: 30 });
    server.advanceTime(hours * HOUR_MS);

    const response = await operator.post('/etp/verdicts', buildVerification({ passNo: 'ETP-2' }));

    expect(response.body).toMatchObject({ verdict: 'Verified', recentFlag });
  });
});

describe('recording', () => {
  it('returns every reason, and names the first use', async () => {
    const { server, operator, secondOperator } = await startCheckposts();

    const first = await recordTruck(operator);
    server.advanceTime(HOUR_MS);
    const second = await recordTruck(secondOperator, { seenVehicleRegNo: 'AB12CD9999' });
    const third = await recordTruck(secondOperator);

    expect(first.verdict).toBe('Verified');
    expect(second).toMatchObject({ verdict: 'Flagged', reasons: ['ALREADY_USED', 'VEHICLE_MISMATCH'] });
    expect(third).toMatchObject({
      reasons: ['ALREADY_USED'],
      pass: { usedAtCheckpostName: 'Bargi', usedAt: '2027-01-10T04:30:00.000Z' },
    });
  });

  it('verifies one of 50 simultaneous requests', async () => {
    const { operator } = await startCheckposts();

    const results = await Promise.all(Array.from({ length: 50 }, () => recordTruck(operator)));

    expect(results.filter(({ verdict }) => verdict === 'Verified')).toHaveLength(1);
    expect((await operator.get('/verifications/counts')).body).toEqual({ Verified: 1, Flagged: 49, NotFound: 0 });
  });

  it('returns the original Verified for a replay', async () => {
    const { operator } = await startCheckposts();
    const body = buildVerification();
    const original = await operator.post('/verifications', body);

    const replay = await operator.post('/verifications', body);

    expect([replay.status, replay.body.verdict]).toEqual([200, 'Verified']);
    expect(replay.body).toEqual(original.body);
  });

  it("keeps the pass active when the operator's flag overrides Verified", async () => {
    const { operator } = await startCheckposts();

    const verification = await recordTruck(operator, { isFlaggedByOperator: true, remark: 'Wrong mineral' });

    expect(verification).toMatchObject({ computedVerdict: 'Verified', verdict: 'Flagged', reasons: ['OPERATOR_FLAG'] });
    expect((await operator.get('/etp/passes/ETP-1')).body.status).toBe('Active');
  });

  it.each([
    ['22:30', 'Verified'],
    ['23:00', 'Verified'],
    ['23:10', 'Flagged'],
  ])('judges a pass valid until 23:00, seen at %s and sent at 06:00, as %s', async (time, verdict) => {
    const { server, operator } = await startCheckposts();
    server.setTime('2027-01-11T06:00:00+05:30');

    const verification = await recordTruck(operator, { capturedAt: `2027-01-10T${time}:00+05:30` });

    expect(verification).toMatchObject({ verdict, receivedAt: '2027-01-11T00:30:00.000Z' });
  });

  it.each([
    [{ observedQuantityTonnes: 0 }, 'observedQuantityTonnes'],
    [{ observedQuantityTonnes: -1 }, 'observedQuantityTonnes'],
    [{ seenVehicleRegNo: ' ' }, 'seenVehicleRegNo'],
    [{ isFlaggedByOperator: true, remark: ' ' }, 'remark'],
  ])('refuses %o', async (fields, field) => {
    const { operator } = await startCheckposts();

    expect((await operator.post('/verifications', buildVerification(fields))).body).toMatchObject({
      status: 422,
      errors: [{ field }],
    });
  });

  it('refuses an operator who has no checkpost', async () => {
    const { server } = await startCheckposts();

    expect((await server.addUser(['checkpost']).post('/verifications', buildVerification())).body.code).toBe(
      'NO_CHECKPOST',
    );
  });

  it.each(['/verifications', '/etp/verdicts'])('forbids %s to an official', async (route) => {
    const { official } = await startCheckposts();

    expect((await official.post(route, buildVerification())).status).toBe(403);
  });

  it('stores a verification that SQL cannot change', async () => {
    const { server, operator } = await startCheckposts();
    await recordTruck(operator);

    expect(() => server.services.database.run("UPDATE verifications SET verdict = 'Flagged'")).toThrow('immutable');
  });
});
